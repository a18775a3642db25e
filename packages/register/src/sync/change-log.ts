import { recordsOf, type ChangeEntry } from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST, selectCount } from '../database/sql';
import { withMakers } from './others-work';
import { queuePhotos } from './photo-queue';

/** Takes a person's actions, or with `resent`, entries that each send one stored record again. */
export async function appendToChangeLog(db: Database, entries: readonly ChangeEntry[], resent = false): Promise<void> {
  const rows = (await withMakers(db, entries)).map((entry) => [
    entry.payload.version,
    resent ? entry.entityId : null,
    entry,
  ]);
  await db.query(
    'INSERT INTO change_log (version, resentId, entry) SELECT value->>0, value->>1, value->2 FROM json_each(?) ORDER BY rowid',
    [JSON.stringify(rows)],
  );
  await queuePhotos(db, entries.flatMap(recordsOf));
}

export function countRejectedEntries(db: Database): Promise<number> {
  return selectCount(db, 'change_log WHERE reason IS NOT NULL');
}

export async function countWaitingEntries(db: Database): Promise<number> {
  // Two counts of indexes, which is far quicker than one that visits the entries.
  return (await selectCount(db, 'change_log')) - (await countRejectedEntries(db));
}

export async function removeEntries(db: Database, seqs: readonly number[]): Promise<void> {
  await db.query(`DELETE FROM change_log WHERE seq IN ${JSON_LIST}`, [JSON.stringify(seqs)]);
}

/** With no reason, the entry waits to be sent again. */
export async function setRejection(db: Database, seq: number, reason: string | null): Promise<void> {
  await db.query('UPDATE change_log SET reason = ? WHERE seq = ?', [reason, seq]);
}
