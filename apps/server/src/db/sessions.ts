import type { Role } from '@hei/shared';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Db } from './database';
import type { Tables } from './tables';

/** An ended sign-in is kept this long, so that People still lists its device, and the device can be told why. */
const KEPT_FOR_MS = 180 * 24 * 60 * 60 * 1000;
/** In the past by any instance's clock. */
export const ENDED = { expires_at: sql<Date>`to_timestamp(0)` };

export type SessionRow = Selectable<Tables['sessions']>;

interface Session {
  personId: string;
  name: string;
  appRole: Role | null;
  revoked: boolean;
  expiresAt: Date;
  syncedAt: Date | null;
}

export async function insertSession(db: Db, session: Insertable<Tables['sessions']>): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('signed_in_at', '<=', new Date(Date.now() - KEPT_FOR_MS))
    .execute();
  await db.insertInto('sessions').values(session).execute();
}

export function findSession(db: Db, id: string): Promise<Session | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('people', 'people.id', 'sessions.person_id')
    .select(['person_id as personId', 'name', 'app_role as appRole', 'revoked'])
    .select(['expires_at as expiresAt', 'synced_at as syncedAt'])
    .where('sessions.id', '=', id)
    .executeTakeFirst();
}

/** Newest first. */
export function listSessions(db: Db): Promise<SessionRow[]> {
  return db.selectFrom('sessions').selectAll().orderBy('signed_in_at', 'desc').execute();
}

export async function recordSync(db: Db, id: string): Promise<void> {
  await db.updateTable('sessions').set({ synced_at: new Date() }).where('id', '=', id).execute();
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

export async function expireSession(db: Db, hash: string): Promise<void> {
  await db
    .updateTable('sessions')
    .set(ENDED)
    .where((row) => row('refresh_hash', '=', hash).or('previous_hash', '=', hash))
    .execute();
}
