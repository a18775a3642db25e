import { GRADES } from '@hei/shared';
import { checkedByValues, holdsScores, holdsZones, matchValues } from './column-values';
import { AREA_TWINS, matchHeading, OF_THE_AREA, OF_THE_ITEM } from './headings';
import { isAboutTheFuture, namesOneVisit, type Match } from './history-headings';
import { GRADE_FIELDS, INSPECTION_DATE_FIELDS, isInspectionDate } from './import-fields';
import type { ImportField } from './import.types';
import { plainWords } from './plain-words';
import { partOfInspection } from './yearly-columns';

const AREA_FIELDS: readonly unknown[] = ['zone', ...Object.values(AREA_TWINS)];
const AREA_BANNER =
  /^((hazardous )?(area|zone)( (classification|requirements?|data|details|atex))?|require(d|ments?)|zonage|(ex )?bereich|zoneneinteilung|gebied|omrade)$/;

interface Heading extends Match {
  column: number;
  /** As `plainWords` gives it. So is the banner's. */
  words: string;
  /** The heading in the row above, which may be merged across several columns, and the column where it starts. */
  banner: { words: string; column: number };
  samples: readonly string[];
  /** It or its banner names a year, or the initial inspection. */
  isOfOneVisit: boolean;
}

function knownHeadings(headings: readonly string[], above: readonly string[], values: readonly string[][]): Heading[] {
  let banner = { words: '', column: -1 };
  return headings.flatMap((text, column) => {
    if (above[column]?.trim()) banner = { words: plainWords(above[column]), column };
    const whole = text.trim() || banner.column === column ? `${above[banner.column] ?? ''} ${text}`.trim() : '';
    const samples = values[column] ?? [];
    const withBanner = matchHeading(whole);
    const named = withBanner ?? (banner.column < 0 ? undefined : matchHeading(text));
    const match = named ? checkedByValues(named, whole, samples) : matchValues(text, samples);
    if (!match) return [];
    // A plain "Grade" belongs to the date before it.
    const isGrade = match.field === 'lastInspectionGrade';
    const isFuture = isGrade && isAboutTheFuture(plainWords(`${headings[column - 1]} ${whole}`)) && match.rank > 0;
    const isOfOneVisit = namesOneVisit(plainWords(withBanner ? whole : text));
    const field = isFuture ? 'nextGrade' : match.field;
    return { ...match, field, column, words: plainWords(text), banner, samples, isOfOneVisit };
  });
}

/** What a heading says decides, then where it stands. To take the area's rating for the item's would hide a misfit. */
function isOfTheArea(heading: Heading, all: Heading[], previous: ImportField | undefined): boolean {
  const { field, column, words, banner } = heading;
  if (OF_THE_AREA.test(words) || OF_THE_ITEM.test(words)) return OF_THE_AREA.test(words);
  if (AREA_BANNER.test(banner.words)) return true;
  const zone = all.find((other) => other.field === 'zone')?.column;
  if (zone === undefined || (banner.column > zone && OF_THE_ITEM.test(banner.words))) return false;
  const twin = all.find((other) => other !== heading && other.field === field && other.rank === heading.rank);
  if (twin && OF_THE_AREA.test(twin.words)) return false;
  if (twin) return OF_THE_ITEM.test(twin.words) || Math.abs(column - zone) < Math.abs(twin.column - zone);
  return field !== 'epl' && AREA_FIELDS.includes(previous) && !all.some((other) => other.field === AREA_TWINS[field]);
}

/** A "Result" or "By" that is repeated after each grade's date belongs to that grade. */
function ofItsGrade({ words, column }: Heading, part: 'result' | 'inspector', all: Heading[]): ImportField {
  const isRepeated = all.some((other) => other.words === words && other.column !== column);
  const date = all.findLast((other) => other.column < column && isInspectionDate(other.field));
  const grade = GRADES.find((known) => GRADE_FIELDS[known].day === date?.field);
  return isRepeated && grade ? GRADE_FIELDS[grade][part] : part;
}

