import BetterSqlite from 'better-sqlite3';
import type { Database, SqlValue } from '../database/database.types';

/** SQLite for Node, where the cases, tests, simulation and benchmarks run the register that ships. */
export function openNodeDatabase(path = ':memory:'): Database {
  const connection = new BetterSqlite(path);
  const statements = new Map<string, BetterSqlite.Statement<SqlValue[]>>();
  return {
    async exec(sql) {
      connection.exec(sql);
    },
    async query<Row>(sql: string, params: SqlValue[] = []) {
      const statement = statements.get(sql) ?? connection.prepare<SqlValue[]>(sql);
      statements.set(sql, statement);
      if (statement.reader) return statement.all(...params) as Row[];
      statement.run(...params);
      return [];
    },
    openScratch: async () => openNodeDatabase(),
    async close() {
      connection.close();
    },
  };
}
