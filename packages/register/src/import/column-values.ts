import { readMarking, readUid } from '@hei/shared';
import type { Match } from './history-headings';
import type { ImportField } from './import.types';
import { plainWords } from './plain-words';
import { isErrorCell } from './cell-reading';
import { isDateField, readCell, readYesOrNo } from './read-cells';
import { isWrittenDate } from './read-dates';
import { hintedFields } from './unlisted-headings';

// What a column's values say of it. `samples` are its first filled cells.

/** Values lose to any heading that its own values bear out, and beat one that they do not. */
const BY_VALUES = 100;
/** A heading that is not listed comes after those that are. */
const BY_HINT = 60;
const DOUBTFUL = 200;
const MOST = 0.6;

type Test = (text: string) => boolean;
const like =
  (pattern: RegExp): Test =>
  (text) =>
    pattern.test(text);
const readsAs =
  (field: ImportField): Test =>
  (text) =>
    readCell(field, text).value !== undefined;
const readsAsWord =
  (field: ImportField): Test =>
  (text) =>
    text.length > 1 && readsAs(field)(text);
const mostly = (samples: readonly string[], test: Test): boolean =>
  samples.length > 0 && samples.filter(test).length >= samples.length * MOST;

function isPlate(text: string): boolean {
  const { protection, otherPlate } = readMarking(text);
  return protection.length > 0 || (otherPlate !== undefined && otherPlate !== 'illegible');
}
const isNamedZone = like(/^(ex[ -]?)?[zs]on[ea] ?2?[012]\b/i);
const isIpCode = like(/^IP ?[\dX]\d/i);
const isKnownType: Test = (text) => /^other$/i.test(text) || readCell('type', text).value !== 'other';

/** Values that can hardly be anything else. */
const TELLING_VALUES: [ImportField, Test][] = [
  ['certNo', like(/ATEX ?[A-Z]? ?\d{3}|^IECEx [A-Z]{2,5} ?\d\d\./i)],
  ['marking', isPlate],
  ['zone', isNamedZone],
  ['epl', like(/^[GD][abc]([ /,]+[GD][abc])?$/)],
  ['group', like(/^I{2,3}[ABC]$/)],
  ['tempClass', like(/^T[1-6]$/)],
  ['ipRating', isIpCode],
  ['rfidUid', (text) => readUid('typed', text).length > 0],
  ['environment', like(/^(benign|moderate|harsh)$/i)],
];

function looksLikeTags(samples: readonly string[]): boolean {
  const isTag = like(/^(\w{1,6}[-–_ ]){0,3}[A-Z]{1,5}[-–_ ]?\d{1,6}([-/ ]?\w{1,4})?$/);
  return samples.length > 2 && new Set(samples).size > samples.length * 0.9 && mostly(samples, isTag);
}

const isYesOrNo: Test = (text) => readYesOrNo(text).value !== undefined;
/** Their numbers look like tags. */
const NUMBERS_OTHER_THINGS = /\b(report|order|wo|job|permit|drawing|dwg|doc|document|sheet|cable|loop|cct|parent)\b/;

/** What most values must be, where a heading only hints at the field. */
const BEARS_OUT: Partial<Record<ImportField, Test>> = {
  tagNo: like(/\d/),
  result: (text) => isYesOrNo(text) || readsAs('result')(text),
  defects: (text) => !isWrittenDate(text),
  severity: (text) => text.length <= 5 || readsAs('severity')(text),
  defectStatus: (text) => isYesOrNo(text) || readsAs('defectStatus')(text),
};

