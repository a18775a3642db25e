import { byId, changedFields, type TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { editedAs, type Edit } from '../store/edits';
import { findRecords } from '../store/read-records';

/** What these versions change in the items that the device holds, so that they spare the same caches as an edit made here. */
export async function pulledEdits(db: Database, records: readonly TypedRecord[]): Promise<Edit[]> {
  const edited = records.filter(({ entity, payload }) => entity === 'equipment' && payload.lineage);
  const pulled = byId(edited.map(({ payload }) => payload));
  return (await findRecords(db, 'equipment', 'id', [...pulled.keys()])).map((held) => {
    const { version, lineage, updatedAt, updatedBy, editSentBy, ...fields } = changedFields(
      held,
      pulled.get(held.id) ?? held,
    );
    return editedAs('equipment', held, fields);
  });
}
