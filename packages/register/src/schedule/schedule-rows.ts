import {
  asScheduled,
  computeSchedule,
  conceptKey,
  dueAsOf,
  groupBy,
  lotBarOf,
  nameKey,
  roundsThatSaved,
  type LotBar,
  type Round,
  suitabilityOf,
  writeOutlook,
  type Band,
  type Day,
  type Due,
  type Environment,
  type Grade,
  type Severity,
  type Suitability,
  type Zone,
} from '@hei/shared';
import { writeLastVisits } from './last-visits';
import type { BriefFacts } from './load-facts';

/** A row of the `schedule` cache. */
export interface ScheduleRow {
  id: string;
  siteId: string | null;
  areaId: string;
  lotId: string | null;
  tagNo: string;
  tagKey: string;
  /** The name keys of its area and lot, for sorting. */
  areaKey: string | null;
  lotKey: string | null;
  type: string | null;
  maker: string | null;
  needsAssessment: 0 | 1;
  /** Set where an item in service was entered ahead of its installation. */
  installsOn: Day | null;
  /** The grade of a visit made on `dueOn`. */
  gradeOnTime: Grade;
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
  lotBar: LotBar | null;
  /** Another lot than its present one has had it in a cycle. */
  wasInOtherLot: 0 | 1;
  /** As JSON, by lot id: the numbers of the rounds that saved it an inspection. */
  savedIn: string | null;
  suitability: Suitability['status'];
  /** What a forecast starts from: see `readOutlook`. */
  outlook: string;
  /** For an export: see `readLastVisits`. */
  lastVisits: string;
}

export const SCHEDULE_COLUMNS = Object.keys({
  id: true,
  siteId: true,
  areaId: true,
  lotId: true,
  tagNo: true,
  tagKey: true,
  areaKey: true,
  lotKey: true,
  type: true,
  maker: true,
  needsAssessment: true,
  installsOn: true,
  gradeOnTime: true,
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
  lotBar: true,
  wasInOtherLot: true,
  savedIn: true,
  suitability: true,
  outlook: true,
  lastVisits: true,
} satisfies Record<keyof ScheduleRow, true>) as (keyof ScheduleRow)[];

function numbersByLot(rounds: Round[]): string | null {
  if (rounds.length === 0) return null;
  const lots = [...groupBy(rounds, ({ lotId }) => lotId)];
  return JSON.stringify(Object.fromEntries(lots.map(([id, own]) => [id, own.map(({ number }) => number)])));
}

export function scheduleRowOf(given: BriefFacts): ScheduleRow {
  const suitability = suitabilityOf(given);
  const facts = { assessed: suitability, ...given };
  const { equipment, surroundings } = facts;
  const schedule = computeSchedule(facts);
  const applying = asScheduled(facts).equipment;
  const { installedOn } = schedule;
  return {
    id: equipment.id,
    siteId: facts.area?.siteId ?? null,
    areaId: equipment.areaId,
    lotId: equipment.lotId ?? null,
    tagNo: equipment.tagNo,
    tagKey: nameKey(equipment.tagNo),
    areaKey: facts.area ? nameKey(facts.area.name) : null,
    lotKey: facts.lot ? nameKey(facts.lot.name) : null,
    type: equipment.type ?? null,
    maker: equipment.manufacturer ?? null,
    needsAssessment: suitability.needsAssessment ? 1 : 0,
    installsOn: applying.status === 'active' && installedOn > equipment.createdOn ? installedOn : null,
    gradeOnTime: dueAsOf(schedule, schedule.dueOn).nextGrade,
    rfidUid: equipment.rfidUid ?? null,
    zone: surroundings.zone,
    environment: surroundings.environment,
    protection: conceptKey(equipment.protection),
    band: schedule.band,
    intervalMonths: schedule.intervalMonths,
    dueOn: applying.status === 'active' ? schedule.dueOn : null,
    detailedBy: schedule.detailedBy,
    routineGrade: schedule.routineGrade,
    hasHighFault: schedule.hasHighFault ? 1 : 0,
    worstFault: facts.worstFault ?? null,
    lastCountedOn: schedule.lastCountedOn ?? null,
    lastSeenOn: schedule.lastSeenOn,
    coveredOn: schedule.coveredOn ?? null,
    lotBar: lotBarOf(applying),
    wasInOtherLot: facts.rounds.some(({ round }) => round.lotId !== equipment.lotId) ? 1 : 0,
    savedIn: numbersByLot(roundsThatSaved(facts, schedule)),
    suitability: suitability.status,
    outlook: writeOutlook(facts, schedule),
    lastVisits: writeLastVisits(facts.inspections),
  };
}

/** Removed equipment has no due date. */
export function dueOfRow(
  {
    dueOn,
    detailedBy,
    routineGrade,
    hasHighFault,
  }: Pick<ScheduleRow, 'dueOn' | 'detailedBy' | 'routineGrade' | 'hasHighFault'>,
  today: Day,
): Due | undefined {
  return dueOn === null
    ? undefined
    : dueAsOf({ dueOn, detailedBy, routineGrade, hasHighFault: hasHighFault === 1 }, today);
}
