import type { AxiosAdapter } from 'axios';
import { jwtDecode } from 'jwt-decode';
import { t } from '../i18n';
import { ApiError } from './api-error';
import { tokensSchema, type Tokens } from './auth.types';
import { createTransport, type ApiRequest, type Send } from './transport';

const EXPIRY_MARGIN_MS = 30_000;

export interface TokenStore {
  read(): Promise<Tokens | undefined>;
  write(tokens: Tokens | undefined): Promise<void>;
}

export interface ApiClientOptions {
  baseUrl: string;
  tokens: TokenStore;
  /** The device's own time, in milliseconds. */
  clock?: () => number;
  adapter?: AxiosAdapter;
}

export interface ApiClient {
  tokens: TokenStore;
  /** Carries the access token, and refreshes it when needed. Throws `ApiError`. */
  request: Send;
  /** Carries no token. */
  requestPublic: Send;
}

const isUnauthorised = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.kind === 'refused' && error.status === 401;

const signedOut = (code = 'signed-out', message: string = t('access.signedOut')): ApiError =>
  new ApiError('signed-out', { code, message, status: 401 });

function timeOf(accessToken: string, claim: 'iat' | 'exp'): number {
  try {
    return Number(jwtDecode(accessToken)[claim]) * 1000;
  } catch {
    // The backend is left to judge a token that cannot be read.
    return NaN;
  }
}

export function createApiClient({ baseUrl, tokens, clock = Date.now, adapter }: ApiClientOptions): ApiClient {
  const send = createTransport(baseUrl, adapter);
  let refreshing: Promise<Tokens> | undefined;
  // Without it, a device whose clock runs ahead would refresh before every request.
  let clockOffset = 0;

  async function held(): Promise<Tokens> {
    const current = await tokens.read();
    if (!current) throw signedOut();
    return current;
  }

  async function exchange(stale: Tokens): Promise<Tokens> {
    const current = await held();
    if (current.accessToken !== stale.accessToken) return current;

    const { refreshToken } = current;
    let next: Tokens | undefined;
    let refusal: ApiError | undefined;
    try {
      next = await send({ method: 'POST', url: '/auth/refresh', data: { refreshToken }, reply: tokensSchema });
      clockOffset = timeOf(next.accessToken, 'iat') - clock();
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
      refusal = error;
    }
    // A sign-in or a sign-out made in the meantime stands.
    if ((await tokens.read())?.refreshToken !== refreshToken) return held();
    // A revoked person's tokens open nothing. They are kept so that the backend can give the reason at the next launch.
    if (refusal?.code === 'revoked') throw signedOut(refusal.code, refusal.message);
    await tokens.write(next);
    return held();
  }

  function refresh(stale: Tokens): Promise<Tokens> {
    return (refreshing ??= exchange(stale).finally(() => (refreshing = undefined)));
  }

  async function request<Reply>(config: ApiRequest<Reply>): Promise<Reply> {
    const sendWith = ({ accessToken }: Tokens): Promise<Reply> =>
      send({ ...config, headers: { ...config.headers, authorization: `Bearer ${accessToken}` } });

    let current = await held();
    if (timeOf(current.accessToken, 'exp') < clock() + clockOffset + EXPIRY_MARGIN_MS) current = await refresh(current);
    try {
      return await sendWith(current);
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
      return sendWith(await refresh(current));
    }
  }

  return { tokens, request, requestPublic: send };
}

export function createMemoryTokenStore(initial?: Tokens): TokenStore {
  let held = initial;
  return {
    read: async () => held,
    write: async (tokens) => void (held = tokens),
  };
}
