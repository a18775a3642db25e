import { finished } from 'node:stream';
import rateLimit from '@fastify/rate-limit';
import { MAX_PHOTO_BYTES, MAX_PUSH_BYTES, PROTOCOL_HEADER, PROTOCOL_VERSION, t } from '@hei/shared';
import { Semaphore } from 'async-mutex';
import type { FastifyRequest } from 'fastify';
import type { Config } from '../config';
import { ServiceError } from '../services/errors';
import { parseJsonBody } from '../services/json-body';
import type { Api } from './api.types';

// The semaphore counts in MiB, since each release takes time in proportion to its value.
const mibOf = (bytes: number): number => Math.ceil(bytes / 2 ** 20);
const MIB_UNDER_WAY = mibOf(2 * MAX_PUSH_BYTES);

export function acceptOnlyJson(api: Api): void {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'buffer' }, async (_request: unknown, json: Buffer) =>
    parseJsonBody(json),
  );
}

/** A reply's size is not known beforehand, so it counts as a photo, which is about a full page too. */
function bytesOf({ method, headers }: FastifyRequest): number {
  if (method === 'GET' || method === 'HEAD') return MAX_PHOTO_BYTES;
  return Math.min(Number(headers['content-length']) || MAX_PUSH_BYTES, MAX_PUSH_BYTES);
}

/** Bounds the memory that one device's requests hold together. Its further ones wait, with their bodies unread. */
export function limitBytesUnderWay(api: Api): void {
  const allowances = new Map<string | undefined, Semaphore>();
  // A request that its device has given up on holds its memory until its handler is done.
  const handling = new WeakMap<FastifyRequest, unknown>();
  api.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = (request, reply) => {
      handling.set(request, handler.call(request.server, request, reply));
      return handling.get(request);
    };
  });
  api.addHook('preParsing', async (request, reply) => {
    const allowance = allowances.get(request.sessionId) ?? new Semaphore(MIB_UNDER_WAY);
    allowances.set(request.sessionId, allowance);
    const [, release] = await allowance.acquire(mibOf(bytesOf(request)));
    finished(reply.raw, async () => {
      await Promise.allSettled([handling.get(request)]);
      release();
      if (allowance.getValue() === MIB_UNDER_WAY) allowances.delete(request.sessionId);
    });
  });
}

/** A signed-in device has an allowance of its own, so a shift behind one address shares none. */
export async function limitRate(api: Api, { REQUESTS_PER_MINUTE }: Config): Promise<void> {
  await api.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.sessionId ?? request.ip,
    errorResponseBuilder: (_request, { after }) =>
      new ServiceError(
        429,
        'too-many-requests',
        `More than ${REQUESTS_PER_MINUTE} requests a minute. Retry in ${after}.`,
      ),
  });
}

/** A request that names no version is taken as current. */
export async function refuseOldApps(request: FastifyRequest): Promise<void> {
  const version = Number(request.headers[PROTOCOL_HEADER] ?? PROTOCOL_VERSION);
  if (!(version >= PROTOCOL_VERSION)) throw new ServiceError(426, 'app-too-old', t('access.appTooOld'));
}
