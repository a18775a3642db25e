import type { Page } from '@playwright/test';
import { signIn } from '../apps/server/src/testing';
import {
  attachPhoto,
  auditScreen,
  confirmReset,
  downloadText,
  expect,
  expectAccessible,
  finishInspection,
  importRegister,
  startEvaluation,
  startSingleDevice,
  tap,
} from './support';
import { dumpStorage, markOtherStorage } from './support/storage';
import { chooseAccount, openLogin, setBackendReachable, startSynchronised, syncTest as test } from './support/sync';

const MARKER = 'MARKER-7f3a';
const NOTHING = { files: '', indexed: '', local: '', session: '', cookies: '', caches: '' };

async function addSite(page: Page, name: string) {
  await page.getByTestId('nav-home').click();
  await page.getByTestId('add-site').click();
  await page.getByTestId('field-name').fill(name);
  await page.getByTestId('save').click();
  await expect(page.getByTestId('field-name')).toBeHidden();
}

async function openReset(page: Page) {
  await page.getByTestId('nav-settings').click();
  await page.getByTestId('settings-reset').click();
}

async function expectEmptyRegister(page: Page) {
  await expect(page.getByTestId('import-register')).toBeVisible();
  await expect(page.getByTestId('evaluation-marker')).toBeHidden();
  expect(JSON.stringify(await dumpStorage(page))).not.toMatch(new RegExp(`${MARKER}|Harbour`));
}

// The side bar keeps Settings in reach from every screen.
test.use({ viewport: { width: 1280, height: 900 } });

test('every mode leads to every mode, and leaves nothing behind', async ({ page, backend }) => {
  const start = {
    evaluation: () => startEvaluation(page),
    single: () => startSingleDevice(page),
    sync: () => startSynchronised(page, backend),
  };
  // Each of the nine from-and-to pairs is in here once.
  const modes = ['evaluation', 'evaluation', 'single', 'evaluation', 'sync', 'single', 'single', 'sync', 'sync'];
  await page.goto(backend.url);

  for (const mode of modes) {
    await test.step(mode, async () => {
      await setBackendReachable(page, true);
      await start[mode]();
      await expect(page).toHaveURL(`${backend.url}/`);
      if (mode !== 'evaluation') await expectEmptyRegister(page);

      // Or the marker would rightly come back from the backend.
      await setBackendReachable(page, false);
      await addSite(page, MARKER);
      await markOtherStorage(page, MARKER);
      const { cookies, caches, ...marked } = await dumpStorage(page);
      expect(Object.values(marked).map((text) => text.includes(MARKER))).toEqual([true, true, true, true]);

      await openReset(page);
      await confirmReset(page);
      expect(await dumpStorage(page)).toEqual(NOTHING);
    });
  }
  await startEvaluation(page);
  await expect(page.getByTestId('home-sites')).toContainText('Harbour Fuel Terminal');
  await expect(page.getByText(MARKER)).toHaveCount(0);
});

test('Acceptance check 11: App Reset counts pending changes, and proceeds only after RESET is typed', async ({
  page,
  backend,
}) => {
  await startSynchronised(page, backend);
  const signedIn = JSON.parse((await dumpStorage(page)).indexed);
  await setBackendReachable(page, false);
  await addSite(page, 'North jetty');
  await addSite(page, 'South jetty');
  await openReset(page);
  await expect(page.getByTestId('reset-warning')).toContainText('2 pending changes');
  await expectAccessible(page);

  for (const word of ['', 'reset', 'RESE']) {
    await page.getByTestId('reset-word').fill(word);
    await page.getByTestId('reset-word').press('Enter');
    await expect(page.getByTestId('reset-confirm')).toBeDisabled();
  }

  await setBackendReachable(page, true);
  await page.getByTestId('sync-now').last().click();
  await expect(page.getByTestId('reset-warning')).toContainText('No pending changes');

  await confirmReset(page);
  const data = { refreshToken: JSON.parse(signedIn).refreshToken };
  expect((await page.request.post(`${backend.url}/auth/refresh`, { data })).status()).toBe(401);
});

test('App Reset also counts rejected changes, unsent photos and drafts, and offers a backup of them', async ({
  page,
  backend,
}) => {
  await startSynchronised(page, backend);
  await tap(page, 'nav-import');
  await importRegister(page, 'clean.csv');
  await openReset(page);
  await expect(page.getByTestId('reset-warning')).toContainText('No pending changes');

  await page.route(/sync\/push/, (route) => route.fulfill({ status: 413 }));
  await addSite(page, 'Refused by a proxy');
  await openReset(page);
  await expect(page.getByTestId('reset-warning')).toContainText('1 rejected change');

  await setBackendReachable(page, false);
  await tap(page, 'nav-equipment', 'equipment-row-JB-1001', 'inspect', 'check-case-sound-answer-fail');
  await attachPhoto(page, 'case-sound');
  await expect(page.getByTestId('photo')).toBeVisible();
  await finishInspection(page);
  await tap(page, 'nav-equipment', 'equipment-row-JB-1001', 'inspect', 'check-case-sound-answer-pass');
  await openReset(page);
  await expect(page.getByTestId('reset-warning').getByText('•')).toHaveText(
    ['1 pending change', '1 rejected change', '1 unsent photo', '1 draft inspection'].map((line) => `• ${line}`),
  );
  expect(await downloadText(page, 'save-backup')).toMatch(/Refused by a proxy[^]*\nphoto:/);
  await page.setViewportSize({ width: 360, height: 740 });
  await auditScreen(page, 'reset-warning');
});

test('a reset during a push or a pull changes nothing on the server, and the late reply is lost', async ({
  page,
  backend,
}) => {
  const observer = await signIn(backend.url);
  const serverRecords = async () => (await observer.request({ url: '/sync/pull' })).records;

  /** Lets the backend answer, holds the answer that carries the marker, and delivers it into the next mode. */
  async function resetDuring(path: RegExp, begin: () => Promise<unknown>) {
    let onHeld;
    const held = new Promise<() => Promise<void>>((resolve) => (onHeld = resolve));
    await page.route(path, async (route) => {
      const response = await route.fetch();
      const deliver = () => route.fulfill({ response });
      if (`${route.request().postData()}${await response.text()}`.includes(MARKER)) onHeld(deliver);
      else await deliver();
    });
    await begin();
    const deliver = await held;
    const before = await serverRecords();
    expect(JSON.stringify(before)).toContain(MARKER);

    await openReset(page);
    await confirmReset(page);
    await startSingleDevice(page);
    await deliver();
    await page.unroute(path);
    await expectEmptyRegister(page);
    expect(await serverRecords()).toEqual(before);
    await openReset(page);
    await expect(page.getByTestId('reset-sites-value')).toHaveText('0');
    await confirmReset(page);
  }

  await startSynchronised(page, backend);
  await resetDuring(/sync\/push/, () => addSite(page, MARKER));
  await resetDuring(/sync\/pull/, async () => {
    await openLogin(page, backend);
    await page.getByTestId('sign-in').click();
    await chooseAccount(page, 'member');
  });
});
