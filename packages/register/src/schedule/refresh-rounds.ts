import {
  chunks,
  failedSampleBefore,
  groupBy,
  isAfter,
  openingMoment,
  replayRounds,
  type Cycle,
  type ReplayedRound,
  type Round,
  type Visit,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { keyedJson } from '../database/keyed-json';
import { replaceRows, selectDocs } from '../database/sql';
import { findRecords } from '../store/read-records';
import { cycleIdsOf, LOTS_AT_ONCE, refreshCycleMembers } from './refresh-members';
import { loadRounds } from './load-rounds';
import { refreshVisits } from './refresh-visits';

/** The part of a lot's history to replay: its cycles after the `earlier` rounds, which stand. */
interface Span {
  lotId: string;
  earlier: Round[];
  cycles: Cycle[];
}

/** By lot id. It reads only the inspections since a span began, and any before that name one of its cycles. */
export async function replaySpans(db: Database, spans: readonly Span[]): Promise<Map<string, ReplayedRound[]>> {
  const startOfLot: Record<string, string> = {};
  const startOfCycle: Record<string, [lotId: string, start: string]> = {};
  for (const { lotId, earlier, cycles } of spans) {
    const starts = cycles.map((cycle) => openingMoment(cycle).order);
    // Work since a failed sample can count in the cycle after it.
    const previous = failedSampleBefore(earlier) && earlier.findLast(({ status }) => status !== 'cancelled');
    const [start] = [...starts, ...(previous?.cycles.map(({ opened }) => opened.order) ?? [])].sort();
    if (!start) continue;
    startOfLot[lotId] = start;
    for (const { id } of cycles) startOfCycle[id] = [lotId, start];
  }
  const select = `SELECT ${keyedJson('lotId', 'doc')} FROM json_each(?) CROSS JOIN lot_visit`;
  const found = await selectDocs<[lotId: string, visit: Visit]>(
    db,
    `${select} ON lotId = key AND position >= value UNION ALL
     ${select} INDEXED BY lot_visit_by_cycle ON cycleId = key AND position < value->>1 AND lotId = value->>0`,
    [JSON.stringify(startOfLot), JSON.stringify(startOfCycle)],
  );
  const visitsOfLot = groupBy(found, ([lotId]) => lotId);
  return new Map(
    spans.map(({ lotId, earlier, cycles }) => {
      const visits = (visitsOfLot.get(lotId) ?? []).map(([, visit]) => visit);
      return [lotId, replayRounds({ earlier, cycles, visits })];
    }),
  );
}

/** The leading rounds that these inspections cannot have changed. */
function roundsUntouchedBy(visits: readonly Visit[], rounds: readonly Round[]): Round[] {
  // A cancelled round takes its predecessor's place only while it holds a failure.
  const isCancelled = (number: number): boolean =>
    rounds.some((round) => round.number === number && round.cycles.every(({ cancelled }) => cancelled));
  const first = rounds.findIndex(
    ({ superseded: end, cycles }) =>
      !end ||
      isCancelled(end.by) ||
      visits.some(
        (visit) =>
          visit.order <= end.order ||
          (visit.isPast && visit.day <= end.day) ||
          cycles.some(({ id, opened }) => id === visit.cycleId || !isAfter(visit, opened)),
      ),
  );
  return rounds.slice(0, Math.max(first, 0));
}

/** The round without its count of picks done, which alters no other member's schedule. */
const outcomeOf = (round: Round): string => JSON.stringify({ ...round, picksDone: 0 });

export interface RoundChanges {
  /** Lots whose rounds were replayed. */
  replayed: string[];
  /** Those of them with another outcome, which reaches all of their members. */
  decided: string[];
  /** Items that joined or left a lot's cycles. */
  itemIds: string[];
}

async function storeRounds(db: Database, spans: Span[], before: Map<string, Round[]>): Promise<string[]> {
  const replays = await replaySpans(db, spans);
  const decided: string[] = [];
  const rows: unknown[][] = [];
  for (const { lotId, earlier } of spans) {
    const old = (before.get(lotId) ?? []).slice(earlier.length);
    const next = (replays.get(lotId) ?? []).map(({ round }) => round);
    if (old.map(outcomeOf).join() !== next.map(outcomeOf).join()) decided.push(lotId);
    for (const { number } of old.filter((round) => !next.some((kept) => kept.number === round.number))) {
      await db.query('DELETE FROM lot_round WHERE lotId = ? AND number = ?', [lotId, number]);
    }
    rows.push(...next.map((round) => [lotId, round.number, round]));
  }
  await replaceRows(db, 'lot_round', ['lotId', 'number', 'doc'], rows);
  return decided;
}

/** Replays every round from the cached visits. Gives the lots with another outcome. */
export async function replayWholeLots(db: Database, lotIds: string[]): Promise<string[]> {
  const cycles = groupBy(await findRecords(db, 'cycle', 'lotId', lotIds), ({ lotId }) => lotId);
  const spans = lotIds.map((lotId) => ({ lotId, earlier: [], cycles: cycles.get(lotId) ?? [] }));
  return storeRounds(db, spans, await loadRounds(db, lotIds));
}

/** Brings the cached rounds up to date with these cycles and these items' histories, replaying only what can differ. */
export async function refreshRounds(
  db: Database,
  written: readonly Cycle[],
  itemIds: Iterable<string>,
  areMembersCurrent: boolean,
): Promise<RoundChanges> {
  const firstWritten = new Map<string, number>();
  for (const { lotId, round } of written) firstWritten.set(lotId, Math.min(round, firstWritten.get(lotId) ?? round));
  const { cameOrWent, cycleIds } = await refreshCycleMembers(
    db,
    [...firstWritten.keys()],
    areMembersCurrent ? firstWritten : undefined,
  );
  const changed = groupBy(await refreshVisits(db, [...itemIds, ...cameOrWent]), ({ lotId }) => lotId);

  const replayed = [...new Set([...firstWritten.keys(), ...changed.keys()])];
  const decided: string[] = [];
  for (const ids of chunks(replayed, LOTS_AT_ONCE)) {
    const before = await loadRounds(db, ids);
    const plans = ids.map((lotId) => {
      const rounds = before.get(lotId) ?? [];
      const from = firstWritten.get(lotId) ?? Infinity;
      const visits = (changed.get(lotId) ?? []).map(({ visit }) => visit);
      const earlier = roundsUntouchedBy(visits, rounds).filter(({ superseded }) => superseded && superseded.by < from);
      const all = cycleIds.get(lotId) ?? cycleIdsOf(rounds);
      return {
        lotId,
        earlier,
        ids: all.filter(({ round }) => round > (earlier.at(-1)?.number ?? 0)).map(({ id }) => id),
      };
    });
    const wanted = plans.flatMap((plan) => plan.ids);
    const cycles = groupBy(await findRecords(db, 'cycle', 'id', wanted), ({ lotId }) => lotId);
    const spans = plans.map(({ lotId, earlier }) => ({ lotId, earlier, cycles: cycles.get(lotId) ?? [] }));
    decided.push(...(await storeRounds(db, spans, before)));
  }
  return { replayed, decided, itemIds: cameOrWent };
}
