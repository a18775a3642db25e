import { AuthRequest, exchangeCodeAsync, Prompt, TokenError } from 'expo-auth-session';
import {
  createApiClient,
  createMemoryTokenStore,
  fetchSignInSettings,
  microsoftEndpoints,
  REQUEST_TIMEOUT_MS,
  signInWithIdToken,
  t,
  withDeadline,
  type ApiClient,
  type Person,
} from '@hei/shared';
import type { SecretStore } from '../platform/secrets.types';
import { signInBrowser } from '../platform/sign-in';
import { explainRefusal } from './microsoft-refusals';
import { describeThisDevice } from './this-device';

export interface SignInRequest {
  backendUrl: string;
  /** True when the sign-in is the first step of Set up backend. */
  setsUp?: boolean;
}

/** Stored, because the app may not live through the visit to Microsoft. */
interface Attempt extends SignInRequest {
  state: string;
  codeVerifier: string;
  clientId: string;
  tokenEndpoint: string;
}

export interface SignedIn extends SignInRequest {
  /** Holds the new tokens in memory only. */
  client: ApiClient;
  person: Person;
  provisioned: boolean;
}

type Params = Partial<Record<string, string>>;

const { redirectUri } = signInBrowser;
// Without "profile", the ID token has no account id.
const scopes = ['openid', 'profile'];

const newClient = (baseUrl: string): ApiClient => createApiClient({ baseUrl, tokens: createMemoryTokenStore() });
const paramsOf = (redirectUrl: string): Params => Object.fromEntries(new URL(redirectUrl).searchParams);
const refusedBy = (params: Params): Error => new Error(explainRefusal(params, redirectUri));

export async function readAttempt(secrets: SecretStore): Promise<Attempt | undefined> {
  const json = await secrets.get('signInAttempt');
  return json === undefined ? undefined : (JSON.parse(json) as Attempt);
}

/** Begins a new attempt, with its own nonce, state and PKCE verifier, and gives the address to open. */
export async function beginAttempt(secrets: SecretStore, { backendUrl, setsUp }: SignInRequest): Promise<string> {
  const { authority, tenantId, clientId, nonce } = await fetchSignInSettings(newClient(backendUrl));
  const { authorizationEndpoint, tokenEndpoint } = microsoftEndpoints(authority, tenantId);
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes,
    // Shifts share devices, and any other prompt lets the next person in on the browser's last session.
    prompt: Prompt.Login,
    extraParams: { nonce },
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint });
  const { state, codeVerifier = '' } = request;
  const attempt: Attempt = { backendUrl, setsUp, state, codeVerifier, clientId, tokenEndpoint };
  await secrets.set('signInAttempt', JSON.stringify(attempt));
  return url;
}

/** The attempt that a redirect answers, once. A redirect with any other state ends nothing. */
export async function takeAttempt(secrets: SecretStore, redirectUrl: string): Promise<Attempt | undefined> {
  const attempt = await readAttempt(secrets);
  if (!attempt || attempt.state !== paramsOf(redirectUrl).state) return undefined;
  await secrets.remove('signInAttempt');
  return attempt;
}

async function redeemCode({ clientId, tokenEndpoint, codeVerifier }: Attempt, code: string): Promise<string> {
  const unreachable = (): Error => new Error(t('login.microsoftUnreachable'));
  const request = { clientId, code, redirectUri, scopes, extraParams: { code_verifier: codeVerifier } };
  const exchange = exchangeCodeAsync(request, { tokenEndpoint }).catch((error) => {
    throw error instanceof TokenError ? refusedBy(error.params) : unreachable();
  });
  return (await withDeadline(exchange, REQUEST_TIMEOUT_MS, unreachable)).idToken ?? '';
}

export async function completeAttempt(attempt: Attempt, redirectUrl: string): Promise<SignedIn> {
  const { code, ...failure } = paramsOf(redirectUrl);
  if (!code) throw refusedBy(failure);
  const { backendUrl, setsUp } = attempt;
  const client = newClient(backendUrl);
  const idToken = await redeemCode(attempt, code);
  return { backendUrl, setsUp, client, ...(await signInWithIdToken(client, idToken, await describeThisDevice())) };
}
