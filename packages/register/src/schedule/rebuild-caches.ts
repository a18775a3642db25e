import { chunks, RULES_VERSION, sha256Hex, type Entity, type TypedRecord } from '@hei/shared';
import { refreshReviews } from '../audit/review-cache';
import type { Database } from '../database/database.types';
import { readSetting, writeSetting } from '../database/settings';
import { selectValue } from '../database/sql';
import { noteOrderOf } from '../device-time';
import type { Reader } from '../register';
import { findRecords } from '../store/read-records';
import { CACHE_TABLES } from './cache-tables';
import { refreshCaches } from './refresh-caches';

const VERSION_SETTING = 'cacheVersion';
const RECORDS_AT_ONCE = 2000;

const cacheVersion = (): string => sha256Hex(new TextEncoder().encode(JSON.stringify([RULES_VERSION, CACHE_TABLES])));

export async function areCachesCurrent(db: Database): Promise<boolean> {
  return (await readSetting(db, VERSION_SETTING)) === cacheVersion();
}

/** Sorted by lot, so that each lot is replayed in few batches. */
async function allIds(db: Database, entity: Entity): Promise<string[]> {
  const order = entity === 'inspection' ? 'rowid' : `doc->>'lotId'`;
  const list = await selectValue<string>(db, `SELECT json_group_array(id ORDER BY ${order}) FROM ${entity}`);
  return JSON.parse(list ?? '[]') as string[];
}

async function takeIn(reader: Reader, entity: Entity, ids: string[]): Promise<unknown> {
  const records = (await findRecords(reader.db, entity, 'id', ids)).map(
    (payload) => ({ entity, payload }) as TypedRecord,
  );
  if (entity !== 'inspection') return refreshCaches(reader, records);
  // Format 1 kept no count of actions, and the next one has to come after its last inspection.
  await noteOrderOf(reader.db, records);
  // Their items' schedules have read them already.
  return refreshReviews(reader.db, records);
}

/** Works out every cache from the records alone. Run it in a transaction, so that a kill leaves the old caches whole. */
export async function rebuildCaches(reader: Reader, onProgress?: (fraction: number) => void): Promise<void> {
  const { db } = reader;
  const batches: { entity: Entity; ids: string[] }[] = [];
  for (const [table, { sql }] of Object.entries(CACHE_TABLES)) await db.exec(`DROP TABLE IF EXISTS ${table}; ${sql}`);
  for (const entity of new Set(Object.values(CACHE_TABLES).flatMap(({ builtFrom }) => builtFrom ?? []))) {
    for (const ids of chunks(await allIds(db, entity), RECORDS_AT_ONCE)) batches.push({ entity, ids });
  }

  for (const [index, { entity, ids }] of batches.entries()) {
    onProgress?.(index / batches.length);
    await takeIn(reader, entity, ids);
  }
  await writeSetting(db, VERSION_SETTING, cacheVersion());
}
