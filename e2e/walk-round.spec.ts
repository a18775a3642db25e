import type { Page } from '@playwright/test';
import { expect, expectAccessible, shown, startEvaluation, tap, test } from './support';

test.use({ viewport: { width: 360, height: 720 } });

/** Passes the open form with real clicks, and counts them until the next screen shows. */
async function tapsToPass(page: Page) {
  const title = shown(page, 'screen-title');
  const before = await title.innerText();
  const passes = page.getByTestId(/^check-.*-answer-pass$/);
  let taps = 0;
  while (await shown(page, 'next-check').isVisible()) await passes.nth(taps++).check();
  const closing = ['pass-the-rest', 'submit-inspection'];
  await tap(page, ...closing);
  await expect(title).toHaveText(new RegExp(`^(?!${before}$)(Inspect |Round: )`));
  return taps + closing.length;
}

test('a round is walked offline within the tap counts, follows a USB reader and survives a restart', async ({
  page,
  context,
}) => {
  // With the clock standing still, a slow machine is still a fast reader.
  await page.clock.setFixedTime(new Date('2027-01-06T10:00:00'));
  await startEvaluation(page);
  await tap(page, 'nav-settings', 'settings-name');
  await page.getByTestId('field-inspector').fill('Day shift inspector');
  await tap(page, 'save-name', 'nav-home');
  await context.setOffline(true);
  const title = shown(page, 'screen-title');

  await page.keyboard.type('E004015000001110\n');
  await expect(title).toHaveText('M-1110');
  await page.keyboard.type('E004015000001111\n');
  await expect(title).toHaveText('M-1111');

  await tap(page, 'back', 'count-overdue', 'start-round', 'check-suits-zone-add-note');
  const first = (await title.innerText()).replace('Inspect ', '');
  await shown(page, 'check-suits-zone-note').fill('Plate faded');
  await page.keyboard.type('E004015000001111\n');
  await expect(title).toHaveText('Inspect M-1111');

  // Ex m has the most core checks at Close, and Ex e at Detailed.
  for (const [tagNo, grade, most] of [
    ['JB-3105', 'detailed', 16],
    ['XV-3103', 'close', 9],
  ] as const) {
    await tap(page, 'round-bar', `stop-${tagNo}`);
    await expect(shown(page, `grade-${grade}`)).toBeChecked();
    expect(await tapsToPass(page)).toBeLessThanOrEqual(most);
    await expect(shown(page, 'last-stop')).toHaveText(`${tagNo}: Passed`);
  }

  await context.setOffline(false);
  await page.goto('/');
  await tap(page, 'continue-round', 'round-bar', `stop-${first}`);
  await expect(shown(page, 'check-suits-zone-note')).toHaveValue('Plate faded');
  await shown(page, 'skip-item').dblclick({ delay: 50 });
  await expect(shown(page, 'last-stop')).toContainText('Skipped');
  await tap(page, 'not-as-expected', 'could-not-inspect', 'field-reason-cannot-isolate', 'save-note');
  await expect(shown(page, 'round-summary')).toContainText('2 of 4 inspected. 2 items are still due.');
  await expect(shown(page, 'stops-pass')).toHaveText('Passed (2)');
  await expectAccessible(page);
  await tap(page, 'end-round', 'home-missed');
  await expect(shown(page, 'missed-items').getByTestId(/^missed-/)).toContainText(['Cannot isolate']);
});
