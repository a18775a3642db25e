import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Api } from '../apps/server/src/api/api.types';
import { buildApp } from '../apps/server/src/api/app';
import { readConfig } from '../apps/server/src/config';
import { createDatabase, type Database } from '../apps/server/src/db/database';
import { migrate } from '../apps/server/src/db/migrate';
import { createContext } from '../apps/server/src/services/context';
import { startIdentityProvider } from '../apps/server/src/testing';

/** Parents before the tables that refer to them. */
const TABLES = ['people', 'sessions', 'head', 'commits', 'records', 'entries', 'photos'];

/** The real server on its embedded database, with an administrator's and an accident's powers over it. */
export interface Host {
  inject: Api['inject'];
  /** Makes the server's nth next query fail, which rolls back its transaction. Undefined calls that off. */
  failAtQuery(nth: number | undefined): void;
  restart(): Promise<void>;
  backUp(name: string): Promise<void>;
  restore(name: string): Promise<void>;
  close(): Promise<void>;
}

export async function startHost(): Promise<Host> {
  const provider = await startIdentityProvider();
  const folder = mkdtempSync(join(tmpdir(), 'hei-simulation-'));
  const config = readConfig({ ...provider.env, DATA_DIR: folder, LOG_LEVEL: 'silent', REQUESTS_PER_MINUTE: '1000000' });
  const embedded = createDatabase(config);
  const db = await embedded.connect();
  await migrate(db, { provision: true });

  let queriesLeft: number | undefined;
  const failing = db.withPlugin({
    transformQuery({ node }) {
      if (queriesLeft !== undefined && --queriesLeft === 0) throw new Error('Connection terminated');
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  const database: Database = { ...embedded, connect: async () => failing };
  const build = (): Promise<Api> =>
    buildApp(createContext(config, database), { webRoot: folder, logStream: process.stderr });
  let app = await build();

  const run = async (statements: string[]): Promise<void> =>
    void (await sql.raw(`DO $$ BEGIN ${statements.join('; ')}; END $$`).execute(db));
  const copy = (from: string, to: string): Promise<void> =>
    run([
      // DELETE would leave dead rows, and the embedded database has no vacuum running.
      `TRUNCATE ${TABLES.map((table) => `${to}.${table}`).join(', ')}`,
      ...TABLES.map((table) => `INSERT INTO ${to}.${table} TABLE ${from}.${table}`),
    ]);

  return {
    inject: ((request: never) => app.inject(request)) as Api['inject'],
    failAtQuery: (nth) => void (queriesLeft = nth),
    async restart() {
      await app.close();
      app = await build();
    },
    async backUp(name) {
      const tables = TABLES.map((table) => `CREATE TABLE IF NOT EXISTS ${name}.${table} (LIKE ${table})`);
      await run([`CREATE SCHEMA IF NOT EXISTS ${name}`, ...tables]);
      await copy('public', name);
    },
    restore: (name) => copy(name, 'public'),
    async close() {
      await app.close();
      await embedded.close();
      await provider.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
