import { MAX_PHOTO_BYTES } from '../api/sync.types';
import { t } from '../i18n';
import type { Attachment } from '../records';
import { refuse } from '../utils/refusal';
import { cleanName } from '../utils/text-keys';

export const MAX_ATTACHMENT_MEGABYTES = MAX_PHOTO_BYTES / 2 ** 20;
const MAX_STEM_LENGTH = 80;

/** None of these can run as a page. That is why SVG is not among them. */
const FORMATS = [
  { format: 'pdf', mimeType: 'application/pdf', begins: [0x25, 0x50, 0x44, 0x46, 0x2d] },
  { format: 'jpg', mimeType: 'image/jpeg', begins: [0xff, 0xd8, 0xff] },
  { format: 'png', mimeType: 'image/png', begins: [0x89, 0x50, 0x4e, 0x47] },
] as const;

/** Goes by a file's first bytes, never by its name. The name that it gives has no path, and ends as its format does. */
export function identifyFile(
  name: string,
  bytes: Uint8Array,
): Pick<Attachment, 'name' | 'format'> & { mimeType: string } {
  const { format, mimeType } =
    FORMATS.find(({ begins }) => begins.every((byte, index) => bytes[index] === byte)) ??
    refuse('wrong-format', t('attachments.wrongFormat', { name }));
  const stem = cleanName(name)
    .replace(/\.(pdf|jpe?g|png)$/i, '')
    .replace(/[\\/:*?"<>|\p{Cc}]/gu, '-');
  return { name: `${[...stem].slice(0, MAX_STEM_LENGTH).join('') || format}.${format}`, format, mimeType };
}
