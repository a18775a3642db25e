import {
  signInReplySchema,
  signInSettingsSchema,
  type Device,
  type SignInReply,
  type SignInSettings,
} from './auth.types';
import type { ApiClient } from './client';
import { provisionReplySchema, type ProvisionReply } from './provision.types';

/** Where Microsoft's version 2 endpoints sit under an authority. */
export function microsoftEndpoints(
  authority: string,
  tenantId: string,
): Record<'issuer' | 'authorizationEndpoint' | 'tokenEndpoint' | 'keysEndpoint', string> {
  const base = `${authority}/${tenantId}`;
  return {
    issuer: `${base}/v2.0`,
    authorizationEndpoint: `${base}/oauth2/v2.0/authorize`,
    tokenEndpoint: `${base}/oauth2/v2.0/token`,
    keysEndpoint: `${base}/discovery/v2.0/keys`,
  };
}

export function fetchSignInSettings(client: ApiClient): Promise<SignInSettings> {
  return client.requestPublic({ url: '/auth/config', reply: signInSettingsSchema });
}

/** Trades Microsoft's ID token for the backend's own tokens, which the client keeps. */
export async function signInWithIdToken(
  client: ApiClient,
  idToken: string,
  device?: Device,
): Promise<Pick<SignInReply, 'person' | 'provisioned'>> {
  const { person, provisioned, ...tokens } = await client.requestPublic({
    method: 'POST',
    url: '/auth/microsoft',
    data: { idToken, device },
    reply: signInReplySchema,
  });
  await client.tokens.write(tokens);
  return { person, provisioned };
}

/** Forgets the tokens, then asks the backend to end them. Throws if the backend could not be told. */
export async function signOut(client: ApiClient): Promise<void> {
  const tokens = await client.tokens.read();
  if (!tokens) return;
  await client.tokens.write(undefined);
  await client.requestPublic({ method: 'POST', url: '/auth/sign-out', data: { refreshToken: tokens.refreshToken } });
}

export function provisionBackend(client: ApiClient): Promise<ProvisionReply> {
  return client.request({ method: 'POST', url: '/provision', data: {}, reply: provisionReplySchema });
}
