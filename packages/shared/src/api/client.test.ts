import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient, createMemoryTokenStore } from './client';
import { secureUrlSchema } from './secure-url';

const YEAR = 365 * 24 * 3600_000;

function tokensFor(name, lifeSeconds = 600) {
  const iat = Math.floor(Date.now() / 1000);
  const payload = Buffer.from(JSON.stringify({ iat, exp: iat + lifeSeconds })).toString('base64url');
  return { accessToken: `e30.${payload}.${name}`, refreshToken: name };
}

const json = (status, body, headers) => (response) =>
  response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(JSON.stringify(body));
const refusal = (status, code, headers) => json(status, { code, message: code, requestId: '1' }, headers);

/** A backend that accepts only the token named "new", and answers a refresh as told. */
async function setUp({
  held = tokensFor('old'),
  onRefresh = json(200, tokensFor('new')),
  onData = json(200, 'data'),
  clock,
} = {}) {
  const seen = [];
  const server = createServer(async (request, response) => {
    await text(request);
    seen.push(request.url);
    if (request.url === '/auth/refresh') return onRefresh(response);
    (request.headers.authorization?.endsWith('.new') ? onData : refusal(401, 'signed-out'))(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const tokens = createMemoryTokenStore(held);
  const client = createApiClient({ baseUrl: `http://127.0.0.1:${server.address().port}`, tokens, clock });
  return { seen, tokens, get: (config) => client.request({ url: '/data', ...config }) };
}

test('many refused requests share one refresh', async () => {
  const { seen, get } = await setUp();
  expect(await Promise.all([get(), get(), get()])).toEqual(['data', 'data', 'data']);
  expect(seen.filter((url) => url === '/auth/refresh')).toHaveLength(1);
});

test('a token about to expire is refreshed first, and only once on a clock that is a year ahead', async () => {
  const { seen, get } = await setUp({ clock: () => Date.now() + YEAR });
  await get();
  await get();
  expect(seen).toEqual(['/auth/refresh', '/data', '/data']);
});

test('only the backend’s own 401 to a refresh signs out', async () => {
  const { seen, tokens, get } = await setUp({ onRefresh: refusal(401, 'signed-out') });
  await expect(get()).rejects.toMatchObject({ kind: 'signed-out' });
  expect(await tokens.read()).toBeUndefined();
  await expect(get()).rejects.toMatchObject({ kind: 'signed-out' });
  expect(seen).toHaveLength(2);
});

test.each([
  ['a dropped connection', (response) => response.destroy(), { kind: 'unreachable', code: 'network' }],
  ['a proxy’s 401', (response) => response.writeHead(401).end('<html>'), { kind: 'unreachable' }],
  ['a portal’s 200', (response) => response.end('<html>'), { kind: 'unreachable', code: 'not-a-backend' }],
  ['a redirect', (response) => response.writeHead(307, { location: '/elsewhere' }).end(), { kind: 'unreachable' }],
  ['a 503', refusal(503, 'database-down'), { kind: 'refused', status: 503 }],
  ['a 429', refusal(429, 'too-many-requests', { 'retry-after': '7' }), { retryAfterMs: 7000 }],
])('%s during a refresh keeps the sign-in', async (_name, onRefresh, failure) => {
  const { seen, tokens, get } = await setUp({ onRefresh });
  await expect(get()).rejects.toMatchObject(failure);
  expect((await tokens.read()).refreshToken).toBe('old');
  expect(seen).toEqual(['/data', '/auth/refresh']);
});

test('a late refusal does not undo a sign-in made meanwhile', async () => {
  const onRefresh = (response) => tokens.write(tokensFor('new')).then(() => refusal(401, 'signed-out')(response));
  const { tokens, get } = await setUp({ onRefresh });
  expect(await get()).toBe('data');
});

test('a reply that stalls halfway times out', async () => {
  const { get } = await setUp({ held: tokensFor('new'), onData: (response) => response.write('{') });
  await expect(get({ timeout: 50 })).rejects.toMatchObject({ kind: 'unreachable', code: 'timeout' });
});

test('a request for bytes still reads its error, and refreshes', async () => {
  const { get } = await setUp({ onData: refusal(404, 'not-found') });
  await expect(get({ responseType: 'arraybuffer' })).rejects.toMatchObject({ kind: 'refused', code: 'not-found' });
});

test.each([
  [' HTTPS://Plant.Example.com:443/ex/ ', 'https://plant.example.com/ex'],
  ['http://localhost:8080/', 'http://localhost:8080'],
  ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
  ['http://plant.example.com', undefined],
  ['http://localhost.example.com', undefined],
  ['http://localhost@example.com', undefined],
  ['javascript:alert(1)', undefined],
  ['plant', undefined],
])('the backend address %j is %j', (typed, stored) => {
  expect(secureUrlSchema.safeParse(typed).data).toBe(stored);
});
