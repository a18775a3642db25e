import { existsSync } from 'node:fs';
import type { Page } from '@playwright/test';
import {
  auditScreen,
  confirmReset,
  expect,
  expectAccessible,
  PIN,
  startEvaluation,
  startSingleDevice,
  tap,
  test,
  unlock,
} from './support';
import { dumpStorage } from './support/storage';

async function setVisibility(page: Page, state: 'hidden' | 'visible') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

async function tryPin(page: Page, pin: string) {
  await page.getByTestId('pin').fill(pin);
  await page.getByTestId('pin').press('Enter');
  await expect(page.getByTestId('pin')).toHaveValue('');
}

test('Evaluation is marked everywhere, and neither local mode asks for anything but the app', async ({
  page,
  context,
  baseURL,
}) => {
  const requests: string[] = [];
  context.on('request', (request) => {
    const isPage = request.isNavigationRequest();
    const path = request.url().replace(baseURL!, 'dist/web').split('?')[0];
    if (request.method() !== 'GET' || !(existsSync(path) || (isPage && path.startsWith('dist/web'))))
      requests.push(request.url());
  });
  async function visitAll(check: () => Promise<void>) {
    for (const tab of ['equipment', 'lots', 'faults', 'settings']) {
      await page.getByTestId(`nav-${tab}`).click();
      await check();
    }
    for (const row of ['reports', 'import', 'reset']) {
      await page.getByTestId(`settings-${row}`).click();
      await check();
      if (row !== 'reset') await page.getByTestId('back').click();
    }
    await expectAccessible(page);
    await confirmReset(page);
  }

  await page.goto('/');
  await expect(page.getByTestId('mode-select')).toBeVisible();
  await expectAccessible(page);
  await startEvaluation(page);
  await visitAll(() => expect(page.getByTestId('evaluation-marker')).toBeInViewport());
  await startSingleDevice(page);
  await visitAll(() => expect(page.getByTestId('evaluation-marker')).toBeHidden());
  expect(requests).toEqual([]);
});

test('no address or Back gets round the PIN, wrong tries bring a wait, and a forgotten PIN leads only to a reset', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/settings');
  await page.getByTestId('mode-single').click();
  await page.getByTestId('new-pin').fill('12');
  await page.getByTestId('create-pin').click();
  await expect(page.getByTestId('new-pin-error')).toHaveText('Use 4 to 12 digits, and nothing else.');
  await page.getByTestId('new-pin').fill('1234');
  await expect(page.getByTestId('repeat-pin-error')).toHaveText('The two PINs are not the same.');
  await expectAccessible(page);
  await page.getByTestId('back-to-mode-select').click();
  await startSingleDevice(page);
  expect(JSON.stringify(await dumpStorage(page))).not.toContain(PIN);

  await page.goto('/settings/backup');
  await expect(page.getByTestId('pin')).toBeVisible();
  await page.goBack();
  await expect(page.getByTestId('pin')).toBeVisible();
  await expect(page.getByTestId('open-app')).toHaveCount(0);

  for (let tries = 0; tries < 5; tries++) await tryPin(page, '000000');
  await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
  await page.reload();
  await expect(page.getByTestId('pin-wait')).toContainText(/Try again in 0:\d\d/);
  await expect(page.getByTestId('unlock')).toBeDisabled();
  await expectAccessible(page);

  await page.getByTestId('forgotten-pin').click();
  await page.getByTestId('open-reset').click();
  await expect(page.getByRole('button')).toHaveText([/Erase and reset/, 'Keep the register']);
  await auditScreen(page, 'forgotten-pin');
  await confirmReset(page);
  await page.goForward();
  await expect(page.getByTestId('mode-select')).toBeVisible();
});

test('the lock after time away hides dialogs and the title, and keeps a half-filled form', async ({ page }) => {
  await page.clock.install();
  await startSingleDevice(page);
  await page.goto('/sites/edit');
  await unlock(page);
  await page.getByTestId('field-name').fill('Half a na');
  await page.getByTestId('back').click();
  await expect(page.getByTestId('confirm-dialog')).toBeVisible();

  const title = await page.title();
  expect(title).toContain('New site');

  await setVisibility(page, 'hidden');
  await page.clock.fastForward('05:00');
  await expect(page).toHaveTitle('Ex Inspection');
  await setVisibility(page, 'visible');
  await expect(page.getByTestId('pin')).toBeVisible();
  await expect(page.getByTestId('confirm-dialog')).toBeHidden();
  await expect(page.getByTestId('field-name')).toBeHidden();

  await unlock(page);
  await expect(page).toHaveTitle(title);
  await page.getByTestId('confirm-cancel').click();
  await expect(page.getByTestId('field-name')).toHaveValue('Half a na');
});

test('a second tab waits through a reset, and takes over the new mode when the first closes', async ({
  page,
  context,
}) => {
  await startEvaluation(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByTestId('other-tab')).toBeVisible();
  await auditScreen(second, 'other-tab');

  await page.getByTestId('nav-settings').click();
  await page.getByTestId('settings-reset').click();
  await confirmReset(page);
  await startSingleDevice(page, 'Day shift inspector');
  await expect(second.getByTestId('other-tab')).toBeVisible();

  await page.close();
  await unlock(second);
  await second.getByTestId('nav-settings').click();
  await expect(second.getByTestId('settings-name')).toContainText('Day shift inspector');
});

test('a reload in the middle of a long statement still opens the register', async ({ page }) => {
  await page.addInitScript(() => {
    const post = Worker.prototype.postMessage;
    const source = 'WITH RECURSIVE n(x) AS (SELECT 1 UNION ALL SELECT x + 1 FROM n) SELECT count(*) FROM n';
    Worker.prototype.postMessage = function (message) {
      if (message.type === 'exec')
        window.startEndlessStatement = () => post.call(this, { ...message, data: { ...message.data, source } });
      post.call(this, message);
    };
  });
  await startEvaluation(page);
  await page.evaluate(() => window.startEndlessStatement());
  await page.reload();
  await expect(page.getByTestId('home-screen')).toBeVisible();
});

test('a newer database is left untouched, and a wipe cut short finishes at the next launch', async ({ page }) => {
  await startEvaluation(page);
  await page.goto('/health');
  await expect(() =>
    page.evaluate(async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const file of pool.values() as AsyncIterable<FileSystemFileHandle>) {
        if ((await file.getFile()).size <= 4096) continue;
        // The last byte of SQLite's user_version, after the pool's own header.
        const writer = await file.createWritable({ keepExistingData: true });
        await writer.write({ type: 'write', position: 4096 + 63, data: new Uint8Array([99]) });
        await writer.close();
      }
    }),
  ).toPass();
  const before = await dumpStorage(page);

  await page.goto('/');
  await expect(page.getByTestId('blocked-newer-database')).toContainText('Do not clear this site’s data');
  await auditScreen(page, 'blocked');
  await expect(page.getByRole('button')).toHaveText([/Try again/, 'Still cannot open it?']);
  await tap(page, 'open-reset');
  await expect(page.getByText('Nothing is wrong with this register')).toBeVisible();
  await tap(page, 'reset-cancel');
  await Promise.all([page.waitForEvent('load'), tap(page, 'try-again')]);
  await expect(page.getByTestId('blocked-newer-database')).toBeVisible();
  expect(await dumpStorage(page)).toEqual(before);

  await page.evaluate(() => localStorage.setItem('appConfig', '"wipe-pending"'));
  await page.reload();
  await expect(page.getByTestId('mode-select')).toBeVisible();
  expect(Object.values(await dumpStorage(page)).join('')).toBe('');
});
