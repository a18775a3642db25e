import { t } from '@hei/shared';
import type { PrintedDocument } from '../document.types';
import type { Picture } from './draw-photos';
import { BODY, GAP, heightOf, INK, MARGIN, SMALL, SUBHEADING, TONES, type Pages, type TextStyle } from './pages';

// What surrounds the sections: the title, the contents, and each page's head and foot.

export const LOGO_BOX = { width: 96, height: 28 };
const HEAD_TOP = 30;
const CONTENTS_PITCH = 14;

export function drawTitle(pages: Pages, { kindName, title, subtitle = '', stamp }: PrintedDocument): void {
  let width = pages.width;
  if (stamp) {
    const { ink, tint } = TONES[stamp.tone];
    const style: TextStyle = { size: 11, bold: true, ink, align: 'center' };
    const stampWidth = pages.widthOf(stamp.text, style) + 3 * GAP;
    pages.fill(pages.right - stampWidth, pages.y + 4, stampWidth, 28, tint);
    pages.frame(pages.right - stampWidth, pages.y + 4, stampWidth, 28, ink);
    pages.write(stamp.text, pages.right - stampWidth / 2, pages.y + 11, style);
    width -= stampWidth + 2 * GAP;
  }
  pages.flow(kindName.toUpperCase(), { size: 8.5, bold: true, ink: INK.soft });
  pages.flow(title, { size: title.length > 26 ? 15 : 22, bold: true, ink: INK.heading }, width);
  pages.flow(subtitle, { size: 10, ink: INK.soft }, width);
  pages.y += GAP;
}

export interface ContentsEntry {
  title: string;
  page: number;
}

/** Leaves room for the contents, and gives the way to fill it once the pages are known. */
export function reserveContents(pages: Pages, count: number): (entries: ContentsEntry[]) => void {
  const rows = Math.ceil(count / 2);
  pages.need((rows + 1) * CONTENTS_PITCH);
  pages.flow(t('documents.contents'), SUBHEADING);
  const { number, y: top } = pages;
  pages.y += rows * CONTENTS_PITCH;
  const { width, leftOf } = pages.columns(2, 2 * GAP);
  return (entries) => {
    pages.pdf.setPage(number);
    entries.forEach(({ title, page }, index) => {
      const x = leftOf(Math.floor(index / rows));
      const y = top + 4 + (index % rows) * CONTENTS_PITCH;
      pages.write(title, x, y, { size: 8 });
      pages.write(String(page), x + width, y, { size: 8, align: 'right' });
      pages.fill(x, y + CONTENTS_PITCH - 2, width, 0.4, INK.rule);
      pages.pdf.link(x, y, width, CONTENTS_PITCH, { pageNumber: page });
    });
  };
}

interface Frame {
  siteName: string;
  logo: Picture | undefined;
  kindName: string;
  runningTitle: string;
  madeBy: string;
}

export function drawHeadAndFoot(pages: Pages, { siteName, logo, kindName, runningTitle, madeBy }: Frame): void {
  const { left, right, width, bottom } = pages;
  const strong: TextStyle = { ...BODY, bold: true, ink: INK.heading };
  const smallRight: TextStyle = { ...SMALL, align: 'right' };
  logo?.draw(left, HEAD_TOP + (LOGO_BOX.height - logo.height) / 2);
  const indent = logo ? logo.width + GAP : 0;
  const name = pages.wrap(siteName, width * 0.66 - indent, strong, 2);
  pages.write(name, left + indent, HEAD_TOP + (LOGO_BOX.height - heightOf(name.length, strong)) / 2, strong);
  pages.write(kindName, right, HEAD_TOP + 3, { ...strong, align: 'right' });
  if (runningTitle !== siteName)
    pages.write(pages.wrap(runningTitle, width * 0.3, SMALL, 1), right, HEAD_TOP + 15, smallRight);
  pages.rule(MARGIN.top - 17);

  pages.rule(bottom + 12);
  pages.write(pages.wrap(madeBy, width - 90, SMALL), left, bottom + 17, SMALL);
  const place = { page: pages.number, pages: pages.pdf.getNumberOfPages() };
  pages.write(t('documents.page', place), right, bottom + 17, smallRight);
}
