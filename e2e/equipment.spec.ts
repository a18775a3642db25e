import { expect, giveReason, shown, startSingleDevice, tap, test } from './support';

test('an engineer enters an odd item, assesses it, corrects its history and copies it', async ({ page }) => {
  const fill = (name: string, text: string) => shown(page, `field-${name}`).fill(text);
  const dialog = page.getByTestId('confirm-dialog');
  await page.clock.setSystemTime(new Date('2027-01-06T12:00:00'));
  await startSingleDevice(page, 'Site engineer');
  await tap(page, 'nav-settings', 'settings-custom-fields', 'add-custom-field');
  await fill('name', 'Loop sheet');
  await tap(page, 'save');
  await expect(shown(page, 'custom-field-row')).toContainText('Loop sheet');
  await tap(page, 'back', 'nav-home', 'add-site');
  await fill('name', 'North Works');
  await tap(page, 'save', 'add-area');
  await fill('name', 'Mill');
  await tap(page, 'field-zone-21', 'field-environment-moderate');
  await fill('max-surface-temp', '200');
  await fill('ambient-min', '-10');
  await tap(page, 'save', 'add-equipment');

  await test.step('a plate with no known concept needs assessment, until a verdict', async () => {
    await fill('tag-no', 'LS-09');
    await fill('marking', 'II 2D Ex s IIIC T135°C Db Ta -20°C to +55°C');
    await expect(shown(page, 'field-surface-temp')).toHaveValue('135');
    await fill('serial', 'A1');
    await fill('entered-detailed-at', '2026-06-01');
    await page.getByLabel('Loop sheet').fill('LS-0417');
    await tap(page, 'field-likelihood-3', 'field-consequence-4');
    await tap(page, 'save');
    await expect(shown(page, 'suitability')).toContainText('Needs assessment');
    await expect(shown(page, 'custom-facts')).toContainText('LS-0417');
    await tap(page, 'record-verdict', 'field-status-suitable');
    await fill('reference', 'Report 7');
    await tap(page, 'save');
    await expect(shown(page, 'suitability')).toContainText(/Suitable.*Site engineer.*Report 7/);
  });

  await test.step('a later Last Detailed asks why, and a corrected one makes the item overdue', async () => {
    await tap(page, 'edit-equipment');
    await fill('entered-detailed-at', '2027-01-06');
    await tap(page, 'save');
    await expect(dialog).toContainText('due on 6 Jan 2029 instead of 1 Jun 2028');
    await giveReason(page, 'Paper report found');
    await expect(shown(page, 'edit-history')).toContainText('Reason: Paper report found');
    await tap(page, 'inspection-row', 'correct-inspection');
    await fill('day', '2023-01-06');
    await fill('why', 'Wrong year');
    await tap(page, 'save-note');
    await expect(page.getByTestId('save-note')).toBeHidden();
    await tap(page, 'back');
    await expect(shown(page, 'next-due')).toContainText('6 Jan 2025');
    await tap(page, 'edit-equipment');
    await expect(shown(page, 'field-entered-detailed-at')).toHaveValue('2023-01-06');
    await fill('entered-detailed-at', '2022-01-06');
    await tap(page, 'save');
    await expect(shown(page, 'next-due')).toContainText('6 Jan 2024');
  });

  await test.step('another serial that is no correction replaces the unit, and the verdict lapses', async () => {
    await tap(page, 'edit-equipment');
    await fill('serial', 'B2');
    await tap(page, 'save', 'confirm-answer-real');
    await tap(page, 'confirm-accept');
    await expect(shown(page, 'next-due')).toHaveText('Detailed · 6 Jan 2027');
    await expect(shown(page, 'suitability')).toContainText('verdict has lapsed');
  });

  await tap(page, 'copy-equipment');
  await expect(shown(page, 'field-serial')).toHaveValue('');
  await tap(page, 'save');
  await expect(shown(page, 'screen-title')).toHaveText('LS-10');
  await expect(shown(page, 'custom-facts')).toContainText('LS-0417');
});
