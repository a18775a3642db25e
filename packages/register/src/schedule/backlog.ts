// A long sync or a restore brings an item's history a little at a time. Working out its schedule, and its lot's, after
// each piece would cost the square of that history. So the work is noted here, and done once when all has arrived.

import type { Database } from '../database/database.types';
import { JSON_LIST, selectCount, selectIds } from '../database/sql';
import type { Reader } from '../register';
import { ItemRefresh } from './refresh-items';
import { refreshCycleMembers } from './refresh-members';
import { replayWholeLots } from './refresh-rounds';
import { refreshVisits } from './refresh-visits';
import { itemsIn } from './touched';

export const BACKLOG_SQL = `
  -- Work on the caches that stored records still call for. Each step is written with the work that it leads to.
  CREATE TABLE backlog (stage TEXT NOT NULL, id TEXT NOT NULL, UNIQUE (id, stage));
  CREATE INDEX backlog_by_stage ON backlog (stage);`;

type Work = Partial<Record<'members' | 'visits' | 'rounds' | 'schedules' | 'lots', Iterable<string>>>;

const ITEMS_AT_ONCE = 500;
const LOTS_AT_ONCE = 20;

/** In order. Each takes the ids of items or of lots, and gives the work that follows in later stages. */
const STAGES: Record<keyof Work, { size: number; run(reader: Reader, ids: string[]): Promise<Work> }> = {
  members: {
    size: LOTS_AT_ONCE,
    async run({ db }, lotIds) {
      const { cameOrWent } = await refreshCycleMembers(db, lotIds);
      return { visits: cameOrWent, rounds: lotIds, schedules: await itemsIn(db, { lot: lotIds }) };
    },
  },
  visits: {
    size: ITEMS_AT_ONCE,
    async run({ db }, itemIds) {
      const changed = await refreshVisits(db, itemIds);
      return { rounds: new Set(changed.map(({ lotId }) => lotId)), schedules: itemIds };
    },
  },
  rounds: {
    size: LOTS_AT_ONCE,
    async run({ db }, lotIds) {
      const decided = await replayWholeLots(db, lotIds);
      return { schedules: await itemsIn(db, { lot: decided }), lots: lotIds };
    },
  },
  schedules: {
    size: ITEMS_AT_ONCE,
    async run(reader, itemIds) {
      const items = new ItemRefresh(reader);
      await items.refresh(itemIds);
      return { lots: items.lotIds };
    },
  },
  lots: {
    size: LOTS_AT_ONCE,
    async run(reader, lotIds) {
      await new ItemRefresh(reader).finishLots(lotIds);
      return {};
    },
  },
};

export async function addToBacklog(db: Database, work: Work): Promise<void> {
  for (const [stage, [...ids]] of Object.entries(work)) {
    if (ids.length === 0) continue;
    await db.query('INSERT OR IGNORE INTO backlog SELECT ?, value FROM json_each(?)', [stage, JSON.stringify(ids)]);
  }
}

export async function hasBacklog(db: Database): Promise<boolean> {
  return (await db.query('SELECT 1 FROM backlog LIMIT 1')).length > 0;
}

/** Does one short step, and gives how many items or lots it took. With none, the caches are current. */
export async function workOnBacklog(reader: Reader): Promise<number> {
  const { db } = reader;
  for (const [name, stage] of Object.entries(STAGES)) {
    // In the order of arrival, since records that came together lie together.
    const ids = await selectIds(db, 'SELECT id FROM backlog WHERE stage = ? ORDER BY rowid LIMIT ?', [
      name,
      stage.size,
    ]);
    if (ids.length === 0) continue;
    await addToBacklog(db, await stage.run(reader, ids));
    await db.query(`DELETE FROM backlog WHERE +stage = ? AND id IN ${JSON_LIST}`, [name, JSON.stringify(ids)]);
    return ids.length;
  }
  return 0;
}

/** Does every step, within the caller's transaction. */
export async function clearBacklog(reader: Reader, onProgress?: (fraction: number) => void): Promise<void> {
  let [done, fraction] = [0, 0];
  for (let taken = await workOnBacklog(reader); taken > 0; taken = await workOnBacklog(reader)) {
    done += taken;
    fraction = Math.max(fraction, done / (done + (await selectCount(reader.db, 'backlog'))));
    onProgress?.(fraction);
  }
}
