import type { Cycle, Inspection } from '../records';
import type { Day, Instant } from '../types/vocabulary.types';
import { groupBy } from '../utils/collections';
import { counts } from './grades';
import { byTimePerformed, compareText, hasBelievableTime } from './inspection-order';

export const FULL_PERCENT = 100;

export type RoundStatus = 'open' | 'clean' | 'failed' | 'cancelled';

export interface IndexedCycle extends Cycle {
  members: ReadonlySet<string>;
  picks: ReadonlySet<string>;
}

export interface Failure {
  inspection: Inspection;
  cycle: IndexedCycle;
}

/** What became of a cycle, or of several that devices opened unaware of each other. */
export interface Round {
  lotId: string;
  number: number;
  status: RoundStatus;
  openedOn: Day;
  percent: number;
  /** Those not cancelled, unless all were. */
  cycles: IndexedCycle[];
  picks: ReadonlySet<string>;
  /** Each pick's first counting inspection in the round. */
  done: ReadonlyMap<string, Inspection>;
  failures: Failure[];
  lastEventAt: Instant;
}

export type InspectionsByItem = ReadonlyMap<string, readonly Inspection[]>;

/** An inspection that names no cycle still belongs to one that was open, on a device that it had not yet reached. */
function cycleOf(
  inspection: Inspection,
  cycles: IndexedCycle[],
  endedAt: Instant | undefined,
): IndexedCycle | undefined {
  if (inspection.cycleId) return cycles.find((cycle) => cycle.id === inspection.cycleId);
  const at = inspection.performedAt;
  if (endedAt !== undefined && at > endedAt) return undefined;
  return cycles.find(
    (cycle) =>
      cycle.picks.has(inspection.equipmentId) &&
      at > cycle.openedAt &&
      (!cycle.cancelledAt || at < cycle.cancelledAt) &&
      (inspection.result === 'fail' || hasBelievableTime(inspection)),
  );
}

function replayRound(
  cycles: [IndexedCycle, ...IndexedCycle[]],
  byItem: InspectionsByItem,
  supersededAt?: Instant,
): Round {
  const live = cycles.filter((cycle) => !cycle.cancelledAt);
  const standing = live.length > 0 ? live : cycles;
  const picks = new Set(standing.flatMap((cycle) => cycle.pickIds));
  const candidates = [...new Set(cycles.flatMap((cycle) => cycle.pickIds))]
    .flatMap((id) => byItem.get(id) ?? [])
    // Most of a pick's inspections belong to other rounds, and need not be sorted.
    .filter((inspection) => !inspection.voided && cycleOf(inspection, cycles, undefined))
    .sort(byTimePerformed);

  const done = new Map<string, Inspection>();
  const failures: Failure[] = [];
  const events = cycles.map((cycle) => cycle.cancelledAt ?? cycle.openedAt);
  let finishedAt: Instant | undefined;
  for (const inspection of candidates) {
    const cycle = cycleOf(inspection, cycles, finishedAt ?? supersededAt);
    if (!cycle) continue;
    events.push(inspection.performedAt);
    if (counts(inspection) && standing.includes(cycle) && !done.has(inspection.equipmentId)) {
      done.set(inspection.equipmentId, inspection);
    }
    if (inspection.result === 'fail') failures.push({ inspection, cycle });
    const sampleFailed = inspection.result === 'fail' && cycle.percent < FULL_PERCENT;
    if (sampleFailed || done.size === picks.size) finishedAt ??= inspection.performedAt;
  }

  const abandoned = live.length === 0 || (finishedAt === undefined && supersededAt !== undefined);
  const outcome = failures.length > 0 ? 'failed' : abandoned ? 'cancelled' : 'clean';
  return {
    lotId: cycles[0].lotId,
    number: cycles[0].round,
    status: abandoned || finishedAt !== undefined ? outcome : 'open',
    openedOn: (live[0] ?? cycles[0]).openedOn,
    percent: Math.min(...standing.map((cycle) => cycle.percent)),
    cycles: standing,
    picks,
    done,
    failures,
    lastEventAt: events.reduce((a, b) => (a > b ? a : b)),
  };
}

/** Replays one lot's cycles against its picks' inspections. Oldest first. */
export function replayRounds(cycles: readonly Cycle[], byItem: InspectionsByItem): Round[] {
  const indexed = cycles
    .map((cycle) => ({ ...cycle, members: new Set(cycle.memberIds), picks: new Set(cycle.pickIds) }))
    .sort((a, b) => b.round - a.round || compareText(a.openedAt, b.openedAt) || compareText(a.id, b.id));
  const rounds: Round[] = [];
  // Voiding an inspection can leave an old round unfinished. A later one has then taken its place.
  let supersededAt: Instant | undefined;
  for (const sameRound of groupBy(indexed, (cycle) => cycle.round).values()) {
    const round = replayRound(sameRound, byItem, supersededAt);
    if (round.status !== 'cancelled') supersededAt = sameRound[0].openedAt;
    rounds.push(round);
  }
  return rounds.reverse();
}

export function openRound(rounds: readonly Round[]): Round | undefined {
  return rounds.find((round) => round.status === 'open');
}

/** A cancelled cycle gives up its number, so that its replacement pairs with a cycle opened elsewhere. */
export function nextRoundNumber(rounds: readonly Round[]): number {
  return (rounds.findLast((round) => round.status !== 'cancelled')?.number ?? 0) + 1;
}

export function memberCount(round: Round): number {
  return new Set(round.cycles.flatMap((cycle) => cycle.memberIds)).size;
}
