import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, afterEach, beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { createApiClient, createMemoryTokenStore, createSyncApi, sha256Hex, signOut } from '@hei/shared';
import { secretStore } from '../../platform/secrets';
import { readSignIn } from '../../sign-in/token-store';
import { startDemoBackend } from '../../testing/demo-backend';
import { launchApp } from '../../testing/launch-app';

const mockBrowser = { openBrowserAsync: jest.fn(), openAuthSessionAsync: jest.fn() };
jest.mock('expo-web-browser/build/ExpoWebBrowser', () => ({
  __esModule: true,
  default: {
    openBrowserAsync: (url) => mockBrowser.openBrowserAsync(url),
    openAuthSessionAsync: (url) => mockBrowser.openAuthSessionAsync(url),
  },
}));

const listeners = { url: new Set(), change: new Set() };
const emit = (event, value) => [...listeners[event]].forEach((listener) => listener(value));
function listen(event, listener) {
  listeners[event]?.add(listener);
  return { remove: () => listeners[event]?.delete(listener) };
}

let backend;
beforeAll(async () => void (backend = await startDemoBackend()));
afterAll(() => backend.stop());
afterEach(cleanupAsync);
beforeEach(() => {
  jest.mocked(Linking.addEventListener).mockImplementation(listen);
  jest.mocked(AppState.addEventListener).mockImplementation(listen);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

/** Presses a button that opens the browser. iOS has a sign-in sheet; Android has a tab, and hears of a redirect as a link. */
async function openBrowser(testID) {
  let closeSheet;
  const opened = new Promise((resolve) => {
    mockBrowser.openBrowserAsync.mockImplementation(async (url) => (resolve(url), { type: 'opened' }));
    mockBrowser.openAuthSessionAsync.mockImplementation(
      (url) => (resolve(url), new Promise((close) => (closeSheet = close))),
    );
  });
  fireEvent.press(await screen.findByTestId(testID));
  const url = await opened;
  await new Promise(setImmediate);
  return {
    query: new URL(url).searchParams,
    redirectFor: async (account) =>
      (await fetch(`${url}&login_hint=${account}`, { redirect: 'manual' })).headers.get('location'),
    close(redirect) {
      if (Platform.OS === 'ios') return closeSheet(redirect ? { type: 'success', url: redirect } : { type: 'cancel' });
      if (redirect) emit('url', { url: redirect });
      emit('change', 'active');
    },
  };
}

async function openLogin(address = backend.url) {
  await launchApp();
  fireEvent.press(await screen.findByTestId('mode-sync'));
  fireEvent.changeText(await screen.findByTestId('backend-url'), address);
}

async function signInAs(account, testID = 'sign-in') {
  const browser = await openBrowser(testID);
  browser.close(await browser.redirectFor(account));
  return browser.query;
}

async function expectSetUpAndSynced() {
  fireEvent.press(await screen.findByText('OK'));
  await screen.findByText(/^Last sync \d/);
}

test('an Admin sets the backend up, syncs, and signs in again once the sign-in has ended', async () => {
  await openLogin();
  const refused = await signInAs('outsider');
  expect(await screen.findByTestId('refused-account')).toHaveTextContent(
    /Visitor\s+Account id: aaaaaaaa-.*4\s+Tenant id/,
  );

  const accepted = await signInAs('admin', 'set-up-backend');
  expect(Object.fromEntries(accepted)).toMatchObject({
    redirect_uri: 'hazardous-equipment-inspection://signed-in',
    code_challenge_method: 'S256',
    prompt: 'login',
  });
  for (const name of ['nonce', 'state', 'code_challenge']) expect(accepted.get(name)).not.toBe(refused.get(name));
  await expectSetUpAndSynced();

  const client = createApiClient({
    baseUrl: backend.url,
    tokens: createMemoryTokenStore(await readSignIn(secretStore)),
  });
  const photo = Uint8Array.of(0xff, 0xd8, 0xff, 0x00, 0x80, 0xff, 0xd9);
  await createSyncApi(client).putPhoto({}, sha256Hex(photo), photo);
  expect([...(await createSyncApi(client).getPhoto(sha256Hex(photo)))]).toEqual([...photo]);

  await signOut(client);
  emit('change', 'active');
  fireEvent.press(await screen.findByText('Sign-in expired. Sync is paused.'));
  await signInAs('member');
  await screen.findByText('Day shift inspector');
  await screen.findByText('Online');
  expect(screen.queryByTestId('sync-banner')).toBeNull();
});

test('a redirect that comes after the browser has reported a dismissal still signs in, if its state matches', async () => {
  await openLogin();
  const browser = await openBrowser('set-up-backend');
  browser.close();
  await screen.findByTestId('login');

  const stranger = await browser.redirectFor('outsider');
  emit('url', { url: stranger.replace(/state=\w+/, 'state=other') });
  emit('url', { url: await browser.redirectFor('admin') });
  await expectSetUpAndSynced();
});

test('a sign-in survives the app being killed while the browser is open', async () => {
  await openLogin();
  const browser = await openBrowser('set-up-backend');
  jest.mocked(Linking.getInitialURL).mockResolvedValue(await browser.redirectFor('admin'));
  await cleanupAsync();
  browser.close();
  await launchApp();
  await expectSetUpAndSynced();
  expect(await secretStore.get('signInAttempt')).toBeUndefined();
});

test('a refusal by Microsoft is explained, and a plain-http address is not tried', async () => {
  await openLogin();
  const browser = await openBrowser('sign-in');
  const query = `error=access_denied&error_description=Consent+was+declined&state=${browser.query.get('state')}`;
  browser.close(`${browser.query.get('redirect_uri')}?${query}`);
  await screen.findByText(/Consent was declined/);

  fireEvent.changeText(screen.getByTestId('backend-url'), 'http://plant.example.com');
  fireEvent.press(screen.getByTestId('sign-in'));
  await screen.findByText(/must start with https/);
});

test('the wizard’s failing step explains Entra’s common refusals, also when Microsoft sends nothing back', async () => {
  await openLogin();
  (await openBrowser('set-up-backend')).close();
  fireEvent.press(await screen.findByTestId('sign-in-help'));
  await screen.findByText(/must list the redirect address hazardous-equipment-inspection:\/\/signed-in/);

  let button = 'set-up-backend';
  for (const [code, advice] of [
    [65001, /Grant admin consent/],
    [50105, /not assigned to the app/],
    [50011, /must list the redirect address/],
    [53003, /Conditional Access policy/],
  ]) {
    const { query, close } = await openBrowser(button);
    const refusal = `error=access_denied&error_description=AADSTS${code}%3A+Refused&state=${query.get('state')}`;
    close(`${query.get('redirect_uri')}?${refusal}`);
    expect(await screen.findByText(new RegExp(`AADSTS${code}: Refused`))).toHaveTextContent(advice);
    screen.getByText('Step 1 failed');
    button = 'set-up-retry';
  }
});

test('Sign out ends the sign-in, and keeps the register closed through a relaunch until someone signs in', async () => {
  await openLogin();
  await signInAs('admin', 'set-up-backend');
  await expectSetUpAndSynced();
  const tokens = createMemoryTokenStore(await readSignIn(secretStore));
  for (const testID of ['nav-settings', 'settings-sign-out']) fireEvent.press(await screen.findByTestId(testID));
  await screen.findByText(/Signing in needs a connection/);
  fireEvent.press(screen.getByTestId('confirm-accept'));
  await screen.findByTestId('signed-out');
  expect(await readSignIn(secretStore)).toBeUndefined();
  const oldSignIn = createSyncApi(createApiClient({ baseUrl: backend.url, tokens }));
  await expect(oldSignIn.pull({})).rejects.toMatchObject({ kind: 'signed-out' });

  await launchApp();
  await screen.findByTestId('signed-out');
  await signInAs('viewer');
  for (const testID of ['nav-settings', 'settings-people']) fireEvent.press(await screen.findByTestId(testID));
  await screen.findByText('Only an Admin can see and revoke people. Your role is Viewer.');
});

test('the phone’s fetch follows no redirect from a backend', async () => {
  const server = createServer((_request, response) =>
    response.writeHead(307, { location: `${backend.url}/health` }).end(),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const client = createApiClient({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    tokens: createMemoryTokenStore(),
  });
  await expect(client.requestPublic({ url: '/' }).finally(() => server.close())).rejects.toMatchObject({ status: 307 });
});
