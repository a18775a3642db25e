import { ENTITIES, recordType } from '@hei/shared';
import type { Database } from './database.types';
import { selectIds } from './sql';

/** The statements that add the tables and columns which the record descriptions ask for, and the database lacks. */
export async function missingRecordTables(db: Database): Promise<string[]> {
  const columns = new Set(
    await selectIds(
      db,
      `SELECT entity.value || '.' || info.name AS id FROM json_each(?) AS entity, pragma_table_xinfo(entity.value) AS info`,
      [JSON.stringify(ENTITIES)],
    ),
  );
  return ENTITIES.flatMap((entity) => [
    ...(columns.has(`${entity}.id`) ? [] : [`CREATE TABLE ${entity} (id TEXT PRIMARY KEY, doc TEXT NOT NULL)`]),
    ...recordType(entity)
      .foundBy.filter((field) => !columns.has(`${entity}.${field}`))
      .flatMap((field) => [
        `ALTER TABLE ${entity} ADD COLUMN ${field} TEXT AS (doc->>'${field}')`,
        `CREATE INDEX ${entity}_by_${field} ON ${entity} (${field})`,
      ]),
  ]);
}
