import type { Insertable } from 'kysely';
import type { Db } from './database';
import type { Tables } from './tables';

export interface LiveSession {
  personId: string;
  name: string;
  appRole: Tables['sessions']['app_role'];
}

export async function insertSession(db: Db, session: Insertable<Tables['sessions']>): Promise<void> {
  await db.deleteFrom('sessions').where('expires_at', '<=', new Date()).execute();
  await db.insertInto('sessions').values(session).execute();
}

export function findLiveSession(db: Db, id: string): Promise<LiveSession | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('people', 'people.id', 'sessions.person_id')
    .select(['person_id as personId', 'name', 'app_role as appRole'])
    .where('sessions.id', '=', id)
    .where('expires_at', '>', new Date())
    .where('revoked', '=', false)
    .executeTakeFirst();
}

/** Accepts the newest refresh token or the one before it, and gives the session's id. */
export async function rotateRefreshHash(db: Db, used: string, successor: string): Promise<string | undefined> {
  const session = await db
    .updateTable('sessions')
    .set({ previous_hash: used, refresh_hash: successor })
    .where((row) => row('refresh_hash', '=', used).or('previous_hash', '=', used))
    .returning('id')
    .executeTakeFirst();
  return session?.id;
}

export async function deleteSession(db: Db, hash: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where((row) => row('refresh_hash', '=', hash).or('previous_hash', '=', hash))
    .execute();
}
