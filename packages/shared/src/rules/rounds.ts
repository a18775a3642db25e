import type { Cycle } from '../records';
import type { Day, Grade } from '../types/vocabulary.types';
import { addDays } from '../utils/days';
import { compareText } from './inspection-order';
import type { Visit } from './lot-visits';
import { isAfter, isBelievable, openingMoment, type Moment } from './moments';

export const FULL_PERCENT = 100;
const DAYS_THAT_WORK_CARRIES_OVER = 30;

export type RoundStatus = 'open' | 'clean' | 'failed' | 'cancelled';

/** A cycle without its lists of members. */
export interface CycleHead {
  id: string;
  /** Its place among all of the lot's cycles, and so in a member's `Parts`. */
  index: number;
  opened: Moment;
  cancelled?: Moment;
  percent: number;
  profile: string;
  members: number;
  picks: number;
  hasFailure?: true;
}

export interface Failure extends Moment {
  id: string;
  equipmentId: string;
  /** The earliest day of this failure and those after it in its group. */
  dueOn: Day;
}

/** Failures of one kind, oldest first. An inspection that answers one answers all before it. */
export interface FailureGroup {
  grade: Grade;
  /** They came in a cycle at 100%, which spares those already done, or recalls would never end. */
  sparesDone: boolean;
  failures: Failure[];
}

/** What became of a cycle, or of several that devices opened unaware of each other. It names no passed member. */
export interface Round {
  lotId: string;
  number: number;
  status: RoundStatus;
  openedOn: Day;
  percent: number;
  /** Cancelled ones too. */
  cycles: CycleHead[];
  members: number;
  picks: number;
  picksDone: number;
  failureGroups: FailureGroup[];
  finished?: Moment;
  /** The opening of the next round, which takes this one's place even if a void leaves it unfinished. */
  superseded?: Moment & { by: number };
  /** For the full cycle after a failed sample, that sample's last failure. */
  follows?: Failure;
}

/** One letter for each cycle of a lot: what part an item had in it. */
export type Parts = string;
const PART = { pick: 'p', unpicked: 'm', outOfService: 'o', none: '-' };

/** One item's view of a round. */
export interface Membership {
  round: Round;
  parts: Parts;
}

export function inCycleOrder(cycles: readonly Cycle[]): Cycle[] {
  return [...cycles].sort(
    (a, b) =>
      a.round - b.round || compareText(openingMoment(a).order, openingMoment(b).order) || compareText(a.id, b.id),
  );
}

/** By item id. The cycles are in order, and `skipped` earlier ones were left out, whose parts may be `known`. */
export function partsIn(
  cycles: readonly Cycle[],
  skipped = 0,
  known: Iterable<[string, Parts]> = [],
): Map<string, Parts> {
  const parts = new Map<string, Parts>();
  for (const [id, all] of known) {
    let end = Math.min(skipped, all.length);
    while (all[end - 1] === PART.none) end--;
    if (end > 0) parts.set(id, all.slice(0, end));
  }
  for (const [index, { memberIds, pickIds, outOfServiceIds = [] }] of cycles.entries()) {
    const add = (id: string, part: string): void => {
      const before = parts.get(id) ?? '';
      if (before.length <= skipped + index) parts.set(id, before.padEnd(skipped + index, PART.none) + part);
    };
    for (const id of pickIds) add(id, PART.pick);
    for (const id of memberIds) add(id, PART.unpicked);
    for (const id of outOfServiceIds) add(id, PART.outOfService);
  }
  return parts;
}

export function hasPart(parts: Parts, cycle: CycleHead, part: keyof typeof PART): boolean {
  return parts[cycle.index] === PART[part];
}

function isMemberOf(parts: Parts, cycle: CycleHead): boolean {
  return hasPart(parts, cycle, 'pick') || hasPart(parts, cycle, 'unpicked');
}

type CycleTest = (cycle: CycleHead) => boolean;
const isLive: CycleTest = ({ cancelled }) => !cancelled;
/** A failure outlasts the cancelling of its cycle, and so does the sparing of those who were done before it. */
export const isLiveOrFailed: CycleTest = (cycle) => isLive(cycle) || cycle.hasFailure === true;

export function isMember({ round, parts }: Membership): boolean {
  return round.cycles.some((cycle) => isLiveOrFailed(cycle) && isMemberOf(parts, cycle));
}

