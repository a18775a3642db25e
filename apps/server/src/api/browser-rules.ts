import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { Config } from '../config';
import type { Api } from './api.types';

const SELF = "'self'";

export async function setBrowserRules(api: Api, { ALLOWED_ORIGINS }: Config): Promise<void> {
  await api.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        workerSrc: [SELF, 'blob:'],
        // react-native-web writes its styles at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:'],
        mediaSrc: [SELF, 'blob:'],
        // The person chooses the backend, and the backend names the sign-in service.
        connectSrc: [SELF, 'blob:', 'data:', 'https:', 'http://localhost:*', 'http://127.0.0.1:*'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    // SQLite's async API needs no isolation, and it would cut the link to a sign-in window.
    crossOriginOpenerPolicy: false,
    // Other hosts of the organisation's domain are not this server's to decide for.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });

  // No cookie is used, so a page on another origin can do nothing without a token.
  await api.register(cors, {
    origin: ALLOWED_ORIGINS.length > 0 ? ALLOWED_ORIGINS : '*',
    methods: ['GET', 'POST', 'PUT'],
    exposedHeaders: ['retry-after', 'x-request-id'],
    maxAge: 7200,
  });
}
