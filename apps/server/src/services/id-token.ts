import { MAX_NAME_LENGTH, microsoftEndpoints, t, type Account, type SignInSettings } from '@hei/shared';
import {
  createRemoteJWKSet,
  customFetch,
  errors,
  jwtVerify,
  type FetchImplementation,
  type JWTVerifyGetKey,
} from 'jose';
import { EnvHttpProxyAgent, fetch } from 'undici';
import { z } from 'zod';
import { ServiceError } from './errors';

export type Registration = Omit<SignInSettings, 'nonce'>;

interface Identity {
  account: Account;
  roles: string[];
  nonce: string;
}

const claimsSchema = z.object({
  iss: z.string(),
  tid: z.guid().toLowerCase(),
  oid: z.guid().toLowerCase(),
  nonce: z.string().regex(/^[\w-]+$/),
  name: z.string().optional(),
  preferred_username: z.string().optional(),
  roles: z.array(z.string()).default([]),
});

export const badIdToken = (reason: string): ServiceError =>
  new ServiceError(401, 'invalid-id-token', t('access.badIdToken', { reason }));

/** Node's own fetch ignores HTTPS_PROXY and NO_PROXY. A plain-http authority is on loopback, so it takes no proxy. */
function fetchThroughProxy(): FetchImplementation {
  const dispatcher = new EnvHttpProxyAgent({ httpProxy: '' });
  return async (url, { headers, ...options }) =>
    (await fetch(url, { ...options, headers: Object.fromEntries(headers), dispatcher })) as unknown as Response;
}

function signingKeys({ authority, tenantId }: Registration): JWTVerifyGetKey {
  // Microsoft rolls its keys without notice, so an unknown key id always refetches. One fetch runs at a time.
  const keys = createRemoteJWKSet(new URL(microsoftEndpoints(authority, tenantId).keysEndpoint), {
    cooldownDuration: 0,
    [customFetch]: fetchThroughProxy(),
  });
  return (header, token) =>
    keys(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new ServiceError(502, 'microsoft-unreachable', t('access.microsoftUnreachable'));
    });
}

function displayName(...candidates: (string | undefined)[]): string {
  const cleaned = candidates.map((name) => name?.replace(/\p{Cc}/gu, ' ').trim());
  return (cleaned.find(Boolean) ?? '').slice(0, MAX_NAME_LENGTH);
}

/** Checks that Microsoft issued a token for this app, and lately. Whether its person may enter is decided elsewhere. */
export function createIdTokenVerifier(registration: Registration): (idToken: string) => Promise<Identity> {
  const keys = signingKeys(registration);

  return async (idToken) => {
    const { payload } = await jwtVerify(idToken, keys, {
      algorithms: ['RS256'],
      audience: registration.clientId,
      requiredClaims: ['exp'],
      maxTokenAge: '1 hour',
      clockTolerance: '2 minutes',
    }).catch((error: unknown) => {
      throw error instanceof errors.JOSEError ? badIdToken(error.message) : error;
    });

    const claims = claimsSchema.safeParse(payload);
    if (!claims.success) throw badIdToken(`missing or malformed "${String(claims.error.issues[0]?.path[0])}" claim`);
    const { iss, tid, oid, nonce, name, preferred_username, roles } = claims.data;
    if (iss !== microsoftEndpoints(registration.authority, tid).issuer)
      throw badIdToken('unexpected "iss" claim value');

    return {
      account: { name: displayName(name, preferred_username, oid), tenantId: tid, accountId: oid },
      roles,
      nonce,
    };
  };
}
