import { readFileSync } from 'node:fs';
import { readPdf } from '../packages/register/src/testing/test-documents';
import { expect, expectAccessible, shown, startEvaluation, tap, test } from './support';

test.use({ serviceWorkers: 'allow' });

test('an audit pack is saved offline, by a writer that was not loaded before', async ({ page, context }) => {
  const isWriterLoaded = () =>
    page.evaluate(() => performance.getEntriesByType('resource').some(({ name }) => name.includes('write-pdf')));
  await page.goto('/');
  await startEvaluation(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await context.setOffline(true);
  await page.goto('/reports?report=audit');
  await expect(shown(page, 'audit-pack')).toBeVisible();
  await expectAccessible(page);
  expect(await isWriterLoaded()).toBe(false);

  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'save-pdf')]);
  const pages = await readPdf(readFileSync(await download.path()));
  expect(pages[0]).toMatch(/Items in service [1-9]/);
  expect(pages[0]).toContain(`Page 1 of ${pages.length}`);
  expect(await isWriterLoaded()).toBe(true);
});
