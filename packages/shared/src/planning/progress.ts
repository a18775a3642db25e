// What became of planned or deferred work is read from the inspections. Neither a pack nor a deferral moves a date.

import type { Deferral, WorkPack } from '../records';
import { counts, isAtLeast } from '../rules/grades';
import { compareText } from '../rules/inspection-order';
import type { ItemHistory, JudgedInspection } from '../rules/judging';
import { installationMoment, isAfter, orderOf, type Moment } from '../rules/moments';

export type PackTerms = Pick<WorkPack, 'countsFrom' | 'grade' | 'orderAt' | 'receivedAt'>;

/** The inspection that did this item's part of a work pack. */
export function packInspection(pack: PackTerms, { inspections }: ItemHistory): JudgedInspection | undefined {
  const madeAt = orderOf(pack.orderAt, pack.receivedAt);
  return inspections.find(
    (made) =>
      counts(made) &&
      isAtLeast(made.grade, pack.grade ?? made.grade) &&
      (made.performedOn === pack.countsFrom ? made.moment.order > madeAt : made.performedOn > pack.countsFrom),
  );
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
