import type { Database, SqlValue } from './database.types';
import { startedEarly } from './read-ahead';

/** Below this, a statement is over before anything useful could be done beside it. */
const LONG_PARAMETER = 50_000;

const isLongInsert = (sql: string, [rows]: SqlValue[] = []): boolean =>
  typeof rows === 'string' && rows.length > LONG_PARAMETER && sql.includes('INSERT') && !sql.includes('RETURNING');

/**
 * Lets a long job get on while SQLite's own thread is busy: it need not wait for an insert of many rows, and its parts
 * may run side by side. Statements still run one at a time and in order. Once one fails no other runs: each throws that
 * error, and so does this function.
 */
export async function withWriteBehind<Result>(db: Database, work: (db: Database) => Promise<Result>): Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  function inTurn<Reply>(run: () => Promise<Reply>): Promise<Reply> {
    const reply = startedEarly(last.then(run));
    last = reply;
    return reply;
  }
  try {
    return await work({
      ...db,
      exec: (sql) => inTurn(() => db.exec(sql)),
      async query<Row>(sql: string, params?: SqlValue[]) {
        const before = last;
        const rows = inTurn(() => db.query<Row>(sql, params));
        return isLongInsert(sql, params) ? before.then(() => []) : rows;
      },
    });
  } finally {
    const remaining = last;
    // A part that outlives a failed one must not write after the rollback.
    last = startedEarly(Promise.reject(new Error('The job has ended')));
    await remaining;
  }
}
