import type { ChangeEntry } from '@hei/shared';
import type { Database } from '../database/database.types';

export async function appendToChangeLog(db: Database, entries: readonly ChangeEntry[]): Promise<void> {
  await db.query('INSERT INTO change_log (entry) SELECT value FROM json_each(?)', [JSON.stringify(entries)]);
}
