import { createApiClient, createMemoryTokenStore, signOut, type Tokens, type TokenStore } from '@hei/shared';
import type { SecretStore } from '../platform/secrets.types';

/** One secret, so that a kill cannot part the two tokens, and they go to no backend but their own. */
type StoredSignIn = Tokens & { backendUrl: string };

export async function readSignIn(secrets: SecretStore): Promise<StoredSignIn | undefined> {
  const json = await secrets.get('signIn');
  return json === undefined ? undefined : (JSON.parse(json) as StoredSignIn);
}

export function createTokenStore(secrets: SecretStore, backendUrl: string): TokenStore {
  return {
    async read() {
      const stored = await readSignIn(secrets);
      return stored?.backendUrl === backendUrl ? stored : undefined;
    },
    write: (tokens) =>
      tokens ? secrets.set('signIn', JSON.stringify({ ...tokens, backendUrl })) : secrets.remove('signIn'),
  };
}

/** Asks the backend to end a sign-in. Throws if it could not be told. */
export async function revokeSignIn(signIn: StoredSignIn | undefined): Promise<void> {
  if (signIn) await signOut(createApiClient({ baseUrl: signIn.backendUrl, tokens: createMemoryTokenStore(signIn) }));
}
