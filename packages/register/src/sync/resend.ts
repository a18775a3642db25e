import { ENTITIES, type ChangeEntry, type Entity, type Revision, type TypedRecord } from '@hei/shared';
import type { Register, Transaction } from '../register';
import { appendToChangeLog } from './change-log';
import { queuePhotos } from './photo-queue';
import { PULL_FROM_THE_START, readSyncState, updateSyncState } from './sync-state';

const RECORDS_AT_ONCE = 2000;
/** Revisions go first, so that the backend can merge the records by field. */
const SENDING_ORDER = new Set<Entity>(['revision', ...ENTITIES]);

/**
 * Queues stored records, and the photos that they name, to be sent with their own stamps and versions. The backend
 * takes what it lacks, so sending a record twice, or an older copy of it, changes nothing. `revisionsOf` gives
 * the revisions to send with a record, which let the backend merge it by field.
 */
export async function queueStoredRecords(
  tx: Transaction,
  records: readonly TypedRecord[],
  revisionsOf: (record: TypedRecord) => Revision[] = () => [],
): Promise<void> {
  if (!tx.keepsChangeLog) return;
  const createdAt = new Date(tx.now).toISOString();
  const entries = records.map((record) => {
    const { entity, payload } = record;
    const carried = revisionsOf(record).map((revision) => ({
      entity: 'revision',
      payload: revision,
      baseVersion: null,
    }));
    const op = payload.deleted ? 'delete' : 'upsert';
    return { id: tx.newId(), entityId: payload.id, op, createdAt, carried, entity, payload, baseVersion: null };
  });
  await appendToChangeLog(tx.db, entries as ChangeEntry[], true);
}

/** Gives the last row that it read. */
async function queueRowsAfter(tx: Transaction, entity: Entity, afterRow: number): Promise<number | undefined> {
  const rows = await tx.db.query<{ row: number; doc: string; hasOwnEntry: number }>(
    `SELECT rowid AS row, doc,
       EXISTS (SELECT 1 FROM change_log WHERE version = own.doc->>'version' AND resentId IS NULL) AS hasOwnEntry
     FROM ${entity} AS own WHERE rowid > ? ORDER BY rowid LIMIT ?`,
    [afterRow, RECORDS_AT_ONCE],
  );
  const recordsWhere = (hasOwnEntry: number): TypedRecord[] =>
    rows
      .filter((row) => row.hasOwnEntry === hasOwnEntry)
      .map(({ doc }) => ({ entity, payload: JSON.parse(doc) as unknown }) as TypedRecord);
  await queueStoredRecords(tx, recordsWhere(0));
  // Such a record goes with its entry, but its photos may have gone ahead of that, and been lost.
  await queuePhotos(tx.db, recordsWhere(1));
  return rows.at(-1)?.row;
}

/** Heals a backend that was restored from a backup. The token goes last, so a run that is cut short is repeated. */
export async function resendEverything(register: Register, signal: AbortSignal): Promise<void> {
  for (const entity of SENDING_ORDER) {
    for (let row: number | undefined = 0; row !== undefined;) {
      if (signal.aborted) return;
      const afterRow: number = row;
      row = await register.write((tx) => queueRowsAfter(tx, entity, afterRow), 'draft');
    }
  }
  await register.write(async ({ db }) => {
    const { registerId } = (await readSyncState(db)).checkpoint;
    await db.query('DELETE FROM held_back');
    await updateSyncState(db, { checkpoint: { registerId }, ...PULL_FROM_THE_START });
  }, 'sync');
}
