import type { Database, SqlValue } from './database.types';
import { SELECT_DOCS } from './sql';

type Results<Reads> = { [Name in keyof Reads]: Awaited<Reads[Name]> };

/**
 * Makes several lookups in one statement, since a trip to SQLite's thread costs more than a lookup does. Each may make
 * one call of `selectDocs`, or of a function that is built on it, before it waits for anything.
 */
export async function readTogether<Reads extends object>(
  db: Database,
  start: (db: Database) => Reads,
): Promise<Results<Reads>> {
  const columns: string[] = [];
  const values: SqlValue[] = [];
  let isSent = false;
  const reply = Promise.resolve().then(() => {
    isSent = true;
    return columns.length > 0 ? db.query<Record<string, string | null>>(`SELECT ${columns.join(', ')}`, values) : [];
  });

  async function query<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
    if (isSent || !sql.startsWith(SELECT_DOCS)) throw new Error(`This cannot be read together with others: ${sql}`);
    const name = `docs${columns.length}`;
    columns.push(`(${sql}) AS ${name}`);
    values.push(...params);
    return (await reply).map((row) => ({ docs: row[name] }) as Row);
  }

  const reads = Object.entries(start({ ...db, query }));
  return Object.fromEntries(
    await Promise.all(reads.map(async ([name, read]: [string, unknown]) => [name, await read])),
  ) as Results<Reads>;
}
