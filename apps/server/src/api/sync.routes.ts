import { constants } from 'node:zlib';
import {
  checkpointSchema,
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pullReplySchema,
  pushBodySchema,
  pushReplySchema,
} from '@hei/shared';
import type { FastifyReply } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { ServerContext } from '../services/context';
import { noteSync } from '../services/sessions';
import { pull, push } from '../services/sync';
import type { Api } from './api.types';

// Records shrink nearly as much at the quickest setting, in a third of the time.
const compress = {
  threshold: 16 * 1024,
  syncThreshold: 256 * 1024,
  zlibOptions: { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 },
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 }, chunkSize: 256 * 1024 },
};

export async function syncRoutes(api: Api, context: ServerContext): Promise<void> {
  const { database } = context;
  api.addHook('onSend', async ({ sessionId, syncedAt }, { statusCode }) => {
    if (sessionId && statusCode === 200) await noteSync(context, sessionId, syncedAt);
  });

  // The push process parses its body, and checks it against the schema below.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, json, done) => done(null, json));

  api.post(
    '/sync/push',
    {
      bodyLimit: MAX_PUSH_BYTES,
      validatorCompiler: (route) =>
        route.httpPart === 'body' ? () => true : validatorCompiler({ ...route, schema: checkpointSchema }),
      compress,
      schema: {
        summary: 'Apply ChangeLog entries, each one whole and once',
        description: 'In the short form, an entry needs only entity, entityId, op, payload and createdAt.',
        querystring: checkpointSchema,
        body: pushBodySchema,
        response: { 200: pushReplySchema },
      },
    },
    async ({ person, query, body = new Uint8Array() }, reply) =>
      (reply as FastifyReply).type('application/json').send(await push(context, person, query, body as Uint8Array)),
  );

  api.get(
    '/sync/pull',
    {
      compress,
      schema: {
        summary: 'A page of the records changed since a cursor',
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    async ({ person, query }, reply) =>
      (reply as FastifyReply).type('application/json').send(await pull(database, person, query)),
  );
}
