import type { Page } from '@playwright/test';
import { t } from '@hei/shared';
import { auditScreen, expect, finishInspection, shown, startEvaluation, tap, test } from './support';

/** A USB reader types into whatever has the focus. The clock stands still, so a slow machine is still a fast reader. */
async function sendFromReader(page: Page, text: string) {
  await expect(shown(page, 'uid-field')).toBeFocused();
  await page.keyboard.type(`${text}\n`);
}

async function paste(page: Page, text: string) {
  await shown(page, 'uid-field').fill(text);
  await tap(page, 'uid-submit');
}

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime(Date.now());
  await startEvaluation(page);
  await tap(page, 'scan-tag');
});

test('Acceptance check 5: an assigned tag is stored, and opens its item', async ({ page }) => {
  await sendFromReader(page, '0451AAC3790000');
  await expect(page.getByText('not an ISO 15693 UID')).toBeVisible();
  await sendFromReader(page, 'ad3c117e000104e0');
  await expect(shown(page, 'tag-unknown')).toBeVisible();
  await auditScreen(page, 'scan');
  await sendFromReader(page, '0451AAC3790000');
  await expect(shown(page, 'assign-tag')).toBeHidden();
  await sendFromReader(page, 'ad3c117e000104e0');
  await shown(page, 'assign-tag').dblclick({ delay: 80 });
  await expect(shown(page, 'tag-candidate').first()).toContainText('No tag');
  await auditScreen(page, 'assign-tag');
  await shown(page, 'tag-candidate').first().click();
  await expect(shown(page, 'rfid-uid')).toHaveText('E0 04 01 00 7E 11 3C AD');
  const holder = await shown(page, 'screen-title').innerText();

  await tap(page, 'back');
  await sendFromReader(page, 'E00401007E113CAD');
  await expect(shown(page, 'screen-title')).toHaveText(holder);
});

test('Acceptance check 6: a linked tag is refused for other equipment, and its holder is named', async ({ page }) => {
  const holder = 'M-3101';
  await tap(page, 'scan-search', 'search');
  await page.keyboard.type('M-1110');
  await tap(page, 'equipment-row-M-1110', 'link-rfid');
  await sendFromReader(page, 'E004015000003101');
  await expect(shown(page, 'problems')).toContainText(`already linked to ${holder}`);
  await expect(shown(page, 'tag-holder')).toContainText(holder);
  await auditScreen(page, 'link-tag');

  await paste(page, 'E049321B500304E0');
  await page.getByRole('button', { name: 'E0 04 03 50 1B 32 49 E0' }).click();
  await expect(page.getByTestId('confirm-dialog')).toContainText('Replace the tag?');
  await tap(page, 'confirm-accept');
  await expect(shown(page, 'rfid-uid')).toHaveText('E0 04 03 50 1B 32 49 E0');
  await tap(page, 'toast-action');
  await expect(shown(page, 'rfid-uid')).toHaveText('E0 04 01 50 00 00 11 10');
  await tap(page, 'unlink-rfid', 'confirm-accept');
  await expect(shown(page, 'rfid-uid')).toHaveText('No tag is linked.');
});

test('two taps and a scan reach the checklist, and only a read is recorded as a scan', async ({ page }) => {
  // A click has taken the focus from the field, where a slip was left selected.
  await page.keyboard.type('E00');
  await shown(page, 'uid-field').selectText();
  await shown(page, 'screen-title').click();
  await page.keyboard.type('E004015000001110\n');
  await tap(page, 'inspect');
  await finishInspection(page, 'Day shift inspector');
  await expect(shown(page, 'identified-by')).toHaveText(t('inspection.record.byScan'));

  await tap(page, 'scan-next');
  await expect(shown(page, 'uid-field')).toBeFocused();
  await paste(page, 'E004015000001111');
  await tap(page, 'inspect');
  await finishInspection(page);
  await expect(shown(page, 'identified-by')).toHaveText(t('inspection.record.byHand'));
});

test('a tagging round links one item a scan, and skips and undoes', async ({ page }) => {
  await tap(page, 'open-tagging-round');
  await shown(page, 'round-area').first().click();
  const next = shown(page, 'round-next');
  const first = await next.innerText();
  await shown(page, 'round-skip').dblclick({ delay: 80 });
  await expect(next).not.toHaveText(first);
  const second = await next.innerText();
  await sendFromReader(page, 'E00401007E113CAD');
  await expect(next).not.toHaveText(second);
  await sendFromReader(page, 'E00401007E113CAD');
  await expect(shown(page, 'problems')).toContainText(`already linked to ${second}`);
  await expect(page.getByText(`Tag linked to ${second}`)).toBeHidden();
  await auditScreen(page, 'tagging-round');

  await shown(page, 'round-undo').dblclick({ delay: 80 });
  await expect(next).toHaveText(second);
  await tap(page, 'round-undo');
  await expect(next).toHaveText(first);
  await tap(page, 'sample-new-tag');
  await expect(next).toHaveText(second);
});
