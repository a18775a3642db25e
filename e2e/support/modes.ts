import { expect, type Page } from '@playwright/test';

export const PIN = '482913';

async function choose(page: Page, mode: string): Promise<void> {
  if (page.url() === 'about:blank') await page.goto('/');
  await page.getByTestId(`mode-${mode}`).click();
}

/** From Mode Select, or a page not yet opened, to Home with the sample plant. */
export async function startEvaluation(page: Page): Promise<void> {
  await choose(page, 'evaluation');
  await page.getByTestId('tutorial-decline').click();
  await expect(page.getByTestId('open-app')).toBeVisible();
}

/** From Mode Select, or a page not yet opened, to Home with an empty register. */
export async function startSingleDevice(page: Page, name = ''): Promise<void> {
  await choose(page, 'single');
  await page.getByTestId('new-pin').fill(PIN);
  await page.getByTestId('repeat-pin').fill(PIN);
  await page.getByTestId('author-name').fill(name);
  await page.getByTestId('create-pin').click();
  await expect(page.getByTestId('open-app')).toBeVisible();
}

/** Single Device mode asks for this after every `goto` and `reload`. */
export async function unlock(page: Page, pin = PIN): Promise<void> {
  await page.getByTestId('pin').fill(pin);
  await page.getByTestId('unlock').click();
  await expect(page.getByTestId('open-app')).toBeVisible();
}

/** From the App Reset screen to Mode Select. */
export async function confirmReset(page: Page): Promise<void> {
  await page.getByTestId('reset-word').fill('RESET');
  await page.getByTestId('reset-confirm').click();
  await expect(page.getByTestId('mode-evaluation')).toBeVisible();
}
