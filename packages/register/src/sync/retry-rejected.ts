import type { TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST, selectValue } from '../database/sql';

/** Another person, or another role, may be allowed what was rejected. */
export async function retryRejected(db: Database): Promise<void> {
  await db.query('UPDATE change_log SET reason = NULL WHERE reason IS NOT NULL');
  await db.query('UPDATE photo_queue SET reason = NULL WHERE reason IS NOT NULL');
}

/** Once someone with the role has sent these records, the same work from this device changes nothing, and passes. */
export async function retryRejectedOver(db: Database, pulled: readonly TypedRecord[]): Promise<void> {
  if (pulled.length === 0 || !(await selectValue(db, 'SELECT 1 FROM change_log WHERE reason IS NOT NULL LIMIT 1')))
    return;
  await db.query(
    `UPDATE change_log SET reason = NULL WHERE reason IS NOT NULL
       AND coalesce(resentId, entry->>'entityId') IN ${JSON_LIST} AND entry->>'madeBy' IS NOT NULL`,
    [JSON.stringify(pulled.map(({ payload }) => payload.id))],
  );
}
