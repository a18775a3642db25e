import { groupBy, recordType, type Fault, type TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { selectDocs, selectValue } from '../database/sql';
import type { Edit } from './edits';

type OfItem = TypedRecord & { payload: { equipmentId: string } };

const isOfItem = (record: TypedRecord): record is OfItem => recordType(record.entity).foundBy.includes('equipmentId');

/**
 * The held versions of those records that are about to go to another item, as when a rejected merge is discarded. Only
 * these name the item that loses them.
 */
export async function versionsBeforeMove(
  db: Database,
  records: readonly TypedRecord[],
  edits: readonly Edit[] = [],
): Promise<TypedRecord[]> {
  const justMade = new Set(edits.flatMap(({ id, previous }) => (previous ? [] : id)));
  const ofItems = records.filter(isOfItem).filter(({ payload }) => !justMade.has(payload.id));
  // Only a merge moves a record, and it deletes an item.
  if (ofItems.length === 0 || !(await selectValue(db, 'SELECT 1 FROM deleted_tag LIMIT 1'))) return [];
  const moved: TypedRecord[][] = [];
  for (const [entity, group] of groupBy(ofItems, (record) => record.entity)) {
    const held = await selectDocs(
      db,
      `SELECT doc FROM json_each(?) CROSS JOIN ${entity} held ON held.id = key WHERE equipmentId != value`,
      [JSON.stringify(Object.fromEntries(group.map(({ payload }) => [payload.id, payload.equipmentId])))],
    );
    moved.push(held.map((payload) => ({ entity, payload }) as TypedRecord));
  }
  return moved.flat();
}

/** An event that was made unaware of a merge names the item which its fault has left. This gives such faults. */
export async function faultsMovedSince(db: Database, records: readonly TypedRecord[]): Promise<TypedRecord[]> {
  const named = records.flatMap(({ entity, payload }) =>
    entity === 'faultEvent' ? [[payload.faultId, payload.equipmentId]] : [],
  );
  if (named.length === 0) return [];
  const sql = 'SELECT doc FROM json_each(?) CROSS JOIN fault ON fault.id = value->>0 WHERE equipmentId != value->>1';
  return (await selectDocs<Fault>(db, sql, [JSON.stringify(named)])).map((payload) => ({ entity: 'fault', payload }));
}