/** What a heading means beside the sheet's other columns. */
function fieldAmong(heading: Heading, all: Heading[], previous: ImportField | undefined): ImportField | undefined {
  const { field, isVague, rank, samples } = heading;
  const has = (...fields: ImportField[]): boolean =>
    all.some((other) => other !== heading && fields.includes(other.field));
  const onlyIf = (isSo: boolean): ImportField | undefined => (isSo ? field : undefined);
  const followsDefects = previous === 'defects' || previous === 'severity';
  if (field in AREA_TWINS) return isOfTheArea(heading, all, previous) ? (AREA_TWINS[field] ?? undefined) : field;
  switch (field) {
    case 'area':
      return !has('zone') && holdsZones(samples) ? 'zone' : field;
    case 'severity': {
      const isOfDefects = has('defects', 'result');
      const mayBeRisk = rank === 0 && !has('consequence');
      return mayBeRisk && (!isOfDefects || (has('likelihood') && holdsScores(samples)))
        ? 'consequence'
        : onlyIf(isOfDefects && (!isVague || followsDefects));
    }
    case 'defectStatus':
      // A plain "Status" or "Closed" elsewhere on the row is that of the job.
      return onlyIf(
        has('defects', 'result') && (/defect|fault|mangel|re(pair|ctif)/.test(heading.words) || followsDefects),
      );
    case 'result':
    case 'inspector':
      // One of several columns of passes is a single check, and not the inspection's result.
      return isVague && (has(field) || !has(...INSPECTION_DATE_FIELDS)) ? undefined : ofItsGrade(heading, field, all);
    case 'lastInspectionGrade':
      return onlyIf(!isVague || (has('lastInspectionAt') && !/requ|strateg|plan|regime/.test(heading.words)));
    case 'lastInspectionAt':
      if (heading.isOfOneVisit) return onlyIf(!isVague || has('lastInspectionGrade', 'result', 'inspector'));
      return onlyIf(!isVague || (has('lastInspectionGrade', 'result', 'inspector') && !has(...INSPECTION_DATE_FIELDS)));
    case 'lastCloseAt':
      // "Close date" alone is the day that a job was closed.
      return onlyIf(!isVague || heading.isOfOneVisit || has('lastVisualAt', 'lastDetailedAt'));
    case 'nextDueAt':
      return onlyIf(!isVague || !followsDefects);
    case 'tagNo':
      return onlyIf(!isVague || !has(field));
    default:
      return field;
  }
}

/** In a sheet with a date for each year, each year may have its own grade, result and the like. */
function isInAYearlyBlock(heading: Heading, all: Heading[]): boolean {
  const isRepeated = (one: Heading, by: 'field' | 'words'): boolean =>
    all.some((other) => other !== one && other[by] === one[by]);
  return (
    partOfInspection(heading.field) !== undefined &&
    (heading.isOfOneVisit || isRepeated(heading, 'words')) &&
    all.some((date) => date.isOfOneVisit && isInspectionDate(date.field) && isRepeated(date, 'field'))
  );
}

/** Headings compete for a slot. A field may have one column for gas and another for dust, and some have any number. */
function slotOf(field: ImportField, { words, column, isOfOneVisit }: Heading, isInABlock: boolean): string {
  if (field === 'defects' && /\d$|visual|close|detail/.test(words)) return `${field} ${column}`;
  if (field === 'nextDueAt' || (isInspectionDate(field) && isOfOneVisit) || isInABlock) return `${field} ${column}`;
  return /^(?!.*gas).*\bdust\b/.test(words) ? `${field} for dust` : field;
}

/** `above` is the row before the headings, which may hold their first half. `samples` are each column's first values. */
export function matchColumns(
  headings: readonly string[],
  above: readonly string[] = [],
  samples: readonly string[][] = [],
): (ImportField | undefined)[] {
  const known = knownHeadings(headings, above, samples);
  const best = new Map<string, Heading>();
  let previous: ImportField | undefined;
  for (const heading of known) {
    const field = fieldAmong(heading, known, previous);
    if (!field) continue;
    previous = field;
    const slot = slotOf(field, heading, isInAYearlyBlock(heading, known));
    if (heading.rank < (best.get(slot)?.rank ?? Infinity)) best.set(slot, { ...heading, field });
  }
  const columns: (ImportField | undefined)[] = headings.map(() => undefined);
  for (const { column, field } of best.values()) columns[column] = field;

  // Beside an Area column, "Location" says where in the area.
  const location = known.find(
    ({ field, column, words }) => field === 'area' && !columns[column] && /^lo[ck]a|ort$|place|plass/.test(words),
  );
  if (location && !best.has('location')) columns[location.column] = 'location';
  return columns;
}
