import { areaInputSchema, CONCEPTS, noteText, ratingsIn, readMarking, surfaceTempSchema, t, ZONES } from '@hei/shared';
import { unguard } from '../export/csv';
import { asNumber, checked, code, found, isPlaceholder, tidyCode, type CellReader } from './cell-reading';
import type { AmbientRange, CellValues } from './import.types';

// The cells that hold a nameplate's ratings, or an area's classification.

const NOT_HAZARDOUS = /^(non|not|un)[- ]?(haz|class|zoned|ex|atex)|^safe|^nha?$|^hors zone|^keine|^ngg$|^uklass/;
const DIVISION = /div(ision)?\.? ?[12]\b|^c[12i] ?d[12]\b/;
/** All that a zone's cell may hold besides its number, as in "Class I, Zone 2, Gr. IIA, T3". */
const BESIDE_A_ZONE =
  /class ?[i1](?![i\d])|i{2,3}[ -]?[abc](\/[abc])*|\+ ?h2|t ?\d+(\/\d)*( ?°? ?c)?|sone|ga[sz]s?|z(on[ea]s?)?|(at)?ex|dust|staub|stof|støv|poussières?|[gd][abc]|gr(oup|p)?|hazardous|area|and|or/g;
/** Names for concepts besides our own. */
const CONCEPT_NAMES: Record<string, string> = {
  d: 'flame.proof|antid[ée]flagrante?|druckfeste?( kapselung)?|drukvast',
  e: 's[ée]curit[ée] augment[ée]e|erhöhte sicherheit|verhoogde veiligheid',
  i: 'intrinsically safe|^i\\.?s\\.?$|s[ée]curit[ée] intrins[èe]que|eigensicher(heit)?|intrinsiek veilig|egensikker',
  p: 'pressurized|purged',
  m: 'encapsulation',
  o: 'oil immers\\w+',
};

/** On a plate, "nil" and "none" are no blank: they say that the item is not Ex. */
const plateText =
  (read: CellReader<string>): CellReader<string> =>
  (text) =>
    isPlaceholder(text) && !readMarking(text).otherPlate ? {} : read(text);

const protection = plateText((cell) => {
  const text = tidyCode(cell);
  if (readMarking(text).otherPlate) return { value: text };
  let symbols = text;
  for (const concept of CONCEPTS) {
    const names = [t(`terms.concept.${concept}`), CONCEPT_NAMES[concept] ?? []].flat();
    symbols = symbols.replace(new RegExp(names.join('|'), 'gi'), concept);
  }
  const marking = [symbols, `Ex ${symbols.replace(/[;|()]/g, ' ')}`].find((form) => {
    const reading = readMarking(form);
    return reading.protection.length > 0 || reading.otherPlate;
  });
  return found(marking, () => t('importing.cause.protection'));
});

const zone = code<CellValues['zone']>((text) => {
  const lower = text.toLowerCase();
  if (NOT_HAZARDOUS.test(lower)) return { cause: t('importing.cause.notHazardous') };
  if (DIVISION.test(lower)) return { cause: t('importing.cause.division'), isOwnWord: true };
  const numbers = lower.replace(BESIDE_A_ZONE, ' ').match(/\d([.,]\d+)?e\+\d+|\d+[.,]0+|[\p{L}\d?]+/gu) ?? [];
  const zones = numbers.map((number) => ZONES.find((known) => known === asNumber(number)));
  if (zones.length === 0 || zones.includes(undefined)) return { cause: t('importing.cause.zone') };
  return zones.length > 1 ? { cause: t('importing.cause.severalZones'), isOwnWord: true } : { value: zones[0] };
});

const tempClass = code<CellValues['tempClass']>((text) =>
  // A temperature in this column is read as the dust surface temperature.
  /^T? ?\d{2,3} ?[°o]? ?C?$/i.test(text)
    ? {}
    : found(readMarking(text).tempClass, () => t('importing.cause.tempClass')),
);

/** Alone, as in "135", or among other ratings, as in "Zone 21 IIIB T135 °C". */
const surfaceTemp = code<number>((text) => {
  const figure = /^[T≤<= ]*(\d{2,3}(?:[.,]\d+)?) ?(?:°|o|deg)? ?C?$|\bT ?(\d{2,3})(?: ?[°o]? ?C)?$/i.exec(text);
  return figure
    ? checked(surfaceTempSchema, asNumber(figure[1] ?? figure[2]))
    : { cause: t('importing.cause.temperature') };
});

const ambient = code<AmbientRange>((text) => {
  const { ambientMin, ambientMax } = readMarking(
    /\bta|amb/i.test(text) ? text : `Ta ${unguard(text).replace(/à|tot|til/, 'to')}`,
  );
  return (ambientMin ?? ambientMax) === undefined
    ? { cause: t('importing.cause.ambient') }
    : { value: { ambientMin, ambientMax } };
});

export const RATING_READERS = {
  zone,
  protection,
  tempClass,
  surfaceTemp,
  ambient,
  areaAmbient: ambient,
  areaMaxSurfaceTemp: surfaceTemp,
  marking: plateText((text) => checked(noteText, unguard(text))),
  group: code((text) => found(readMarking(text).group && text, () => t('importing.cause.group'))),
  epl: code((text) => {
    const category = /^(?:II ?|[ck]at(?:egor[yie]+|\.)? ?)?([123])$/i.exec(text)?.[1];
    return found(category ?? (readMarking(text).epl && text), () => t('importing.cause.epl'));
  }),
  areaGroup: code<CellValues['areaGroup']>((text) => {
    const { groups } = ratingsIn(text);
    // An area that names several groups needs the most demanding.
    const gasGroup = groups.findLast((group) => !group.startsWith('III'));
    const dustGroup = groups.findLast((group) => group.startsWith('III'));
    if (groups.length === 0) return { cause: t('importing.cause.group') };
    return checked(areaInputSchema.pick({ gasGroup: true, dustGroup: true }), { gasGroup, dustGroup });
  }),
  areaTempClass: code<CellValues['areaTempClass']>((text) => {
    const coolest = ratingsIn(text).tempClasses.at(-1);
    return coolest ? { value: coolest } : tempClass(text);
  }),
};
