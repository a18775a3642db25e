import { keyOf, recordKey, recordsOf, t, type ChangeEntry, type WrittenRecord } from '@hei/shared';
import type { Transaction } from '../register';
import { findRecord } from '../store/read-records';
import { storeRecords } from '../store/store-records';

/** By record key, the values that the entry's edits replaced. */
function replacedValues(entry: ChangeEntry): Map<string, Map<string, unknown>> {
  const revisions = recordsOf(entry).flatMap(({ entity, payload }) => (entity === 'revision' ? payload : []));
  return new Map(
    revisions.map(({ entity, entityId, changes }) => [
      recordKey(entity, entityId),
      new Map(changes.map(({ field, from }) => [field, from])),
    ]),
  );
}

/**
 * An edit holds its whole record, so one that was made on top of a rejected edit is rejected with it. This takes a
 * discarded entry's values out of those later edits, so that they can be retried.
 */
export async function takeBackEdits(tx: Transaction, discarded: ChangeEntry, seq: number): Promise<void> {
  const earlierValues = replacedValues(discarded);
  const bases = new Map(recordsOf(discarded).map((record) => [keyOf(record), record.baseVersion]));
  const isBuiltOnIt = (record: WrittenRecord): boolean =>
    earlierValues.has(keyOf(record)) && record.payload.lineage?.includes(discarded.id) === true;
  const later = await tx.db.query<{ seq: number; entry: string }>(
    'SELECT seq, entry FROM change_log WHERE seq > ? AND reason IS NOT NULL AND instr(entry, ?) ORDER BY seq',
    [seq, discarded.id],
  );

  for (const row of later) {
    const entry = JSON.parse(row.entry) as ChangeEntry;
    const ownValues = replacedValues(entry);
    const records = recordsOf(entry).filter(isBuiltOnIt);
    if (records.length === 0) continue;
    const shown: WrittenRecord[] = [];
    for (const record of records) {
      const { entity, payload } = record;
      const key = keyOf(record);
      for (const field of ownValues.get(key)?.keys() ?? []) earlierValues.get(key)?.delete(field);
      Object.assign(payload, Object.fromEntries(earlierValues.get(key) ?? []));
      payload.lineage = payload.lineage?.filter((version) => version !== discarded.id);
      if (record.baseVersion === discarded.id) record.baseVersion = bases.get(key) ?? null;
      if ((await findRecord(tx.db, entity, payload.id))?.version === payload.version) shown.push(record);
    }
    delete entry.includes?.[discarded.id];
    await tx.db.query('UPDATE change_log SET reason = ?, entry = ? WHERE seq = ?', [
      t('roles.builtOnDiscarded'),
      JSON.stringify(entry),
      row.seq,
    ]);
    await storeRecords(tx, shown);
  }
}
