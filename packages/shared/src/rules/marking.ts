import {
  CONCEPTS,
  type Concept,
  type Epl,
  type PlateGroup,
  type TempClass,
  type Zone,
} from '../types/vocabulary.types';
import { levelOfZone, readConcepts, type Level } from './marking-concepts';
import { readOtherPlate, type OtherPlate } from './marking-others';
import { GROUP, tidyMarking } from './marking-text';
import { readAmbient, readSurfaceTemp } from './marking-temperatures';

/** Gas or dust, as the first letter of an EPL. */
export type Atmosphere = 'G' | 'D';

export function atmosphereOf(zone: Zone): Atmosphere {
  return zone >= 20 ? 'D' : 'G';
}

/** What a nameplate says of the item itself. Whatever it does not say is left out. */
export interface MarkingReading {
  protection: Concept[];
  epl?: Epl;
  /** No EPL is printed: it comes from the ATEX category, or else the weakest concept. */
  eplInferred: boolean;
  /** The best EPL that the printed symbols allow, such as Gc for "Ex ec". */
  bestEpl?: Epl;
  group?: PlateGroup;
  tempClass?: TempClass;
  /** For dust, in °C. */
  surfaceTemp?: number;
  ambientMin?: number;
  ambientMax?: number;
  /** What kind of plate it is, where it names none of the concepts that have checks here. */
  otherPlate?: OtherPlate;
}

/** What a marking claims for one atmosphere. */
interface Claims {
  printed: string[];
  categories: string[];
  concepts: (Level | undefined)[];
  groups: string[];
}

const EX = /(?:(?<![a-z])(?:IEC|[AE])?|(?<=\d[GD]{1,2})E?)Ex/i;
const PRINTED_EPL = /(?<![a-z])([GD])([abc])(?=[XU]?(?![a-z]))/gi;
const CATEGORY = /(?<![\dT.])([123](?: ?\/ ?[123])*) ?(G ?[/,+&-]? ?D(?![a-z])|[GD](?=E?Ex|T ?\d|[^a-z]|$))/gi;
/** Eurasian markings put the zone first, as in "2ExdIIBT4". */
const ZONE_PREFIX = /(?<![\da-z])([012])Ex/gi;
/** North American ones name it, as in "Class I, Zone 2, AEx ia". */
const NAMED_ZONE = /Zone ?(2?)([012]),? ?A?Ex/gi;
const TEMP_CLASS = /(?<![a-hj-z])T[ -]?([1-6](?:(?:,| ?(?:[/~–-]|\.{2,}|to|or) ?)[1-6](?!\d))*)(?!\d| ?[°º])/gi;
/** The II of "Ex e II T3", but not that of "II 2 G", which only says that the item is not for mines. */
const PLAIN_GROUP = /(?<![a-z])II(?= ?(?:T[ -]?\d|G[abc]|\d+ ?°|$))/i;
const MINING = /(?<![a-zA-Z])(M[ab12]|I)(?![a-zA-Z\d])/;
/** The only concepts besides t that protect against dust. */
const ALSO_FOR_DUST: Concept[] = ['i', 'm', 'p'];

function groupsIn(text: string): string[] {
  return [...text.toUpperCase().matchAll(GROUP)].flatMap(([, numeral, letters = '']) =>
    letters.split('/').map((letter) => numeral + letter),
  );
}

function tempClassesIn(text: string): string[] {
  return [...text.matchAll(TEMP_CLASS)].flatMap(([, range = '']) => range.match(/\d/g) ?? []);
}

const isDustGroup = (group: string): boolean => group.startsWith('III');
/** Levels, categories, groups and classes all sort in the order of the alphabet. */
const first = (values: string[]): string | undefined => [...values].sort()[0];
const last = (values: string[]): string | undefined => [...values].sort().at(-1);

