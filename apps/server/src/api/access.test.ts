import { randomUUID } from 'node:crypto';
import { provisionBackend } from '@hei/shared';
import { decodeJwt, generateKeyPair, importJWK, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { buildApp } from './app';
import { readConfig } from '../config';
import { runPeopleCommand } from '../services/people';
import { ACCOUNTS, CLIENT_ID, signIn, startIdentityProvider, startTestServer, TENANT_ID } from '../testing';

const OTHER_TENANT = '99999999-9999-4999-8999-999999999999';
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

let provider, server;
beforeAll(async () => {
  provider = await startIdentityProvider();
  server = await startTestServer({ ...provider.env, LOG_LEVEL: 'info' });
});
afterAll(() => Promise.all([server.close(), provider.close()]));
afterEach(() => vi.useRealTimers());

const post = (url, payload, app = server.app) => app.inject({ method: 'POST', url, payload });
const refresh = (refreshToken) => post('/auth/refresh', { refreshToken });
const provisionWith = (accessToken, app = server.app) =>
  app.inject({ method: 'POST', url: '/provision', headers: { authorization: `Bearer ${accessToken}` } });
const issuerOf = (tenant) => `${provider.env.MICROSOFT_AUTHORITY}/${tenant}/v2.0`;
const seconds = (fromNow) => Math.floor((Date.now() + fromNow) / 1000);

async function claims(changes = {}) {
  const { nonce } = (await server.app.inject('/auth/config')).json();
  const times = { iat: seconds(0), nbf: seconds(0), exp: seconds(60 * MINUTE) };
  return { iss: issuerOf(TENANT_ID), aud: CLIENT_ID, tid: TENANT_ID, nonce, ...times, ...ACCOUNTS.admin, ...changes };
}

async function idToken(changes = {}, jwk = provider.issuer.keys.toJSON(true)[0]) {
  return new SignJWT(await claims(changes))
    .setProtectedHeader({ alg: jwk.alg, kid: jwk.kid })
    .sign(await importJWK(jwk));
}

const signInWith = async (token, app) => post('/auth/microsoft', { idToken: await token }, app);
const newSession = async (changes) => (await signInWith(idToken(changes))).json();

/** A second instance on the same database, with other settings. */
function instanceWith(env) {
  const config = readConfig({ ...provider.env, LOG_LEVEL: 'silent', ...env });
  return buildApp({ ...server.context, config }, { webRoot: import.meta.dirname, logStream: process.stderr });
}

describe('signing in', () => {
  test('a person is their tenant and account id, whatever their name or address', async () => {
    const first = await newSession({ name: 'Before', email: 'a@example.com' });
    const second = await newSession({ name: 'After\u0000\n', email: 'b@example.com' });
    expect(first.person).toEqual({ id: `${TENANT_ID}:${ACCOUNTS.admin.oid}`, name: 'Before', role: 'Admin' });
    expect(second.person).toEqual({ ...first.person, name: 'After' });
  });

  test.each([
    ['a wrong issuer', () => ({ iss: `https://example.com/${TENANT_ID}/v2.0` }), 'iss'],
    ['an issuer that is not its tenant', () => ({ iss: issuerOf(OTHER_TENANT) }), 'iss'],
    ['a wrong audience', () => ({ aud: randomUUID() }), 'aud'],
    ['a nonce that the server did not give', () => ({ nonce: 'made-up' }), 'nonce'],
    ['no nonce', () => ({ nonce: undefined }), 'nonce'],
    ['no account id', () => ({ oid: undefined }), 'oid'],
    ['an expired token', () => ({ exp: seconds(-5 * MINUTE) }), 'exp'],
    ['a token that never expires', () => ({ exp: undefined }), 'exp'],
    ['a token that is not valid yet', () => ({ nbf: seconds(5 * MINUTE) }), 'nbf'],
    ['a token issued long ago', () => ({ iat: seconds(-DAY) }), 'iat'],
  ])('refuses %s', async (_name, changes, claim) => {
    const response = await signInWith(idToken(changes()));
    expect(response.statusCode).toBe(401);
    expect(response.json()).toMatchObject({ code: 'invalid-id-token', message: expect.stringContaining(`"${claim}"`) });
  });

  test('refuses any algorithm but RS256, and any key but the provider’s', async () => {
    const [published] = provider.issuer.keys.toJSON();
    const sign = async (alg, key) =>
      new SignJWT(await claims()).setProtectedHeader({ alg, kid: published.kid }).sign(key);
    const tokens = [
      new UnsecuredJWT(await claims()).encode(),
      await sign('HS256', Buffer.from(published.n)),
      await sign('RS256', (await generateKeyPair('RS256')).privateKey),
      await sign('ES256', (await generateKeyPair('ES256')).privateKey),
      await idToken({}, { ...provider.issuer.keys.toJSON(true)[0], alg: 'PS256' }),
      'not a token',
    ];
    for (const token of tokens) expect((await signInWith(token)).json().code).toBe('invalid-id-token');
  });

  test('follows a roll of the provider’s keys at once', async () => {
    await newSession();
    expect((await signInWith(idToken({}, await provider.issuer.keys.generate('RS256')))).statusCode).toBe(200);
  });

  test('a nonce works once, even in a race, and not after half an hour', async () => {
    const token = await idToken();
    const responses = await Promise.all([signInWith(token), signInWith(token), signInWith(token)]);
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 401, 401]);

    const late = await idToken();
    vi.setSystemTime(Date.now() + 31 * MINUTE);
    expect((await signInWith(late)).json().message).toContain('"nonce"');
  });

  test.each([
    ['no-role', { roles: undefined }],
    ['no-role', { roles: ['Reader', 'admin'] }],
    ['wrong-tenant', { tid: OTHER_TENANT }],
  ])('refuses with %s, and says what to send the administrator: %j', async (code, changes) => {
    const tenantId = changes.tid ?? TENANT_ID;
    const response = await signInWith(idToken({ ...changes, iss: issuerOf(tenantId) }));
    expect(response.statusCode).toBe(403);
    expect(response.json()).toMatchObject({ code, account: { tenantId, accountId: ACCOUNTS.admin.oid } });
    expect(response.body).not.toContain('accessToken');
  });

  test('a listed account id gives a role, for as long as it is listed', async () => {
    const listing = await instanceWith({
      ADMIN_ACCOUNT_IDS: `${randomUUID()}, ${ACCOUNTS.outsider.oid.toUpperCase()}`,
    });
    const { accessToken } = (await signInWith(idToken(ACCOUNTS.outsider), listing)).json();
    expect((await provisionWith(accessToken, listing)).statusCode).toBe(200);
    expect((await provisionWith(accessToken)).statusCode).toBe(401);
  });

  test('with no Microsoft settings, it says which are missing', async () => {
    const response = await (await instanceWith({ MICROSOFT_CLIENT_ID: '' })).inject('/auth/config');
    expect(response.statusCode).toBe(503);
    expect(response.json().message).toMatch(/must set MICROSOFT_CLIENT_ID\.$/);
  });

  test('a provider that cannot be reached is not blamed on the token', async () => {
    const gone = await startIdentityProvider();
    await gone.close();
    expect((await signInWith(idToken(), await instanceWith(gone.env))).json().code).toBe('microsoft-unreachable');
  });
});

