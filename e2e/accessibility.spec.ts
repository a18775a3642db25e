import type { Page } from '@playwright/test';
import { backupOf, busyDevice } from '@hei/register/testing';
import {
  answerTheRest,
  attachPhoto,
  auditScreen,
  chooseBackup,
  chooseRegister,
  expect,
  shown,
  startEvaluation,
  startSingleDevice,
  tap,
  test,
  unlock,
} from './support';

test.use({ viewport: { width: 360, height: 740 }, contextOptions: { reducedMotion: 'reduce' } });

/** Taps its way to a screen, waits for `landmark` on it, and audits it. */
async function visit(page: Page, taps: string[], landmark: string) {
  await tap(page, ...taps);
  await expect(shown(page, landmark).first()).toBeVisible();
  await auditScreen(page, landmark);
}

/** Audits the open dialog, and closes it. */
async function auditDialog(page: Page, name: string) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await auditScreen(page, name);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('Mode Select, the PIN screens and an empty register are accessible', async ({ page }) => {
  await page.goto('/');
  await visit(page, [], 'mode-select');
  await visit(page, ['mode-single', 'create-pin'], 'new-pin-error');
  await tap(page, 'back-to-mode-select');
  await startSingleDevice(page);
  await visit(page, [], 'import-register');
  await visit(page, ['nav-settings', 'settings-pin'], 'save');
  await visit(page, ['back', 'settings-backup'], 'backup-screen');
  await page.goto('/');
  await visit(page, [], 'unlock');
});

test('the progress of a restore and of a reset is accessible', async ({ page }) => {
  await startSingleDevice(page);
  // A file that never ends, and then a database that never answers, keep each screen up.
  await page.evaluate(() => void Object.defineProperty(File.prototype, 'size', { value: Infinity }));
  await tap(page, 'home-restore');
  await chooseBackup(page, (await backupOf(await busyDevice())).bytes);
  await visit(page, [], 'backup-progress');

  await page.goto('/');
  await unlock(page);
  await tap(page, 'nav-settings', 'settings-reset');
  await expect(page.getByTestId('reset-sites-value')).toHaveText('0');
  await page.getByTestId('reset-word').fill('RESET');
  await page.evaluate(() => void (Worker.prototype.postMessage = () => undefined));
  await visit(page, ['reset-confirm'], 'resetting');
});

test('the register and tag screens are accessible', async ({ page }) => {
  await startEvaluation(page);
  await visit(page, [], 'site-row');
  await visit(page, ['site-row'], 'area-row');
  await tap(page, 'place-history');
  await auditDialog(page, 'history');
  await visit(page, ['delete-place'], 'confirm-dialog');
  await visit(page, ['confirm-cancel', 'edit-place'], 'site-edit-screen');
  await visit(page, ['back', 'add-area', 'save'], 'field-zone-error');
  await visit(page, ['back', 'area-row'], 'equipment-row-HS-1321');
  await visit(page, ['filter-zone'], 'option-menu');
  await page.keyboard.press('Escape');
  await visit(page, ['equipment-row-HS-1321'], 'edit-history');
  await visit(page, ['edit-equipment'], 'equipment-edit-screen');
  await visit(page, ['back', 'link-rfid'], 'uid-field');
  await visit(page, ['back', 'back', 'back', 'back', 'scan-tag'], 'scan-screen');
  await shown(page, 'uid-field').fill('E004015000009999');
  await visit(page, ['uid-submit'], 'assign-tag');
  await visit(page, ['assign-tag'], 'tag-candidate');
  await page.goto('/scan/round');
  await visit(page, [], 'round-area');
  await visit(page, ['round-area'], 'round-progress');
});

test('the lot, inspection, fault, report and settings screens are accessible', async ({ page }) => {
  await startEvaluation(page);
  await visit(page, ['nav-lots'], 'lot-row');
  await visit(page, ['lot-row'], 'open-cycle');
  await visit(page, ['edit-lot'], 'lot-editor');
  await visit(page, ['back', 'back', 'nav-faults'], 'fault-row');
  await visit(page, ['fault-row'], 'fault-detail');
  await visit(page, ['open-equipment', 'inspect', 'check-case-sound-answer-fail'], 'check-case-sound-severity');
  await attachPhoto(page, 'case-sound');
  await tap(page, 'photo');
  await auditDialog(page, 'photo viewer');
  await answerTheRest(page);
  await visit(page, ['submit-inspection'], 'field-inspector');
  await page.getByTestId('field-inspector').fill('Day shift inspector');
  await visit(page, ['save-name'], 'outcome');
  await tap(page, 'void');
  await auditScreen(page, 'void');
  await page.goto('/settings');
  await visit(page, [], 'current-mode');
  await tap(page, 'settings-name');
  await auditDialog(page, 'name');
  await visit(page, ['settings-reports'], 'report-row');
  await visit(page, ['report-inspections'], 'report-count');
  await tap(page, 'report-register');
  await visit(page, [], 'report-export');
  await visit(page, ['back', 'settings-reset'], 'reset-word');

  await page.setViewportSize({ width: 900, height: 740 });
  await visit(page, ['nav-equipment'], 'equipment-row-HS-1112');
});

test('the tutorial, import, not-found and crash screens are accessible', async ({ page }) => {
  await page.goto('/');
  await visit(page, ['mode-evaluation'], 'tutorial-offer');
  await visit(page, ['tutorial-start'], 'tutorial-spotlight');
  await visit(page, ['tutorial-next', 'tutorial-next', 'tutorial-next'], 'next-due');
  await visit(page, ['tutorial-skip', 'count-overdue'], 'equipment-row-M-1110');
  await visit(page, ['back', 'nav-settings', 'settings-import'], 'import-pick');
  await chooseRegister(page, 'short.csv', 'Area;Zone;Tag;Marking;Likelihood\nJetty;1;A;Ex d;2\nOffice;Safe;B;Ex e;1');
  await visit(page, ['import-columns'], 'import-header-row');
  await chooseRegister(page, 'as-saved.csv');
  await expect(page.getByTestId('import-load')).toBeEnabled();
  await visit(page, ['import-load'], 'import-done');
  await page.goto('/nowhere');
  await visit(page, [], 'not-found-screen');

  await page.goto('/');
  await expect(page.getByTestId('scan-tag')).toBeVisible();
  // Makes any screen with a text field fail to draw.
  await page.evaluate(() => {
    const create = document.createElement.bind(document);
    document.createElement = (tag: string) => create(tag === 'input' ? '?' : tag);
  });
  await visit(page, ['nav-equipment'], 'crash-screen');
  await tap(page, 'crash-home');
  await expect(shown(page, 'site-row').first()).toBeVisible();
});
