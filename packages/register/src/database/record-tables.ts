import { ENTITIES, recordType } from '@hei/shared';
import { ACTIVITY_INDEXES } from './activity-index';
import type { Database } from './database.types';
import { selectIds } from './sql';

/** The statements that add the tables, columns and indexes which the record descriptions ask for, and the database lacks. */
export async function missingRecordTables(db: Database): Promise<string[]> {
  const columns = new Set(
    await selectIds(
      db,
      `SELECT entity.value || '.' || info.name AS id FROM json_each(?) AS entity, pragma_table_xinfo(entity.value) AS info`,
      [JSON.stringify(ENTITIES)],
    ),
  );
  const tables = ENTITIES.flatMap((entity) => [
    ...(columns.has(`${entity}.id`) ? [] : [`CREATE TABLE ${entity} (id TEXT PRIMARY KEY, doc TEXT NOT NULL)`]),
    ...recordType(entity)
      .foundBy.filter((field) => !columns.has(`${entity}.${field}`))
      .flatMap((field) => [
        `ALTER TABLE ${entity} ADD COLUMN ${field} TEXT AS (doc->>'${field}')`,
        `CREATE INDEX ${entity}_by_${field} ON ${entity} (${field})`,
      ]),
  ]);
  const indexes = new Set(await selectIds(db, `SELECT sql AS id FROM sqlite_schema WHERE type = 'index'`));
  const outdated = ACTIVITY_INDEXES.filter(({ sql }) => !indexes.has(sql));
  return [...tables, ...outdated.flatMap(({ name, sql }) => [`DROP INDEX IF EXISTS ${name}`, sql])];
}
