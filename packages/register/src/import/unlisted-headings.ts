import type { ImportField } from './import.types';
import { plainWords } from './plain-words';

// No list holds every heading, so one that is not listed is judged by its words, as `plainWords` gives them.

const DEFECT =
  'defects?|faults?|deficienc(?:y|ies)|non ?co(?:mpliance|nform[a-z]+)s?|anomal(?:y|ies?)|findings?|punch|mae?ngel|defauts?|ecarts?|gebreken|afwijkingen|avvik|defectos?';
const BESIDE_A_DEFECT =
  'desc|descr|description|details?|notes?|text|list|summary|comments?|remarks?|observations?|noted|found|identified|observed|reported|raised|open|outstanding|known|inspection|insp|ex|and|or|of|festgestellte|offene|constatee?s?|geconstateerde';
const FLAG = 'y|n|yes|no|any|cnt|count|qty|number';
const PUT_RIGHT = 'rectified|repaired|closed|resolved|cleared|behoben|erledigt|hersteld|utbedret';
const SOUND =
  'compl(?:y|ies|iant|iance)|satisfa[a-z]+|conform[a-z]*|accept(?:ed|able)|pass(?:ed)?|ok|fit for [a-z]+|in ordnung|bestanden|goedgekeurd|godkjent';
/** Any other word, as in "Glands OK", makes it the result of one check. */
const BESIDE_A_RESULT =
  'overall|final|last|inspection|insp|ex|atex|equipment|item|installation|condition|status|is|fail|y|n|o|j|yes|no|oui|non|ja|nein?|nee';
const DENIAL = /\b(not|nicht|niet|ikke|fail\w*|unsat\w*)\b|\bnon (?!$)/;

/** Has one of the `key` words, and besides those only `others`. So "Fault level" is not taken for "Fault details". */
const madeOf = (key: string, others: string): RegExp =>
  new RegExp(`^(?=.*\\b(?:${key})\\b)(?:(?:${key}|${others})(?: |$))+$`);

/** The surest first. */
const HINTS: [ImportField, RegExp][] = [
  ['tagNo', madeOf('tag|kks|repere', 'client|customer|plant|site|field|item|device|eq|eqpt|ex|no|number|id|ref|code')],
  ['tagNo', /^(techn(ischer)? platz|poste technique|f ?loc|funct? loc(ation)?|plant (item|ref|id)( no)?)$/],
  ['description', madeOf('desc|descr|bezeichnung', 'tag|item|asset|eq|eqpt|short|techn|technisches|objekt')],
  ['serial', /\bserial ?(n[or]|number)\b/],
  ['result', madeOf(`result|${SOUND}`, BESIDE_A_RESULT)],
  ['inspector', madeOf('inspectors?', 'compex|ex|lead|last|s|name|initials|id')],
  ['defects', madeOf(DEFECT, BESIDE_A_DEFECT)],
  ['defects', madeOf(DEFECT, `${BESIDE_A_DEFECT}|${FLAG}`)],
  ['defects', /^(remedials?|corrective|repairs?)( actions?| works?)? (required|reqd?|needed|outstanding)$/],
  ['severity', madeOf('cat|category|code|class|priority|severity|risk|ranking', `${DEFECT}|action|rating|level`)],
  ['defectStatus', madeOf(PUT_RIGHT, `${DEFECT}|${FLAG}|out|date|on|am`)],
];

/** The fields that a heading's words suggest. Its values still have to bear one out. */
export function hintedFields(words: string): { field: ImportField; doubt: number }[] {
  return HINTS.flatMap(([field, pattern], doubt) => (pattern.test(words) ? { field, doubt } : []));
}

/** What yes and no stand for under a heading that asks, such as "Satisfactory?" or "Rectified Y/N". */
export function yesAndNoMeanings(field: ImportField, heading: string): { yes: string; no: string } | undefined {
  const words = plainWords(heading);
  if (DENIAL.test(words)) return undefined;
  if (field === 'defectStatus' && new RegExp(PUT_RIGHT).test(words)) return { yes: 'closed', no: 'open' };
  return /result$/i.test(field) && new RegExp(`\\b(?:${SOUND})\\b`).test(words)
    ? { yes: 'pass', no: 'fail' }
    : undefined;
}