describe('a session', () => {
  test('the old refresh token works until its successor is first used', async () => {
    const { refreshToken: first } = await newSession();
    const { refreshToken: second } = (await refresh(first)).json();
    expect(second).not.toBe(first);
    expect((await refresh(first)).json().refreshToken).toBe(second);
    const { accessToken } = (await refresh(second)).json();
    expect((await refresh(first)).statusCode).toBe(401);
    expect((await provisionWith(accessToken)).statusCode).toBe(200);
  });

  test('ends 7 days after the Microsoft sign-in, however often it is refreshed', async () => {
    const { refreshToken } = await newSession();
    vi.setSystemTime(Date.now() + 7 * DAY - MINUTE);
    const late = await refresh(refreshToken);
    expect(late.statusCode).toBe(200);
    vi.setSystemTime(Date.now() + 2 * MINUTE);
    expect((await refresh(late.json().refreshToken)).statusCode).toBe(401);
  });

  test('signing out ends that device only', async () => {
    const [leaving, staying] = [await newSession(), await newSession()];
    await post('/auth/sign-out', { refreshToken: leaving.refreshToken });
    expect((await provisionWith(leaving.accessToken)).statusCode).toBe(401);
    expect((await refresh(leaving.refreshToken)).statusCode).toBe(401);
    expect((await provisionWith(staying.accessToken)).statusCode).toBe(200);
  });

  test('revoking holds at once, and restoring revives no old sign-in', async () => {
    const oid = randomUUID();
    const { accessToken, refreshToken } = await newSession({ oid });
    await runPeopleCommand(server.context.database, { action: 'revoke', accountId: oid });
    expect((await provisionWith(accessToken)).statusCode).toBe(401);
    expect((await newSession({ oid })).code).toBe('revoked');

    await runPeopleCommand(server.context.database, { action: 'restore', accountId: oid });
    expect((await refresh(refreshToken)).statusCode).toBe(401);
    expect((await newSession({ oid })).person.role).toBe('Admin');
  });

  test('no token reaches the database or the log', async () => {
    const token = await idToken();
    const { accessToken, refreshToken } = (await signInWith(token)).json();
    await provisionWith(accessToken);
    const stored = await (await server.context.database.connect()).selectFrom('sessions').selectAll().execute();
    const kept = JSON.stringify(stored) + server.logs.join('');
    for (const secret of [token, accessToken, refreshToken]) expect(kept).not.toContain(secret.slice(-20));
    expect(JSON.parse(server.logs.at(-1))).toMatchObject({ route: '/provision', status: 200 });
  });
});

