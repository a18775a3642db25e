import type { Page } from '@playwright/test';
import {
  answerTheRest,
  attachPhoto,
  expect,
  expectAccessible,
  finishInspection,
  shown,
  startEvaluation,
  tap,
  test,
} from './support';

/** A Close is due on it, and it has only the Detailed that was entered with it. */
async function inspectPumpMotor(page: Page) {
  await startEvaluation(page);
  await page.getByTestId('count-overdue').click();
  await page.getByTestId('equipment-row-M-1110').click();
  await page.getByTestId('inspect').click();
  await expect(page.getByTestId('grade-close')).toBeChecked();
}

test('a draft survives a reload, shows its age, and its note and photo reach the answer and the fault', async ({
  page,
}) => {
  await page.clock.setSystemTime(new Date('2027-01-06T10:00:00'));
  await inspectPumpMotor(page);
  await expect(page.getByTestId('inspection-progress')).toContainText('0 of 16 answered');
  await attachPhoto(page, 'case-sound', Buffer.from('not a picture'));
  await expect(page.getByText('photo.png is not a picture')).toBeVisible();
  await page.getByRole('button', { name: 'OK' }).click();

  await page.getByTestId('check-case-sound-answer-fail').click();
  await expect(page.getByTestId('check-case-sound-severity-high')).toBeChecked();
  await page.getByTestId('check-case-sound-severity-medium').click();
  await page.getByTestId('check-case-sound-severity-reason').fill('Not part of the enclosure');
  await page.getByTestId('check-case-sound-note').fill('Fan cowl cracked');
  await expectAccessible(page);

  // Back is pressed while the photo is still being decoded.
  const finishDecoding = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers<null>();
    const decode = window.createImageBitmap.bind(window);
    window.createImageBitmap = (image: ImageBitmapSource) => promise.then(() => decode(image));
    return resolve;
  });
  await attachPhoto(page, 'case-sound');
  await expect(page.getByTestId('adding-photo')).toBeVisible();
  await tap(page, 'back');
  await finishDecoding.evaluate((finish) => finish(null));
  await page.getByRole('button', { name: 'Resume inspection' }).click();
  await expect(page.getByTestId('draft-restored')).toContainText('as you left it');
  await page.clock.setSystemTime(new Date('2027-04-20T10:00:00'));
  await page.goto('/');
  await expect(page.getByTestId('draft-row')).toContainText(/M-1110.*started on 6 Jan 2027/);
  await page.getByTestId('draft-row').click();
  await expect(page.getByTestId('draft-restored')).toContainText('Started on 6 Jan 2027');
  await expect(page.getByTestId('inspection-progress')).toContainText('1 of 16 answered, 1 failed');
  await expect(page.getByTestId('check-case-sound-note')).toHaveValue('Fan cowl cracked');

  await answerTheRest(page);
  await page.getByTestId('submit-inspection').click();
  await page.getByRole('button', { name: 'Submit as today’s' }).click();
  await page.getByTestId('field-inspector').fill('Day shift inspector');
  await page.getByTestId('save-name').click();
  await expect(page.getByTestId('answer-case-sound').getByTestId('photo')).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('raised-fault').click();
  const fault = page.getByTestId('fault-detail');
  await expect(fault).toContainText(/Medium severity.*Fan cowl cracked/);
  await expect(fault.locator('img')).toHaveJSProperty('naturalWidth', 390);
});

test('the form warns of a lower grade, finds unanswered checks and names a note that is too long', async ({ page }) => {
  await inspectPumpMotor(page);
  await page.getByTestId('grade-visual').click();
  await expect(page.getByTestId('lower-grade')).toContainText('cannot postpone');

  await page.getByTestId('check-suits-zone-answer-pass').click();
  await page.getByTestId('field-notes').scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: 'Go to check 2' }).click();
  await expect(page.getByTestId('check-case-sound')).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Tab');
  await expect(page.getByTestId('check-case-sound-answer-pass')).toBeFocused();
  await page.keyboard.press('ArrowLeft');
  await expect(page.getByTestId('check-case-sound-answer-fail')).toBeChecked();

  await page.getByTestId('check-case-sound-note').fill('x'.repeat(4001));
  await answerTheRest(page);
  await page.getByTestId('submit-inspection').click();
  await expect(page.getByTestId('problems')).toContainText('The case, and any window');
  await page.getByTestId('check-case-sound-note').fill('Cracked');
  await finishInspection(page, 'Day shift inspector');
  await expect(page.getByTestId('not-counted')).toContainText(/postponed nothing.*fault does count/);
});

test('a double tap makes one inspection, and voiding it brings the due date back', async ({ page }) => {
  await inspectPumpMotor(page);
  await finishInspection(page, 'Day shift inspector');
  await page.getByTestId('void').click();
  await page.getByTestId('field-note').fill('Wrong motor');
  await page.getByTestId('save-note').click();
  await expect(page.getByTestId('voided')).toContainText(/Day shift inspector.*Wrong motor/);
  await page.getByTestId('back').filter({ visible: true }).click();
  const item = page.getByTestId('equipment-detail-screen');
  await expect(item).toContainText('Overdue');

  await page.getByTestId('inspect').click();
  await answerTheRest(page);
  await page.getByTestId('submit-inspection').dblclick();
  await page.getByTestId('leave-inspection').click();
  await expect(page.getByTestId('inspection-row')).toHaveText([/Close.*Pass/, /Close.*Voided/, /Entered afterwards/]);
  await expect(item).not.toContainText('Overdue');
});

test('the form warns of an unsuitable item, starts again, and records a changed name', async ({ page }) => {
  await startEvaluation(page);
  await tap(page, 'nav-equipment');
  await shown(page, 'search').fill('LF-3104');
  await tap(page, 'equipment-row-LF-3104', 'inspect', 'check-suits-zone-answer-fail');
  await expect(shown(page, 'unsuitable')).toContainText('Zone 1 needs at least EPL Gb');

  await tap(page, 'back');
  await page.getByRole('button', { name: 'Resume inspection' }).click();
  await page.getByRole('button', { name: 'Start again' }).click();
  await tap(page, 'confirm-accept');
  await expect(shown(page, 'inspection-progress')).toContainText('0 of 13 answered');
  await finishInspection(page, 'Day shift inspector');

  await tap(page, 'leave-inspection', 'inspect');
  await page.getByRole('button', { name: 'Change name' }).click();
  await page.getByTestId('field-inspector').fill('Night shift inspector');
  await tap(page, 'save-name');
  await finishInspection(page);
  await tap(page, 'leave-inspection');
  await expect(shown(page, 'inspection-row')).toContainText(['Night shift inspector', 'Day shift inspector']);
});
