import type { Inspection } from '../records';
import { CONCEPTS, type Band, type Concept } from '../types/vocabulary.types';
import { counts, isAtLeast } from './grades';
import { hasBelievableTime } from './inspection-order';
import type { Surroundings } from './risk';
import { FULL_PERCENT, type Failure, type Round } from './rounds';

/** The same string for the same set of concepts, in any order. */
export function conceptKey(protection: readonly Concept[]): string {
  return CONCEPTS.filter((concept) => protection.includes(concept)).join('');
}

export interface CoverCandidate extends Surroundings {
  id: string;
  lotId: string | undefined;
  band: Band;
  protection: readonly Concept[];
}

export function wasUnsampledMember(round: Round, itemId: string): boolean {
  return !round.picks.has(itemId) && round.cycles.some((cycle) => cycle.members.has(itemId));
}

/** A clean sample speaks for an item only while the item is still what was sampled. */
export function covers(round: Round, item: CoverCandidate): boolean {
  if (round.status !== 'clean' || round.lotId !== item.lotId || item.band === 'high' || round.picks.has(item.id)) {
    return false;
  }
  return round.cycles.some(
    (cycle) =>
      cycle.members.has(item.id) &&
      cycle.zone === item.zone &&
      cycle.environment === item.environment &&
      conceptKey(cycle.protection) === conceptKey(item.protection),
  );
}

function follows(inspection: Inspection, failed: Inspection): boolean {
  if (inspection.recallIds?.includes(failed.id)) return true;
  return inspection.performedAt > failed.performedAt && hasBelievableTime(inspection);
}

function isRecalledBy(round: Round, { inspection: failed, cycle }: Failure, itemId: string): boolean {
  if (!cycle.members.has(itemId) && !round.cycles.some((other) => other.members.has(itemId))) return false;
  // A full cycle spares those already done, or recalls would never end.
  if (cycle.percent < FULL_PERCENT || failed.equipmentId === itemId) return true;
  const done = round.done.get(itemId);
  return !done || done.performedAt > failed.performedAt;
}

/** The failed inspections that still have the item recalled. */
export function standingRecalls(
  rounds: readonly Round[],
  itemId: string,
  inspections: readonly Inspection[],
): Inspection[] {
  const isAnswered = (failed: Inspection): boolean =>
    inspections.some((later) => counts(later) && isAtLeast(later.grade, failed.grade) && follows(later, failed));
  return rounds.flatMap((round) =>
    round.failures
      .filter((failure) => isRecalledBy(round, failure, itemId) && !isAnswered(failure.inspection))
      .map((failure) => failure.inspection),
  );
}

/** Voiding an inspection can reopen a cycle of a lot that the item has since left. */
export function isOpenPick(round: Round, itemId: string, lotId: string | undefined): boolean {
  return round.status === 'open' && round.lotId === lotId && round.picks.has(itemId);
}
