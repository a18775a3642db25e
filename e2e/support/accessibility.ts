import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Text that runs off the side of the window, or that a box cuts off. A clamped or folded summary is meant. */
function cutOffText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const found: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const parent = walker.currentNode.parentElement!;
      if (!parent.checkVisibility({ visibilityProperty: true }) || parent.closest('[aria-hidden=true]')) continue;
      if (
        getComputedStyle(parent).textOverflow === 'ellipsis' &&
        parent.closest('[aria-expanded=false]:not([aria-label])')
      )
        continue;
      // Word by word, since the space at the end of a line hangs outside its box.
      const range = document.createRange();
      const words = [...walker.currentNode.textContent!.matchAll(/\S+/g)].map(({ index, 0: word }) => {
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + word.length);
        return range.getBoundingClientRect();
      });
      const text = {
        left: Math.min(...words.map(({ left }) => left)),
        right: Math.max(...words.map(({ right }) => right)),
        bottom: Math.max(...words.map(({ bottom }) => bottom)),
      };
      let isCut = false;
      let scrollsSideways = false;
      let scrolls = false;
      for (let box: Element | null = parent; box && !isCut; box = box.parentElement) {
        const { overflowX, overflowY, webkitLineClamp } = getComputedStyle(box);
        const edges = box.getBoundingClientRect();
        scrolls ||= overflowY === 'auto' || overflowY === 'scroll' || webkitLineClamp !== 'none';
        // A row of filter chips and a wide table are made to scroll that way.
        scrollsSideways ||= overflowX === 'auto' && !!box.closest('[data-testid$=-list]');
        isCut ||=
          !scrollsSideways && overflowX !== 'visible' && (text.left < edges.left - 1 || text.right > edges.right + 1);
        isCut ||= !scrolls && overflowY === 'hidden' && text.bottom > edges.bottom + 2;
      }
      isCut ||= !scrollsSideways && (text.left < -1 || text.right > innerWidth + 1);
      if (isCut) found.push(walker.currentNode.textContent!);
    }
    return found;
  });
}

async function seriousFindings(axe: AxeBuilder): Promise<string[]> {
  // The app has no frames, and the default mode opens a second page for each run.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export async function expectAccessible(page: Page): Promise<void> {
  expect(await seriousFindings(new AxeBuilder({ page }))).toEqual([]);
}

async function useScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  const pageColor = colorScheme === 'light' ? 'rgb(245, 245, 245)' : 'rgb(20, 20, 20)';
  await expect(page.locator('#root > div').first()).toHaveCSS('background-color', pageColor);
}

/** Runs axe on what is shown, in light and dark, then checks it with text at 150%. Every finding is reported. */
export async function auditScreen(page: Page, name: string): Promise<void> {
  await expect(page.getByTestId('loading-state').filter({ visible: true })).toHaveCount(0);
  expect.soft(await seriousFindings(new AxeBuilder({ page })), `${name}, light`).toEqual([]);
  await useScheme(page, 'dark');
  // Only the colours differ.
  expect.soft(await seriousFindings(new AxeBuilder({ page }).withRules('color-contrast')), `${name}, dark`).toEqual([]);
  await useScheme(page, 'light');

  // This is what a browser's text size setting changes.
  const largeText = await page.addStyleTag({ content: 'html { font-size: 150% }' });
  // A list takes a moment to fit its rows to a side bar that grew with the text.
  await expect
    .configure({ soft: true })
    .poll(() => cutOffText(page), `${name}, text at 150%`)
    .toEqual([]);
  await largeText.evaluate((style) => (style as Element).remove());
}
