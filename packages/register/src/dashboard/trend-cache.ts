import { groupBy, type TypedRecord } from '@hei/shared';
import { recordedAt } from '../as-at/rewind';
import type { Database } from '../database/database.types';
import { selectValue } from '../database/sql';

export const PAST_COUNTS_SQL = `
  -- Home's counts just before an instant. They are null while the job that is named works them out.
  CREATE TABLE past_counts (endsAt TEXT PRIMARY KEY, job TEXT NOT NULL, counts TEXT) WITHOUT ROWID;`;

/**
 * Drops the kept counts that these records can alter. Call it just before storing them, or just after erasing them. A
 * record that the device does not hold matters from its making, and a new version of one only from that edit.
 */
export async function forgetPastCounts(db: Database, records: readonly TypedRecord[]): Promise<void> {
  const lastEnd = await selectValue<string>(db, 'SELECT endsAt FROM past_counts ORDER BY endsAt DESC LIMIT 1');
  if (!lastEnd) return;
  const older = records.filter(({ payload }) => recordedAt(payload) < lastEnd);
  for (const [entity, group] of groupBy(older, (record) => record.entity)) {
    await db.query(
      `DELETE FROM past_counts WHERE endsAt > (
         SELECT min(iif(EXISTS (SELECT 1 FROM ${entity} held WHERE held.id = value->>0), value->>2, value->>1))
         FROM json_each(?))`,
      [JSON.stringify(group.map(({ payload }) => [payload.id, recordedAt(payload), payload.updatedAt]))],
    );
  }
}

/** Between the pages of a sync a record can be here without its edit, and a replay would then fail to undo it. */
export async function forgetUnfinishedCounts(db: Database): Promise<void> {
  await db.query('DELETE FROM past_counts WHERE counts IS NULL');
}
