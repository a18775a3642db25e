import type { Role } from '@hei/shared';
import { sql, type Selectable } from 'kysely';
import type { Db } from './database';
import { ENDED } from './sessions';
import type { Tables } from './tables';

export type PersonRow = Selectable<Tables['people']>;

export function recordSignIn(db: Db, id: string, name: string, appRole: Role | null): Promise<PersonRow> {
  const latest = { name, app_role: appRole, signed_in_at: new Date() };
  return db
    .insertInto('people')
    .values({ id, ...latest })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(latest))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function clearAppRole(db: Db, id: string): Promise<void> {
  await db.updateTable('people').set({ app_role: null }).where('id', '=', id).execute();
}

export function findPeople(db: Db, ids: string[]): Promise<PersonRow[]> {
  return db
    .selectFrom('people')
    .selectAll()
    .where('id', '=', sql<string>`ANY(${ids})`)
    .execute();
}

export function listPeople(db: Db): Promise<PersonRow[]> {
  return db.selectFrom('people').selectAll().orderBy('name').execute();
}

/** Revoking also ends every sign-in of the person, so that restoring them revives no lost device. */
export function setRevoked(db: Db, id: string, revoked: boolean): Promise<void> {
  return db.transaction().execute(async (tx) => {
    await tx.updateTable('people').set({ revoked }).where('id', '=', id).execute();
    if (revoked) await tx.updateTable('sessions').set(ENDED).where('person_id', '=', id).execute();
  });
}
