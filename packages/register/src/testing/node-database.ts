import BetterSqlite from 'better-sqlite3';
import type { Database, SqlValue } from '../database/database.types';

/** SQLite for Node, where the cases, tests, simulation and benchmarks run the register that ships. */
export function openNodeDatabase(path = ':memory:'): Database {
  const connection = new BetterSqlite(path);
  return {
    async exec(sql) {
      connection.exec(sql);
    },
    async query<Row>(sql: string, params: SqlValue[] = []) {
      const statement = connection.prepare<SqlValue[], Row>(sql);
      if (statement.reader) return statement.all(...params);
      statement.run(...params);
      return [];
    },
    async close() {
      connection.close();
    },
  };
}
