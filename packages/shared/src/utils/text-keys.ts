import { remembered } from './remembered';

const INVISIBLE = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const ALREADY_CLEAN = /^[!-~]+( [!-~]+)*$/;
const LEADING_ZERO = /(^|\D)0\d/;

/** Look-alike and repeated spaces become one plain space, and invisible characters go. */
export function cleanName(name: string): string {
  if (ALREADY_CLEAN.test(name)) return name;
  return name.normalize().replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();
}

/**
 * Two tag numbers or names are the same when their keys are: case, look-alike spaces and look-alike dashes aside.
 * Keys also sort as people count (JB-2 before JB-10), in SQLite too, since each number is preceded by its length.
 */
export const nameKey = remembered((name: string): string => {
  const plain = cleanName(name).replace(DASHES, '-').toLowerCase();
  const counted = plain.replace(/0*(\d+)/g, (_, digits: string) => String(digits.length).padStart(2, '0') + digits);
  // JB-02 sorts beside JB-2, but is another item.
  return LEADING_ZERO.test(plain) ? `${counted}\t${plain}` : counted;
});

/** Orders tag numbers and names as people count. It gives the same order on every device, whatever its locale. */
export function compareNames(a: string, b: string): number {
  const [first, second] = [nameKey(a), nameKey(b)];
  return first < second ? -1 : first > second ? 1 : 0;
}

/** What a search compares: letters and digits only, with no case or accents, so that `PT-1001` finds `PT 1001`. */
export function searchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, '');
}
