// A long sync or a restore brings an item's history a little at a time. Working out its schedule, and its lot's, after
// each piece would cost the square of that history. So the work is noted here, and done once when all has arrived.

import { chunks } from '@hei/shared';
import type { Database } from '../database/database.types';
import { selectValue } from '../database/sql';
import { withWriteBehind } from '../database/write-behind';
import type { Reader } from '../register';
import { ItemRefresh } from './refresh-items';
import { refreshCycleMembers } from './refresh-members';
import { replayWholeLots } from './refresh-rounds';
import { refreshVisits } from './refresh-visits';
import { itemsIn } from './touched';

export const BACKLOG_SQL = `
  -- Work on the caches that stored records still call for, in lists of ids. A row goes once all of its work is done.
  CREATE TABLE backlog (seq INTEGER PRIMARY KEY AUTOINCREMENT, stage INTEGER NOT NULL, size INTEGER NOT NULL, ids TEXT NOT NULL);
  CREATE INDEX backlog_by_stage ON backlog (stage, seq, size);`;

type Work = Partial<Record<'members' | 'visits' | 'rounds' | 'schedules' | 'lots', Iterable<string>>>;

const ITEMS_AT_ONCE = 500;
const LOTS_AT_ONCE = 20;
const ROWS_AT_ONCE = 10;

/** In order. Each takes the ids of items or of lots, and gives the work that follows in later stages. */
const STAGES: Record<keyof Work, { size: number; run: (reader: Reader, ids: string[]) => Promise<Work> }> = {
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
    size: 2 * ITEMS_AT_ONCE,
    async run(reader, itemIds) {
      const items = new ItemRefresh(reader);
      // One half is worked out while SQLite reads or writes the other.
      await Promise.all([...chunks(itemIds, ITEMS_AT_ONCE)].map((half) => items.refresh(half)));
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

const STAGE_NAMES = Object.keys(STAGES) as (keyof Work)[];

export async function addToBacklog(db: Database, work: Work): Promise<void> {
  for (const [stage, name] of STAGE_NAMES.entries()) {
    const lists = [...chunks([...(work[name] ?? [])], STAGES[name].size)];
    if (lists.length === 0) continue;
    await db.query(
      'INSERT INTO backlog (stage, size, ids) SELECT ?, json_array_length(value), value FROM json_each(?)',
      [stage, JSON.stringify(lists)],
    );
  }
}

export async function hasBacklog(db: Database): Promise<boolean> {
  return (await db.query('SELECT 1 FROM backlog LIMIT 1')).length > 0;
}

interface Row {
  seq: number;
  stage: number;
  ids: string;
  /** The `seq` of the newest row of all. */
  newest: number;
}

/** One pass through the backlog. Drop it if a step fails, since it remembers work that has then been undone. */
export class BacklogPass {
  /** By stage and id: the highest `seq` when the id was taken. Rows up to that one can skip it, as already done. */
  private readonly takenAt = STAGE_NAMES.map(() => new Map<string, number>());
  private taken?: { stage: number; lastSeq: number; ids: string[] };
  /** How many ids it has taken or skipped. */
  passed = 0;

  /** Does one short step. Gives false if none was left, so that the caches are current. */
  async step(reader: Reader): Promise<boolean> {
    this.taken ??= await this.takeRows(reader.db);
    if (!this.taken) return false;
    const { stage, lastSeq, ids } = this.taken;
    const { size, run } = STAGES[STAGE_NAMES[stage] as keyof Work];
    await withWriteBehind(reader.db, async (db) => {
      if (ids.length > 0) await addToBacklog(db, await run({ ...reader, db }, ids.splice(0, size)));
      if (ids.length > 0) return;
      await db.query('DELETE FROM backlog WHERE stage = ? AND seq <= ?', [stage, lastSeq]);
      this.taken = undefined;
    });
    return true;
  }

  /** In the order of arrival, since records that came together lie together. */
  private async takeRows(db: Database): Promise<BacklogPass['taken']> {
    const rows = await db.query<Row>(
      `SELECT seq, stage, ids, (SELECT max(seq) FROM backlog) AS newest FROM backlog
       WHERE stage = (SELECT min(stage) FROM backlog) ORDER BY seq LIMIT ${ROWS_AT_ONCE}`,
    );
    const last = rows.at(-1);
    if (!last) return undefined;
    const takenAt = this.takenAt[last.stage] as Map<string, number>;
    const ids: string[] = [];
    for (const row of rows) {
      for (const id of JSON.parse(row.ids) as string[]) {
        this.passed += 1;
        if ((takenAt.get(id) ?? 0) >= row.seq) continue;
        takenAt.set(id, row.newest);
        ids.push(id);
      }
    }
    return { stage: last.stage, lastSeq: last.seq, ids };
  }
}

/** Does every step, within the caller's transaction. */
export async function clearBacklog(reader: Reader, onProgress?: (fraction: number) => void): Promise<void> {
  const pass = new BacklogPass();
  let fraction = 0;
  while (await pass.step(reader)) {
    const left = (await selectValue<number>(reader.db, 'SELECT total(size) FROM backlog')) ?? 0;
    fraction = Math.max(fraction, pass.passed / (pass.passed + left));
    onProgress?.(fraction);
  }
}
