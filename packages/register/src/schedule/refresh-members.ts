import { chunks, groupBy, inCycleOrder, partsIn, type Cycle, type Round } from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST, listedIn, selectDocs } from '../database/sql';
import { findCycleMembers, loadRounds } from './load-rounds';

/** Bounds the cycles and inspections held in memory. */
export const LOTS_AT_ONCE = 100;

type CycleIds = Pick<Cycle, 'id' | 'round'>[];

export function cycleIdsOf(rounds: readonly Round[]): CycleIds {
  return rounds.flatMap(({ cycles, number }) => cycles.map(({ id }) => ({ id, round: number })));
}

/** By lot id, the cycles before its first written round. Each lists every member, so they are not read again. */
async function standingCycles(
  db: Database,
  lotIds: string[],
  firstWritten: ReadonlyMap<string, number>,
): Promise<Map<string, CycleIds>> {
  if (firstWritten.size === 0) return new Map();
  const rounds = await loadRounds(db, lotIds);
  const stands = ({ lotId, number }: Round): boolean => number < (firstWritten.get(lotId) ?? 0);
  return new Map([...rounds].map(([lotId, own]) => [lotId, cycleIdsOf(own.filter(stands))]));
}

/** Only a discarded change takes a cycle away. */
async function dropMembers(db: Database, lotId: string, itemIds: string[]): Promise<void> {
  for (const table of itemIds.length > 0 ? ['cycle_member', 'lot_visit'] : [])
    await db.query(`DELETE FROM ${table} WHERE lotId = ? AND equipmentId IN ${JSON_LIST}`, [
      lotId,
      JSON.stringify(itemIds),
    ]);
}

/** An update, where a replacement would also rewrite the index by item. */
async function writeParts(db: Database, rows: [itemId: string, lotId: string, parts: string][]): Promise<void> {
  await db.query(
    `INSERT INTO cycle_member (equipmentId, lotId, parts) SELECT value->>0, value->>1, value->>2 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET parts = excluded.parts`,
    [JSON.stringify(rows)],
  );
}

/**
 * Brings `cycle_member` in line with these lots' cycles, from each one's `firstWritten` round or else from its start.
 * Gives the items that are new to it or have gone from it, and each lot's cycles.
 */
export async function refreshCycleMembers(
  db: Database,
  lotIds: string[],
  firstWritten: ReadonlyMap<string, number> = new Map(),
): Promise<{ cameOrWent: string[]; cycleIds: Map<string, CycleIds> }> {
  const cameOrWent: string[] = [];
  const cycleIds = new Map<string, CycleIds>();
  for (const ids of chunks(lotIds, LOTS_AT_ONCE)) {
    const standing = await standingCycles(db, ids, firstWritten);
    const read = await selectDocs<Cycle>(
      db,
      `SELECT doc FROM ${listedIn('cycle', 'lotId')} WHERE id NOT IN ${JSON_LIST}`,
      [JSON.stringify(ids), JSON.stringify([...standing.values()].flat().map(({ id }) => id))],
    );
    const cycles = groupBy(read, ({ lotId }) => lotId);
    const cached = groupBy(await findCycleMembers(db, 'lotId', ids), ({ lotId }) => lotId);

    const rows: Parameters<typeof writeParts>[1] = [];
    for (const lotId of ids) {
      const [earlier, later] = [standing.get(lotId) ?? [], inCycleOrder(cycles.get(lotId) ?? [])];
      cycleIds.set(lotId, [...earlier, ...later.map(({ id, round }) => ({ id, round }))]);
      const before = new Map(cached.get(lotId)?.map(({ equipmentId, parts }) => [equipmentId, parts]));
      for (const [id, parts] of partsIn(later, earlier.length, before)) {
        if (before.get(id) !== parts) rows.push([id, lotId, parts]);
        if (!before.delete(id)) cameOrWent.push(id);
      }
      await dropMembers(db, lotId, [...before.keys()]);
      cameOrWent.push(...before.keys());
    }
    await writeParts(db, rows);
  }
  return { cameOrWent, cycleIds };
}