test('every route but sign-in and health refuses a missing, expired or altered token', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  const routes = Object.entries(paths)
    .filter(([path]) => !/^\/(auth\/|health$)/.test(path))
    .flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => ({ method, url: path.replace(/{.*?}/g, 'a'.repeat(64)) })),
    );
  expect(routes).toEqual(
    expect.arrayContaining([
      { method: 'post', url: '/provision' },
      { method: 'post', url: '/sync/push' },
      { method: 'get', url: '/sync/pull' },
      { method: 'put', url: expect.stringContaining('/photos/') },
    ]),
  );

  const { accessToken: expired, refreshToken } = await newSession();
  vi.setSystemTime(Date.now() + 11 * MINUTE);
  const { accessToken: good } = (await refresh(refreshToken)).json();
  const [header, , signature] = expired.split('.');
  const prolonged = Buffer.from(JSON.stringify({ ...decodeJwt(expired), exp: seconds(DAY) })).toString('base64url');
  const bad = [
    undefined,
    expired,
    `${header}.${prolonged}.${signature}`,
    new UnsecuredJWT(decodeJwt(good)).encode(),
    refreshToken,
    await idToken(),
  ];

  for (const route of routes) {
    const statusWith = async (token) =>
      (await server.app.inject({ ...route, headers: token ? { authorization: `Bearer ${token}` } : {} })).statusCode;
    for (const token of bad) expect(await statusWith(token), route.url).toBe(401);
    expect(await statusWith(good), route.url).not.toBe(401);
  }
});

test('a Member cannot provision, and an Admin can again and again', async () => {
  await expect(provisionBackend(await signIn(server.url, 'member'))).rejects.toMatchObject({
    status: 403,
    details: { step: 'sign-in' },
  });
  const { steps } = await provisionBackend(await signIn(server.url, 'admin'));
  expect(steps.map(({ step }) => step)).toEqual(['sign-in', 'schema', 'connection']);
});

describe('limits', () => {
  const stateOf = async (headers) => {
    const { serverTime, ...page } = (await server.app.inject({ url: '/sync/pull', headers })).json();
    return page;
  };

  test.each([
    ['cut-off JSON', '{"entries": [', 400, 'malformed'],
    ['no body', '', 400, 'malformed'],
    ['a poisoned prototype', '{"__proto__": {"a": 1}}', 400, 'malformed'],
    ['the wrong shape', '[1]', 400, 'invalid'],
    ['deep nesting', `${'['.repeat(20_000)}${']'.repeat(20_000)}`, 400, 'too-deep'],
    ['too many bytes', Buffer.alloc(65 * 1024 * 1024, ' '), 413, 'too-large'],
  ])('%s gets a clear 4xx and changes nothing', async (_name, payload, status, code) => {
    const { accessToken } = await newSession();
    await provisionWith(accessToken);
    const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' };
    const before = await stateOf(headers);
    for (const url of ['/auth/microsoft', '/auth/refresh', '/sync/push']) {
      const response = await server.app.inject({ method: 'POST', url, headers, payload });
      expect(response.statusCode, url).toBe(status);
      expect(response.json()).toMatchObject({ code, requestId: response.headers['x-request-id'] });
    }
    expect(await stateOf(headers)).toEqual(before);
  });

  test('brackets and quotes inside text are not nesting, and a bad field is named', async () => {
    const response = await post('/auth/refresh', { note: '\\"[{'.repeat(100), refreshToken: 7 });
    expect(response.json()).toMatchObject({ code: 'invalid', errors: [{ field: 'refreshToken' }] });
  });

  test('a shift of 200 devices signs in from one address', async () => {
    const sessions = await Promise.all(Array.from({ length: 200 }, () => newSession({ oid: randomUUID() })));
    const refreshed = await Promise.all(sessions.map(({ refreshToken }) => refresh(refreshToken)));
    expect(refreshed.filter(({ statusCode }) => statusCode === 200)).toHaveLength(200);
  });

  test('each signed-in device has its own allowance, and strangers share their address’s', async () => {
    const app = await instanceWith({ REQUESTS_PER_MINUTE: '2' });
    const thrice = async (token) => {
      const responses = [
        await provisionWith(token, app),
        await provisionWith(token, app),
        await provisionWith(token, app),
      ];
      expect(Number(responses[2].headers['retry-after'])).toBeGreaterThan(0);
      return responses.map(({ statusCode }) => statusCode);
    };
    expect(await thrice('stranger')).toEqual([401, 401, 429]);
    expect(await thrice((await newSession()).accessToken)).toEqual([200, 200, 429]);
    expect(await thrice((await newSession()).accessToken)).toEqual([200, 200, 429]);
  });

  test.each([
    ['', 429],
    ['127.0.0.1', 200],
  ])('X-Forwarded-For counts only from a trusted proxy (%j)', async (TRUSTED_PROXIES, status) => {
    const app = await instanceWith({ REQUESTS_PER_MINUTE: '1', TRUSTED_PROXIES });
    await app.inject({ url: '/health', headers: { 'x-forwarded-for': '192.0.2.1' } });
    expect((await app.inject({ url: '/health', headers: { 'x-forwarded-for': '192.0.2.2' } })).statusCode).toBe(status);
  });

  test('an app that is too old is told to update', async () => {
    const response = await server.app.inject({ url: '/sync/pull', headers: { 'x-protocol-version': '0' } });
    expect([response.statusCode, response.json().code]).toEqual([426, 'app-too-old']);
  });
});
