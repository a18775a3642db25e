import type { Page } from '@playwright/test';
import { expect, giveReason, shown, startEvaluation, startSingleDevice, tap, test, unlock } from './support';

async function pick(page: Page, testId: string, option: string | RegExp) {
  await tap(page, testId);
  await page.getByTestId('option-menu').getByRole('radio', { name: option }).click();
}

/** From an empty Home to a filled-in form for an item of likelihood 3 and consequence 4 in Zone 1. */
async function enterPump(page: Page, environment: string) {
  await tap(page, 'add-site');
  await shown(page, 'field-name').fill('North Works');
  await tap(page, 'save', 'add-area');
  await shown(page, 'field-name').fill('Pump House');
  await tap(page, 'field-zone-1', `field-environment-${environment}`, 'save', 'add-equipment');
  await shown(page, 'field-tag-no').fill('P-101');
  await tap(page, 'field-protection-d', 'field-epl-Gb', 'field-likelihood-3', 'field-consequence-4');
}

test('Acceptance check 1: Single Device starts with zero equipment, and asks for no sign-in', async ({
  page,
  baseURL,
}) => {
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  await startSingleDevice(page);
  await expect(page.getByTestId('home-total')).toContainText(/\b0 items of equipment/);
  await expect(page.getByTestId('import-register')).toBeVisible();
  await expect(page.getByText(/sign in/i)).toHaveCount(0);
  expect(requests.filter((url) => !url.includes(baseURL!) || url.includes('/auth/'))).toEqual([]);
});

test('Acceptance check 3: likelihood 3 and consequence 4 in Zone 1 is Medium, 24 months, Detailed today', async ({
  page,
}) => {
  await startSingleDevice(page, 'Site engineer');
  await enterPump(page, 'moderate');
  await expect(shown(page, 'risk-interval')).toHaveText('24 months');
  await shown(page, 'save').dblclick();

  const detail = page.getByTestId('equipment-detail-screen');
  await expect(detail.getByTestId('risk-band')).toHaveText('Medium');
  await expect(detail.getByTestId('risk-interval')).toHaveText('24 months');
  await expect(detail.getByTestId('next-due')).toContainText('Detailed');
  await expect(detail.getByTestId('next-inspection')).toContainText('Due today');

  await test.step('an edit is kept in the history, and its address survives a reload', async () => {
    await page.goBack();
    await expect(shown(page, 'equipment-count')).toHaveText('1 item');
    await tap(page, 'equipment-row-P-101', 'edit-equipment', 'field-likelihood-5');
    await expect(shown(page, 'risk-band')).toHaveText('High');
    await tap(page, 'save');
    await expect(detail).toBeVisible();
    await expect(page).toHaveURL(/\/equipment\/[\w-]{33}$/);
    await page.reload();
    await unlock(page);
    await expect(page).toHaveTitle('P-101 · Ex Inspection');
    await expect(page.getByTestId('edit-history')).toContainText(/Likelihood from 3 to 5.*Site engineer/);
    await tap(page, 'back');
    await expect(page.getByTestId('count-due-soon-value')).toHaveText('1');
  });
});

test('Acceptance check 4: the same equipment in a harsh area has an interval of 18 months', async ({ page }) => {
  await startSingleDevice(page);
  await enterPump(page, 'harsh');
  await tap(page, 'save');
  await expect(page.getByTestId('equipment-detail-screen').getByTestId('risk-interval')).toHaveText('18 months');

  await test.step('an area is only deleted once it is empty', async () => {
    await tap(page, 'back', 'delete-place', 'confirm-accept');
    await expect(page.getByTestId('confirm-dialog')).toContainText('Pump House still holds 1 item of equipment');
    await tap(page, 'confirm-cancel', 'equipment-row-P-101', 'delete-equipment', 'confirm-accept');
    await expect(page.getByText('Who is making this change?')).toBeVisible();
    await page.getByTestId('confirm-answer').fill('Site engineer');
    await tap(page, 'confirm-accept');
    await expect(page.getByText('Who is making this change?')).toHaveCount(0);
    await giveReason(page);
    await expect(shown(page, 'equipment-count')).toHaveText('0 items');
    await tap(page, 'delete-place', 'confirm-accept');
    await expect(page.getByTestId('site-screen').getByText('No areas yet')).toBeVisible();
  });
});

