import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';

/** On the Import screen, chooses a file of fixtures/registers by its name, or one that holds the given content. */
export async function chooseRegister(page: Page, name: string, content?: string | Uint8Array): Promise<void> {
  const buffer =
    content === undefined
      ? await readFile(new URL(`../../fixtures/registers/${name}`, import.meta.url))
      : Buffer.from(content);
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('import-pick').click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** From the Import screen to its result. */
export async function importRegister(page: Page, name: string): Promise<void> {
  await chooseRegister(page, name);
  await page.getByTestId('import-load').click();
  await expect(page.getByTestId('import-done')).toBeVisible();
}

/** Presses a button, and gives the text of the file that it downloads. */
export async function downloadText(page: Page, testId: string): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByTestId(testId).click();
  return readFile(await (await download).path(), 'utf8');
}

export async function chooseBackup(page: Page, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('choose-backup').click();
  await (await chooser).setFiles({ name: 'plant.exbackup', mimeType: 'application/octet-stream', buffer });
}
