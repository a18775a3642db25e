import rateLimit from '@fastify/rate-limit';
import { MAX_BODY_DEPTH, PROTOCOL_HEADER, PROTOCOL_VERSION, t } from '@hei/shared';
import type { FastifyRequest } from 'fastify';
import type { Config } from '../config';
import { ServiceError } from '../services/errors';
import type { Api } from './api.types';

const [QUOTE, BACKSLASH, OPEN_BRACE, CLOSE_BRACE, OPEN_BRACKET, CLOSE_BRACKET] = Buffer.from('"\\{}[]');

function nestsTooDeep(json: string): boolean {
  let depth = 0;
  for (let index = 0; index < json.length && depth <= MAX_BODY_DEPTH; index++) {
    const code = json.charCodeAt(index);
    if (code === QUOTE) {
      while (++index < json.length) {
        const inside = json.charCodeAt(index);
        if (inside === QUOTE) break;
        if (inside === BACKSLASH) index++;
      }
    } else if (code === OPEN_BRACE || code === OPEN_BRACKET) depth++;
    else if (code === CLOSE_BRACE || code === CLOSE_BRACKET) depth--;
  }
  return depth > MAX_BODY_DEPTH;
}

/** Measured on the text, before anything is built from it. */
export function limitNesting(api: Api): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    if (nestsTooDeep(json))
      done(new ServiceError(400, 'too-deep', `The body nests deeper than ${MAX_BODY_DEPTH} levels.`));
    else void parse(request, json, done);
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
