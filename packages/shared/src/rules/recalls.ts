import type { Day, Grade } from '../types/vocabulary.types';
import { isAtLeast } from './grades';
import type { Visit } from './lot-visits';
import { isAfter, isBelievable, type Moment, type Order } from './moments';
import { comesAfterFailure, doneBy, hasPart, isLiveOrFailed, isMember, type Failure, type Membership } from './rounds';

/** Failures of one grade that still have an item recalled. */
export interface Recall {
  dueOn: Day;
  grade: Grade;
  lastFailureId: string;
  isOnlyFailure: boolean;
}

export interface RecallFacts {
  visits: readonly Visit[];
  rounds: readonly Membership[];
  /** The latest replacement. Failures before it were about another unit. */
  replaced: Moment | undefined;
  /** Each time that the item came back into service. */
  returns: readonly Order[];
}

function cameBackDuring({ round, parts }: Membership, returns: readonly Order[]): boolean {
  return round.cycles.some((cycle) => {
    if (!hasPart(parts, cycle, 'outOfService')) return false;
    const end = cycle.cancelled ?? round.finished ?? round.superseded;
    return returns.some((order) => order > cycle.opened.order && (!end || order <= end.order));
  });
}

/** A binary search, so that a lot's failures cost each member only their logarithm. */
function firstUnanswered(failures: readonly Failure[], isAnswered: (failure: Failure) => boolean): number {
  if (isAnswered(failures.at(-1) as Failure)) return failures.length;
  let [low, high] = [0, failures.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isAnswered(failures[middle] as Failure)) low = middle + 1;
    else high = middle;
  }
  return low;
}

function answeredCount(failures: readonly Failure[], answers: readonly Visit[], replaced: Moment | undefined): number {
  const byTime = firstUnanswered(
    failures,
    (failure) =>
      (replaced !== undefined && isAfter(replaced, failure)) ||
      answers.some((visit) => comesAfterFailure(visit, failure)),
  );
  if (byTime === failures.length) return byTime;
  // An inspection names only the last failure that it knew of, which stands for those before it.
  const known = answers.flatMap((visit) => (isBelievable(visit.order) ? [] : (visit.recallIds ?? [])));
  return known.length === 0 ? byTime : Math.max(byTime, failures.findLastIndex(({ id }) => known.includes(id)) + 1);
}

export function standingRecalls({ visits, rounds, replaced, returns }: RecallFacts): Recall[] {
  const recalls: Recall[] = [];
  const answersTo: Partial<Record<Grade, Visit[]>> = {};
  for (const membership of rounds) {
    const { failureGroups } = membership.round;
    if (failureGroups.length === 0 || !(isMember(membership) || cameBackDuring(membership, returns))) continue;
    for (const { grade, sparesDone, failures } of failureGroups) {
      const answers = (answersTo[grade] ??= visits
        .filter((one) => one.counts && isAtLeast(one.grade, grade))
        .reverse());
      const answered = answeredCount(failures, answers, replaced);
      let [first, last] = [failures[answered], failures.at(-1)];
      const done = first && sparesDone ? doneBy(visits, membership, isLiveOrFailed) : undefined;
      if (first && done && done.order < first.order && isAfter(first, done)) {
        const failedIds = visits.filter((visit) => visit.failure && visit.order > done.order).map(({ id }) => id);
        const own = failedIds.length > 0 ? failures.slice(answered).filter(({ id }) => failedIds.includes(id)) : [];
        [first, last] = [own[0], own.at(-1)];
      }
      if (first && last)
        recalls.push({ dueOn: first.dueOn, grade, lastFailureId: last.id, isOnlyFailure: first === last });
    }
  }
  return recalls;
}
