import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { Database, SqlValue } from '@hei/register';

export const DATABASE_NAME = 'register.db';
/** A prepared statement holds on to its last parameters. */
const LONGEST_PARAMETER_KEPT = 100_000;

const isLong = (value: SqlValue): boolean => typeof value === 'string' && value.length > LONGEST_PARAMETER_KEPT;

export async function connect(name = DATABASE_NAME): Promise<Database> {
  const connection = await openDatabaseAsync(name, { useNewConnection: true });
  // Preparing and finalising each take a trip to SQLite's thread. Values are never part of the SQL, so these are few.
  const prepared = new Map<string, SQLiteStatement>();
  return {
    exec: (sql) => connection.execAsync(sql),
    async query<Row>(sql: string, params: SqlValue[] = []) {
      const statement = prepared.get(sql) ?? (await connection.prepareAsync(sql));
      prepared.delete(sql);
      try {
        const rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
        if (!params.some(isLong)) prepared.set(sql, statement);
        return rows;
      } finally {
        // Finalising a failed statement fails too, and in a browser its vague message would replace the real one.
        if (prepared.get(sql) !== statement) await statement.finalizeAsync().catch(() => undefined);
      }
    },
    openScratch: () => connect(':memory:'),
    async close() {
      for (const statement of prepared.values()) await statement.finalizeAsync();
      prepared.clear();
      await connection.closeAsync();
    },
  };
}
