import { chunks, t } from '@hei/shared';
import type { CaptionedPhoto, PdfSources } from '../document.types';
import { GAP, heightOf, INK, SMALL, type Pages } from './pages';

/** The whole file is made in memory, which a phone has little of. */
const MOST_PHOTOS = 120;
const CAPTION_LINES = 3;

export interface Picture {
  width: number;
  height: number;
  draw(x: number, y: number): void;
}

/** Scaled to fit the box, uncropped. Undefined if the file is missing, or is no picture. */
export async function fitPicture(
  { pdf }: Pages,
  sources: PdfSources,
  hash: string,
  box: { width: number; height: number },
): Promise<Picture | undefined> {
  const jpeg = await sources.readPhoto(hash);
  if (!jpeg) return undefined;
  let size: typeof box;
  try {
    size = pdf.getImageProperties(jpeg);
  } catch {
    return undefined;
  }
  if (!size.width || !size.height) return undefined;
  const scale = Math.min(box.width / size.width, box.height / size.height);
  const [width, height] = [size.width * scale, size.height * scale];
  return { width, height, draw: (x, y) => pdf.addImage(jpeg, 'JPEG', x, y, width, height, hash) };
}

export async function drawPhotos(
  pages: Pages,
  photos: CaptionedPhoto[],
  sources: PdfSources,
  advance: (photos: number) => Promise<void>,
): Promise<void> {
  const across = photos.length > 4 ? 3 : 2;
  const { width, leftOf } = pages.columns(across);
  const height = width * 0.75;
  for (const row of chunks(photos.slice(0, MOST_PHOTOS), across)) {
    const captions = row.map(({ caption }) => pages.wrap(caption, width, SMALL, CAPTION_LINES));
    const rowHeight = height + 3 + heightOf(Math.max(...captions.map(({ length }) => length)), SMALL);
    pages.need(rowHeight);
    for (const [index, { hash }] of row.entries()) {
      const x = leftOf(index);
      const picture = await fitPicture(pages, sources, hash, { width, height });
      pages.fill(x, pages.y, width, height, INK.wash);
      if (picture) picture.draw(x + (width - picture.width) / 2, pages.y + (height - picture.height) / 2);
      else pages.write(t('documents.noPhoto'), x + width / 2, pages.y + height / 2 - 5, { ...SMALL, align: 'center' });
      pages.write(captions[index] ?? [], x, pages.y + height + 3, SMALL);
    }
    pages.y += rowHeight + GAP;
    await advance(row.length);
  }
  if (photos.length > MOST_PHOTOS)
    pages.flow(t('documents.morePhotos', { shown: MOST_PHOTOS, total: photos.length }), SMALL);
}
