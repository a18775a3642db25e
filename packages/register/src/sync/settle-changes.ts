import {
  keyOf,
  recordKey,
  recordsOf,
  sha256Schema,
  type ChangeEntry,
  type TypedRecord,
  type WrittenRecord,
} from '@hei/shared';
import { requireAction } from '../commands/person';
import { forgetPastCounts } from '../dashboard/trend-cache';
import type { Database } from '../database/database.types';
import { JSON_LIST, selectValue } from '../database/sql';
import type { Register, Transaction } from '../register';
import { refreshCaches } from '../schedule/refresh-caches';
import { findRecord } from '../store/read-records';
import { storeRecords } from '../store/store-records';
import { removeEntries, setRejection } from './change-log';
import { holdAsAbsent, releaseHeldBack } from './held-back';
import { isOthersWork } from './others-work';
import { removeFromPhotoQueue, setPhotoRejection } from './photo-queue';
import { PULL_FROM_THE_START, updateSyncState } from './sync-state';
import { takeBackEdits } from './take-back-edits';

const isPhoto = (id: string): boolean => sha256Schema.safeParse(id).success;

/** Puts a rejected change or photo back among those that wait. */
export function retryChange(register: Register, id: string): Promise<void> {
  return register.write(({ db }) =>
    isPhoto(id) ? setPhotoRejection(db, id, null) : setRejection(db, Number(id), null),
  );
}

/** The versions written by the unsent changes that this one was made on top of. */
async function earlierUnsent(db: Database, records: readonly WrittenRecord[]): Promise<Map<string, TypedRecord>> {
  const entries = await db.query<{ entry: string }>(
    `SELECT entry FROM change_log WHERE version IN ${JSON_LIST} ORDER BY seq`,
    [JSON.stringify(records.flatMap(({ payload }) => payload.lineage ?? []))],
  );
  const written = entries.flatMap(({ entry }) => recordsOf(JSON.parse(entry) as ChangeEntry));
  return new Map(written.map((record) => [keyOf(record), record]));
}

async function forget(tx: Transaction, records: readonly TypedRecord[]): Promise<void> {
  for (const { entity, payload } of records) {
    await tx.db.query(`DELETE FROM ${entity} WHERE id = ?`, [payload.id]);
    await tx.db.query('DELETE FROM photo_queue WHERE owner = ?', [recordKey(entity, payload.id)]);
  }
  await forgetPastCounts(tx.db, records);
  await refreshCaches(
    tx,
    records.map(({ entity, payload }) => ({ entity, payload: { ...payload, deleted: true } }) as TypedRecord),
  );
}

async function undoEntry(tx: Transaction, entry: ChangeEntry): Promise<void> {
  // Other inspections may share the wording.
  const records = recordsOf(entry).filter(({ entity }) => entity !== 'checklist');
  const isNew = ({ payload }: TypedRecord): boolean => payload.version === entry.id && !payload.lineage;
  await holdAsAbsent(tx.db, records.filter(isNew));

  // Where a later change has written the record, that stands.
  const stillCurrent: WrittenRecord[] = [];
  for (const record of records) {
    const stored = await findRecord(tx.db, record.entity, record.payload.id);
    if (stored?.version === record.payload.version) stillCurrent.push(record);
  }
  const earlier = await earlierUnsent(tx.db, stillCurrent);
  const putBack = stillCurrent.flatMap((record) => earlier.get(keyOf(record)) ?? []);
  await storeRecords(tx, putBack);

  const held = await releaseHeldBack(tx.db);
  const fromBackend = held.filter(({ absent }) => !absent);
  await storeRecords(tx, fromBackend);
  const settled = new Set([...putBack, ...held].map(keyOf));
  const left = stillCurrent.filter((record) => !settled.has(keyOf(record)));
  await forget(tx, [...held.filter(({ absent }) => absent), ...left.filter(isNew)]);
  // A request that was refused whole brought no versions back, so they have to be pulled.
  if (!left.every(isNew)) await updateSyncState(tx.db, PULL_FROM_THE_START);
}

/** Gives up a rejected change: what it added goes, and what it edited returns to the backend's version. */
export function discardChange(register: Register, id: string): Promise<void> {
  return register.write(async (tx) => {
    if (isPhoto(id)) {
      await requireAction(tx.db, 'attach-file');
      return removeFromPhotoQueue(tx.db, id);
    }
    const json = await selectValue<string>(tx.db, 'SELECT entry FROM change_log WHERE seq = ? AND reason IS NOT NULL', [
      Number(id),
    ]);
    if (json === undefined) return;
    const entry = JSON.parse(json) as ChangeEntry;
    if (await isOthersWork(tx.db, entry)) await requireAction(tx.db, 'approve-work');
    await removeEntries(tx.db, [Number(id)]);
    await takeBackEdits(tx, entry, Number(id));
    await undoEntry(tx, entry);
  });
}
