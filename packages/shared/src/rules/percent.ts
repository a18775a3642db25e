import { t } from '../i18n';
import type { Lot } from '../records';
import type { Problem } from '../utils/refusal';
import { FULL_PERCENT, type Round } from './rounds';

const MIN_PERCENT = 20;
const CLEAN_ROUNDS_TO_LOWER = 2;

export type PercentFacts = Pick<Lot, 'chosenPercent' | 'settledFailureIds' | 'inheritedHold'>;

export function failureIds(rounds: readonly Round[]): string[] {
  return rounds.flatMap((round) => round.failures.map((failure) => failure.inspection.id));
}

/** A failure holds the lot at 100% until the engineer lowers it knowing of that failure, however late it arrived. */
export function isHeldAtFull(lot: PercentFacts, rounds: readonly Round[]): boolean {
  return lot.inheritedHold || failureIds(rounds).some((id) => !lot.settledFailureIds.includes(id));
}

export function currentPercent(lot: PercentFacts, rounds: readonly Round[]): number {
  return isHeldAtFull(lot, rounds) ? FULL_PERCENT : Math.max(MIN_PERCENT, lot.chosenPercent);
}

export function isNewLot(rounds: readonly Round[]): boolean {
  return rounds.every((round) => round.status === 'cancelled');
}

export interface Lowering {
  allowed: boolean;
  /** Why, or what has to happen first. */
  explanation: string;
}

export function loweringOf(lot: PercentFacts, rounds: readonly Round[], memberHasHighFault: boolean): Lowering {
  if (isNewLot(rounds) && !lot.inheritedHold) return { allowed: true, explanation: t('lotRules.lowering.newLot') };

  const percent = currentPercent(lot, rounds);
  if (percent === MIN_PERCENT) return { allowed: false, explanation: t('lotRules.lowering.atFloor') };

  const decided = rounds.filter((round) => round.status === 'clean' || round.failures.length > 0);
  const clean =
    decided.length - 1 - decided.findLastIndex((round) => round.status !== 'clean' || round.percent !== percent);
  if (clean < CLEAN_ROUNDS_TO_LOWER) {
    const key = lot.inheritedHold ? 'lotRules.lowering.inherited' : 'lotRules.lowering.needsCycles';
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
