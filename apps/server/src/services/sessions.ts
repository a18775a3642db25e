import { createHash, createHmac, randomBytes, randomUUID } from 'node:crypto';
import { t, type Person, type Tokens } from '@hei/shared';
import { jwtVerify, SignJWT } from 'jose';
import { deleteSession, findLiveSession, insertSession, rotateRefreshHash, type LiveSession } from '../db/sessions';
import type { ServerContext } from './context';
import { ServiceError } from './errors';
import { roleOf } from './roles';

const ACCESS_TOKEN_LIFE = '10 minutes';
const SESSION_LIFE_MS = 30 * 24 * 60 * 60 * 1000;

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

export async function startSession(
  context: ServerContext,
  personId: string,
  appRole: LiveSession['appRole'],
): Promise<Tokens> {
  const id = randomUUID();
  const refreshToken = randomBytes(32).toString('base64url');
  await insertSession(await context.database.connect(), {
    id,
    person_id: personId,
    app_role: appRole,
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

/** Asks the database each time, so that a sign-out or a revocation holds at once, on every instance. */
export async function personOf({ config, database }: ServerContext, sessionId: string | undefined): Promise<Person> {
  const session = sessionId ? await findLiveSession(await database.connect(), sessionId) : undefined;
  const role = session && roleOf(config, session.personId, session.appRole);
  if (!session || !role) throw new ServiceError(401, 'signed-out', t('access.signedOut'));
  return { id: session.personId, name: session.name, role };
}

export async function refreshSession(context: ServerContext, refreshToken: string): Promise<Tokens> {
  // Derived, not drawn: a request that is repeated or arrives late gets the same successor, and cancels nothing.
  const successor = createHmac('sha512', await context.signingSecret())
    .update(`refresh:${refreshToken}`)
    .digest('base64url');
  const sessionId = await rotateRefreshHash(await context.database.connect(), hashOf(refreshToken), hashOf(successor));
  await personOf(context, sessionId);
  return issueTokens(context, sessionId as string, successor);
}

export async function endSession({ database }: ServerContext, refreshToken: string): Promise<void> {
  await deleteSession(await database.connect(), hashOf(refreshToken));
}
