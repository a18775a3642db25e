import { remembered } from '@hei/shared';
import { FOREIGN_HEADINGS } from './foreign-headings';
import { matchHistoryHeading, type Match } from './history-headings';
import { columnName, englishHeadings, IMPORT_FIELDS, importFieldLabel } from './import-fields';
import type { ImportField } from './import.types';
import { plainWords } from './plain-words';

/** Ratings that a register gives twice: what the area requires, and what the item has. A required EPL has no field. */
export const AREA_TWINS: Partial<Record<ImportField, ImportField | null>> = {
  group: 'areaGroup',
  tempClass: 'areaTempClass',
  surfaceTemp: 'areaMaxSurfaceTemp',
  ambient: 'areaAmbient',
  ambientMin: 'areaAmbientMin',
  ambientMax: 'areaAmbientMax',
  epl: null,
};
export const OF_THE_AREA =
  /\b(area|zone|required|req|reqd|min(imum)?(?= (epl|gas|dust|group|t class|temp\w* class))|requise?|bereich|geforderte?|erforderliche?|soll|gebied|vereiste?|omrade|sone|krav)\b|\b(epl|group|class) min(imum)?$/;
export const OF_THE_ITEM =
  /\b(equip(e?ment)?|installed|actual|(name)?plate|apparatus|device|materiel|gerat|betriebsmittel|ist|apparaat|utstyr)\b/;

const FILLER =
  /\b(equipment|equip|ex|atex|iecex|no|nr|n|num|number|numero|nummer|name|date|at|on|of|the|score|rating|text|de|du|d|l|la|der|des|van)\b/g;
const RANGE = /(\d+) ?(?:-|–|to) ?(\d+)/;
const LONGEST_HEADING = 120;
const LABEL_RANK = 30;

/** German and Norwegian are often typed with ae, oe and ue in place of their own letters. */
const keyOf = (words: string): string => words.replaceAll(' ', '').replace(/([aou])e/g, '$1');

const MATCHES = new Map<string, Match>();

function addHeadings(field: ImportField, names: string, firstRank: number): void {
  for (const [index, name] of names.split(',').entries()) {
    const key = keyOf(plainWords(name));
    if (key && !MATCHES.has(key)) MATCHES.set(key, { field, rank: firstRank + index });
  }
}

for (const field of IMPORT_FIELDS) addHeadings(field, columnName(field), 0);
for (const field of IMPORT_FIELDS) {
  for (const names of [englishHeadings(field), ...(FOREIGN_HEADINGS[field]?.split(';') ?? [])])
    addHeadings(field, names, 1);
  addHeadings(field, importFieldLabel(field), LABEL_RANK);
}

function listedMatch(words: string): Match | undefined {
  return MATCHES.get(keyOf(words)) ?? MATCHES.get(keyOf(words.replace(FILLER, '')));
}

function lookUp(heading: string): Match | undefined {
  const words = plainWords(heading);
  const match = listedMatch(words) ?? matchHistoryHeading(words, (rest) => listedMatch(rest)?.field);
  if (match) return match;
  const rating = listedMatch(words.replace(OF_THE_AREA, '').replace(OF_THE_ITEM, ''));
  if (rating && rating.field in AREA_TWINS) return rating;
  const numbered = listedMatch(words.replace(/ ?\d$/, ''));
  return numbered?.field === 'defects' ? numbered : undefined;
}

/** A heading in two languages, such as "Repère / Tag", where both halves name the same field. */
function bilingualMatch(heading: string): Match | undefined {
  const halves = heading.split(/[/\n|]/);
  const [first, second] = halves.length === 2 ? halves.map(lookUp) : [];
  return first?.field === second?.field ? first : undefined;
}

export const matchHeading = remembered((heading: string): Match | undefined => {
  // Most of the cells that are tried are data, such as tags and dates.
  if (heading.length > LONGEST_HEADING || !/\p{L}/u.test(heading) || /^(?!(19|20)\d\d\s)\S*\d\d/.test(heading))
    return undefined;
  const text = heading.normalize('NFKC');
  const bare = text.replace(/\(.*?\)|\[.*?\]/g, '').replace(RANGE, '');
  const match = lookUp(text) ?? lookUp(bare.replace(/([a-z])([A-Z])/g, '$1 $2')) ?? bilingualMatch(bare);
  // The top of a scale of 1 to 3 would read as the middle of ours.
  const [, , top = '5'] = RANGE.exec(text) ?? [];
  const isScore = match?.field === 'likelihood' || match?.field === 'consequence' || match === MATCHES.get('severity');
  return isScore && top !== '5' ? undefined : match;
});
