import { downloadText, expect, expectAccessible, finishInspection, shown, startEvaluation, tap, test } from './support';

test('an engineer filters, changes and exports a list, and every tab shows the result', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await startEvaluation(page);
  const overdue = shown(page, 'count-overdue-value');
  const overdueAtFirst = Number(await overdue.innerText());
  await tap(page, 'nav-equipment');
  await shown(page, 'search').fill('emergency stop');
  await tap(page, 'equipment-row-HS-1321', 'inspect');
  await finishInspection(page, 'Day shift inspector');
  await tap(page, 'nav-home');
  await expect(overdue).toHaveText(String(overdueAtFirst - 1));

  await tap(page, 'nav-equipment');
  await expect(shown(page, 'search')).toHaveValue('emergency stop');
  await expect(shown(page, 'equipment-row-HS-1321')).not.toContainText('Overdue');
  await shown(page, 'search').fill('jb 110');
  await tap(page, 'filter-band');
  await page.getByRole('radio', { name: 'Low risk' }).click();
  await tap(page, 'sort-tagNo', 'choose-columns', 'column-serial', 'columns-done');
  await expect(shown(page, 'sort-serial')).toBeVisible();
  // The page's order, which Tab and screen readers follow, is the sorted one too.
  await expect(page.getByTestId(/^equipment-row-/).filter({ visible: true })).toContainText(['JB-1102', 'JB-1101']);
  await page.reload();
  await expect(shown(page, 'filter-band')).toHaveAccessibleName('Risk band: Low risk');
  await expect(shown(page, 'sort-serial')).toBeVisible();

  await tap(page, 'export-list');
  const tags = (await downloadText(page, 'list-export')).match(/\b[A-Z]+-\d{4}(?=,Junction|,"Junction)/g)!;
  expect(tags.slice(-2)).toEqual(['JB-1102', 'JB-1101']);
  await expect(shown(page, 'equipment-count')).toHaveText(`${tags.length} items`);

  await tap(page, 'export-done', 'select-matching', 'select-JB-1102', 'bulk-change', 'bulk-kind-status', 'bulk-status');
  await page.getByRole('radio', { name: 'Removed' }).click();
  await tap(page, 'bulk-preview');
  await expect(shown(page, 'bulk-unscheduled-value')).toHaveText(String(tags.length - 1));
  await tap(page, 'bulk-apply');
  await expect(shown(page, 'bulk-reason-error')).toBeVisible();
  await expectAccessible(page);
  await shown(page, 'bulk-reason').fill('Tanks taken out of service');
  await tap(page, 'bulk-apply');
  await expect(shown(page, 'equipment-count')).toHaveText(`1 item, and ${tags.length - 1} removed`);
});

test.describe('on a touch screen', () => {
  test.use({ viewport: { width: 360, height: 740 }, hasTouch: true });

  test('a double tap acts once, whatever comes under the finger', async ({ page }) => {
    /** Holds the page's animations, which time the guard, so that a slow machine is still a quick finger. */
    async function doubleTap(testId: string, between: () => Promise<void>) {
      const browser = await page.context().newCDPSession(page);
      const target = shown(page, testId);
      await target.tap({ trial: true });
      const { x, y, width, height } = (await target.boundingBox())!;
      await browser.send('Animation.setPlaybackRate', { playbackRate: 0 });
      await page.touchscreen.tap(x + width / 2, y + height / 2);
      await between();
      await page.touchscreen.tap(x + width / 2 + 4, y + height / 2 + 4);
      await browser.send('Animation.setPlaybackRate', { playbackRate: 1 });
    }

    await startEvaluation(page);
    await tap(page, 'scan-tag');
    await shown(page, 'uid-field').fill('E00401007E113CAD');
    await tap(page, 'uid-submit');
    await doubleTap('assign-tag', () => expect(shown(page, 'tag-candidate').first()).toBeVisible());
    await shown(page, 'assign-search').fill('E00401007E113CAD');
    await expect(shown(page, 'empty-state')).toBeVisible();

    await tap(page, 'back', 'open-tagging-round', 'round-area');
    const next = shown(page, 'round-next');
    const first = await next.innerText();
    await doubleTap('round-skip', () => expect(next).not.toHaveText(first));
    await tap(page, 'round-undo');
    await expect(next).toHaveText(first);
  });
});
