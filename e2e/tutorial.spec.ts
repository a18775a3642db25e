import type { Page } from '@playwright/test';
import { expect, test } from './support';

const TARGETS = [
  'home-counts',
  'scan-tag',
  'search',
  'next-due',
  'inspect',
  'nav-lots',
  'nav-faults',
  'in-date',
  'plan-backlog',
  'pack-row',
  'nav-settings',
];

/** The spotlight holds the real control, and the step's card leaves it in view. */
async function expectLit(page: Page, testId: string): Promise<void> {
  await expect(async () => {
    const [spot, target, card] = await Promise.all(
      ['tutorial-spotlight', testId, 'tutorial-step'].map(async (id) => (await page.getByTestId(id).boundingBox())!),
    );
    const bottom = (box) => box.y + box.height;
    const right = (box) => box.x + box.width;
    const margins = [target.x - spot.x, target.y - spot.y, right(spot) - right(target), bottom(spot) - bottom(target)];
    expect(Math.min(...margins)).toBeGreaterThan(-1);
    expect(card.y >= bottom(target) || bottom(card) <= target.y).toBe(true);
  }).toPass({ timeout: 30_000 });
}

test('Acceptance check 2: Evaluation lists the sample sites and the tutorial offers to start', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('mode-evaluation').click();
  await expect(page.getByTestId('site-row')).toContainText(['Harbour Fuel', 'Riverside Flour', 'Upland Compressor']);
  await expect(page.getByTestId('tutorial-offer')).toBeVisible();

  await page.getByTestId('tutorial-start').click();
  for (const [index, target] of TARGETS.entries()) {
    await expect(page.getByTestId('tutorial-step')).toContainText(`Step ${index + 1} of ${TARGETS.length}`);
    await expectLit(page, target);
    await page.getByTestId('tutorial-next').click();
  }
  await expect(page.getByTestId('tutorial-step')).toBeHidden();

  await page.setViewportSize({ width: 1280, height: 800 });
  await page.reload();
  await page.getByTestId('heat-map').waitFor();
  await page.getByTestId('home-packs').scrollIntoViewIfNeeded();
  await page.getByTestId('nav-settings').click();
  await expect(page.getByTestId('tutorial-offer')).toBeHidden();
  await page.getByTestId('settings-tutorial').click();
  await page.getByTestId('tutorial-next').press('Enter');
  await expectLit(page, 'scan-tag');
  await page.getByTestId('tutorial-back').click();
  await expectLit(page, 'home-counts');
  for (const target of TARGETS.slice(1, 6)) {
    await page.getByTestId('tutorial-next').click();
    await expectLit(page, target);
  }
  await page.getByTestId('tutorial-back').click();
  await expectLit(page, 'inspect');
  const address = page.url();
  await page.goBack();
  await expect(page).toHaveURL(address);
  await expectLit(page, 'inspect');
  for (const target of TARGETS.slice(1, 4).reverse()) {
    await page.getByTestId('tutorial-back').click();
    await expectLit(page, target);
  }
  await page.getByTestId('tutorial-skip').click();
  await page.getByTestId('count-overdue').click();
  await expect(page.getByRole('button', { name: 'M-1110' })).toBeVisible();
});
