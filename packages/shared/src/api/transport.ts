import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { t } from '../i18n';
import { withDeadline } from '../utils/deadline';
import { ApiError, errorBodySchema } from './api-error';
import { PROTOCOL_HEADER, PROTOCOL_VERSION, REQUEST_TIMEOUT_MS } from './protocol';

export interface ApiRequest<Reply> extends AxiosRequestConfig {
  /** The shape of a good reply. A guest network's portal also answers 200. */
  reply?: z.ZodType<Reply>;
}

export type Send = <Reply = unknown>(request: ApiRequest<Reply>) => Promise<Reply>;

function notABackend(status: number): ApiError {
  // A 5xx is most likely a proxy whose backend is down.
  const message = status >= 500 ? t('access.unavailable', { status }) : t('access.notABackend');
  return new ApiError('unreachable', { code: 'not-a-backend', message, status });
}

async function errorOf({ status, headers, data }: AxiosResponse): Promise<ApiError> {
  let json: unknown = data;
  // A request for a photo gets its error as bytes too.
  if (data instanceof ArrayBuffer) json = await decodeJson(data).catch(() => undefined);
  const body = errorBodySchema.safeParse(json);
  if (!body.success) return notABackend(status);
  const retryAfterMs = Number(headers['retry-after']) * 1000 || undefined;
  return new ApiError('refused', { ...body.data, status, retryAfterMs });
}

async function decodeJson(bytes: ArrayBuffer): Promise<unknown> {
  return JSON.parse(new TextDecoder().decode(bytes));
}

const noAnswer = (code: 'timeout' | 'network'): ApiError =>
  new ApiError('unreachable', { code, message: t(`access.${code}`) });

/** Sends one request to the backend, and turns every failure into an `ApiError`. */
export function createTransport(baseUrl: string, adapter?: AxiosAdapter): Send {
  const http = axios.create({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    // XMLHttpRequest always follows redirects, which would carry a token elsewhere.
    adapter: adapter ?? 'fetch',
    maxRedirects: 0,
    // Said again, because React Native's Request forgets it.
    fetchOptions: { redirect: 'manual' },
    headers: { [PROTOCOL_HEADER]: String(PROTOCOL_VERSION) },
    validateStatus: null,
  });

  return async ({ reply, timeout = REQUEST_TIMEOUT_MS, ...config }) => {
    // axios drops the request just after the deadline. On a phone, its time-out looks like a broken connection.
    const sent = http.request({ ...config, timeout: timeout + 100 }).catch(() => Promise.reject(noAnswer('network')));
    const response = await withDeadline(sent, timeout, () => noAnswer('timeout'));
    if (response.status < 200 || response.status > 299) throw await errorOf(response);
    if (!reply) return response.data;
    const parsed = reply.safeParse(response.data);
    if (!parsed.success) throw notABackend(response.status);
    return parsed.data;
  };
}
