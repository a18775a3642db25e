import { constants } from 'node:zlib';
import {
  checkpointSchema,
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pullReplySchema,
  pushBodySchema,
  pushReplySchema,
  type ChangeEntry,
} from '@hei/shared';
import type { FastifyReply } from 'fastify';
import type { ServerContext } from '../services/context';
import { noteSync } from '../services/sessions';
import { acceptShortForm, pull, push } from '../services/sync';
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

  api.post(
    '/sync/push',
    {
      bodyLimit: MAX_PUSH_BYTES,
      preValidation: ({ person, body }) => acceptShortForm(database, person, body),
      compress,
      // The reply is the server's own, and checking it would copy every result.
      serializerCompiler: () => JSON.stringify,
      schema: {
        summary: 'Apply ChangeLog entries, each one whole and once',
        description: 'For a site, area, equipment or lot, entity, entityId, op, payload and createdAt are enough.',
        querystring: checkpointSchema,
        body: pushBodySchema,
        response: { 200: pushReplySchema },
      },
    },
    ({ person, query, body }) => push(context, person, query, body.entries as unknown as ChangeEntry[]),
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
