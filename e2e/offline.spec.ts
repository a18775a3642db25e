import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { startTestServer } from '../apps/server/src/testing';
import { buildServiceWorker } from '../scripts/build-service-worker';
import { chooseRegister, expect, startEvaluation, startSynchronised, syncTest as test } from './support';

test.use({ serviceWorkers: 'allow', viewport: { width: 1280, height: 800 } });

function untilCached(page: Page): Promise<unknown> {
  return page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** A new release in which every script has a new name, and which marks the page that runs it. */
async function release(webRoot: string): Promise<void> {
  const scripts = join(webRoot, '_expo/static/js/web');
  const renamed = (text: string) => text.replaceAll(/-[0-9a-f]{32}\.js/g, '-next$&');
  for (const name of readdirSync(scripts)) {
    const mark = name.startsWith('index-') ? '\n;document.body.dataset.release = "next";' : '';
    writeFileSync(join(scripts, renamed(name)), renamed(readFileSync(join(scripts, name), 'utf8')) + mark);
    rmSync(join(scripts, name));
  }
  writeFileSync(join(webRoot, 'index.html'), renamed(readFileSync(join(webRoot, 'index.html'), 'utf8')));
  await buildServiceWorker(webRoot);
}

/** Needs a chunk that no earlier screen has loaded. */
async function previewImport(page: Page): Promise<void> {
  await chooseRegister(page, 'clean.csv');
  await expect(page.getByTestId('import-load')).toBeVisible();
}

test('the desktop app updates without losing work, and works with the server stopped', async ({ page }, info) => {
  const webRoot = info.outputPath('web');
  cpSync('dist/web', webRoot, { recursive: true });
  const server = await startTestServer({}, webRoot);
  const body = page.locator('body');
  try {
    await page.goto(server.url);
    await startEvaluation(page);
    await untilCached(page);
    const devTools = await page.context().newCDPSession(page);
    const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

    await page.getByTestId('add-site').click();
    await page.getByTestId('field-name').fill('Typed during the update');
    await release(webRoot);
    await page.evaluate(async () => {
      const takenOver = new Promise((resolve) => navigator.serviceWorker.addEventListener('controllerchange', resolve));
      await (await navigator.serviceWorker.ready).update();
      await takenOver;
    });
    await untilCached(page);
    await devTools.send('Network.clearBrowserCache');
  } finally {
    const closed = server.close();
    server.app.server.closeAllConnections();
    await closed;
  }

  const failed: string[] = [];
  page.on('requestfailed', (request) => failed.push(request.url()));
  await page.getByTestId('save').click();
  await expect(page.getByTestId('field-name')).toBeHidden();
  await page.getByTestId('nav-import').click();
  await previewImport(page);
  await expect(body).not.toHaveAttribute('data-release');

  page.on('dialog', (dialog) => dialog.accept());
  await page.goto(`${server.url}/import`);
  await expect(body).toHaveAttribute('data-release', 'next');
  await previewImport(page);
  expect(failed).toEqual([]);
  await page.goto(server.url);
  await expect(page.getByTestId('site-row').filter({ hasText: 'Typed during the update' })).toBeVisible();
});

test('the cached app signs in and syncs, and caches nothing of the backend', async ({ page, backend }) => {
  await page.goto(backend.url);
  await untilCached(page);
  await startSynchronised(page, backend);
  expect((await page.goto(`${backend.url}/settings/sync`))!.fromServiceWorker()).toBe(true);
  await expect(page.getByTestId('sync-now')).toBeVisible();

  const cached = await page.evaluate(async () => {
    const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cached.filter((path) => !/\.(js|wasm|ttf|png|ico|html|webmanifest)$/.test(path))).toEqual([]);
  expect((await page.goto(`${backend.url}/health`))!.headers()['content-type']).toContain('json');
});
