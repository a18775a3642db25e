import { createHash, randomBytes } from 'node:crypto';
import {
  createApiClient,
  createMemoryTokenStore,
  fetchSignInSettings,
  microsoftEndpoints,
  signInWithIdToken,
  type ApiClient,
  type Device,
  type Person,
} from '@hei/shared';
import type { AccountName } from './identity-provider';

/** Goes through the code flow with PKCE, as the app does, and leaves the backend's tokens in the client. */
export async function signInClient(client: ApiClient, account: AccountName, device?: Device): Promise<Person> {
  const { authority, tenantId, clientId, nonce } = await fetchSignInSettings(client);
  const { authorizationEndpoint, tokenEndpoint } = microsoftEndpoints(authority, tenantId);
  const verifier = randomBytes(32).toString('base64url');
  const app = { client_id: clientId, redirect_uri: 'http://127.0.0.1/signed-in' };

  const query = new URLSearchParams({
    ...app,
    response_type: 'code',
    scope: 'openid profile',
    nonce,
    login_hint: account,
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const redirect = await fetch(`${authorizationEndpoint}?${query}`, { redirect: 'manual' });
  const code = new URL(redirect.headers.get('location')!).searchParams.get('code')!;

  const body = new URLSearchParams({ ...app, grant_type: 'authorization_code', code, code_verifier: verifier });
  const { id_token } = (await (await fetch(tokenEndpoint, { method: 'POST', body })).json()) as { id_token: string };
  return (await signInWithIdToken(client, id_token, device)).person;
}

export async function signIn(baseUrl: string, account: AccountName = 'admin', device?: Device): Promise<ApiClient> {
  const client = createApiClient({ baseUrl, tokens: createMemoryTokenStore() });
  await signInClient(client, account, device);
  return client;
}
