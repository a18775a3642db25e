import { byId, changedFields, groupBy, type Envelope, type TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { selectValue } from '../database/sql';
import { insertRecords } from '../store/insert-records';
import { findRecords } from '../store/read-records';

function gainsOnlyItsSender(held: Envelope | undefined, returned: Envelope): boolean {
  const changed = held ? Object.keys(changedFields(held, returned)) : [];
  return changed.length > 0 && changed.every((field) => field === 'sentBy' || field === 'editSentBy');
}

/**
 * Every record of a restored backup comes back from its push with the sender's name, which no cache reads. This stores
 * those that differ in nothing else, and gives the rest.
 */
export async function keepSenderNames(db: Database, records: readonly TypedRecord[]): Promise<TypedRecord[]> {
  // A version that was put aside for a pending edit has to be replaced as well.
  if (records.length === 0 || (await selectValue(db, 'SELECT 1 FROM held_back LIMIT 1'))) return [...records];
  const named = new Set<TypedRecord>();
  for (const [entity, group] of groupBy(records, (record) => record.entity)) {
    const ids = group.map(({ payload }) => payload.id);
    const held = byId<Envelope>(await findRecords(db, entity, 'id', ids));
    for (const record of group) if (gainsOnlyItsSender(held.get(record.payload.id), record.payload)) named.add(record);
  }
  await insertRecords(db, [...named]);
  return records.filter((record) => !named.has(record));
}
