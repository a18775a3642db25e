import type { Locator, Page } from '@playwright/test';

/** Screens under the open one stay in the page, hidden. */
export function shown(page: Page, testId: string): Locator {
  return page.getByTestId(testId).filter({ visible: true });
}

/** Clicks each in turn; where there are several, the first. */
export async function tap(page: Page, ...testIds: string[]): Promise<void> {
  for (const testId of testIds) await shown(page, testId).first().click();
}
