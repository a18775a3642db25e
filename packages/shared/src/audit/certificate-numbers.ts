import { digest } from '../sync/versions';
import { searchKey } from '../utils/text-keys';

const ISSUE = /[\s,(]*\b(issue|iss|rev)\b\.?\s*(no\.?)?[\s:]*\d+\)?|(?<=\d\s?[XU])\s?\/\s?\d{1,2}\b/gi;
// A slash or a space can also be inside a number, so it separates two only where the first looks complete.
const BETWEEN_NUMBERS = /[,;&+|\n]|\s(?:\/|and)\s|(?<=\d{3}\s?[XU]?)[\s/]+(?=[a-z]{3}.*\d{3})(?!atex|ukex)/i;

/** The numbers in an item's certificate field, which often holds an ATEX and an IECEx one, without issue numbers. */
export function certificateNumbers(certNo = ''): string[] {
  const parts = certNo.replace(ISSUE, '').split(BETWEEN_NUMBERS);
  return parts.map((part) => part.trim()).filter((part) => /\d/.test(part));
}

/** An item whose X was left off when it was typed still has to show the special conditions. */
export function withoutSuffix(number: string): string {
  return number.replace(/(?<=\d)[\s./-]*X\W*$/i, '');
}

export function certificateIdOf(number: string): string {
  return `certificate-${digest(searchKey(withoutSuffix(number)))}`;
}
