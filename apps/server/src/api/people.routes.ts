import { accessParamsSchema, peopleReplySchema } from '@hei/shared';
import type { ServerContext } from '../services/context';
import { changeAccessAs, describePeople } from '../services/people';
import { requireAction } from '../services/roles';
import type { Api } from './api.types';

export async function peopleRoutes(api: Api, context: ServerContext): Promise<void> {
  const response = { 200: peopleReplySchema };
  api.addHook('preParsing', async ({ person }) => requireAction(person, 'manage-people'));

  api.get(
    '/people',
    { schema: { summary: 'Everyone who has signed in, with their devices (Admin only)', response } },
    async () => ({ people: await describePeople(context) }),
  );

  api.post(
    '/people/:accountId/:change',
    { schema: { summary: 'Revoke or restore a person (Admin only)', params: accessParamsSchema, response } },
    async ({ person, params, log }) => {
      await changeAccessAs(context, person, params);
      log.info({ ...params, by: person.id }, 'access changed');
      return { people: await describePeople(context) };
    },
  );
}
