import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { openNodeDatabase } from '@hei/register/testing';
import { device, write } from '../device';

/** The part of expo-sqlite that the app calls, on a real file in the folder where phones keep it. */
export async function openDatabaseAsync(name: string) {
  const folder = join(device.root, 'document/SQLite');
  const isFile = name !== ':memory:';
  if (isFile) write('open database', () => mkdirSync(folder, { recursive: true }));
  const database = openNodeDatabase(isFile ? join(folder, name) : name);
  if (isFile) device.connections.add(database);
  return {
    async execAsync(sql: string) {
      if (isFile) device.beforeWrite?.(`sql ${sql.trim().split(/\s/)[0]}`);
      await database.exec(sql);
    },
    prepareAsync: async (sql: string) => ({
      async executeAsync(params: (string | number | null)[]) {
        const rows = await database.query(sql, params);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => undefined,
    }),
    async closeAsync() {
      if (isFile) device.beforeWrite?.('close database');
      device.connections.delete(database);
      await database.close();
    },
  };
}
