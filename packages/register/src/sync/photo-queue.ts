import { keyOf, photosOf, type TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { replaceRows, selectCount, selectValue } from '../database/sql';

/** A photo's `owner` is the key of a record that shows it. */
export async function queuePhotos(db: Database, records: readonly TypedRecord[]): Promise<void> {
  const rows = records.flatMap((record) => photosOf(record).map((hash) => [hash, keyOf(record)]));
  await replaceRows(db, 'photo_queue', ['hash', 'owner'], rows);
}

export function countPhotos(db: Database, state: 'waiting' | 'rejected'): Promise<number> {
  const reason = state === 'waiting' ? 'NULL' : 'NOT NULL';
  return selectCount(db, `(SELECT DISTINCT hash FROM photo_queue WHERE reason IS ${reason})`);
}

export function nextWaitingPhoto(db: Database): Promise<string | undefined> {
  return selectValue(db, 'SELECT hash FROM photo_queue WHERE reason IS NULL ORDER BY rowid LIMIT 1');
}

export async function removeFromPhotoQueue(db: Database, hash: string): Promise<void> {
  await db.query('DELETE FROM photo_queue WHERE hash = ?', [hash]);
}

/** With no reason, the photo waits to be sent again. */
export async function setPhotoRejection(db: Database, hash: string, reason: string | null): Promise<void> {
  await db.query('UPDATE photo_queue SET reason = ? WHERE hash = ?', [reason, hash]);
}
