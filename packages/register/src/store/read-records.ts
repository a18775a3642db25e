import { Refusal, t, type Entity, type RecordOf } from '@hei/shared';
import type { Database } from '../database/database.types';
import { listedIn, selectDocs } from '../database/sql';

/** By id, or by one of the type's `foundBy` fields. Tombstones included, in no promised order. */
export async function findRecords<E extends Entity>(
  db: Database,
  entity: E,
  column: 'id' | (keyof RecordOf<E> & string),
  values: Iterable<string>,
): Promise<RecordOf<E>[]> {
  const wanted = [...new Set(values)];
  if (wanted.length === 0) return [];
  return selectDocs(db, `SELECT doc FROM ${listedIn(entity, column)}`, [JSON.stringify(wanted)]);
}

export async function findRecord<E extends Entity>(
  db: Database,
  entity: E,
  id: string | undefined,
): Promise<RecordOf<E> | undefined> {
  return (await findRecords(db, entity, 'id', id ? [id] : []))[0];
}

export function liveRecords<E extends Entity>(db: Database, entity: E): Promise<RecordOf<E>[]> {
  return selectDocs(db, `SELECT doc FROM ${entity} WHERE NOT doc->>'deleted'`);
}

function gone(field?: string): Refusal {
  return new Refusal([{ code: 'gone', field, message: t('refusals.gone') }]);
}

/** The record, even as a tombstone. */
export async function requireRecord<E extends Entity>(db: Database, entity: E, id: string): Promise<RecordOf<E>> {
  const record = await findRecord(db, entity, id);
  if (!record) throw gone();
  return record;
}

export async function requireLive<E extends Entity>(
  db: Database,
  entity: E,
  id: string,
  field?: string,
): Promise<RecordOf<E>> {
  const record = await findRecord(db, entity, id);
  if (!record || record.deleted) throw gone(field);
  return record;
}
