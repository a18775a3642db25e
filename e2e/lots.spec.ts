import type { Page } from '@playwright/test';
import {
  expect,
  expectAccessible,
  finishInspection,
  importRegister,
  startEvaluation,
  startSingleDevice,
  test,
  unlock,
} from './support';

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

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
  await expect(page.getByTestId('raised-fault')).toHaveText([/built-up dirt.*Low severity/]);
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
  const problems = page.getByTestId('problems');
  await expect(problems).toContainText('mixed zones: Zone 0 (LT-1201); Zone 2 (XV-1320)');

  await page.getByTestId('save').click();
  await expect(problems).toContainText(/^.?Not saved.*mixed zones/s);
  await expect(problems).toContainText('High risk band');
  await expect(page.getByTestId('field-name')).toHaveValue('Mixed');
  await expectAccessible(page);

  await page.getByTestId('back').click();
  await page.getByTestId('confirm-accept').click();
  await expect(page.getByTestId('lot-row')).toHaveCount(3);
});

test('a lot with two clean cycles may be lowered, but not below 20%', async ({ page }) => {
  await openLot(page, 'Tank farm junction boxes');
  await page.getByTestId('lower-percent').click();
  await page.getByTestId('field-sample-percent').fill('10');
  await page.getByTestId('save').click();
  await expect(page.getByTestId('field-sample-percent-error')).toHaveText('A sample is never less than 20%.');

  await page.getByTestId('field-sample-percent').fill('30');
  await page.getByTestId('save').click();
  await expect(page.getByTestId('lot-percent-value')).toHaveText('30');
  await expect(page.getByTestId('lowering')).toContainText('needs two clean cycles in a row at 30%');
});

test('a new user imports a register, samples a lot, closes a fault, and finds it all after a reload', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.clock.setFixedTime(new Date('2027-01-06T12:00:00'));
  await startSingleDevice(page);
  await page.getByTestId('nav-import').click();
  await importRegister(page, 'clean.csv');
  await page.getByTestId('import-home').click();
  await page.getByTestId('count-overdue').click();
  await expect(shown(page, 'equipment-row-LF-2001')).toContainText('Overdue');

  await page.getByTestId('nav-lots').click();
  await page.getByTestId('add-lot').click();
  await page.getByTestId('field-name').fill('Floodlights');
  await page.getByTestId('field-sample-percent').fill('50');
  await shown(page, 'lot-editor').getByRole('searchbox').fill('LF-');
  await expect(shown(page, 'equipment-count')).toContainText(/^2 /);
  await page.getByTestId('select-all').click();
  await expect(page.getByTestId('lot-summary')).toHaveText('2 members. Each cycle picks 1.');
  await page.getByTestId('save').click();

  await page.getByTestId('generate-sample').click();
  await page.getByTestId('pick').click();
  await page.getByTestId('check-case-sound-answer-fail').click();
  await page.getByTestId('check-case-sound-note').fill('Lens cracked');
  await finishInspection(page, 'Day shift inspector');

  await page.getByTestId('nav-faults').click();
  await page.getByTestId('fault-row').click();
  await page.getByTestId('save-note').click();
  await expect(page.getByTestId('field-note-error')).toHaveText('Fill this in.');
  await page.getByTestId('field-note').fill('Lens replaced');
  await page.getByTestId('save-note').click();
  await expect(page.getByTestId('rectification')).toBeVisible();

  await page.reload();
  await unlock(page);
  await expect(page.getByTestId('rectification')).toContainText(/Lens replaced.*Day shift inspector/);
  await page.getByTestId('nav-faults').click();
  await expect(shown(page, 'empty-state')).toContainText('No open faults');
  await page.getByTestId('faults-closed').click();
  await expect(page.getByTestId('fault-row')).toContainText(/LF-2001.*Lens cracked.*Closed the same day/);
  await expectAccessible(page);
  await page.getByTestId('nav-lots').click();
  await expect(page.getByTestId('lot-row')).toContainText(/Floodlights.*100%/);
});
