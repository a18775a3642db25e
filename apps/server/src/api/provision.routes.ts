import { provisionReplySchema } from '@hei/shared';
import type { ServerContext } from '../services/context';
import { provision } from '../services/provision';
import type { Api } from './api.types';

export async function provisionRoutes(api: Api, { database }: ServerContext): Promise<void> {
  api.post(
    '/provision',
    { bodyLimit: 1024, schema: { summary: 'Create the schema (Admin only)', response: { 200: provisionReplySchema } } },
    ({ person }) => provision(database, person),
  );
}
