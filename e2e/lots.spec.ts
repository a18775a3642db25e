import type { Page } from '@playwright/test';
import { expect, expectAccessible, finishInspection, shown, startEvaluation, tap, test } from './support';

async function openLot(page: Page, name: string) {
  await startEvaluation(page);
  await page.getByTestId('nav-lots').click();
  await page.getByTestId('lot-row').filter({ hasText: name }).click();
}

async function tick(page: Page, tagNo: string) {
  await shown(page, 'lot-editor').getByRole('searchbox').fill(tagNo);
  await shown(page, `equipment-row-${tagNo}`).click();
}

test('Acceptance check 7: a lot of 10 at 20% has 2 members chosen', async ({ page }) => {
  await openLot(page, 'Loading bay floodlights');
  await expect(page.getByTestId('lot-members-value')).toHaveText('10');
  await expect(page.getByTestId('lot-percent-value')).toHaveText('20');

  await page.getByTestId('generate-sample').click();
  await expect(page.getByTestId('pick')).toHaveText([/LF-1301/, /LF-1302/]);
  await expect(page.getByTestId('open-cycle')).toContainText('it saves 8 of 10 inspections');
  await expectAccessible(page);

  await page.getByTestId('pick').first().click();
  await finishInspection(page, 'Day shift inspector');
  await page.getByRole('button', { name: 'Back to the lot: 1 pick left' }).click();
  await expect(page.getByTestId('pick')).toHaveText([/LF-1302/]);

  await page.getByTestId('pick').click();
  await finishInspection(page);
  await expect(page.getByTestId('outcome')).toContainText('the cycle is clean');
  await page.getByTestId('leave-inspection').click();
  await expect(page.getByTestId('lot-saved-value')).toHaveText('8');
  await expect(page.getByTestId('next-cycle')).toContainText('The next falls due on');
  await expect(page.getByTestId('generate-sample')).toBeDisabled();
});

test('Acceptance check 8: a Fail in the sample raises a fault, makes all 10 due today and sets 100%', async ({
  page,
}) => {
  await openLot(page, 'Loading bay floodlights');
  await page.getByTestId('generate-sample').click();
  await page.getByTestId('pick').first().click();
  await page.getByTestId('check-dirt-answer-fail').click();
  await finishInspection(page, 'Day shift inspector');
  await expect(page.getByTestId('raised-fault')).toHaveText([/Build-up of dirt.*Low severity/]);
  const result = page.url();

  await page.getByTestId('leave-inspection').click();
  await expect(page.getByTestId('member')).toHaveText(Array(10).fill(/Due today/));
  await expect(page.getByTestId('lot-percent-value')).toHaveText('100');

  await page.goto(result);
  await page.getByTestId('open-full-cycle').click();
  await expect(page.getByTestId('open-cycle')).toContainText('0 of 10 picks inspected');
  await page.getByTestId('cancel-cycle').click();
  await page.getByTestId('confirm-accept').click();
  await expect(page.getByTestId('past-cycle')).toHaveText([/Cancelled/, /Failed/]);
  await page.getByTestId('past-cycle').last().click();
  await expect(page.getByTestId('past-cycle').last()).toContainText(/LF-1301.*Fail.*LF-1302.*Not inspected/);
});

test('Acceptance check 9: a Zone 0 and a Zone 2 item cannot be saved as one lot', async ({ page }) => {
  await startEvaluation(page);
  await page.getByTestId('nav-lots').click();
  await page.getByTestId('add-lot').click();
  await page.getByTestId('field-name').fill('Mixed');
  await page.getByTestId('field-site-id').click();
  await page.getByRole('radio', { name: 'Harbour Fuel Terminal' }).click();
  await tick(page, 'LT-1201');
  await tick(page, 'XV-1320');
  await expect(page.getByTestId('violations')).toContainText(/Cannot be saved: mixed zones.*High risk band/);

  await page.getByTestId('save').click();
  await expect(page.getByTestId('confirm-dialog')).toContainText('mixed zones: Zone 0 (LT-1201); Zone 2 (XV-1320)');
  await page.getByTestId('confirm-cancel').click();
  await expect(page.getByTestId('field-name')).toHaveValue('Mixed');
  await expectAccessible(page);

  await page.getByTestId('back').click();
  await page.getByTestId('confirm-accept').click();
  await expect(page.getByTestId('lot-row')).toHaveCount(3);
});

test('a lot says what stops its cycle, and is deleted once that is cancelled', async ({ page }) => {
  await openLot(page, 'Conveyor belt switches');
  await shown(page, 'member').last().click();
  await expect(shown(page, 'may-be-covered')).toBeVisible();
  await tap(page, 'edit-equipment', 'field-likelihood-5', 'field-consequence-5', 'save');
  await expect(shown(page, 'next-inspection')).toContainText('High');
  await tap(page, 'back');
  await expect(shown(page, 'ineligible')).toContainText('High risk band cannot be sampled: ZS-2208');

  await shown(page, 'member').nth(1).click();
  await tap(page, 'edit-equipment', 'field-status-removed', 'save');
  await page.getByTestId('confirm-answer').fill('Belt dismantled');
  await tap(page, 'confirm-accept');
  await expect(shown(page, 'next-inspection')).toContainText('removed from service');
  await tap(page, 'back');
  await expect(shown(page, 'stranded')).toContainText('1 pick was removed');
  await expect(shown(page, 'open-cycle')).not.toContainText('If it ends clean');

  await tap(page, 'delete-lot');
  await expect(page.getByTestId('confirm-dialog')).toContainText('A cycle is open');
  await tap(page, 'confirm-cancel', 'cancel-cycle', 'confirm-accept');
  await expect(shown(page, 'generate-sample')).toBeDisabled();
  await tap(page, 'delete-lot', 'confirm-accept');
  await expect(shown(page, 'lot-row')).toHaveCount(2);
});
