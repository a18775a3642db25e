import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { requireRecord } from '../packages/register/src/store/read-records';
import { storeRecords } from '../packages/register/src/store/store-records';
import { backupOf, busyDevice } from '@hei/register/testing';
import {
  attachPhoto,
  auditScreen,
  chooseBackup,
  confirmReset,
  expect,
  giveReason,
  expectAccessible,
  finishInspection,
  importRegister,
  startSingleDevice,
  startSynchronised,
  syncTest as test,
  tap,
} from './support';

async function goToTab(page: Page, tab: string): Promise<void> {
  await page.getByTestId(`nav-${tab}`).click();
}

async function openBackup(page: Page): Promise<void> {
  await goToTab(page, 'settings');
  await page.getByTestId('settings-backup').click();
}

async function saveBackup(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await page.getByTestId('save-backup').click();
  const bytes = readFileSync(await (await download).path());
  await expect(page.getByTestId('backup-saved')).not.toContainText('missing');
  return bytes;
}

/** Each row has the item's tag, grade and due date. */
async function equipmentRows(page: Page): Promise<string[]> {
  await goToTab(page, 'equipment');
  const rows = page.getByTestId(/^equipment-row-/);
  await expect(page.getByTestId('equipment-row-JB-1001')).toContainText('High fault');
  await expect(rows).toHaveCount(
    Number.parseInt(await page.getByTestId('equipment-count').filter({ hasText: /\d/ }).innerText()),
  );
  return (await rows.allInnerTexts()).sort();
}

function recordsIn(backup: Buffer): string[] {
  return backup
    .toString('latin1')
    .match(/\{"id":"[^"]+","version".*\}/g)!
    .sort();
}

// Tall enough for the list to draw every row.
const viewport = { width: 1280, height: 2000 };
test.use({ viewport });

test('Single Device, backup, reset, Synchronised, restore: a second device has it all', async ({
  page,
  backend,
  newDevice,
}) => {
  await page.goto(backend.url);
  await startSingleDevice(page, 'Day shift inspector');
  await page.getByTestId('nav-import').click();
  await importRegister(page, 'clean.csv');
  await goToTab(page, 'equipment');
  await page.getByTestId('equipment-row-JB-1001').click();
  await page.getByTestId('inspect').click();
  await page.getByTestId('check-case-sound-answer-fail').click();
  await attachPhoto(page, 'case-sound');
  await expect(page.getByTestId('photo')).toBeVisible();
  await finishInspection(page);
  const rows = await equipmentRows(page);

  await goToTab(page, 'settings');
  await page.getByTestId('settings-reset').click();
  const backup = await saveBackup(page);
  await confirmReset(page);
  await startSynchronised(page, backend);

  await openBackup(page);
  await chooseBackup(page, backup.subarray(0, -200));
  await expect(page.getByTestId('problems')).toContainText('cut short');
  await chooseBackup(page, backup);
  await expect(page.getByTestId('backup-equipment')).toHaveText(String(rows.length));
  await expect(page.getByTestId('backup-photos')).toHaveText('1');
  await expectAccessible(page);
  const photoSent = page.waitForResponse((response) => /\/photos\//.test(response.url()) && response.ok());
  await page.getByTestId('restore-backup').click();
  await expect(page.getByTestId('restore-result')).toContainText(`${recordsIn(backup).length} records were restored`);
  await photoSent;

  await chooseBackup(page, backup);
  await page.getByTestId('restore-backup').click();
  await expect(page.getByTestId('restore-result')).toContainText('Nothing new');

  const second = await newDevice({ viewport });
  await startSynchronised(second, backend, 'nightMember');
  expect(await equipmentRows(second)).toEqual(rows);
  await goToTab(second, 'faults');
  await second.getByTestId('fault-row').click();
  await expect(second.getByTestId('photo').locator('img')).toHaveAttribute('src', /^blob:/);

  await openBackup(second);
  const secondBackup = await saveBackup(second);
  expect(recordsIn(secondBackup)).toEqual(recordsIn(backup));
  const photoHash = /^photo:\w+ \d+/m;
  expect(photoHash.exec(secondBackup.toString())![0]).toBe(photoHash.exec(backup.toString())![0]);
});

test('conflicts and duplicates restored into Single Device can be settled there, on a small phone', async ({
  page,
}) => {
  const source = await busyDevice();
  const [, , , item, twin] = source.items;
  await source.register.write(async (tx) => {
    const [held, other] = [
      await requireRecord(tx.db, 'equipment', item),
      await requireRecord(tx.db, 'equipment', twin),
    ];
    const loser = { ...held, likelihood: 5, consequence: 5 };
    await storeRecords(tx, [
      {
        entity: 'conflict',
        payload: { ...held, id: 'open', entity: 'equipment', entityId: item, status: 'open', loser },
      },
      { entity: 'equipment', payload: { ...other, tagNo: held.tagNo } },
    ]);
  });
  await page.setViewportSize({ width: 360, height: 740 });
  await startSingleDevice(page, 'Site engineer');
  await tap(page, 'home-restore');
  await chooseBackup(page, (await backupOf(source)).bytes);
  await expect(page.getByTestId('backup-preview')).toBeVisible();
  await auditScreen(page, 'backup-preview');
  await tap(page, 'restore-backup');
  await expect(page.getByTestId('review-duplicates')).toBeVisible();
  await auditScreen(page, 'restore-result');

  await tap(page, 'review-duplicates');
  await expect(page.getByTestId('duplicate-item')).toHaveCount(2);
  await tap(page, 'back', 'restore-next', 'review-conflicts');
  await expect(page.getByTestId('conflict')).toContainText('Likelihood');
  await auditScreen(page, 'review');
  await tap(page, 'keep');
  await giveReason(page);
  await expect(page.getByText('No conflicts')).toBeVisible();
  await tap(page, 'back');
  await expect(page.getByTestId('home-screen')).toBeVisible();
  await expect(page.getByTestId('review-conflicts')).toHaveCount(0);
});
