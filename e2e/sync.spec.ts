import type { Page, Request } from '@playwright/test';
import { sql } from 'kysely';
import { ACCOUNTS, signIn } from '../apps/server/src/testing';
import { updateEquipment } from '@hei/register';
import { PROTOCOL_HEADER, provisionBackend } from '@hei/shared';
import {
  attachPhoto,
  auditScreen,
  chooseAccount,
  expect,
  fillBackend,
  finishInspection,
  promptSync,
  setBackendReachable,
  startSynchronised,
  syncTest as test,
} from './support';

const DESKTOP = { viewport: { width: 1280, height: 800 } };
test.use({ viewport: { width: 360, height: 740 } });

async function openEquipment(page: Page, tagNo: string): Promise<void> {
  await page.getByTestId('nav-equipment').click();
  await page.getByTestId('equipment-list').getByText(tagNo, { exact: true }).first().click();
}

async function edit(page: Page, field: string, value: string): Promise<void> {
  await page.getByTestId('edit-equipment').click();
  await save(page, field, value);
}

async function save(page: Page, field: string, value: string): Promise<void> {
  await page.getByTestId(`field-${field}`).fill(value);
  await page.getByTestId('save').click();
  await expect(page.getByTestId('equipment-edit-screen')).toBeHidden();
}

/** Syncs again and again, since the other device may still be sending. */
function expectAfterSync(page: Page, check: () => Promise<unknown>): Promise<void> {
  return expect(() => promptSync(page).then(check)).toPass({ timeout: 60_000 });
}

/** Looks at the heading, since the edit history below it also holds descriptions that no longer stand. */
const expectDescription = (page: Page, text: string) =>
  expectAfterSync(page, () =>
    expect(page.getByTestId('equipment-detail-screen').getByTestId('screen-subtitle')).toHaveText(text, {
      timeout: 2000,
    }),
  );

test('Acceptance check 10: offline edits of different fields both stand on both devices, and a conflict is settled for both', async ({
  page: a,
  newDevice,
  backend,
}) => {
  await fillBackend(backend);
  const b = await newDevice(DESKTOP);
  // This copy of the app comes from another origin than the backend.
  await a.goto('/');
  await Promise.all([startSynchronised(a, backend, 'member'), startSynchronised(b, backend, 'admin')]);
  await Promise.all([openEquipment(a, 'E00'), openEquipment(b, 'E00')]);

  for (const page of [a, b]) await page.context().setOffline(true);
  await edit(a, 'description', 'Edited offline');
  await edit(b, 'model', 'Model from B');
  await expect(a.getByTestId('sync-banner')).toContainText('Offline: 1 pending change');
  for (const page of [a, b]) await page.context().setOffline(false);
  for (const page of [a, b]) {
    await expect(page.getByTestId('sync-banner')).toBeHidden();
    await expectDescription(page, 'Edited offline');
    await expectAfterSync(page, () =>
      expect(page.getByText('Model from B', { exact: true })).toBeVisible({ timeout: 2000 }),
    );
    await expect(page.getByTestId('open-conflicts')).toBeHidden();
  }

  // An edit that arrives while the form is open is not undone by its Save.
  await a.getByTestId('edit-equipment').click();
  await a.getByTestId('field-serial').fill('Typed first');
  await edit(b, 'tag-no', 'E00 renamed');
  await expectAfterSync(a, () =>
    expect(a.getByTestId('equipment-edit-screen')).toContainText('E00 renamed', { timeout: 2000 }),
  );
  await save(a, 'description', 'Saved after a sync');
  await expectDescription(b, 'Saved after a sync');
  await expect(b.getByRole('heading', { name: 'E00 renamed' })).toBeVisible();
  await expect(b.getByText('Typed first', { exact: true })).toBeVisible();

  await setBackendReachable(a, false);
  await edit(a, 'description', 'Earlier, on A');
  await edit(b, 'description', 'Later, on B');
  await setBackendReachable(a, true);
  await expectDescription(a, 'Later, on B');
  await expect(a.getByTestId('open-conflicts')).toContainText('A conflict is open');
  await expect(a.getByTestId('edit-lost')).toContainText('Lost to a later edit');

  await b.getByTestId('nav-home').click();
  await expectAfterSync(b, () =>
    expect(b.getByTestId('needs-attention')).toContainText('1 conflict', { timeout: 2000 }),
  );
  await b.getByTestId('needs-attention').click();
  await expect(b.getByTestId('conflict-current')).toContainText(['Inspection engineer', 'Later, on B', 'Keep']);
  await expect(b.getByTestId('conflict-other')).toContainText(['Day shift inspector', 'Earlier, on A', 'Restore']);
  await auditScreen(b, 'a conflict on a desktop');
  await b.getByTestId('restore').click();
  await expect(b.getByText('No conflicts')).toBeVisible();
  await expectDescription(a, 'Earlier, on A');

  await setBackendReachable(a, false);
  await edit(a, 'description', 'Lost, on A');
  await openEquipment(b, 'E00 renamed');
  await edit(b, 'description', 'Kept, on B');
  await setBackendReachable(a, true);
  await a.goto('/');
  await a.getByTestId('sync-badge').click();
  await a.getByTestId('sync-list-conflicts').click();
  await expectAfterSync(a, () => expect(a.getByTestId('keep')).toBeVisible({ timeout: 2000 }));
  await auditScreen(a, 'a conflict');
  await a.getByTestId('keep').click();
  await expect(a.getByText('No conflicts')).toBeVisible();
  await a.goto('/');
  await openEquipment(a, 'E00 renamed');
  await expectDescription(a, 'Kept, on B');
});

