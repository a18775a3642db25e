import type { Fact, Notice } from '../document.types';
import { BODY, GAP, heightOf, INK, SMALL, SUBHEADING, TONES, type Pages } from './pages';

const FACTS_ACROSS = 3;
/** A fact that would take more lines in its column gets the page's width. */
const MOST_LINES_IN_COLUMN = 4;
const HANDWRITTEN_LINE = 20;

export function drawHeading(pages: Pages, title: string, roomBelow: number): void {
  pages.need(roomBelow);
  pages.flow(title, { size: 12, bold: true, ink: INK.heading });
  pages.rule(pages.y + 3, INK.heading, 0.8);
  pages.y += GAP;
}

export function drawParagraph(pages: Pages, { title = '', text }: { title?: string; text: string }): void {
  pages.need(heightOf(3, BODY));
  pages.flow(title, SUBHEADING);
  pages.flow(text, BODY);
}

export function drawFacts(pages: Pages, facts: Fact[]): void {
  const { width, leftOf } = pages.columns(FACTS_ACROSS);
  let row: { label: string[]; text: string[] }[] = [];
  function endRow(): void {
    if (row.length === 0) return;
    const height = Math.max(
      ...row.map(({ label, text }) => heightOf(label.length, SMALL) + heightOf(text.length, BODY)),
    );
    pages.need(height);
    row.forEach(({ label, text }, index) => {
      pages.write(text, leftOf(index), pages.y + pages.write(label, leftOf(index), pages.y, SMALL), BODY);
    });
    pages.y += height + 6;
    row = [];
  }

  for (const fact of facts) {
    const text = pages.wrap(fact.text, width, BODY);
    if (text.length > MOST_LINES_IN_COLUMN) {
      endRow();
      pages.need(heightOf(3, BODY));
      pages.flow(fact.label, SMALL);
      pages.flow(fact.text, BODY);
      pages.y += 6;
    } else if (row.push({ label: pages.wrap(fact.label, width, SMALL), text }) === FACTS_ACROSS) endRow();
  }
  endRow();
  pages.y -= 6;
}

/** Drawn a line at a time, so that a long one can run over the page. */
export function drawNotice(pages: Pages, { tone, title, text = '' }: Notice): void {
  const { ink, tint } = TONES[tone];
  const styled = [
    { words: title, style: { ...BODY, bold: true, ink } },
    { words: text, style: BODY },
  ].flatMap(({ words, style }) => pages.wrap(words, pages.width - 2 * GAP, style).map((line) => ({ line, style })));
  function band(height: number): void {
    // The overlap hides the seam that a viewer would show between bands.
    pages.fill(pages.left, pages.y, pages.width, height + 1, tint);
    pages.fill(pages.left, pages.y, 2.5, height + 1, ink);
    pages.y += height;
  }

  const lineHeight = heightOf(1, BODY);
  pages.need(Math.min(styled.length, 8) * lineHeight + 12);
  band(6);
  for (const { line, style } of styled) {
    pages.need(lineHeight);
    band(lineHeight);
    pages.write([line], pages.left + GAP, pages.y - lineHeight, style);
  }
  band(6);
}

export function drawBlanks(pages: Pages, { labels, lines = 1 }: { labels: string[]; lines?: number }): void {
  const { width, leftOf } = pages.columns(labels.length, 0);
  const height = 14 + lines * HANDWRITTEN_LINE;
  pages.need(height);
  labels.forEach((label, index) => {
    pages.frame(leftOf(index), pages.y, width, height);
    pages.write(label, leftOf(index) + 5, pages.y + 3, SMALL);
  });
  pages.y += height;
}
