import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { Database, SqlValue } from '@hei/register';

export const DATABASE_NAME = 'register.db';
/** A prepared statement holds on to its last parameters, so one with longer ones is kept for one transaction only. */
const LONGEST_PARAMETER_KEPT = 100_000;

const isLong = (value: SqlValue): boolean => typeof value === 'string' && value.length > LONGEST_PARAMETER_KEPT;

export async function connect(name = DATABASE_NAME): Promise<Database> {
  const connection = await openDatabaseAsync(name, { useNewConnection: true });
  // Preparing and finalising each take a trip to SQLite's thread. Values are never part of the SQL, so these are few.
  const prepared = new Map<string, SQLiteStatement>();
  const holdingMuch = new Set<string>();

  async function finalise(sql: string): Promise<void> {
    const statement = prepared.get(sql);
    prepared.delete(sql);
    holdingMuch.delete(sql);
    await statement?.finalizeAsync();
  }

  return {
    async exec(sql) {
      for (const held of holdingMuch) await finalise(held);
      await connection.execAsync(sql);
    },
    async query<Row>(sql: string, params: SqlValue[] = []) {
      const statement = prepared.get(sql) ?? (await connection.prepareAsync(sql));
      prepared.set(sql, statement);
      if (params.some(isLong)) holdingMuch.add(sql);
      try {
        return await (await statement.executeAsync<Row>(params)).getAllAsync();
      } catch (error) {
        // Finalising a failed statement fails too, and in a browser its vague message would replace the real one.
        await finalise(sql).catch(() => undefined);
        throw error;
      }
    },
    openScratch: () => connect(':memory:'),
    async close() {
      for (const sql of prepared.keys()) await finalise(sql);
      await connection.closeAsync();
    },
  };
}
