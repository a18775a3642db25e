import { expect, type Page } from '@playwright/test';

/** On the Inspection Form, passes every check that has no answer yet, and fails one that cannot be passed. */
export async function answerTheRest(page: Page): Promise<void> {
  const progress = page.getByTestId('inspection-progress');
  const total = Number(/of (\d+)/.exec(await progress.innerText())![1]);
  const groups = page.getByTestId(/^check-.*-answer$/);
  await expect(groups).toHaveCount(total);
  // In one call, since a real click for each of thirty checks would take most of a test's time.
  await groups.evaluateAll((all) => {
    for (const group of all) {
      if (group.querySelector('[aria-checked="true"]')) continue;
      group.querySelector<HTMLElement>('[role="radio"]')!.click();
    }
  });
  // Open faults stay open.
  await page.getByTestId(/^check-.*-repaired$/).evaluateAll((all) => {
    for (const group of all) {
      if (!group.querySelector('[aria-checked="true"]')) (group.lastElementChild as HTMLElement).click();
    }
  });
  await expect(progress).toContainText(`${total} of ${total}`);
}

/** Passes the unanswered checks and submits. Give a name only if the device has none yet. */
export async function finishInspection(page: Page, name?: string): Promise<void> {
  await answerTheRest(page);
  await page.getByTestId('submit-inspection').click();
  if (name) {
    await page.getByTestId('field-inspector').fill(name);
    await page.getByTestId('save-name').click();
  }
  await expect(page.getByTestId('outcome')).toBeVisible();
}

/** Attaches a picture of the page, or else the given bytes. */
export async function attachPhoto(page: Page, checkId: string, bytes?: Buffer): Promise<void> {
  const buffer = bytes ?? (await page.screenshot());
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId(`check-${checkId}-add-photo`).click();
  await (await chooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}
