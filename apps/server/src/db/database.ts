import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, PostgresDialect, sql } from 'kysely';
import type { Config } from '../config';
import { openEmbeddedPool } from './embedded-pool';
import { lockFolder } from './folder-lock';
import { migrate } from './migrate';
import { openPostgresPool } from './postgres-pool';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

export interface Database {
  engine: 'embedded' | 'postgres';
  /** False for an embedded database that nothing has needed yet. It costs much memory, so it waits for that. */
  exists(): boolean;
  /** Opens and migrates on first use. */
  connect(): Promise<Db>;
  close(): Promise<void>;
}

export function createDatabase({ DATABASE_URL, DATA_DIR }: Pick<Config, 'DATABASE_URL' | 'DATA_DIR'>): Database {
  const folder = join(DATA_DIR, 'database');
  let unlock: (() => void) | undefined;
  let opening: Promise<Db> | undefined;
  let closed = false;

  async function open(): Promise<Db> {
    if (!DATABASE_URL) unlock ??= lockFolder(DATA_DIR);
    const pool = DATABASE_URL ? openPostgresPool(DATABASE_URL) : await openEmbeddedPool(folder);
    const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
    try {
      await migrate(db, { provision: false });
      return db;
    } catch (error) {
      await db.destroy();
      throw error;
    }
  }

  return {
    engine: DATABASE_URL ? 'postgres' : 'embedded',
    exists: () => DATABASE_URL !== undefined || existsSync(folder),
    async connect() {
      if (closed) throw new Error('The database is closed.');
      return (opening ??= open().catch((error: unknown) => {
        opening = undefined;
        throw error;
      }));
    },
    async close() {
      closed = true;
      await (await opening?.catch(() => undefined))?.destroy();
      unlock?.();
      unlock = undefined;
    },
  };
}

export async function inspectConnection(db: Db): Promise<{ version: string; readOnly: boolean }> {
  return db
    .selectNoFrom([
      sql<string>`split_part(current_setting('server_version'), ' ', 1)`.as('version'),
      sql<boolean>`current_setting('transaction_read_only') = 'on'`.as('readOnly'),
    ])
    .executeTakeFirstOrThrow();
}
