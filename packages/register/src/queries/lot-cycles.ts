import {
  compareText,
  installationMoment,
  profileOf,
  speaksFor,
  type Cycle,
  type CycleHead,
  type Day,
  type Lot,
  type ReplayedRound,
  type Round,
  type RoundStatus,
  type Visit,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { selectDocs } from '../database/sql';
import type { Register } from '../register';
import { byItem } from '../schedule/load-histories';
import { roundsOf } from '../schedule/load-rounds';
import type { MemberStanding } from '../schedule/lot-members';
import { replaySpans } from '../schedule/refresh-rounds';
import { findRecords } from '../store/read-records';

/** A cancelled cycle, or else all the cycles that devices opened for one round. */
export interface CycleSummary {
  id: string;
  lotId: string;
  status: RoundStatus;
  openedOn: Day;
  percent: number;
  members: number;
  picks: number;
  /** The members whose due date a clean cycle really moved, or that an open one will if it ends clean. */
  saved: number;
}

export interface CyclePicks {
  pickIds: string[];
  doneIds: string[];
  /** The items whose inspection failed the cycle, picked or not. */
  failedIds: string[];
}

export interface OpenCycle extends CycleSummary, CyclePicks {
  /** Unfinished picks that were removed, deleted, replaced or are no longer alike, so that it can only be cancelled. */
  strandedIds: string[];
}

/** By round number, how many members it saved an inspection. */
export async function savedByRound(db: Database, lotId: string): Promise<Map<number, number>> {
  const sql = `SELECT json_array(value, sum(items)) AS doc FROM (
      SELECT savedIn, count(*) AS items FROM cycle_member CROSS JOIN schedule ON id = equipmentId
      WHERE cycle_member.lotId = ? AND savedIn IS NOT NULL GROUP BY savedIn
    ), json_each(savedIn, ?) GROUP BY value`;
  return new Map(await selectDocs<[number, number]>(db, sql, [lotId, `$."${lotId}"`]));
}

/** Newest first, with an open one leading. */
export function summariseCycles(rounds: readonly Round[], saved: ReadonlyMap<number, number>): CycleSummary[] {
  const summaries = rounds.flatMap((round) => {
    const first = round.cycles.find(({ cancelled }) => !cancelled);
    return round.cycles.flatMap((cycle) => {
      if (!cycle.cancelled && cycle !== first) return [];
      const { percent, members, picks } = cycle.cancelled ? cycle : round;
      const outcome: Pick<CycleSummary, 'status' | 'saved'> = cycle.cancelled
        ? { status: cycle.hasFailure ? 'failed' : 'cancelled', saved: 0 }
        : { status: round.status, saved: saved.get(round.number) ?? 0 };
      const summary = {
        id: cycle.id,
        lotId: round.lotId,
        openedOn: cycle.opened.day,
        percent,
        members,
        picks,
        ...outcome,
      };
      return { summary, order: cycle.opened.order, isOpen: Number(outcome.status === 'open') };
    });
  });
  return summaries.sort((a, b) => b.isOpen - a.isOpen || compareText(b.order, a.order)).map(({ summary }) => summary);
}

interface CycleWork extends CyclePicks {
  unpickedIds: string[];
  /** The inspections that completed a pick or failed the cycle. */
  visits: Visit[];
}

function workOfCycle(
  round: Round,
  replay: ReplayedRound | undefined,
  cycles: readonly Cycle[],
  cycleId: string,
): CycleWork {
  const isCancelled = round.cycles.some(({ id, cancelled }) => id === cycleId && cancelled);
  const shown = round.cycles
    .filter(({ id, cancelled }) => (isCancelled ? id === cycleId : !cancelled))
    .map(({ id }) => id);
  const visits = (replay?.visits ?? []).filter(({ cycle }) => shown.includes(cycle.id));
  const itemsOf = (found: typeof visits): string[] => [...new Set(found.map(({ visit }) => visit.equipmentId))];
  const own = cycles.filter(({ id }) => shown.includes(id));
  const picks = new Set(own.flatMap(({ pickIds }) => pickIds));
  return {
    pickIds: [...picks],
    unpickedIds: [...new Set(own.flatMap(({ memberIds }) => memberIds))].filter((id) => !picks.has(id)),
    visits: visits.filter(({ visit, completesPick }) => completesPick || visit.failure).map(({ visit }) => visit),
    doneIds: isCancelled ? itemsOf(visits.filter(({ completesPick }) => completesPick)) : [...(replay?.doneIds ?? [])],
    failedIds: itemsOf(visits.filter(({ visit }) => visit.failure)),
  };
}

export async function loadCyclePicks(db: Database, rounds: readonly Round[], cycleId: string): Promise<CyclePicks> {
  const index = rounds.findIndex(({ cycles }) => cycles.some(({ id }) => id === cycleId));
  const round = rounds[index];
  if (!round) return { pickIds: [], doneIds: [], failedIds: [] };
  const ids = rounds.slice(index).flatMap(({ cycles }) => cycles.map(({ id }) => id));
  const cycles = await findRecords(db, 'cycle', 'id', ids);
  const { lotId } = round;
  const [replay] = (await replaySpans(db, [{ lotId, earlier: rounds.slice(0, index), cycles }])).get(lotId) ?? [];

  const { pickIds, doneIds, failedIds } = workOfCycle(round, replay, cycles, cycleId);
  return { pickIds, doneIds, failedIds };
}

export interface CycleEvidence extends CycleSummary, CycleWork {
  /** The members whose due date a clean cycle really moved. */
  coveredIds: string[];
}

/** All of a lot's cycles, in the order of `summariseCycles`, from one replay. */
export async function loadCycleEvidence(db: Database, lotId: string): Promise<CycleEvidence[]> {
  const rounds = await roundsOf(db, lotId);
  const cycles = await findRecords(
    db,
    'cycle',
    'id',
    rounds.flatMap((round) => round.cycles.map(({ id }) => id)),
  );
  if (cycles.length === 0) return [];
  const replays = (await replaySpans(db, [{ lotId, earlier: [], cycles }])).get(lotId) ?? [];
  const saved = await selectDocs<[round: number, id: string]>(
    db,
    `SELECT json_array(value, equipmentId) AS doc FROM cycle_member CROSS JOIN schedule ON schedule.id = equipmentId,
       json_each(savedIn, ?) WHERE cycle_member.lotId = ?`,
    [`$."${lotId}"`, lotId],
  );
  return summariseCycles(rounds, await savedByRound(db, lotId)).map((summary) => {
    const index = rounds.findIndex((each) => each.cycles.some(({ id }) => id === summary.id));
    const round = rounds[index] as Round;
    const covered = summary.status === 'clean' ? saved.filter(([number]) => number === round.number) : [];
    return {
      ...summary,
      ...workOfCycle(round, replays[index], cycles, summary.id),
      coveredIds: covered.map(([, id]) => id),
    };
  });
}

/** What became of each pick of one of a lot's cycles. */
export function getCyclePicks(register: Register, lotId: string, cycleId: string): Promise<CyclePicks> {
  return register.read(async ({ db }) => loadCyclePicks(db, await roundsOf(db, lotId), cycleId));
}

export async function strandedPicks(
  db: Database,
  lot: Lot,
  cycle: CycleHead,
  { pickIds, doneIds }: CyclePicks,
  members: ReadonlyMap<string, MemberStanding>,
): Promise<string[]> {
  const done = new Set(doneIds);
  const waiting = pickIds.filter((id) => !done.has(id));
  const installations = await findRecords(db, 'installation', 'equipmentId', waiting);
  const replacements = byItem(installations.filter(({ kind }) => kind === 'replacement'));
  return waiting.filter((id) => {
    const member = members.get(id);
    if (!member) return true;
    const isEligible = member.band !== 'high' && member.siteId === lot.siteId;
    const orders = replacements.get(id)?.map((replacement) => installationMoment(replacement).order);
    const unit = { profile: profileOf(member, member.protection), isEligible };
    return !speaksFor({ unit, replacedAt: orders?.sort().at(-1) }, cycle);
  });
}
