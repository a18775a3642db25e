import { groupBy, keyOf, recordKey, type TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST, replaceRows, selectDocs, selectIds, selectValue } from '../database/sql';
import type { Reader } from '../register';
import type { PutOff } from '../schedule/refresh-caches';
import { storeRecords } from '../store/store-records';
import { pulledEdits } from './pulled-edits';

/** What the backend has of a pending record. With `absent` it has nothing, and the payload only names the record. */
type HeldBack = TypedRecord & { absent?: true };

/** The keys of those records whose version on this device has yet to be accepted by the backend. */
async function pendingKeys(db: Database, records: readonly TypedRecord[]): Promise<Set<string>> {
  const keys = new Set<string>();
  if (records.length === 0 || !(await selectValue(db, 'SELECT 1 FROM change_log LIMIT 1'))) return keys;
  for (const [entity, group] of groupBy(records, (record) => record.entity)) {
    const ids = await selectIds(
      db,
      `SELECT id FROM ${entity} AS own WHERE id IN ${JSON_LIST} AND EXISTS (
         SELECT 1 FROM change_log WHERE version = own.doc->>'version' AND resentId IS NULL
         UNION ALL SELECT 1 FROM change_log WHERE version = own.doc->>'version' AND resentId = own.id)`,
      [JSON.stringify(group.map(({ payload }) => payload.id))],
    );
    for (const id of ids) keys.add(recordKey(entity, id));
  }
  return keys;
}

/** Stores the backend's records, but never over a pending edit: that one's rival is put aside. */
export async function acceptRecords(tx: Reader, records: readonly TypedRecord[], putOff?: PutOff): Promise<void> {
  if (records.length === 0) return;
  const pending = await pendingKeys(tx.db, records);
  const parts = groupBy(records, (record) => pending.size > 0 && pending.has(keyOf(record)));
  const held = (parts.get(true) ?? []).map((record) => [keyOf(record), JSON.stringify(record)]);
  await replaceRows(tx.db, 'held_back', ['key', 'doc'], held);
  const accepted = parts.get(false) ?? [];
  await storeRecords(tx, accepted, putOff, await pulledEdits(tx.db, accepted));
}

/** Notes that the backend never had these records, for those that a later change still keeps pending. */
export async function holdAsAbsent(db: Database, records: readonly TypedRecord[]): Promise<void> {
  const pending = await pendingKeys(db, records);
  for (const { entity, payload } of records.filter((record) => pending.has(keyOf(record)))) {
    const absence = JSON.stringify({ entity, payload, absent: true });
    await db.query('INSERT OR IGNORE INTO held_back VALUES (?, ?)', [recordKey(entity, payload.id), absence]);
  }
}

/** Removes and gives the records put aside for edits that are no longer pending. */
export async function releaseHeldBack(db: Database): Promise<HeldBack[]> {
  const held = await selectDocs<HeldBack>(db, 'SELECT doc FROM held_back');
  if (held.length === 0) return [];
  const pending = await pendingKeys(db, held);
  const released = held.filter((record) => !pending.has(keyOf(record)));
  await db.query(`DELETE FROM held_back WHERE key IN ${JSON_LIST}`, [JSON.stringify(released.map(keyOf))]);
  return released;
}
