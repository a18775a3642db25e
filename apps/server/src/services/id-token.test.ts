import { once } from 'node:events';
import { createServer } from 'node:net';
import { generateKeyPair, SignJWT } from 'jose';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { CLIENT_ID, TENANT_ID } from '../testing';
import { createIdTokenVerifier } from './id-token';

afterEach(() => vi.unstubAllEnvs());

/** Notes how each connection begins, and refuses it. */
async function listen() {
  const heard = [];
  const server = createServer((socket) =>
    socket.once('data', (data) => {
      heard.push(String(data).split('\r\n')[0]);
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    }),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return { heard, host: `127.0.0.1:${server.address().port}` };
}

async function fetchKeys(noProxy) {
  const [proxy, authority] = [await listen(), await listen()];
  for (const name of ['https_proxy', 'no_proxy']) vi.stubEnv(name, undefined);
  vi.stubEnv('HTTPS_PROXY', `http://${proxy.host}`);
  vi.stubEnv('NO_PROXY', noProxy);
  const verify = createIdTokenVerifier({
    authority: `https://${authority.host}`,
    tenantId: TENANT_ID,
    clientId: CLIENT_ID,
  });
  const token = await new SignJWT()
    .setProtectedHeader({ alg: 'RS256' })
    .sign((await generateKeyPair('RS256')).privateKey);
  await expect(verify(token)).rejects.toMatchObject({ code: 'microsoft-unreachable' });
  return { proxy, authority };
}

test('signing keys are asked for through HTTPS_PROXY', async () => {
  const { proxy, authority } = await fetchKeys('');
  expect([proxy.heard, authority.heard]).toEqual([[`CONNECT ${authority.host} HTTP/1.1`], []]);
});

test('a host in NO_PROXY is reached directly', async () => {
  const { proxy, authority } = await fetchKeys('127.0.0.1');
  expect([proxy.heard.length, authority.heard.length]).toEqual([0, 1]);
});
