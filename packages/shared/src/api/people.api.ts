import { z } from 'zod';
import { instantSchema } from '../types/fields';
import { personSchema } from './auth.types';
import type { ApiClient } from './client';

const listedDeviceSchema = z.object({
  id: z.string(),
  name: z.string().optional(),
  signedIn: z.boolean(),
  lastSyncAt: instantSchema.optional().describe('To the minute'),
});

export const peopleReplySchema = z.object({
  people: z.array(
    personSchema.partial({ role: true }).extend({
      accountId: z.string(),
      revoked: z.boolean(),
      signedInAt: instantSchema,
      lastSyncAt: instantSchema.optional(),
      devices: z.array(listedDeviceSchema),
    }),
  ),
});
export type ListedDevice = z.infer<typeof listedDeviceSchema>;
export type ListedPerson = z.infer<typeof peopleReplySchema>['people'][number];

export const accessParamsSchema = z.object({
  accountId: z.guid().toLowerCase(),
  change: z.enum(['revoke', 'restore']),
});
export type AccessChange = z.infer<typeof accessParamsSchema>;

export async function fetchPeople(client: ApiClient): Promise<ListedPerson[]> {
  return (await client.request({ url: '/people', reply: peopleReplySchema })).people;
}

/** Gives the list as it is afterwards. */
export async function changeAccess(client: ApiClient, { accountId, change }: AccessChange): Promise<ListedPerson[]> {
  const url = `/people/${accountId}/${change}`;
  return (await client.request({ method: 'POST', url, data: {}, reply: peopleReplySchema })).people;
}