/** For a column whose heading is not known. */
export function matchValues(heading: string, samples: readonly string[]): Match | undefined {
  const words = plainWords(heading);
  const hint = hintedFields(words).find(({ field }) => mostly(samples, BEARS_OUT[field] ?? Boolean));
  // A plain "Cat" or "Code" is a defect's only where it follows the defect.
  const isVague = hint?.field === 'severity' && !/defect|fault/.test(words);
  if (hint && !isVague) return { field: hint.field, rank: BY_HINT + hint.doubt };
  let field = TELLING_VALUES.find(([, test]) => mostly(samples, test))?.[0];
  if (/zon|sone|stref|haz|atex|\bex\b/.test(words) && mostly(samples, readsAs('zone'))) field ??= 'zone';
  if (/^(category|kind|class)$/.test(words) && mostly(samples, isKnownType)) field ??= 'type';
  if (mostly(samples, readsAsWord('lastInspectionGrade'))) field ??= 'lastInspectionGrade';
  if (mostly(samples, readsAsWord('result'))) field ??= 'result';
  if (looksLikeTags(samples) && !NUMBERS_OTHER_THINGS.test(words)) field ??= 'tagNo';
  field ??= hint?.field;
  return field && { field, rank: BY_VALUES, isVague: true };
}

/** A Status column may hold service states, results, or something else again, such as "Overdue". */
function statusMatch(match: Match, samples: readonly string[]): Match | undefined {
  const others = samples.filter((text) => !readsAs('result')(text));
  if (others.some(readsAs('status')) || samples.every(like(/^ok$/i))) return match;
  if (samples.some(like(/^(open|closed)$/i)) && samples.every(readsAs('defectStatus')))
    return { field: 'defectStatus', rank: BY_VALUES, isVague: true };
  return mostly(samples, readsAs('result')) ? { field: 'result', rank: BY_VALUES - 1 } : undefined;
}

/** Corrects what a heading suggests, where the values show that the column holds something else. */
export function checkedByValues(match: Match, heading: string, allSamples: readonly string[]): Match | undefined {
  const samples = allSamples.filter((text) => !isErrorCell(text));
  if (samples.length === 0) return match;
  const { field, rank, isVague } = match;
  const keptIf = (isBorneOut: boolean): Match | undefined => (isBorneOut ? match : matchValues(heading, samples));
  const doubtedUnless = (test: Test): Match => (samples.some(test) ? match : { field, rank: rank + DOUBTFUL });
  if (isDateField(field))
    return keptIf(
      isVague
        ? mostly(samples, isWrittenDate)
        : rank === 0 || samples.some(like(/\d{4}|\d\W+\w+\W+\d|^\p{L}{3,}-\d\d$/u)),
    );

  switch (field) {
    case 'status':
      return statusMatch(match, samples);
    case 'site':
      // In Britain a "Plant No." is a tag number.
      return /\b(no|number)\b/i.test(heading) && looksLikeTags(samples) ? { field: 'tagNo', rank: BY_HINT } : match;
    case 'tagNo':
      // Offshore, an "Asset" is a platform. Taken for the tag, it would make one item of all of a contractor's rows.
      if (/^asset( name)?$/i.test(heading.trim()) && !samples.some(like(/\d/))) return { field: 'site', rank: BY_HINT };
      return doubtedUnless(like(/\d/));
    case 'type':
      // A plain "Type" is as often the maker's type number.
      return keptIf(rank > 0 || samples.some(isKnownType));
    case 'protection':
      return keptIf(!mostly(samples, isIpCode));
    case 'zone':
      // In French, "zone" is also the usual word for a part of the plant.
      return samples.some(like(/\d|haz|safe|class|\bn(on|h)/i))
        ? doubtedUnless(readsAs(field))
        : { field: 'area', rank: BY_VALUES };
    case 'marking':
      return samples.some(isPlate) ? match : (matchValues(heading, samples) ?? doubtedUnless(isPlate));
    case 'result':
      return keptIf(/result|ergebnis|pass|compliant/.test(plainWords(heading)) || mostly(samples, readsAs(field)));
    case 'epl':
    case 'group':
    case 'tempClass':
    case 'lastInspectionGrade':
      return doubtedUnless(readsAs(field));
    default:
      return match;
  }
}

/** Such as a column headed "Hazardous area" that holds "Zone 1". */
export const holdsZones = (samples: readonly string[]): boolean => mostly(samples, isNamedZone);
export const holdsScores = (samples: readonly string[]): boolean => samples.every(readsAs('consequence'));