test('Acceptance check 12: an inspection waits while the backend is away, outlasts an expired sign-in, and arrives with its photo', async ({
  page: a,
  newDevice,
  backend,
}) => {
  const { items } = await fillBackend(backend);
  await startSynchronised(a, backend, 'member');
  await setBackendReachable(a, false);
  await openEquipment(a, 'E00');
  await a.getByTestId('inspect').click();
  await attachPhoto(a, 'case-sound');
  await expect(a.getByTestId('photo')).toBeVisible();
  await finishInspection(a);

  await a.goto(backend.url);
  await expect(a.getByTestId('sync-badge-pending')).toHaveText('1 pending change');
  await a.getByTestId('sync-badge').click();
  await expect(a.getByTestId('change')).toContainText(/Inspection of E00 added.*Day shift inspector/);

  await (await backend.context.database.connect()).updateTable('sessions').set({ expires_at: new Date() }).execute();
  await setBackendReachable(a, true);
  await a.getByTestId('sync-now').click();
  await expect(a.getByTestId('sync-banner')).toContainText('Sign-in expired');
  await expect(a.getByTestId('pending-value')).toHaveText('1');
  await auditScreen(a, 'an expired sign-in');

  await a.getByTestId('sign-in').click();
  await chooseAccount(a, 'nightMember');
  await expect(a.getByTestId('account-name')).toHaveText('Night shift inspector');
  await expect(a.getByTestId('pending')).toHaveText('0Pending');
  await expect(a.getByTestId('sync-banner')).toBeHidden();

  const b = await newDevice(DESKTOP);
  await startSynchronised(b, backend, 'admin');
  await b.goto(`${backend.url}/equipment/${items[0]}`);
  await setBackendReachable(b, false);
  await b.getByTestId('inspection-row').first().click();
  await expect(b.getByTestId('photo-unavailable')).toContainText('could not be reached');
  await auditScreen(b, 'a photo that cannot be fetched');
  await setBackendReachable(b, true);
  await b.getByTestId('photo-unavailable').getByRole('button').click();
  await expect(b.getByTestId('inspector')).toHaveText('Day shift inspector (sent by Night shift inspector)');
  await expect
    .poll(() =>
      b
        .getByTestId('photo')
        .locator('img')
        .evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
});

test('a first sync shows its progress, a person settles a duplicate and a rejected change and switches account, and banners name an old app and a wrong clock', async ({
  page,
  backend,
}) => {
  const other = await fillBackend(backend);
  await updateEquipment(other.register, other.items[1], { description: 'On a second page' });
  await other.syncNow();
  let pulls = 0;
  await page.route(
    /sync\/pull/,
    async (route) => {
      if (++pulls === 1)
        return route.continue({
          url: route
            .request()
            .url()
            .replace(/limit=\d+/, 'limit=1'),
        });
      await expect(page.getByTestId('sync-progress')).toContainText(/Receiving records: \d+ of \d+/);
      await route.continue();
    },
    { times: 2 },
  );
  await startSynchronised(page, backend);
  expect(pulls).toBe(2);
  await openEquipment(page, 'E00');
  await setBackendReachable(page, false);
  await edit(page, 'tag-no', 'Twin');
  await edit(page, 'description', 'The proxy refuses this');
  await updateEquipment(other.register, other.items[1], { tagNo: 'Twin' });
  await other.syncNow();
  await setBackendReachable(page, true);
  const isRefused = (request: Request) => request.postData()?.includes('The proxy refuses') === true;
  await page.route(/sync\/push/, (route) =>
    isRefused(route.request()) ? route.fulfill({ status: 413 }) : route.fallback(),
  );

  await page.goto(backend.url);
  await expect(page.getByTestId('needs-attention')).toContainText('1 duplicate, 1 rejected change');
  await expect(page.getByTestId('sync-badge-pending')).toContainText('1 rejected');
  await page.getByTestId('needs-attention').click();
  await auditScreen(page, 'a duplicate');
  await page.getByTestId('duplicate-item').filter({ hasNotText: 'refuses' }).getByTestId('settle-duplicate').click();
  await save(page, 'tag-no', 'Twin 2');
  await expect(page.getByText('No duplicates')).toBeVisible();

  await page.getByTestId('sync-list-rejected').click();
  await auditScreen(page, 'a rejected change');
  const resent = page.waitForRequest(isRefused);
  await page.getByTestId('retry-change').click();
  await resent;
  await page.getByTestId('sync-now').click();
  await expect(page.getByTestId('sync-now')).not.toHaveAttribute('aria-busy', 'true');
  await page.getByTestId('discard-change').click();
  await page.getByTestId('confirm-accept').click();
  await expect(page.getByText('Nothing was rejected')).toBeVisible();

  await page.getByTestId('switch-account').click();
  await chooseAccount(page, 'outsider');
  await expect(page.getByTestId('sign-in-error')).toContainText(ACCOUNTS.outsider.oid);
  await expect(page.getByTestId('account-name')).toHaveText('Day shift inspector');
  await page.getByTestId('switch-account').click();
  await chooseAccount(page, 'nightMember');
  await expect(page.getByTestId('account-name')).toHaveText('Night shift inspector');
  await expect(page.getByTestId('connection')).toContainText('Online');

  const banner = page.getByTestId('sync-banner');
  await page.route(/sync\/pull/, (route) =>
    route.continue({ headers: { ...route.request().headers(), [PROTOCOL_HEADER]: '0' } }),
  );
  await expectAfterSync(page, () => expect(banner).toContainText('Update the app', { timeout: 2000 }));
  await auditScreen(page, 'an app that is too old');
  await page.unroute(/sync\/pull/);
  await page.clock.setSystemTime(Date.now() + 3 * 86_400_000);
  await expectAfterSync(page, () => expect(banner).toContainText('clock is 3 days ahead', { timeout: 2000 }));
});

test('Login explains each refusal, and the wizard names a failing step and goes on with Retry', async ({
  page,
  newBackend,
  baseURL,
}) => {
  const error = page.getByTestId('sign-in-error');
  await page.goto('/');
  await page.getByTestId('mode-sync').click();
  await expect(page.getByTestId('backend-url')).toHaveValue(baseURL!);
  await page.getByTestId('sign-in').click();
  await expect(error).toContainText('must set MICROSOFT_TENANT_ID and MICROSOFT_CLIENT_ID');

  await page.getByTestId('backend-url').fill(newBackend.url);
  await page.getByTestId('sign-in').click();
  await chooseAccount(page, 'outsider');
  await expect(error).toContainText(ACCOUNTS.outsider.oid);
  await auditScreen(page, 'a refused sign-in');
  await page.getByTestId('sign-in').click();
  await chooseAccount(page, 'member');
  await expect(error).toContainText('has not been set up yet');

  await page.getByTestId('set-up-backend').click();
  await chooseAccount(page, 'member');
  await expect(page.getByTestId('step-sign-in')).toContainText('Failed');
  await expect(error).toContainText('Only an Admin');

  const db = await newBackend.context.database.connect();
  await sql`CREATE TABLE photos (in_the_way text)`.execute(db);
  await page.getByTestId('set-up-retry').click();
  await chooseAccount(page, 'admin');
  await expect(page.getByTestId('step-schema')).toContainText('Failed');
  await expect(page.getByTestId('step-sign-in')).toContainText('Done');
  await auditScreen(page, 'the wizard');

  await sql`DROP TABLE photos`.execute(db);
  await provisionBackend(await signIn(newBackend.url));
  await sql`SET default_transaction_read_only = on`.execute(db);
  await page.getByTestId('set-up-retry').click();
  await expect(page.getByTestId('step-connection')).toContainText('Failed');
  await expect(error).toContainText('read-only');

  await sql`RESET default_transaction_read_only`.execute(db);
  await page.getByTestId('set-up-retry').click();
  await expect(page.getByRole('dialog')).toContainText('The embedded database is in use');
  await page.getByRole('button', { name: 'OK' }).click();
  await expect(page.getByTestId('sync-badge-time')).toContainText('Last sync');
  await expect(page).toHaveURL(`${baseURL}/`);
});
