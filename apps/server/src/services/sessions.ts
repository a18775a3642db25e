import { createHash, createHmac, randomBytes, randomUUID } from 'node:crypto';
import { t, type Device, type Person, type Tokens } from '@hei/shared';
import { jwtVerify, SignJWT } from 'jose';
import { expireSession, findSession, insertSession, recordSync, rotateRefreshHash } from '../db/sessions';
import type { ServerContext } from './context';
import { ServiceError } from './errors';
import { roleOf } from './roles';

const ACCESS_TOKEN_LIFE = '10 minutes';
/** How long Microsoft's word on a person and their role is trusted. */
const SESSION_LIFE_MS = 7 * 24 * 60 * 60 * 1000;
const SYNC_NOTED_EVERY_MS = 60_000;

const hashOf = (token: string): string => createHash('sha256').update(token).digest('hex');

async function issueTokens(context: ServerContext, sessionId: string, refreshToken: string): Promise<Tokens> {
  const accessToken = await new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(sessionId)
    .setIssuedAt()
    .setExpirationTime(ACCESS_TOKEN_LIFE)
    .sign(await context.signingSecret());
  return { accessToken, refreshToken };
}

export async function startSession(context: ServerContext, personId: string, device?: Device): Promise<Tokens> {
  const id = randomUUID();
  const refreshToken = randomBytes(32).toString('base64url');
  await insertSession(await context.database.connect(), {
    id,
    person_id: personId,
    device_id: device?.id,
    device_name: device?.name,
    signed_in_at: new Date(),
    refresh_hash: hashOf(refreshToken),
    expires_at: new Date(Date.now() + SESSION_LIFE_MS),
  });
  return issueTokens(context, id, refreshToken);
}

/** The session that a genuine, unexpired access token names. */
export async function sessionIdOf(context: ServerContext, accessToken: string): Promise<string | undefined> {
  const secret = await context.signingSecret();
  const verified = await jwtVerify(accessToken, secret, { algorithms: ['HS256'] }).catch(() => undefined);
  return verified?.payload.sub;
}

export interface SignedIn {
  person: Person;
  syncedAt: Date | null;
}

/** Asks the database each time, so that a sign-out or a revocation holds at once, on every instance. */
export async function requireSession({ config, database }: ServerContext, id: string | undefined): Promise<SignedIn> {
  const session = id ? await findSession(await database.connect(), id) : undefined;
  if (session?.revoked) throw new ServiceError(401, 'revoked', t('access.revoked'));
  if (!session || session.expiresAt <= new Date()) throw new ServiceError(401, 'signed-out', t('access.signedOut'));
  const role = roleOf(config, session.personId, session.appRole);
  if (!role) throw new ServiceError(401, 'revoked', t('access.roleRemoved'));
  return { person: { id: session.personId, name: session.name, role }, syncedAt: session.syncedAt };
}

/** For the People screen. Failing to note it, as on a read-only database, must not fail the sync. */
export async function noteSync({ database }: ServerContext, sessionId: string, syncedAt: Date | null): Promise<void> {
  if (syncedAt && Date.now() - syncedAt.getTime() < SYNC_NOTED_EVERY_MS) return;
  await recordSync(await database.connect(), sessionId).catch(() => undefined);
}

export async function refreshSession(context: ServerContext, refreshToken: string): Promise<Tokens> {
  // Derived, not drawn: a request that is repeated or arrives late gets the same successor, and cancels nothing.
  const successor = createHmac('sha512', await context.signingSecret())
    .update(`refresh:${refreshToken}`)
    .digest('base64url');
  const sessionId = await rotateRefreshHash(await context.database.connect(), hashOf(refreshToken), hashOf(successor));
  await requireSession(context, sessionId);
  return issueTokens(context, sessionId as string, successor);
}

export async function endSession({ database }: ServerContext, refreshToken: string): Promise<void> {
  await expireSession(await database.connect(), hashOf(refreshToken));
}
