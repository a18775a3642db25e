import type { ServerContext } from '../services/context';
import { requireSession, sessionIdOf } from '../services/sessions';
import type { Api } from './api.types';

/** Closes every route of this scope to anyone who is not signed in, before a body is read. */
export function requireSignIn(api: Api, context: ServerContext): void {
  // In two steps, with the rate limit between them, so that refused requests count too.
  api.addHook('onRequest', async (request) => {
    const accessToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (accessToken && context.database.exists()) request.sessionId = await sessionIdOf(context, accessToken);
  });
  api.addHook('preParsing', async (request) => {
    Object.assign(request, await requireSession(context, request.sessionId));
  });
  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
}
