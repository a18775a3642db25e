import type { Database, SqlValue } from './database.types';

/** Follows `IN`, and takes one JSON array, so that a list of any length is a single parameter. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/**
 * Follows `FROM`, and takes one JSON array of distinct values. Several times as fast as `IN` for a long list, which
 * SQLite would first sort into an index of its own.
 */
export function listedIn(table: string, column: string): string {
  return `(SELECT value AS listed FROM json_each(?)) CROSS JOIN ${table} ON ${column} = listed`;
}

/** The only column of the first row. */
export async function selectValue<Value>(db: Database, sql: string, params?: SqlValue[]): Promise<Value | undefined> {
  const [row] = await db.query<Record<string, Value>>(sql, params);
  return row && Object.values(row)[0];
}

export async function selectCount(db: Database, from: string, params?: SqlValue[]): Promise<number> {
  const [count = 0] = await selectDocs<number>(db, `SELECT count(*) AS doc FROM ${from}`, params);
  return count;
}

export const SELECT_DOCS = 'SELECT group_concat(doc) FROM';

/**
 * Parses a query's `doc` column of JSON, in no promised order. The rows come back as one string, which crosses the
 * bridge to a worker or to native code far faster than many.
 */
export async function selectDocs<Doc>(db: Database, sql: string, params?: SqlValue[]): Promise<Doc[]> {
  // Many lookups find nothing, and no row takes two trips fewer than an empty one.
  const joined = await selectValue<string>(db, `${SELECT_DOCS} (${sql}) HAVING count(*) > 0`, params);
  return JSON.parse(`[${joined ?? ''}]`) as Doc[];
}

/** These columns as the `doc` that `selectDocs` reads. */
export function docOfColumns(columns: readonly string[]): string {
  return `json_object(${columns.map((name) => `'${name}', ${name}`).join(', ')}) AS doc`;
}

/** The distinct values of a query's `id` column. */
export function selectIds(db: Database, sql: string, params?: SqlValue[]): Promise<string[]> {
  return selectDocs<string>(db, `SELECT DISTINCT json_quote(id) AS doc FROM (${sql})`, params);
}

/** Takes rows as arrays. Materialised, so that each is parsed once and not once for each column. */
const WITH_INCOMING = 'WITH incoming AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(?))';

/** `->>` would put this path together again for every cell. */
const cellAt = (index: number): string => `json_extract(cells, '$[${index}]')`;

/**
 * Writes all rows in one statement, which is some thirty times faster in a browser than one by one. A column that is
 * named in `lookUp` gets the SQL that this makes of its cell.
 */
export async function replaceRows(
  db: Database,
  table: string,
  columns: readonly string[],
  rows: unknown[][],
  lookUp: Record<string, (cell: string) => string> = {},
): Promise<void> {
  if (rows.length === 0) return;
  const values = columns.map((name, index) => (lookUp[name] ?? String)(cellAt(index))).join(', ');
  await db.query(
    `${WITH_INCOMING} INSERT OR REPLACE INTO ${table} (${columns.join(', ')}) SELECT ${values} FROM incoming`,
    [JSON.stringify(rows)],
  );
}

export async function updateRows<Row extends { id: string }>(
  db: Database,
  table: string,
  columns: readonly (keyof Row & string)[],
  rows: readonly Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const settings = columns.map((name, index) => `${name} = ${cellAt(index + 1)}`).join(', ');
  await db.query(`${WITH_INCOMING} UPDATE ${table} SET ${settings} FROM incoming WHERE id = ${cellAt(0)}`, [
    JSON.stringify(rows.map((row) => [row.id, ...columns.map((name) => row[name])])),
  ]);
}
