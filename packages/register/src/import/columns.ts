import { matchHeading, type Match } from './headings';
import type { ColumnMapping, ImportField } from './import.types';

/** Ratings that a register gives twice: what the area requires, and what the item has. A required EPL is not kept. */
const AREA_TWINS: Partial<Record<ImportField, ImportField | null>> = {
  group: 'areaGroup',
  tempClass: 'areaTempClass',
  epl: null,
};
const AREA_FIELDS: readonly unknown[] = ['zone', 'areaGroup', 'areaTempClass'];
const INSPECTION_FIELDS: readonly unknown[] = ['lastDetailedAt', 'lastInspectionAt', 'lastInspectionGrade'];
const OF_THE_AREA = /\b(area|zone|required|req|min(imum)?)\b/i;
const OF_THE_ITEM = /\b(equip(ment)?|installed|actual|nameplate|apparatus|device)\b/i;
const AREA_BANNER = /^((hazardous )?(area|zone)( (classification|requirements?|data|details))?|require(d|ments?))$/i;
const FUTURE = /\b(next|due|planned|scheduled)\b/i;

interface Heading extends Match {
  column: number;
  text: string;
  /** The heading in the row above, which may be merged across several columns, and the column where it starts. */
  banner: { text: string; column: number };
}

function knownHeadings(headings: readonly string[], above: readonly string[]): Heading[] {
  let banner = { text: '', column: -1 };
  return headings.flatMap((text, column) => {
    if (above[column]?.trim()) banner = { text: above[column].trim(), column };
    const whole = text.trim() || banner.column === column ? `${banner.text} ${text}` : '';
    const match = matchHeading(whole) ?? matchHeading(text);
    // A plain "Grade" belongs to the date before it.
    const context = match?.field === 'lastInspectionGrade' ? `${headings[column - 1]} ${whole}` : whole;
    const isFuture = INSPECTION_FIELDS.includes(match?.field) && FUTURE.test(context) && !/last/i.test(whole);
    return match && !isFuture ? { ...match, column, text, banner } : [];
  });
}

/** What a heading says decides, then where it stands. To take the area's rating for the item's would hide a misfit. */
function isOfTheArea(heading: Heading, all: Heading[], previous: ImportField | undefined): boolean {
  const { field, column, text, banner } = heading;
  if (OF_THE_AREA.test(text) || OF_THE_ITEM.test(text)) return OF_THE_AREA.test(text);
  if (AREA_BANNER.test(banner.text)) return true;
  const zone = all.find((other) => other.field === 'zone')?.column;
  if (zone === undefined || (banner.column > zone && OF_THE_ITEM.test(banner.text))) return false;
  const twin = all.find((other) => other !== heading && other.field === field && other.rank === heading.rank);
  if (twin && OF_THE_AREA.test(twin.text)) return false;
  if (twin) return OF_THE_ITEM.test(twin.text) || Math.abs(column - zone) < Math.abs(twin.column - zone);
  return field !== 'epl' && AREA_FIELDS.includes(previous);
}

/** `above` is the row before the headings, which may hold their first half. */
export function matchColumns(headings: readonly string[], above: readonly string[] = []): ColumnMapping {
  const known = knownHeadings(headings, above);
  const best = new Map<string, Heading>();
  let previous: ImportField | undefined;
  for (const heading of known) {
    const twin = AREA_TWINS[heading.field];
    const field = twin !== undefined && isOfTheArea(heading, known, previous) ? twin : heading.field;
    if (!field) continue;
    previous = field;
    // A field may have one column for gas and another for dust.
    const key = /^(?!.*gas).*\bdust\b/is.test(heading.text) ? `${field} for dust` : field;
    if (heading.rank < (best.get(key)?.rank ?? Infinity)) best.set(key, { ...heading, field });
  }
  const columns: ColumnMapping = headings.map(() => undefined);
  for (const { column, field } of best.values()) columns[column] = field;
  return columns;
}