function gatherClaims(text: string): { protection: Set<Concept>; claims: Record<Atmosphere, Claims> } {
  const none = (): Claims => ({ printed: [], categories: [], concepts: [], groups: [] });
  const claims = { G: none(), D: none() };
  const protection = new Set<Concept>();

  for (const [, digits = '', letters = ''] of text.matchAll(CATEGORY)) {
    const levels = (digits.match(/\d/g) ?? []).map((digit) => 'abc'.charAt(Number(digit) - 1));
    for (const atmosphere of letters.toUpperCase().match(/[GD]/g) ?? [])
      claims[atmosphere as Atmosphere].categories.push(...levels);
  }
  for (const [, zone] of text.matchAll(ZONE_PREFIX)) claims.G.categories.push(levelOfZone(zone));
  for (const group of groupsIn(text)) claims[isDustGroup(group) ? 'D' : 'G'].groups.push(group);

  for (const [index, part] of text.split(EX).entries()) {
    const listed = readConcepts(part);
    // Before any "Ex", letters are concepts only if a group follows at once, as in "d IIB T4".
    const { concepts, rest } = index > 0 || /^I{2,3}[ABC]/i.test(listed.rest) ? listed : { concepts: [], rest: part };
    const groups = groupsIn(rest);
    const namesGas = groups.some((group) => !isDustGroup(group)) || tempClassesIn(rest).length > 0;
    const namesDust = groups.some(isDustGroup) || /\bD[abc]X?\b/.test(rest) || concepts.some((c) => c.isForDust);
    // On a plate for gas alone, "DC" is the supply and "dB" the loudness.
    const isGasAlone = concepts.length > 0 && !namesDust && claims.D.categories.length === 0;
    for (const [epl, atmosphere = '', level = ''] of rest.matchAll(PRINTED_EPL)) {
      if (isGasAlone && /d[bc]/i.test(epl)) continue;
      claims[atmosphere.toUpperCase() as Atmosphere].printed.push(level.toLowerCase());
    }

    const isForMines = !namesGas && !namesDust && MINING.test(rest);
    for (const { concept, level, isForDust } of concepts) {
      protection.add(concept);
      if (isForMines) continue;
      const isDustOnly = isForDust || (namesDust && !namesGas);
      if (!isDustOnly) claims.G.concepts.push(level);
      if (isDustOnly || (groups.some(isDustGroup) && ALSO_FOR_DUST.includes(concept))) claims.D.concepts.push(level);
    }
  }
  // The zone only limits what the concepts would allow.
  for (const [, dust, digit] of text.matchAll(NAMED_ZONE)) {
    const { concepts } = claims[dust ? 'D' : 'G'];
    if (concepts.length > 0) concepts.push(levelOfZone(digit));
  }
  return { protection, claims };
}

function weakestConcept({ concepts }: Claims): string | undefined {
  return concepts.includes(undefined) ? undefined : last(concepts as Level[]);
}

function levelOf(claims: Claims): string | undefined {
  return last(claims.printed) ?? last(claims.categories) ?? weakestConcept(claims);
}

/** Every group and class that a text names, the least demanding first, as an area's classification does. */
export function ratingsIn(classification: string): { groups: string[]; tempClasses: TempClass[] } {
  // Round brackets hide nothing here, and hydrogen is a gas of group IIC.
  const text = tidyMarking(classification.replace(/[()]/g, ' ').replace(/\+ ?H[2₂]/gi, ' IIC '));
  return {
    groups: groupsIn(text).sort(),
    tempClasses: tempClassesIn(text)
      .sort()
      .map((digit) => `T${digit}` as TempClass),
  };
}

/** Of a plate rated for both gas and dust, it reads the rating for the zone's atmosphere, or else the one for gas. */
export function readMarking(marking: string, zone?: Zone): MarkingReading {
  const text = tidyMarking(marking);
  const { protection, claims } = gatherClaims(text);
  const { printed, categories, groups, concepts } = claims.G;
  const hasOnlyDustConcepts = concepts.length === 0 && claims.D.concepts.length > 0;
  const isDustOnly = printed.length === 0 && (hasOnlyDustConcepts || categories.length + groups.length === 0);
  const order: Atmosphere[] = (zone === undefined ? isDustOnly : atmosphereOf(zone) === 'D') ? ['D', 'G'] : ['G', 'D'];
  const atmosphere =
    order.find((candidate) => levelOf(claims[candidate])) ??
    order.find((candidate) => claims[candidate].groups.length > 0) ??
    'G';
  const level = levelOf(claims[atmosphere]);
  const bestLevel = weakestConcept(claims[atmosphere]);
  const plainGroup = atmosphere === 'G' && PLAIN_GROUP.test(text) ? 'II' : undefined;
  const hottest = first(tempClassesIn(text));
  return {
    protection: CONCEPTS.filter((concept) => protection.has(concept)),
    epl: level ? (`${atmosphere}${level}` as Epl) : undefined,
    eplInferred: level !== undefined && claims[atmosphere].printed.length === 0,
    bestEpl: bestLevel ? (`${atmosphere}${bestLevel}` as Epl) : undefined,
    group: (first(claims[atmosphere].groups) as PlateGroup | undefined) ?? plainGroup,
    tempClass: hottest ? (`T${hottest}` as TempClass) : undefined,
    surfaceTemp: levelOf(claims.D) || claims.D.groups.length > 0 ? readSurfaceTemp(marking) : undefined,
    ...readAmbient(marking),
    otherPlate: readOtherPlate(marking, protection.size > 0),
  };
}
