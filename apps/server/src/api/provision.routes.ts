import { provisionReplySchema } from '@hei/shared';
import type { FastifyError } from 'fastify';
import type { ServerContext } from '../services/context';
import { provision } from '../services/provision';
import type { Api } from './api.types';
import { sendError } from './errors';

export async function provisionRoutes(api: Api, { database }: ServerContext): Promise<void> {
  // What fails before the steps begin is the check of the sign-in.
  api.setErrorHandler<FastifyError>((error, request, reply) => sendError(error, request, reply, { step: 'sign-in' }));
  // It takes no body, and many clients call every POST JSON, which an empty body is not.
  api.addHook('onRequest', async ({ headers }) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
  });
  api.post(
    '/provision',
    { schema: { summary: 'Create the schema (Admin only)', response: { 200: provisionReplySchema } } },
    ({ person }) => provision(database, person),
  );
}
