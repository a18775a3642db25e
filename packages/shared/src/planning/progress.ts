// What became of planned or deferred work is read from the inspections. Neither a pack nor a deferral moves a date.

import type { Deferral, WorkPack } from '../records';
import { roundsSpeakingFor } from '../rules/cover';
import { counts, isAtLeast } from '../rules/grades';
import { compareText } from '../rules/inspection-order';
import type { ItemHistory } from '../rules/judging';
import { installationMoment, isAfter, orderOf, type Moment } from '../rules/moments';
import { computeSchedule, type ScheduleFacts } from '../rules/schedule';

export type PackTerms = Pick<WorkPack, 'countsFrom' | 'finishBy' | 'grade' | 'orderAt' | 'receivedAt'>;

/**
 * The result of the inspection that did an item's part of a work pack. It is `covered` if a sample that has ended clean
 * since leaves nothing due by the pack's date.
 */
export function packResult(pack: PackTerms, facts: ScheduleFacts): 'pass' | 'fail' | 'covered' | undefined {
  const madeAt = orderOf(pack.orderAt, pack.receivedAt);
  const isInTime = ({ day, order }: Moment): boolean =>
    day === pack.countsFrom ? order > madeAt : day > pack.countsFrom;
  const done = facts.inspections.find(
    (made) => counts(made) && isAtLeast(made.grade, pack.grade ?? made.grade) && isInTime(made.moment),
  );
  if (done || pack.grade || facts.hasHighFault) return done?.result;
  const isSampled = roundsSpeakingFor(facts).some(
    ({ status, finished }) => status === 'clean' && finished && isInTime(finished),
  );
  return isSampled && computeSchedule(facts).dueOn > pack.finishBy ? 'covered' : undefined;
}

const momentOf = ({ deferredOn, orderAt, receivedAt }: Deferral): Moment => ({
  day: deferredOn,
  order: orderOf(orderAt, receivedAt),
});

export function newestDeferralFirst(a: Deferral, b: Deferral): number {
  return compareText(momentOf(b).order, momentOf(a).order) || compareText(b.id, a.id);
}

/** An item's latest deferral, unless it was ended or its inspection no longer waits. It applies up to its `until`. */
export function standingDeferral(deferrals: readonly Deferral[], history: ItemHistory): Deferral | undefined {
  const [latest] = deferrals.filter(({ deleted }) => !deleted).sort(newestDeferralFirst);
  if (!latest || latest.endedOn) return undefined;
  const ends = [
    ...history.inspections.filter(counts).map(({ moment }) => moment),
    ...history.installations.map(installationMoment),
  ];
  return ends.some((moment) => isAfter(moment, momentOf(latest))) ? undefined : latest;
}
