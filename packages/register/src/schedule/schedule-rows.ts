import {
  assessSuitability,
  computeSchedule,
  conceptKey,
  dueAsOf,
  nameKey,
  type Band,
  type Day,
  type Due,
  type Environment,
  type Grade,
  type Severity,
  type Suitability,
  type Zone,
} from '@hei/shared';
import type { ItemFacts } from './load-facts';

/** A row of the `schedule` cache. */
export interface ScheduleRow {
  id: string;
  siteId: string | null;
  areaId: string;
  lotId: string | null;
  tagNo: string;
  tagKey: string;
  rfidUid: string | null;
  zone: Zone;
  environment: Environment;
  protection: string;
  band: Band;
  intervalMonths: number;
  dueOn: Day | null;
  detailedBy: Day;
  routineGrade: Grade;
  hasHighFault: 0 | 1;
  /** Of those that are open. */
  worstFault: Severity | null;
  lastCountedOn: Day | null;
  lastSeenOn: Day;
  coveredOn: Day | null;
  suitability: Suitability['status'];
}

export const SCHEDULE_COLUMNS = Object.keys({
  id: true,
  siteId: true,
  areaId: true,
  lotId: true,
  tagNo: true,
  tagKey: true,
  rfidUid: true,
  zone: true,
  environment: true,
  protection: true,
  band: true,
  intervalMonths: true,
  dueOn: true,
  detailedBy: true,
  routineGrade: true,
  hasHighFault: true,
  worstFault: true,
  lastCountedOn: true,
  lastSeenOn: true,
  coveredOn: true,
  suitability: true,
} satisfies Record<keyof ScheduleRow, true>) as (keyof ScheduleRow)[];

export { nameKey };

export function scheduleRowOf(facts: ItemFacts): ScheduleRow {
  const { equipment, surroundings } = facts;
  const schedule = computeSchedule(facts);
  return {
    id: equipment.id,
    siteId: facts.area?.siteId ?? null,
    areaId: equipment.areaId,
    lotId: equipment.lotId ?? null,
    tagNo: equipment.tagNo,
    tagKey: nameKey(equipment.tagNo),
    rfidUid: equipment.rfidUid ?? null,
    zone: surroundings.zone,
    environment: surroundings.environment,
    protection: conceptKey(equipment.protection),
    band: schedule.band,
    intervalMonths: schedule.intervalMonths,
    dueOn: equipment.status === 'active' ? schedule.dueOn : null,
    detailedBy: schedule.detailedBy,
    routineGrade: schedule.routineGrade,
    hasHighFault: schedule.hasHighFault ? 1 : 0,
    worstFault: facts.worstFault ?? null,
    lastCountedOn: schedule.lastCountedOn ?? null,
    lastSeenOn: schedule.lastSeenOn,
    coveredOn: schedule.coveredOn ?? null,
    suitability: assessSuitability(equipment, facts.area).status,
  };
}

/** Removed equipment has no due date. */
export function dueOfRow({ dueOn, detailedBy, routineGrade, hasHighFault }: ScheduleRow, today: Day): Due | undefined {
  return dueOn === null
    ? undefined
    : dueAsOf({ dueOn, detailedBy, routineGrade, hasHighFault: hasHighFault === 1 }, today);
}
