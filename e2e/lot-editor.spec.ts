import { expect, finishInspection, shown, startEvaluation, tap, test } from './support';

test('the lot editor finds non-members, and says that a hold follows a member before it saves', async ({ page }) => {
  const search = shown(page, 'lot-editor').getByRole('searchbox');
  async function chooseSite(name: string) {
    await tap(page, 'field-site-id');
    await page.getByRole('radio', { name }).click();
  }
  await startEvaluation(page);
  await tap(page, 'nav-lots', 'generate-due-samples');
  await expect(shown(page, 'due-samples')).toHaveCount(0);
  await shown(page, 'lot-row').filter({ hasText: 'Loading bay floodlights' }).click();
  await tap(page, 'pick', 'check-dirt-answer-fail');
  await finishInspection(page, 'Day shift inspector');

  await tap(page, 'leave-inspection', 'edit-lot');
  await search.fill('XV-1320');
  await expect(shown(page, 'equipment-row-XV-1320')).toContainText('Moderate');

  await tap(page, 'back', 'back', 'add-lot');
  await page.getByTestId('field-name').fill('Gantry floodlights');
  await page.getByTestId('field-sample-percent').fill('20');
  await chooseSite('Riverside Flour Mill');
  await search.fill('ZS');
  await chooseSite('Harbour Fuel Terminal');
  await expect(search).toHaveValue('');

  await search.fill('LF-1301');
  await tap(page, 'equipment-row-LF-1301');
  await expect(page.getByTestId('field-sample-percent')).toHaveValue('100');
  await tap(page, 'save');
  await expect(page.getByTestId('confirm-dialog')).toContainText('This lot goes to 100%');
  await tap(page, 'confirm-accept');
  await expect(shown(page, 'lot-percent-value')).toHaveText('100');
});
