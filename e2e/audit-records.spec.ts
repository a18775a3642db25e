import type { Page } from '@playwright/test';
import { expect, expectAccessible, finishInspection, giveReason, shown, startEvaluation, tap, test } from './support';

const CONDITIONS = 'Clean with a damp cloth only, since the enclosure can hold a static charge.';

async function fill(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) await shown(page, `field-${name}`).fill(value);
}

async function attach(page: Page, name: string, content: string): Promise<void> {
  const choosing = page.waitForEvent('filechooser');
  await tap(page, 'attach-file');
  await (await choosing).setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(content) });
}

test('an inspection shows its certificate and a lapse, is reviewed, and its item is deleted and brought back', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await startEvaluation(page);
  const person = 'Night shift';
  await page.goto('/equipment/list?search=HS-1112');
  await tap(page, 'equipment-row-HS-1112', 'add-item-certificate');
  await fill(page, { product: 'Control station', author: person });
  await tap(page, 'save');
  await expect(shown(page, 'certificate-screen')).toContainText('IECEx SMP 20.0019');

  await page.goto('/equipment/list?search=17.0078X&faults=none&lotId=none&suitability=suitable');
  await page
    .getByTestId(/^equipment-row/)
    .first()
    .click();
  await shown(page, 'item-certificate').waitFor();
  const itemUrl = page.url();
  await tap(page, 'item-certificate', 'edit-certificate');
  await fill(page, { 'special-conditions': CONDITIONS });
  await tap(page, 'save');
  await shown(page, 'certificate-screen').waitFor();
  await attach(page, 'Certificate, issue 3 with schedule.html', '%PDF-1.7');
  const saving = page.waitForEvent('download');
  await tap(page, 'save-attachment');
  expect((await saving).suggestedFilename()).toMatch(/\.html\.pdf$/);
  await attach(page, 'page.pdf', '<html></html>');
  await expect(shown(page, 'attachments')).toContainText('page.pdf is not a PDF');

  await page.goto(itemUrl);
  await shown(page, 'item-certificate').scrollIntoViewIfNeeded();
  await tap(page, 'inspect');
  await expect(shown(page, 'check-special-conditions')).toContainText(CONDITIONS);
  const formUrl = page.url();

  await page.goto('/competence');
  await tap(page, 'add-qualification');
  await fill(page, {
    person,
    qualification: 'CompEx Ex01–Ex04',
    'valid-from': '2015-01-01',
    'expires-on': '2019-12-31',
  });
  await tap(page, 'field-highest-grade-detailed');
  await tap(page, 'save');
  await expect(shown(page, 'competence-screen')).toContainText('Lapsed');

  await page.goto(formUrl);
  await expect(shown(page, 'competence-warning')).toContainText('lapsed');
  await finishInspection(page);
  await tap(page, 'review-sent-back');
  await fill(page, { note: 'Was the cloth damp?' });
  await tap(page, 'save-note');
  await expect(shown(page, 'review-status')).toContainText('Sent back');
  await tap(page, 'review-answered');
  await fill(page, { note: 'It was.' });
  await tap(page, 'save-note', 'nav-reviews');
  await shown(page, 'reviews-screen').getByRole('checkbox').first().click();
  await tap(page, 'sign-off-selected', 'save-note');
  await expect(shown(page, 'review-count')).toHaveText('0 inspections');

  await page.goto(itemUrl);
  await tap(page, 'delete-equipment', 'confirm-accept');
  await giveReason(page, 'Scrapped by mistake');
  await expect(page.getByTestId('equipment-detail-screen')).toBeHidden();
  await tap(page, 'nav-activity');
  await shown(page, 'activity-row').first().waitFor();
  await expectAccessible(page);
  await shown(page, 'search').fill('by mistake');
  await expect(shown(page, 'activity-row')).toHaveCount(1);
  await tap(page, 'activity-row');
  await tap(page, 'bring-back', 'confirm-accept');
  await expect(shown(page, 'inspect')).toBeVisible();
});
