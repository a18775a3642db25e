import { t } from '../i18n';
import type { Lot } from '../records';
import type { Problem } from '../utils/refusal';
import { isAfter } from './moments';
import { failuresOf, FULL_PERCENT, type Failure, type Round } from './rounds';

const MIN_PERCENT = 20;
const CLEAN_ROUNDS_TO_LOWER = 2;

export type PercentFields = Pick<Lot, 'chosenPercent' | 'settledFailureIds' | 'inheritedHold' | 'heldAfterRound'>;

export interface LotHistory {
  rounds: readonly Round[];
  /** The failures in other lots whose hold its members have brought with them. */
  brought: readonly Failure[];
  /** The lot as edits that lost an open conflict would have it. */
  rivals?: readonly PercentFields[];
}

function failuresIn({ rounds, brought }: LotHistory): Failure[] {
  return [...rounds.flatMap(failuresOf), ...brought];
}

export function failureIds(history: LotHistory): string[] {
  return failuresIn(history).map(({ id }) => id);
}

export function unsettledFailures(lot: PercentFields, history: LotHistory): Failure[] {
  const settled = new Set(lot.settledFailureIds);
  return failuresIn(history).filter(({ id }) => !settled.has(id));
}

/** A failure holds the lot at 100% until the engineer lowers it knowing of that failure, however late it arrived. */
export function isHeldAtFull(lot: PercentFields, history: LotHistory): boolean {
  return lot.inheritedHold || unsettledFailures(lot, history).length > 0;
}

export function currentPercent(lot: PercentFields, history: LotHistory): number {
  const versions = [lot, ...(history.rivals ?? [])];
  return Math.max(
    MIN_PERCENT,
    ...versions.map((one) => (isHeldAtFull(one, history) ? FULL_PERCENT : one.chosenPercent)),
  );
}

function isNewLot(rounds: readonly Round[]): boolean {
  return rounds.every((round) => round.status === 'cancelled');
}

export interface Lowering {
  allowed: boolean;
  /** Why, or what has to happen first. */
  explanation: string;
}

export function loweringOf(lot: PercentFields, history: LotHistory, memberHasHighFault: boolean): Lowering {
  const { rounds, brought } = history;
  const isInherited = lot.inheritedHold || brought.length > 0;
  if (isNewLot(rounds) && !isInherited) return { allowed: true, explanation: t('lotRules.lowering.newLot') };

  const percent = currentPercent(lot, history);
  if (percent === MIN_PERCENT) return { allowed: false, explanation: t('lotRules.lowering.atFloor') };

  // Cycles from before a hold came say nothing of the members that brought it.
  const decided = rounds
    .filter((round) => round.status === 'clean' || round.failureGroups.length > 0)
    .filter((round) => round.number > (lot.heldAfterRound ?? 0))
    .filter((round) => round.cycles.some(({ opened }) => brought.every((failure) => isAfter(opened, failure))));
  const clean =
    decided.length - 1 - decided.findLastIndex((round) => round.status !== 'clean' || round.percent !== percent);
  if (clean < CLEAN_ROUNDS_TO_LOWER) {
    const key = isInherited ? 'lotRules.lowering.inherited' : 'lotRules.lowering.needsCycles';
    return { allowed: false, explanation: t(key, { percent, clean }) };
  }
  if (memberHasHighFault) return { allowed: false, explanation: t('lotRules.lowering.highFault') };
  return { allowed: true, explanation: t('lotRules.lowering.earned', { percent }) };
}

export function percentProblems(wanted: number, current: number, lowering: Lowering): Problem[] {
  const problems: Problem[] = [];
  if (wanted < MIN_PERCENT) {
    problems.push({ code: 'below-floor', field: 'samplePercent', message: t('lotRules.below-floor') });
  }
  if (wanted < current && !lowering.allowed) {
    problems.push({ code: 'needs-clean-cycles', field: 'samplePercent', message: lowering.explanation });
  }
  return problems;
}
