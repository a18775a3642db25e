import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import { ServiceError } from '../services/errors';
import type { Api } from './api.types';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
// The app's own /sync screen has nothing beneath it.
const API_PATH = /^\/(sync\/.|(auth|photos|provision|health)(\/|$))/;
const FILE_PATH = /\.\w+$/;

function wantsScreen({ method, url, headers }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  const isPage = !API_PATH.test(path) && !FILE_PATH.test(path) && !headers.accept?.includes('application/json');
  return isPage && (method === 'GET' || method === 'HEAD');
}

/** Serves the desktop app. Every URL of a screen gets its one page, and any other miss is a JSON 404. */
export async function serveWebApp(api: Api, root: string): Promise<void> {
  await api.register(fastifyStatic, {
    root,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });

  api.setNotFoundHandler((request, reply) => {
    if (wantsScreen(request) && existsSync(join(root, 'index.html'))) return reply.sendFile('index.html');
    throw new ServiceError(404, 'not-found', 'There is nothing at this address.');
  });
}
