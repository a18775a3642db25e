import { chunks } from '@hei/shared';
import type { Chart, Figure } from '../document.types';
import { GAP, INK, SMALL, SUBHEADING, TONES, type Pages } from './pages';

const TILE = { across: 4, height: 42, gap: 6 };
const BAR = { pitch: 15, height: 7, label: 88, value: 34 };
const CHART_TITLE_HEIGHT = 19;

export function drawFigures(pages: Pages, figures: Figure[]): void {
  const { width, leftOf } = pages.columns(TILE.across, TILE.gap);
  for (const row of chunks(figures, TILE.across)) {
    pages.need(TILE.height);
    row.forEach(({ label, value, tone }, index) => {
      const { ink, tint } = tone && value > 0 ? TONES[tone] : { ink: INK.heading, tint: INK.wash };
      pages.fill(leftOf(index), pages.y, width, TILE.height, tint);
      pages.write(label, leftOf(index) + 8, pages.y + 5, SMALL);
      pages.write(String(value), leftOf(index) + 8, pages.y + 16, { size: 17, bold: true, ink });
    });
    pages.y += TILE.height + TILE.gap;
  }
  pages.y -= TILE.gap;
}

/** Two across. Every bar has its name and figure beside it, so none relies on its colour. */
export function drawCharts(pages: Pages, charts: Chart[]): void {
  const { width, leftOf } = pages.columns(2, 2 * GAP);
  const track = width - BAR.label - BAR.value;
  for (const row of chunks(charts, 2)) {
    const height = CHART_TITLE_HEIGHT + Math.max(...row.map(({ bars }) => bars.length)) * BAR.pitch;
    pages.y += GAP / 2;
    pages.need(height);
    row.forEach(({ title, bars }, index) => {
      const x = leftOf(index);
      const most = Math.max(1, ...bars.map(({ value }) => value));
      pages.write(title, x, pages.y, SUBHEADING);
      bars.forEach(({ label, value, tone = 'primary' }, place) => {
        const y = pages.y + CHART_TITLE_HEIGHT + place * BAR.pitch;
        pages.write(label, x, y, SMALL);
        pages.fill(x + BAR.label, y + 1.5, track, BAR.height, INK.wash);
        if (value > 0)
          pages.fill(x + BAR.label, y + 1.5, Math.max(1, (track * value) / most), BAR.height, TONES[tone].ink);
        pages.write(String(value), x + width, y, { size: SMALL.size, bold: true, align: 'right' });
      });
    });
    pages.y += height + GAP / 2;
  }
}
