import { chunks, groupBy, replayRounds, type Inspection, type Round } from '@hei/shared';
import type { Database } from '../database/database.types';
import { findRecords } from '../store/read-records';

export type RoundsByLot = Map<string, Round[]>;

/** Bounds the inspections held in memory, and the time that the screen waits for a replay. */
export const LOTS_AT_ONCE = 100;

interface Replay {
  /** Has an entry for each pick that has been read, inspected or not. */
  inspections: Map<string, Inspection[]>;
  rounds: RoundsByLot;
}

/** The lot last worked on. Without it, each tap on a member would read every pick's inspections again. */
const lastReplays = new WeakMap<Database, Replay>();

/** Call when these items' inspections or these lots' cycles have been written. */
export function outdateRounds(db: Database, itemIds: Iterable<string>, lotIds: Iterable<string>): void {
  const last = lastReplays.get(db);
  if (!last) return;
  for (const id of itemIds) if (last.inspections.delete(id)) last.rounds.clear();
  for (const id of lotIds) last.rounds.delete(id);
}

/** Call after a rollback, which may have undone what was remembered. */
export function forgetRounds(db: Database): void {
  lastReplays.delete(db);
}

async function replay(db: Database, lotIds: string[], last: Replay | undefined): Promise<Replay> {
  const cycles = await findRecords(db, 'cycle', 'lotId', lotIds);
  const pickIds = [...new Set(cycles.flatMap((cycle) => cycle.pickIds))];
  const unread = pickIds.filter((id) => !last?.inspections.has(id));
  const read = groupBy(await findRecords(db, 'inspection', 'equipmentId', unread), (made) => made.equipmentId);

  const inspections = new Map(pickIds.map((id) => [id, last?.inspections.get(id) ?? read.get(id) ?? []]));
  const byLot = groupBy(cycles, (cycle) => cycle.lotId);
  return { inspections, rounds: new Map(lotIds.map((id) => [id, replayRounds(byLot.get(id) ?? [], inspections)])) };
}

/** Fills in those of the lots that `known` does not have yet. If it holds many, it first lets go of the others. */
export async function loadRounds(
  db: Database,
  lotIds: Iterable<string>,
  known: RoundsByLot = new Map(),
): Promise<RoundsByLot> {
  const last = lastReplays.get(db);
  for (const [id, rounds] of last?.rounds ?? []) known.set(id, rounds);
  const wanted = new Set(lotIds);
  const missing = [...wanted].filter((id) => !known.has(id));
  if (missing.length === 0) return known;

  if (known.size >= LOTS_AT_ONCE) for (const id of known.keys()) if (!wanted.has(id)) known.delete(id);
  for (const ids of chunks(missing, LOTS_AT_ONCE)) {
    const replayed = await replay(db, ids, last);
    if (missing.length === 1) lastReplays.set(db, replayed);
    for (const [id, rounds] of replayed.rounds) known.set(id, rounds);
  }
  return known;
}

export async function roundsOf(db: Database, lotId: string): Promise<Round[]> {
  return (await loadRounds(db, [lotId])).get(lotId) ?? [];
}
