import type { Cycle } from '../records';
import { groupBy } from '../utils/collections';
import { compareText } from './inspection-order';
import { profileOf, type Visit } from './lot-visits';
import { isAfter, openingMoment, type Moment } from './moments';
import {
  carriedOver,
  completes,
  cycleOf,
  FULL_PERCENT,
  inCycleOrder,
  partsIn,
  type CycleHead,
  type FailureGroup,
  type Parts,
  type Round,
} from './rounds';

/** A round, with what happened to each of its members. */
export interface ReplayedRound {
  round: Round;
  doneIds: Set<string>;
  /** The inspections that belong to its cycles, oldest first. */
  visits: { visit: Visit; cycle: CycleHead; completesPick: boolean }[];
}

export interface LotRecords {
  /** The rounds that are already known, and come before these cycles. */
  earlier: readonly Round[];
  cycles: readonly Cycle[];
  visits: readonly Visit[];
}

function headOf(cycle: Cycle, index: number): CycleHead {
  const { id, percent, cancelledAt, cancelledOn } = cycle;
  const cancelled = cancelledAt ? { day: cancelledOn ?? cancelledAt.slice(0, 10), order: cancelledAt } : undefined;
  const profile = profileOf(cycle, cycle.protection);
  const sizes = { members: new Set(cycle.memberIds).size, picks: new Set(cycle.pickIds).size };
  return { id, index, opened: openingMoment(cycle), cancelled, percent, profile, ...sizes };
}

function groupFailures(visits: ReplayedRound['visits']): FailureGroup[] {
  const failed = visits.filter(({ visit }) => visit.failure);
  const kinds = groupBy(failed, ({ visit, cycle }) => [visit.grade, visit.isPast, cycle.percent].join());
  return [...kinds.values()].map((group) => {
    const [{ visit: first, cycle }] = group;
    const failures = group.map(({ visit: { id, equipmentId, day, order, isPast } }) => {
      return { id, equipmentId, day, order, isPast, dueOn: day };
    });
    if (first.isPast) failures.sort((a, b) => compareText(a.day, b.day));
    failures.reduceRight((next, failure) => {
      if (next.dueOn < failure.dueOn) failure.dueOn = next.dueOn;
      return failure;
    });
    return { grade: first.grade, sparesDone: cycle.percent === FULL_PERCENT, failures };
  });
}

/** The last failure of a failed sample, for the round that comes next. */
export function failedSampleBefore(earlier: readonly Round[]): Round['follows'] {
  const groups = earlier.findLast(({ status }) => status !== 'cancelled')?.failureGroups ?? [];
  return groups
    .filter(({ sparesDone }) => !sparesDone)
    .flatMap(({ failures }) => failures)
    .reduce<Round['follows']>((last, next) => (!last || isAfter(next, last) ? next : last), undefined);
}

/** Plays the inspections through a round that has just opened, and fills in what became of it. */
function play(round: Round, pickIds: Set<string>, parts: Map<string, Parts>, all: readonly Visit[]): ReplayedRound {
  const { cycles, follows, superseded } = round;
  const partsOf = (id: string): Parts => parts.get(id) ?? '';
  const doneIds = new Set<string>();
  const visits: ReplayedRound['visits'] = [];
  let latest = cycles.at(-1)?.opened as Moment;

  for (const [id, own] of groupBy(follows ? all : [], (visit) => visit.equipmentId)) {
    if (carriedOver(own, { round, parts: partsOf(id) })) doneIds.add(id);
  }
  if (doneIds.size > 0 && doneIds.size === pickIds.size) round.finished = latest;

  for (const visit of all) {
    const own = partsOf(visit.equipmentId);
    const cycle = cycleOf(visit, { round, parts: own });
    if (!cycle) continue;
    const completesPick = completes(visit, cycle, own);
    visits.push({ visit, cycle, completesPick });
    latest = { day: visit.day > latest.day ? visit.day : latest.day, order: visit.order };
    if (completesPick && !cycle.cancelled) doneIds.add(visit.equipmentId);
    if (visit.failure) cycle.hasFailure = true;
    const isAllDone = pickIds.size > 0 && doneIds.size === pickIds.size;
    if (isAllDone || (visit.failure && cycle.percent < FULL_PERCENT)) round.finished ??= latest;
  }

  round.picksDone = doneIds.size;
  round.failureGroups = groupFailures(visits);
  const isAbandoned = cycles.every(({ cancelled }) => cancelled) || (!round.finished && superseded !== undefined);
  if (isAbandoned || round.finished) {
    round.status = round.failureGroups.length > 0 ? 'failed' : isAbandoned ? 'cancelled' : 'clean';
  }
  return { round, doneIds, visits };
}

/** Replays one lot's cycles against its members' inspections. Oldest first. */
export function replayRounds({ earlier, ...records }: LotRecords): ReplayedRound[] {
  const cycles = inCycleOrder(records.cycles);
  const skipped = earlier.reduce((count, round) => count + round.cycles.length, 0);
  const parts = partsIn(cycles, skipped);
  const visits = [...records.visits].sort((a, b) => compareText(a.order, b.order) || compareText(a.id, b.id));

  const opened = [...groupBy(cycles, (cycle) => cycle.round).values()].map((same) => {
    const heads = same.map((cycle) => headOf(cycle, skipped + cycles.indexOf(cycle)));
    const live = heads.filter(({ cancelled }) => !cancelled);
    const shown = (live.length > 0 ? live : heads) as [CycleHead, ...CycleHead[]];
    const pickIds = new Set(same.flatMap((cycle) => (cycle.cancelledAt ? [] : cycle.pickIds)));
    const round: Round = {
      lotId: same[0].lotId,
      number: same[0].round,
      status: 'open',
      openedOn: shown[0].opened.day,
      percent: Math.min(...shown.map(({ percent }) => percent)),
      cycles: heads,
      members: new Set(same.flatMap((cycle) => (cycle.cancelledAt ? [] : cycle.memberIds))).size,
      picks: pickIds.size,
      picksDone: 0,
      failureGroups: [],
    };
    return { round, pickIds, start: openingMoment(same[0]), isLive: live.length > 0 };
  });

  let superseded: Round['superseded'];
  for (const { round, start, isLive } of [...opened].reverse()) {
    round.superseded = superseded;
    const fails = (visit: Visit): unknown =>
      visit.failure && cycleOf(visit, { round, parts: parts.get(visit.equipmentId) ?? '' });
    if (isLive || visits.some(fails)) superseded = { ...start, by: round.number };
  }

  const rounds = [...earlier];
  return opened.map(({ round, pickIds }) => {
    if (round.percent === FULL_PERCENT) round.follows = failedSampleBefore(rounds);
    rounds.push(round);
    return play(round, pickIds, parts, visits);
  });
}
