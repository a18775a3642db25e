import {
  markSchema,
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pullReplySchema,
  pushBodySchema,
  pushReplySchema,
  type ChangeEntry,
} from '@hei/shared';
import type { FastifyReply } from 'fastify';
import type { ServerContext } from '../services/context';
import { pull, push } from '../services/sync';
import type { Api } from './api.types';

export async function syncRoutes(api: Api, { database }: ServerContext): Promise<void> {
  api.post(
    '/sync/push',
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Apply ChangeLog entries, each one whole and once',
        querystring: markSchema,
        body: pushBodySchema,
        response: { 200: pushReplySchema },
      },
    },
    ({ person, query, body }) => push(database, person, query, body.entries as unknown as ChangeEntry[]),
  );

  api.get(
    '/sync/pull',
    {
      schema: {
        summary: 'A page of the records changed since a cursor',
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    async ({ query }, reply) => (reply as FastifyReply).type('application/json').send(await pull(database, query)),
  );
}
