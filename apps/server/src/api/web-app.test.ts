import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../testing';

const BUNDLE = `/js/index-${'0a'.repeat(16)}.js`;
const folder = mkdtempSync(join(tmpdir(), 'hei-web-'));
let server;

beforeAll(async () => {
  const root = join(folder, 'web');
  mkdirSync(join(root, 'js'), { recursive: true });
  writeFileSync(join(root, 'index.html'), '<title>The app</title>');
  writeFileSync(join(root, 'sw.js'), '');
  writeFileSync(join(root, BUNDLE), 'run();'.repeat(1000));
  server = await startTestServer({ ALLOWED_ORIGINS: 'https://desk.example.com/' }, root);
});
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

test.each(['/', '/sync', '/settings', '/equipment/a:1?scanned=true', '/signed-in?code=a.b'])(
  '%s is the app',
  async (url) => {
    const { statusCode, body, headers } = await server.app.inject(url);
    expect([statusCode, body, headers['cache-control']]).toEqual([200, '<title>The app</title>', 'no-cache']);
  },
);

test.each(['/sync/nothing', '/auth/nothing', '/provision', '/photos', '/js/gone.js'])(
  '%s is a JSON 404',
  async (url) => {
    const response = await server.app.inject({ url, headers: { accept: 'text/html' } });
    expect([response.statusCode, response.json().code]).toEqual([404, 'not-found']);
  },
);

test('a malformed URL gets the error shape', async () => {
  expect((await server.app.inject('/%zz')).json()).toMatchObject({ code: 'malformed', requestId: expect.any(String) });
});

test('hashed files are compressed and kept for ever, and the service worker is checked each time', async () => {
  const { headers } = await server.app.inject({ url: BUNDLE, headers: { 'accept-encoding': 'gzip' } });
  expect(headers).toMatchObject({ 'content-encoding': 'gzip', 'cache-control': expect.stringContaining('immutable') });
  expect((await server.app.inject('/sw.js')).headers['cache-control']).toBe('no-cache');
});

test('pages forbid inline scripts and framing, and are not isolated', async () => {
  const { headers } = await server.app.inject('/sync');
  expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers).toMatchObject({ 'x-frame-options': 'DENY', 'x-content-type-options': 'nosniff' });
  expect(Object.keys(headers).filter((name) => /opener|embedder/.test(name))).toEqual([]);
});

test('only a listed origin may call the API from another page', async () => {
  const allowed = async (origin) => {
    const headers = { origin, 'access-control-request-method': 'POST' };
    return (await server.app.inject({ method: 'OPTIONS', url: '/sync/push', headers })).headers[
      'access-control-allow-origin'
    ];
  };
  expect(await allowed('https://desk.example.com')).toBe('https://desk.example.com');
  expect(await allowed('https://other.example.com')).toBeUndefined();
});

test('without Microsoft settings, nothing opens the embedded database', async () => {
  await server.app.inject({ url: '/sync/pull', headers: { authorization: 'Bearer x' } });
  await server.app.inject({ method: 'POST', url: '/auth/refresh', payload: { refreshToken: 'x' } });
  expect((await server.app.inject('/health')).json()).toMatchObject({ status: 'ok', database: 'unused' });
  expect(readdirSync(server.context.config.DATA_DIR)).toEqual([]);
});

test('the OpenAPI description comes from the schemas', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  const schemaOf = (part) => part.content['application/json'].schema;
  expect(schemaOf(paths['/auth/microsoft'].post.requestBody).required).toEqual(['idToken']);
  expect(schemaOf(paths['/provision'].post.responses.default).required).toEqual(['code', 'message', 'requestId']);
  expect(paths['/provision'].post.security).toEqual([{ accessToken: [] }]);
});
