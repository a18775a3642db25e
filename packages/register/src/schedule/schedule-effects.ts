import { SUITABILITIES, type Day } from '@hei/shared';
import { dueOfRow, type ScheduleRow } from './schedule-rows';

/** One way in which a change makes an item look safer. `from` and `to` are days, or else suitabilities. */
export interface Relaxation {
  kind: 'unscheduled' | 'later' | 'detailedLater' | 'fixLater' | 'moreSuitable';
  id: string;
  tagNo: string;
  from: string;
  to?: string;
  hasLongerInterval?: boolean;
}

/** What a write did to the schedule that its author may have to be asked about. */
export interface ScheduleEffects {
  lostCover: number;
  /** Of those that lost cover. */
  nowOverdue: number;
  relaxations: Relaxation[];
}

export function noEffects(): ScheduleEffects {
  return { lostCover: 0, nowOverdue: 0, relaxations: [] };
}

/** Cover that a newer inspection or sample replaces is not lost. */
function noteLostCover(before: ScheduleRow, after: ScheduleRow, today: Day, effects: ScheduleEffects): void {
  if (!before.coveredOn || !before.dueOn || !after.dueOn || !after.lastCountedOn) return;
  if ((after.coveredOn ?? after.lastCountedOn) >= before.coveredOn) return;
  effects.lostCover += 1;
  if (before.dueOn >= today && after.dueOn < today) effects.nowOverdue += 1;
}

function postponement(
  before: ScheduleRow,
  after: ScheduleRow | undefined,
  today: Day,
): Pick<Relaxation, 'kind' | 'from' | 'to'> | undefined {
  if (!before.dueOn) return undefined;
  if (!after?.dueOn) return { kind: 'unscheduled', from: dueOfRow(before, today)?.nextDueAt ?? before.dueOn };
  // A high fault may hide a later date for now, but the date shows once the fault is closed.
  if (after.dueOn > before.dueOn) return { kind: 'later', from: before.dueOn, to: after.dueOn };
  if (after.detailedBy > before.detailedBy)
    return { kind: 'detailedLater', from: before.detailedBy, to: after.detailedBy };
  return undefined;
}

/** A deleted item has no row `after`. */
export function noteEffects(
  before: ScheduleRow,
  after: ScheduleRow | undefined,
  today: Day,
  effects: ScheduleEffects,
): void {
  const { id, tagNo } = before;
  const postponed = postponement(before, after, today);
  const hasLongerInterval = after && after.intervalMonths > before.intervalMonths;
  if (postponed) effects.relaxations.push({ id, tagNo, hasLongerInterval, ...postponed });
  if (!after) return;
  noteLostCover(before, after, today, effects);
  if (SUITABILITIES.indexOf(after.suitability) > SUITABILITIES.indexOf(before.suitability))
    effects.relaxations.push({ id, tagNo, kind: 'moreSuitable', from: before.suitability, to: after.suitability });
}