test('a form names invalid input, says when a write fails, and never loses what was typed', async ({ page }) => {
  await startEvaluation(page);
  await tap(page, 'nav-equipment', 'add-equipment');
  const tagNo = page.getByTestId('field-tag-no');
  await tagNo.fill('X'.repeat(41));
  await page.getByTestId('field-installed-at').pressSequentially('02');
  await page.getByTestId('field-rfid-uid').fill('E0 04');
  await tap(page, 'save');
  await expect(page.getByTestId('field-tag-no-error')).toHaveText('Use 40 characters or fewer.');
  await expect(page.getByTestId('field-tag-no-error')).toBeInViewport();
  await expect(page.getByTestId('field-installed-at-error')).toContainText('real date');
  await expect(page.getByTestId('field-rfid-uid-error')).toContainText('16 hexadecimal characters');
  await expect(tagNo).toHaveValue('X'.repeat(41));

  await tagNo.fill('m-1110');
  await pick(page, 'field-area-id', /Tank Farm/);
  await tap(page, 'field-protection-d', 'field-epl-Gb', 'field-likelihood-1', 'field-consequence-1');
  await page.getByTestId('field-installed-at').fill('2020-02-29');
  await page.getByTestId('field-rfid-uid').fill('11:11:00:00:50:01:04:e0');
  await tap(page, 'save');
  await expect(page.getByTestId('field-tag-no-error')).toContainText('M-1110 is already used');
  await expect(page.getByTestId('field-rfid-uid-error')).toContainText('already linked to M-1111');

  await tagNo.fill('P-900');
  await page.getByTestId('field-rfid-uid').fill('E0040150000099E0');
  await tap(page, 'field-uid-order-E0040150000099E0');
  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page).toHaveURL(/\/equipment\/edit$/);

  // SQLite fails the next COMMIT, when everything else has been written.
  await page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source === 'COMMIT') {
        message.data.source = 'SELECT disk_full()';
        Worker.prototype.postMessage = post;
      }
      post.call(this, message);
    };
  });
  await tap(page, 'save');
  await expect(page.getByTestId('problems')).toContainText('Nothing was saved');
  await expect(tagNo).toHaveValue('P-900');

  // Had the first attempt left its row, this one would be a duplicate.
  await tap(page, 'save');
  await expect(page.getByTestId('next-due')).toHaveText('Detailed · 29 Feb 2020');
});

test('the sample sites, counts, search and filters lead to their equipment, also by keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await startEvaluation(page);
  await expect(page.getByTestId('site-row')).toContainText([
    'Harbour Fuel Terminal',
    'Riverside Flour Mill',
    'Upland Compressor Station',
  ]);
  await expect(page.getByTestId('up-next-row')).toContainText(['M-1110', 'JB-3105', 'XV-3103', 'HS-1321']);
  const count = shown(page, 'equipment-count');
  await tap(page, 'count-overdue');
  await expect(count).toHaveText('4 items');
  await page.reload();
  await expect(count).toHaveText('4 items');

  await tap(page, 'nav-equipment');
  await shown(page, 'search').fill('lf-');
  await pick(page, 'filter-lot', 'Loading bay floodlights');
  await expect(count).toHaveText('10 items');
  await pick(page, 'filter-concept', /Powder filled/);
  await page.getByRole('button', { name: 'Clear filters' }).click();

  await shown(page, 'filter-zone').press('Enter');
  await expect(page.getByRole('radio', { name: 'Any' })).toBeFocused();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Space');
  await expect(shown(page, 'filter-zone')).toBeFocused();
  await expect(shown(page, 'filter-zone')).toHaveAccessibleName('Zone: Zone 0');
  await expect(shown(page, 'equipment-row-M-1110')).toHaveCount(0);
  await shown(page, 'equipment-row-LT-1201').press('Enter');
  await expect(shown(page, 'screen-title')).toHaveText('LT-1201');
  await expect(page).toHaveURL(/\/equipment\/.+/);
  await page.goBack();
  await expect(shown(page, 'filter-zone')).toHaveAccessibleName('Zone: Zone 0');

  await page.goto('/no/such/page');
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page.getByTestId('home-counts')).toBeVisible();
});

test.describe('west of UTC', () => {
  test.use({ timezoneId: 'America/Denver' });

  test('counts roll over at local midnight while the app is open, and follow a clock that is set back', async ({
    page,
  }) => {
    await page.clock.install({ time: new Date('2027-03-10T23:00:00-07:00') });
    await startSingleDevice(page);
    await enterPump(page, 'moderate');
    await tap(page, 'save');
    await expect(page.getByTestId('next-due')).toHaveText('Detailed · 10 Mar 2027');
    await tap(page, 'back', 'back', 'back');
    await expect(page.getByTestId('count-due-soon-value')).toHaveText('1');

    await page.clock.fastForward('01:00:00');
    await expect(page.getByTestId('count-overdue-value')).toHaveText('1');
    await expect(page.getByTestId('count-due-soon-value')).toHaveText('0');

    await page.clock.setSystemTime(new Date('2027-03-10T12:00:00-07:00'));
    await page.clock.fastForward('00:30');
    await expect(page.getByTestId('count-overdue-value')).toHaveText('0');
  });
});
