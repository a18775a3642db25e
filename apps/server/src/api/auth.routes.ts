import {
  refreshRequestSchema,
  signInReplySchema,
  signInRequestSchema,
  signInSettingsSchema,
  tokensSchema,
} from '@hei/shared';
import { z } from 'zod';
import type { ServerContext } from '../services/context';
import { endSession, refreshSession } from '../services/sessions';
import { createSignInService, registrationOf } from '../services/sign-in';
import type { Api } from './api.types';

export async function authRoutes(api: Api, context: ServerContext): Promise<void> {
  const signIn = createSignInService(context);
  api.addHook('preHandler', async () => void registrationOf(context.config));

  api.get('/auth/config', { schema: { summary: 'Begin a sign-in', response: { 200: signInSettingsSchema } } }, () =>
    signIn.begin(),
  );

  api.post(
    '/auth/microsoft',
    {
      schema: {
        summary: 'Sign in with a Microsoft ID token',
        body: signInRequestSchema,
        response: { 200: signInReplySchema },
      },
    },
    ({ body }) => signIn.complete(body.idToken, body.device),
  );

  api.post(
    '/auth/refresh',
    { schema: { summary: 'Get new tokens', body: refreshRequestSchema, response: { 200: tokensSchema } } },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'End a sign-in', body: refreshRequestSchema, response: { 200: z.object({}) } } },
    async ({ body }) => {
      await endSession(context, body.refreshToken);
      return {};
    },
  );
}
