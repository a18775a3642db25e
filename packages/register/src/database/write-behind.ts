import type { Database, SqlValue } from './database.types';

/** Below this, a statement is over before anything useful could be done beside it. */
const LONG_PARAMETER = 50_000;

const isLongInsert = (sql: string, [rows]: SqlValue[] = []): boolean =>
  typeof rows === 'string' && rows.length > LONG_PARAMETER && sql.includes('INSERT') && !sql.includes('RETURNING');

/**
 * Lets a long job get on while SQLite's own thread inserts many rows. Statements still run one at a time and in order.
 * If such an insert fails, no other statement runs: the next one throws its error, or else this function does.
 */
export async function withWriteBehind<Result>(db: Database, work: (db: Database) => Promise<Result>): Promise<Result> {
  let inserting: Promise<unknown> = Promise.resolve();
  try {
    return await work({
      ...db,
      exec: (sql) => inserting.then(() => db.exec(sql)),
      async query<Row>(sql: string, params?: SqlValue[]) {
        await inserting;
        if (!isLongInsert(sql, params)) return db.query<Row>(sql, params);
        inserting = db.query(sql, params);
        // Nothing waits for it yet, which must not count as an unhandled failure.
        inserting.catch(() => undefined);
        return [];
      },
    });
  } finally {
    await inserting;
  }
}
