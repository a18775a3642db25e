import { randomUUID } from 'node:crypto';
import { addingEntry } from '@hei/register/testing';
import { changeAccess, createSyncApi, fetchPeople, provisionBackend, signOut } from '@hei/shared';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { ACCOUNTS, signIn, startIdentityProvider, startTestServer } from '../testing';

let provider, server, admin;
beforeAll(async () => {
  provider = await startIdentityProvider();
  server = await startTestServer(provider.env);
  await server.context.database.connect();
  await provisionBackend((admin = await signIn(server.url)));
});
afterAll(() => Promise.all([server.close(), provider.close()]));
afterEach(() => vi.useRealTimers());

const pull = (client) => createSyncApi(client).pull({});
const listed = async (account) => (await fetchPeople(admin)).find(({ name }) => name === ACCOUNTS[account].name);
const change = (client, account, change) => changeAccess(client, { accountId: ACCOUNTS[account].oid, change });

test('an Admin sees each person’s role, devices and last sync', async () => {
  vi.setSystemTime(Date.now());
  const lastSyncAt = new Date().toISOString();
  const [phone, desk] = ['Phone', 'Desk'].map((name) => ({ id: randomUUID(), name }));
  await pull(await signIn(server.url, 'inspector', phone));
  vi.setSystemTime(Date.now() + 1000);
  await signOut(await signIn(server.url, 'inspector', desk));
  vi.setSystemTime(Date.now() + 1000);
  await signIn(server.url, 'inspector', phone);

  const { devices, ...person } = await listed('inspector');
  expect(person).toMatchObject({ role: 'Inspector', revoked: false, lastSyncAt });
  expect(devices).toEqual([
    { ...phone, signedIn: true, lastSyncAt },
    { ...desk, signedIn: false },
  ]);
});

test.each(['viewer', 'inspector', 'engineer', 'member'])('the %s cannot manage people or set up', async (account) => {
  const client = await signIn(server.url, account);
  const refusal = { status: 403, message: expect.stringContaining('Only an Admin can') };
  await expect(fetchPeople(client)).rejects.toMatchObject(refusal);
  await expect(change(client, 'admin', 'revoke')).rejects.toMatchObject(refusal);
  await expect(provisionBackend(client)).rejects.toMatchObject(refusal);
});

test('a revoked person is told so each time, and once restored is asked to sign in', async () => {
  const client = await signIn(server.url, 'nightMember');
  await change(admin, 'nightMember', 'revoke');
  expect(await listed('nightMember')).toMatchObject({
    role: 'Engineer',
    revoked: true,
    devices: [{ signedIn: false }],
  });
  const told = { kind: 'signed-out', code: 'revoked', message: expect.stringContaining('revoked') };
  await expect(pull(client)).rejects.toMatchObject(told);
  await expect(pull(client)).rejects.toMatchObject(told);

  await change(admin, 'nightMember', 'restore');
  await expect(pull(client)).rejects.toMatchObject({ kind: 'signed-out', code: 'signed-out' });
  await pull(await signIn(server.url, 'nightMember'));
});

test('work that a revoked person left on a device needs approval, whoever sends it', async () => {
  await signIn(server.url, 'member');
  await change(admin, 'member', 'revoke');
  const entry = addingEntry('site', { name: 'Quay' });
  const push = async (madeBy) => (await createSyncApi(admin).push({}, JSON.stringify([{ ...entry, madeBy }]))).results;
  expect(await push((await listed('member')).id)).toMatchObject([
    { status: 'rejected', reason: expect.stringContaining('Day shift inspector, who no longer has access') },
  ]);
  expect(await push((await listed('admin')).id)).toMatchObject([{ status: 'applied' }]);
});

test('an Admin cannot revoke themselves, or someone who never signed in', async () => {
  await expect(change(admin, 'admin', 'revoke')).rejects.toMatchObject({ code: 'own-access' });
  await expect(change(admin, 'outsider', 'revoke')).rejects.toMatchObject({ code: 'unknown-person' });
});

test('what Microsoft says at a sign-in holds on the person’s other devices too', async () => {
  const earlier = await signIn(server.url, 'engineer');
  provider.setRoles('engineer', ['Viewer', 'Inspector']);
  await signIn(server.url, 'engineer');
  expect((await pull(earlier)).person.role).toBe('Inspector');

  provider.setRoles('engineer', []);
  await expect(signIn(server.url, 'engineer')).rejects.toMatchObject({ code: 'no-role' });
  await expect(pull(earlier)).rejects.toMatchObject({ message: expect.stringContaining('no longer has a role') });
});
