import { ENTITIES, photosOf, type Entity, type TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST, selectValue } from '../database/sql';
import type { Register } from '../register';

/** Small enough to parse between two paints. */
const BATCH_BYTES = 1024 * 1024;

/**
 * These end the file, sorted by lot. Equipment then comes after all that its schedule depends on, so a restore works out
 * each schedule and replays each lot once.
 */
const LAST: Entity[] = ['cycle', 'equipment'];
const FILE_ORDER = [...ENTITIES.filter((entity) => !LAST.includes(entity)), ...LAST];

const QUOTED_HASH = /"[0-9a-f]{64}"/;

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
  const order = LAST.includes(entity) ? `doc->>'lotId'` : 'rowid';
  const list = await selectValue<string>(
    db,
    `SELECT json_group_array(json_array(rowid, octet_length(doc)) ORDER BY ${order}) FROM ${entity}`,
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
  for (const entity of FILE_ORDER) {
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

export function photosInBatch({ entity, json }: RecordBatch): string[] {
  // Most batches name no photo, and need not be parsed.
  if (!QUOTED_HASH.test(json)) return [];
  return (JSON.parse(json) as unknown[]).flatMap((payload) => photosOf({ entity, payload } as TypedRecord));
}
