import { openDatabaseAsync } from 'expo-sqlite';
import type { Database, SqlValue } from '@hei/register';

export const DATABASE_NAME = 'register.db';

export async function connect(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    exec: (sql) => connection.execAsync(sql),
    async query<Row>(sql: string, params: SqlValue[] = []) {
      const statement = await connection.prepareAsync(sql);
      try {
        return await (await statement.executeAsync<Row>(params)).getAllAsync();
      } finally {
        // Finalising a failed statement fails too, and in a browser its vague message would replace the real one.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => connection.closeAsync(),
  };
}
