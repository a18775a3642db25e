import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';

interface Fixtures {
  uncaughtErrors: Error[];
  /** Opens a page with storage of its own. */
  newDevice(options?: BrowserContextOptions): Promise<Page>;
}

/** Fails on any uncaught error in any page. A test that causes one on purpose takes it out of `uncaughtErrors`. */
export const test = base.extend<Fixtures>({
  uncaughtErrors: [
    async ({ context }, use) => {
      const errors: Error[] = [];
      context.on('weberror', (event) => errors.push(event.error()));
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  async newDevice({ browser, uncaughtErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (event) => uncaughtErrors.push(event.error()));
      return context.newPage();
    });
    for (const context of contexts) await context.close();
  },
});
