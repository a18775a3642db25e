import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { Kysely, PostgresDialect, sql } from 'kysely';
import type { Config } from '../config';
import { requireDiskRoom } from './disk';
import { openEmbeddedPool, type EmbeddedPool } from './embedded-pool';
import { lockFolder } from './folder-lock';
import { migrate } from './migrate';
import { openPostgresPool } from './postgres-pool';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

/** The embedded database's folder, inside DATA_DIR. */
export const DATABASE_FOLDER = 'database';

export interface Database {
  engine: 'embedded' | 'postgres';
  /** False for an embedded database that nothing has needed yet. It costs much memory, so it waits for that. */
  exists(): boolean;
  /** Opens and migrates on first use. */
  connect(): Promise<Db>;
  /** Throws unless the embedded database's disk can take this much more. PostgreSQL watches its own. */
  requireRoom(bytes: number): void;
  /** Why the embedded engine halted, until it is running again. */
  failure(): Error | undefined;
  /** Copies the embedded database as of one moment. Queries wait meanwhile. */
  copyTo(folder: string): Promise<void>;
  close(): Promise<void>;
}

export function createDatabase({ DATABASE_URL, DATA_DIR }: Pick<Config, 'DATABASE_URL' | 'DATA_DIR'>): Database {
  const folder = join(DATA_DIR, DATABASE_FOLDER);
  let unlock: (() => void) | undefined;
  let opening: Promise<Db> | undefined;
  let embedded: EmbeddedPool | undefined;
  let closed = false;

  async function open(): Promise<Db> {
    if (!DATABASE_URL) unlock ??= lockFolder(DATA_DIR);
    const pool = DATABASE_URL ? openPostgresPool(DATABASE_URL) : (embedded = await openEmbeddedPool(folder));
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
    requireRoom: (bytes) => (DATABASE_URL ? undefined : requireDiskRoom(folder, bytes)),
    failure: () => embedded?.failure(),
    async copyTo(target) {
      await (
        await this.connect()
      )
        .connection()
        .execute(() => cp(folder, target, { recursive: true, dereference: true }));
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