/** As `isMember`, but also if it was out of service. A failure casts doubt on a spare as much as on the rest. */
export function belongedToLot(membership: Membership): boolean {
  const { round, parts } = membership;
  return (
    isMember(membership) || round.cycles.some((cycle) => isLiveOrFailed(cycle) && hasPart(parts, cycle, 'outOfService'))
  );
}

/** The cycle that picked the item, unless it was cancelled. */
export function pickingCycle({ round, parts }: Membership, stands = isLive): CycleHead | undefined {
  return round.cycles.find((cycle) => stands(cycle) && hasPart(parts, cycle, 'pick'));
}

function isBeforeEnd(visit: Visit, end: Moment | undefined): boolean {
  return !end || visit.order <= end.order || (visit.isPast === true && visit.day < end.day);
}

/** An inspection that names no cycle still belongs to one that was open, on a device that it had not yet reached. */
export function cycleOf(visit: Visit, { round, parts }: Membership): CycleHead | undefined {
  if (visit.cycleId) return round.cycles.find(({ id }) => id === visit.cycleId);
  if (!isBeforeEnd(visit, round.finished) || !isBeforeEnd(visit, round.superseded)) return undefined;
  return round.cycles.find(
    (cycle) =>
      (visit.failure === 'high'
        ? isMemberOf(parts, cycle) || hasPart(parts, cycle, 'outOfService')
        : hasPart(parts, cycle, 'pick')) &&
      visit.order > cycle.opened.order &&
      (!visit.isPast || visit.day >= cycle.opened.day) &&
      isBeforeEnd(visit, cycle.cancelled) &&
      (visit.failure !== undefined || isBelievable(visit.order)),
  );
}

/** Whether the item was still the unit that was picked, and still like the rest of its lot. */
export function speaksFor({ unit, replacedAt }: Pick<Visit, 'unit' | 'replacedAt'>, cycle: CycleHead): boolean {
  if (replacedAt && replacedAt > cycle.opened.order) return false;
  return !unit || (unit.isEligible && unit.profile === cycle.profile);
}

/** A past inspection needs a later day. One from a clock that ran ahead has to have known of the failure. */
export function comesAfterFailure(visit: Visit, failure: Failure): boolean {
  if (visit.isPast) return visit.day > failure.day;
  return visit.recallIds?.includes(failure.id) || (isBelievable(visit.order) && isAfter(visit, failure));
}

/** The inspection with which a member starts the full cycle after a failed sample already done. */
export function carriedOver(visits: readonly Visit[], membership: Membership, stands = isLive): Visit | undefined {
  const { follows } = membership.round;
  const cycle = pickingCycle(membership, stands);
  if (!follows || !cycle) return undefined;
  const from = addDays(cycle.opened.day, -DAYS_THAT_WORK_CARRIES_OVER);
  const recent = visits.filter((visit) => visit.day >= from && isAfter(cycle.opened, visit));
  if (recent.some((visit) => visit.failure && isAfter(visit, follows))) return undefined;
  return recent.find(
    (visit) =>
      visit.counts && visit.order < cycle.opened.order && comesAfterFailure(visit, follows) && speaksFor(visit, cycle),
  );
}

export function completes(visit: Visit, cycle: CycleHead, parts: Parts): boolean {
  return visit.counts && hasPart(parts, cycle, 'pick') && speaksFor(visit, cycle);
}

/** The inspection that completed this item's pick. */
export function doneBy(visits: readonly Visit[], membership: Membership, stands = isLive): Visit | undefined {
  return (
    carriedOver(visits, membership, stands) ??
    visits.find((visit) => {
      const cycle = cycleOf(visit, membership);
      return cycle && stands(cycle) && completes(visit, cycle, membership.parts);
    })
  );
}

export function failuresOf(round: Round): Failure[] {
  return round.failureGroups.flatMap(({ failures }) => failures);
}

export function openRound(rounds: readonly Round[]): Round | undefined {
  return rounds.find((round) => round.status === 'open');
}

/** A cancelled cycle gives up its number, so that its replacement pairs with a cycle opened elsewhere. */
export function nextRoundNumber(rounds: readonly Round[]): number {
  return (rounds.findLast((round) => round.status !== 'cancelled')?.number ?? 0) + 1;
}
