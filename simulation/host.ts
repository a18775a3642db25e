import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Role } from '@hei/shared';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { sql } from 'kysely';
import type { Api } from '../apps/server/src/api/api.types';
import { buildApp } from '../apps/server/src/api/app';
import { readConfig } from '../apps/server/src/config';
import { createDatabase, type Database } from '../apps/server/src/db/database';
import { migrate } from '../apps/server/src/db/migrate';
import { createContext } from '../apps/server/src/services/context';
import { ACCOUNTS, startIdentityProvider, type AccountName } from '../apps/server/src/testing';

/** Parents before the tables that refer to them. */
const TABLES = [
  'people',
  'sessions',
  'head',
  'commits',
  'records',
  'entry_ids',
  'recent_entries',
  'packed_entries',
  'photos',
];

/** The accounts that devices sign in with. Each begins a history as an Engineer. */
export const CREW = ['member', 'nightMember', 'engineer'] as const;

/** The real server on its embedded database, with an administrator's and an accident's powers over it. */
export interface Host {
  inject(request: InjectOptions): Promise<LightMyRequestResponse>;
  /** Makes the server's nth next query fail, which rolls back its transaction. Undefined calls that off. */
  failAtQuery(nth: number | undefined): void;
  /** It holds at once on the server. Each device learns of it from its next reply. */
  setRole(account: AccountName, role: Role): Promise<void>;
  restart(): Promise<void>;
  backUp(): Promise<void>;
  restore(): Promise<void>;
  /** Back to a server that is provisioned and holds nothing. */
  reset(): Promise<void>;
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
    // The database runs in a thread, which the simulated clock does not reach.
    transformResult: async ({ result }) => ({
      ...result,
      rows: result.rows.map((row) => ('now' in row ? { ...row, now: Date.now() } : row)),
    }),
  });
  const database: Database = { ...embedded, connect: async () => failing };
  const build = (): Promise<Api> =>
    buildApp(createContext(config, database), { webRoot: folder, logStream: process.stderr });
  let app = await build();

  const run = async (statements: string[]): Promise<void> =>
    void (await sql.raw(`DO $$ BEGIN ${statements.join('; ')}; END $$`).execute(db));
  const emptied = (schema: string): string[] => TABLES.toReversed().map((table) => `DELETE FROM ${schema}.${table}`);
  const filled = (schema: string, from: string): string[] =>
    TABLES.map((table) => `INSERT INTO ${schema}.${table} TABLE ${from}.${table}`);
  for (const schema of ['provisioned', 'backup']) {
    await run([
      `CREATE SCHEMA ${schema}`,
      ...TABLES.map((table) => `CREATE TABLE ${schema}.${table} AS TABLE ${table}`),
    ]);
  }

  return {
    inject: (request) => app.inject(request),
    failAtQuery: (nth) => void (queriesLeft = nth),
    async setRole(account, role) {
      provider.setRoles(account, [role]);
      await db.updateTable('people').set({ app_role: role }).where('name', '=', ACCOUNTS[account].name).execute();
    },
    async restart() {
      await app.close();
      app = await build();
    },
    backUp: () => run([...emptied('backup'), ...filled('backup', 'public')]),
    restore: () => run([...emptied('public'), ...filled('public', 'backup')]),
    reset() {
      for (const account of CREW) provider.setRoles(account, ['Engineer']);
      return run([
        `TRUNCATE ${TABLES.flatMap((table) => [table, `backup.${table}`]).join(', ')}`,
        ...filled('public', 'provisioned'),
        // Or the timer that it would set for this is left waiting on a clock that is about to go back.
        'PERFORM pg_stat_force_next_flush()',
      ]);
    },
    async close() {
      await app.close();
      await embedded.close();
      await provider.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
