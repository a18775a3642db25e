import { GRADES } from '@hei/shared';
import { GRADE_FIELDS } from './import-fields';
import type { ImportField } from './import.types';
import { plainWords } from './plain-words';
import { GRADE_WORDS } from './vocabulary';

export interface Match {
  field: ImportField;
  /** The lower, the surer. */
  rank: number;
  /** It could as well mean something else, so its values and the other columns have to bear it out. */
  isVague?: boolean;
}

const anyOf = (words: string): RegExp => new RegExp(`\\b(?:${words})\\b`, 'g');
const has = (words: string, pattern: RegExp): boolean => words.search(pattern) >= 0;

const LAST = anyOf(
  'last|latest|previous|prev|most recent|dernier|derniere|letzte[nr]?|laatste|vorige|siste?|forrige|ultim[ao]',
);
const NEXT = anyOf('next|prochaine?|nae?chste[nr]?|volgende|neste|proxim[ao]|re ?(?:inspection|test)');
const DUE = anyOf('due(?: by)?|planned|scheduled|echeance|fae?llig(?:keit)?|vervaldatum|forfall|frist');
const INSPECTION = anyOf(
  'inspections?|inspected|insp|examination|examined|survey|check|checked|controle|verification|visite|prue?f(?:ung|datum|termin)|geprue?ft|inspektion|(?:inspectie|keurings?)(?:datum)?|(?:inspeksjons?|kontroll)(?:dato)?|inspisert|inspeccion',
);
const DATE = anyOf('date|dt|datum|dato|fecha');
const YEAR = anyOf('(?:19|20)\\d\\d');
const INITIAL = anyOf('initial');
const FILLER = anyOf('ex|atex|periodic|done|completed|of|the|on|at|de|la|du|d|l|der|am|van');
const GRADE_PATTERNS = GRADES.map((grade) => ({ grade, pattern: anyOf(GRADE_WORDS[grade]) }));

export function saysLast(heading: string): boolean {
  return has(plainWords(heading), LAST) || heading === 'lastInspectionAt';
}

export function yearIn(heading = ''): string | undefined {
  return heading.match(YEAR)?.[0];
}

/** Such as "Visual 2024" or "Initial Detailed", of which a sheet may have several. */
export function namesOneVisit(words: string): boolean {
  return has(words, YEAR) || has(words, INITIAL);
}

export function isAboutTheFuture(words: string): boolean {
  return (has(words, NEXT) || has(words, DUE)) && !has(words, LAST);
}

/**
 * Headings of inspections are made of a few words in any order, such as "Date of last close inspection" or "Visual:
 * result". `fieldNamed` looks up what remains when those are taken out.
 */
export function matchHistoryHeading(
  words: string,
  fieldNamed: (rest: string) => ImportField | undefined,
): Match | undefined {
  // The deepest first, since a "close visual" is a Close.
  const graded = GRADE_PATTERNS.findLast(({ pattern }) => has(words, pattern));
  const known = [...(graded ? [graded.pattern, INITIAL] : []), YEAR, LAST, NEXT, DUE, INSPECTION, DATE, FILLER];
  const rest = known.reduce((left, pattern) => left.replace(pattern, ''), words).trim();
  if (isAboutTheFuture(words)) {
    const isVague = !has(words, NEXT) && !has(words, INSPECTION) && !graded;
    return rest ? undefined : { field: 'nextDueAt', rank: isVague ? 2 : 1, isVague };
  }
  if (rest) {
    const part = fieldNamed(rest);
    // Where only one year's can be taken, it is the latest's.
    const rank = has(words, YEAR) ? 2 - Number(yearIn(words)) / 10_000 : 1;
    if (part === 'result' || part === 'inspector')
      return { field: graded ? GRADE_FIELDS[graded.grade][part] : part, rank };
    const isOfAYear = has(words, YEAR) && (part === 'lastInspectionGrade' || part === 'severity');
    return part === 'defects' || isOfAYear ? { field: part, rank } : undefined;
  }
  const rank = [LAST, INSPECTION].findIndex((pattern) => has(words, pattern)) + 1;
  const field = graded ? GRADE_FIELDS[graded.grade].day : 'lastInspectionAt';
  if (rank > 0) return { field, rank };
  return graded || has(words, DATE) ? { field, rank: 3, isVague: true } : undefined;
}
