import type { Locator, Page } from '@playwright/test';

/** Screens under the open one stay in the page, hidden. */
export function shown(page: Page, testId: string): Locator {
  return page.getByTestId(testId).filter({ visible: true });
}

/** Clicks each in turn; where there are several, the first. */
export async function tap(page: Page, ...testIds: string[]): Promise<void> {
  for (const testId of testIds) await shown(page, testId).first().click();
}

/** Answers the dialog that asks why something is relaxed. */
export async function giveReason(page: Page, reason = 'Agreed with the area owner'): Promise<void> {
  await page.getByTestId('confirm-answer').fill(reason);
  await tap(page, 'confirm-accept');
}
