import { expect, type Page } from '@playwright/test';
import { createSyncer } from '@hei/register';
import { addPlant, createMemoryPhotoStore, openTestRegister } from '@hei/register/testing';
import { createSyncApi, provisionBackend } from '@hei/shared';
import {
  ACCOUNTS,
  signIn,
  startIdentityProvider,
  startTestServer,
  type AccountName,
  type TestServer,
} from '../../apps/server/src/testing';
import { test } from './test';

interface Fixtures {
  /** The real server, which also serves the app, with the stand-in provider and a database that is not set up yet. */
  newBackend: TestServer;
  /** The same, set up and empty. */
  backend: TestServer;
}

export const syncTest = test.extend<Fixtures>({
  async newBackend({ context }, use) {
    const provider = await startIdentityProvider();
    const server = await startTestServer(provider.env);
    // Creating the embedded database can outlast a request's time limit on a busy machine.
    await server.context.database.connect();
    await use(server);
    await context.close();
    await Promise.all([server.close(), provider.close()]);
  },
  async backend({ newBackend }, use) {
    await provisionBackend(await signIn(newBackend.url));
    await use(newBackend);
  },
});

/** On the stand-in provider's page. */
export async function chooseAccount(page: Page, account: AccountName): Promise<void> {
  await page.getByRole('link', { name: ACCOUNTS[account].name }).click();
}

/** From Mode Select, or a page not yet opened, to Login with the backend's address filled in. */
export async function openLogin(page: Page, backend: Pick<TestServer, 'url'>): Promise<void> {
  if (page.url() === 'about:blank') await page.goto(backend.url);
  await page.getByTestId('mode-sync').click();
  await page.getByTestId('backend-url').fill(backend.url);
}

/** From Mode Select, or a page not yet opened, through the real redirect, to Home after the first sync. */
export async function startSynchronised(
  page: Page,
  backend: TestServer,
  account: AccountName = 'member',
): Promise<void> {
  await openLogin(page, backend);
  await page.getByTestId('sign-in').click();
  await chooseAccount(page, account);
  await expect(page.getByTestId('sync-badge-time')).toContainText('Last sync');
}

/** Makes the backend's sync and photo routes unreachable for one page, or reachable again. The app still loads. */
export async function setBackendReachable(page: Page, reachable: boolean): Promise<void> {
  const routes = /\/(sync\/(push|pull)|photos\/)/;
  await (reachable ? page.unroute(routes) : page.route(routes, (route) => route.abort()));
}

/** Syncs from any screen, as on returning to the foreground. Follow it with a wait for what should arrive. */
export async function promptSync(page: Page): Promise<void> {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** A device with no screen, which puts E00 and E01 on the backend. */
export async function fillBackend(backend: TestServer) {
  const register = await openTestRegister({ keepsChangeLog: true, clock: Date.now });
  const { items } = await addPlant(register, 2);
  const api = createSyncApi(await signIn(backend.url));
  const { syncNow } = createSyncer({ register, backend: api, photos: createMemoryPhotoStore() });
  expect((await syncNow()).problem).toBeUndefined();
  return { register, items, syncNow };
}
