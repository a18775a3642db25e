import { sql } from 'kysely';
import type { Db } from './database';
import { ACCESS_MIGRATIONS, REGISTER_MIGRATIONS, type Migration } from './migrations';

const MIGRATION_LOCK = 600_7917;
const PROVISIONED = 'provisioned';
// Recorded with the migrations, so the mark and the tables appear in one commit.
const PROVISIONING: Migration[] = [...REGISTER_MIGRATIONS, { name: PROVISIONED, statements: [] }];

async function appliedNames(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`SELECT name FROM migrations`.execute(db);
  return rows.map(({ name }) => name);
}

async function apply(db: Db, { name, statements }: Migration): Promise<void> {
  try {
    for (const statement of statements) await sql.raw(statement).execute(db);
  } catch (cause) {
    throw new Error(`Migration ${name} failed, and nothing was changed: ${(cause as Error).message}`, { cause });
  }
  await sql`INSERT INTO migrations (name) VALUES (${name})`.execute(db);
}

/** Brings the schema up to date in one transaction, one instance at a time. Says whether anything changed. */
export function migrate(db: Db, { provision }: { provision: boolean }): Promise<boolean> {
  return db.transaction().execute(async (tx) => {
    await sql`SELECT pg_advisory_xact_lock(${sql.lit(MIGRATION_LOCK)})`.execute(tx);
    await sql`CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`.execute(tx);
    const applied = await appliedNames(tx);

    const known = [...ACCESS_MIGRATIONS, ...PROVISIONING];
    const unknown = applied.find((name) => !known.some((migration) => migration.name === name));
    if (unknown) {
      throw new Error(
        `A newer release wrote this database (migration ${unknown}). It was left untouched: update the server.`,
      );
    }

    const wanted = provision || applied.includes(PROVISIONED) ? known : ACCESS_MIGRATIONS;
    const pending = wanted.filter(({ name }) => !applied.includes(name));
    for (const migration of pending) await apply(tx, migration);
    return pending.length > 0;
  });
}

export async function isProvisioned(db: Db): Promise<boolean> {
  return (await appliedNames(db)).includes(PROVISIONED);
}
