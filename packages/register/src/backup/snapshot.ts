import type { Entity } from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST, selectIds, selectValue } from '../database/sql';
import type { Register } from '../register';

/** Small enough to parse between two paints. */
const BATCH_BYTES = 1024 * 1024;

/**
 * The order of the file. Equipment comes after all that its schedule depends on, and lot by lot, so a restore works
 * out each schedule and replays each lot once.
 */
const ORDER_BY = {
  site: 'rowid',
  area: 'rowid',
  checklist: 'rowid',
  lot: 'rowid',
  inspection: 'rowid',
  fault: 'rowid',
  revision: 'rowid',
  conflict: 'rowid',
  cycle: 'lotId',
  equipment: `doc->>'lotId'`,
} satisfies Record<Entity, string>;

export interface RecordBatch {
  entity: Entity;
  /** An array of the records exactly as stored, one to a line. */
  json: string;
  count: number;
}

/** Keeps every other read and write waiting until `release`. */
export function holdRegister(register: Register): Promise<{ db: Database; release: () => void }> {
  return new Promise((resolve, reject) => {
    register.read(({ db }) => new Promise<void>((release) => resolve({ db, release }))).catch(reject);
  });
}

async function* rowidBatches(db: Database, entity: Entity): AsyncGenerator<number[]> {
  const list = await selectValue<string>(
    db,
    `SELECT json_group_array(json_array(rowid, octet_length(doc)) ORDER BY ${ORDER_BY[entity]}) FROM ${entity}`,
  );
  let batch: number[] = [];
  let size = 0;
  for (const [rowid, length] of JSON.parse(list ?? '[]') as [number, number][]) {
    batch.push(rowid);
    size += length;
    if (size < BATCH_BYTES) continue;
    yield batch;
    batch = [];
    size = 0;
  }
  if (batch.length > 0) yield batch;
}

export async function* recordBatches(db: Database): AsyncGenerator<RecordBatch> {
  for (const entity of Object.keys(ORDER_BY) as Entity[]) {
    for await (const rowids of rowidBatches(db, entity)) {
      const docs = await selectValue<string>(
        db,
        `SELECT group_concat(doc, ',' || char(10)) FROM ${entity} WHERE rowid IN ${JSON_LIST}`,
        [JSON.stringify(rowids)],
      );
      yield { entity, json: `[${docs}]`, count: rowids.length };
    }
  }
}

export function photoHashes(db: Database): Promise<string[]> {
  // `instr` spares SQLite from parsing the many records that have no photo.
  return selectIds(
    db,
    `SELECT id FROM (
       SELECT remark.value->>'photo' AS id FROM inspection, json_each(doc, '$.remarks') AS remark WHERE instr(doc, '"photo"')
       UNION ALL SELECT doc->>'photo' FROM fault
     ) WHERE id IS NOT NULL`,
  );
}
