import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import { LONGEST_REQUEST_MS } from '@hei/shared';
import fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { ServerContext } from '../services/context';
import { requireProvisioned } from '../services/provision';
import type { Api } from './api.types';
import { authRoutes } from './auth.routes';
import { setBrowserRules } from './browser-rules';
import { sendError } from './errors';
import { requireSignIn } from './guards';
import { healthRoutes } from './health.routes';
import { acceptOnlyJson, limitBytesUnderWay, limitRate, refuseOldApps } from './limits';
import { loggerOptions, logRequest, type LogStream } from './logging';
import { describeApi } from './openapi';
import { peopleRoutes } from './people.routes';
import { photoRoutes } from './photo.routes';
import { provisionRoutes } from './provision.routes';
import { syncRoutes } from './sync.routes';
import { serveWebApp } from './web-app';

export interface AppOptions {
  /** The folder of the built desktop app. */
  webRoot: string;
  logStream: LogStream;
}

async function dataRoutes(api: Api, context: ServerContext): Promise<void> {
  api.addHook('preParsing', () => requireProvisioned(context.database));
  limitBytesUnderWay(api);
  await api.register(syncRoutes, context);
  await api.register(photoRoutes, context);
}

async function signedInRoutes(api: Api, context: ServerContext): Promise<void> {
  requireSignIn(api, context);
  await api.register(provisionRoutes, context);
  await api.register(peopleRoutes, context);
  await api.register(dataRoutes, context);
}

async function backendRoutes(api: Api, context: ServerContext): Promise<void> {
  await limitRate(api, context.config);
  api.addHook('onRequest', async (request, reply) => {
    reply.header('x-request-id', request.id).header('cache-control', 'no-store');
    await refuseOldApps(request);
  });
  api.addHook('onResponse', logRequest);
  await api.register(healthRoutes, context);
  await api.register(authRoutes, context);
  await api.register(signedInRoutes, context);
}

export async function buildApp(context: ServerContext, { webRoot, logStream }: AppOptions): Promise<Api> {
  const app = fastify({
    logger: loggerOptions(context.config, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: context.config.TRUSTED_PROXIES,
    // Pushes and photos, which need a sign-in, raise it for themselves.
    bodyLimit: 64 * 1024,
    requestTimeout: LONGEST_REQUEST_MS,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<z.ZodType>((route) => validatorCompiler({ ...route, schema: z.compile(route.schema) }));
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  acceptOnlyJson(app);
  await setBrowserRules(app, context.config);
  await app.register(compress, { globalDecompression: false });
  await describeApi(app);
  await app.register(backendRoutes, context);
  await serveWebApp(app, webRoot);
  return app;
}
