import {
  areaInputSchema,
  CONCEPTS,
  equipmentInputSchema,
  ratingsIn,
  readMarking,
  readUid,
  siteInputSchema,
  t,
  ZONES,
} from '@hei/shared';
import type { z } from 'zod';
import { unguard } from '../export/csv';
import type { CellValues, ImportField } from './import.types';
import { readDate, type DateOrder } from './read-dates';

/** Has neither a value nor a cause when the cell is blank, or waits for an answer. */
export interface CellReading<Value = unknown> {
  value?: Value;
  cause?: string;
}

type CellReader<Value> = (text: string, dateOrder?: DateOrder) => CellReading<Value>;

/** Stands in a workbook's cell whose formula was saved without its result. */
export const UNSAVED_FORMULA = '#FORMULA!';
const LONGEST_CODE = 400;
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!)$/;
const PLACEHOLDER = /^([-–—?]+|n\/?a|n\.a\.?|none|null|nil|never|unknown|tb[acd])$/;
const NOT_HAZARDOUS = /^(non|not|un)[- ]?(haz|class|zoned|ex)|^safe|^nha?$/;
/** All that a zone's cell may hold besides its number, as in "Class I, Zone 2, Gr. IIA, T3". */
const BESIDE_A_ZONE =
  /class ?[i1](?![i\d])|i{2,3}[ -]?[abc](\/[abc])*|\+ ?h2|t ?\d+(\/\d)*( ?°? ?c)?|z(on[ea]s?)?|(at)?ex|gas|dust|[gd][abc]|gr(oup|p)?|hazardous|area|and|or/g;
const DITTO = /^(ditto|-do-|(same )?as above|["”〃])$/i;
const SHORTENED_NUMBER = /^\d[.,]\d+E\+\d+$/;
/** Names for concepts besides our own. */
const CONCEPT_NAMES = {
  i: 'intrinsically safe|^is$',
  p: 'pressurized|purged',
  m: 'encapsulation',
  o: 'oil immers\\w+',
};

const checked = <Value>(schema: z.ZodType<Value>, input: unknown): CellReading<Value> => {
  const { data, error } = schema.safeParse(input);
  return error ? { cause: error.issues[0]?.message } : { value: data };
};
const found = <Value>(value: Value | undefined, cause: () => string): CellReading<Value> =>
  value === undefined ? { cause: cause() } : { value };

const words =
  <Value>(schema: z.ZodType<Value>): CellReader<NonNullable<Value>> =>
  (text) =>
    checked(schema, unguard(text)) as CellReading<NonNullable<Value>>;

/** A name that tells one place or item from another. */
const name =
  (schema: z.ZodType<string>, mishap: RegExp, cause: () => string): CellReader<string> =>
  (text) =>
    mishap.test(text) ? { cause: cause() } : words(schema)(text);

export const isPlaceholder = (cell: string): boolean => PLACEHOLDER.test(cell.trim().toLowerCase());
export const tidyCode = (text: string): string => text.slice(0, LONGEST_CODE).normalize('NFKC').trim();

/** A cell that holds a code, a number or a date, where "n/a" and its like mean blank. */
const code =
  <Value>(read: CellReader<Value>): CellReader<Value> =>
  (text, dateOrder) =>
    isPlaceholder(text) ? {} : read(tidyCode(text), dateOrder);

const named = <Value>(names: [Value, RegExp][], cause: () => string): CellReader<Value> =>
  code((text) => found(names.find(([, name]) => name.test(text))?.[0], cause));

const epl = code((text) => {
  const category = /^(?:II ?|cat(?:egory|\.)? ?)?([123])$/i.exec(text)?.[1];
  return found(category ?? (readMarking(text).epl && text), () => t('importing.cause.epl'));
});

// The plain group II of older equipment, and a dust temperature, have no place in these two fields.
const group = code((text) =>
  /^III?$/i.test(text) ? {} : found(readMarking(text).group && text, () => t('importing.cause.group')),
);
const tempClass = code<CellValues['tempClass']>((text) =>
  /^T? ?\d{2,3} ?[°º]?C?$/i.test(text) ? {} : found(readMarking(text).tempClass, () => t('importing.cause.tempClass')),
);

const asNumber = (text = ''): number => (text ? Number(text.replace(',', '.')) : NaN);

const score = code((text) => {
  // One number, alone or beside its name, as in "4 - Likely" and "Likely (4)".
  const named = /^(\d)[\s:=(–-]+[a-z]\D*$|^[a-z ]+\((\d)\)$/i.exec(text);
  return checked(equipmentInputSchema.shape.likelihood, asNumber(named?.[1] ?? named?.[2] ?? text));
});

const date = code<string>((text, order) => {
  const readings = readDate(text);
  const days = [...new Set(Object.values(readings))].filter((day) => day !== undefined);
  if (days.length === 0) return { cause: t('importing.cause.date') };
  if (order) return found(readings[order], () => t(`importing.cause.${order}`));
  return days.length === 1 ? { value: days[0] } : {};
});

const zone = code<CellValues['zone']>((text) => {
  const lower = text.toLowerCase();
  if (NOT_HAZARDOUS.test(lower)) return { cause: t('importing.cause.notHazardous') };
  const numbers = lower.replace(BESIDE_A_ZONE, ' ').match(/\d+[.,]0+|[\p{L}\d?]+/gu) ?? [];
  const zones = numbers.map((number) => ZONES.find((known) => known === asNumber(number)));
  if (zones.length === 0 || zones.includes(undefined)) return { cause: t('importing.cause.zone') };
  return zones.length > 1 ? { cause: t('importing.cause.severalZones') } : { value: zones[0] };
});

const protection = code<string>((text) => {
  let symbols = text;
  for (const concept of CONCEPTS) {
    const names = [t(`terms.concept.${concept}`), (CONCEPT_NAMES as Record<string, string>)[concept] ?? []].flat();
    symbols = symbols.replace(new RegExp(names.join('|'), 'gi'), concept);
  }
  const marking = [symbols, `Ex ${symbols.replace(/[;|()]/g, ' ')}`].find(
    (form) => readMarking(form).protection.length > 0,
  );
  return found(marking, () => t('importing.cause.protection'));
});

const areaGroup = code<CellValues['areaGroup']>((text) => {
  const { groups } = ratingsIn(text);
  // An area that names several groups needs the most demanding.
  const gasGroup = groups.findLast((group) => !group.startsWith('III'));
  const dustGroup = groups.findLast((group) => group.startsWith('III'));
  if (groups.length === 0) return { cause: t('importing.cause.group') };
  return checked(areaInputSchema.pick({ gasGroup: true, dustGroup: true }), { gasGroup, dustGroup });
});

const areaTempClass = code<CellValues['areaTempClass']>((text) => {
  const coolest = ratingsIn(text).tempClasses.at(-1);
  return coolest ? { value: coolest } : tempClass(text);
});

const item = equipmentInputSchema.shape;

const READERS: { [Field in ImportField]: CellReader<CellValues[Field]> } = {
  site: name(siteInputSchema.shape.name, DITTO, () => t('importing.cause.ditto')),
  area: name(areaInputSchema.shape.name, DITTO, () => t('importing.cause.ditto')),
  tagNo: name(item.tagNo, SHORTENED_NUMBER, () => t('importing.cause.shortened')),
  description: words(item.description),
  marking: words(item.marking),
  certNo: words(item.certNo),
  manufacturer: words(item.manufacturer),
  model: words(item.model),
  serial: words(item.serial),
  zone,
  protection,
  areaGroup,
  areaTempClass,
  epl,
  group,
  tempClass,
  likelihood: score,
  consequence: score,
  lastDetailedAt: date,
  lastInspectionAt: date,
  installedAt: date,
  rfidUid: code((text) => {
    const forms = readUid('typed', text);
    return forms.length > 0 ? { value: forms } : { cause: t('importing.cause.uid') };
  }),
  environment: named(
    [
      ['benign', /^benign\.?$/i],
      ['moderate', /^moderate\.?$/i],
      ['harsh', /^(harsh|severe)\.?$/i],
    ],
    () => t('importing.cause.environment'),
  ),
  lastInspectionGrade: named(
    [
      ['visual', /^v(isual( inspection)?)?\.?$/i],
      ['close', /^c(lose( inspection)?)?\.?$/i],
      ['detailed', /^d(etail(ed)?( inspection)?)?\.?$/i],
    ],
    () => t('importing.cause.grade'),
  ),
  status: named(
    [
      ['active', /^(active|in service|in use|installed|operational)\.?$/i],
      ['removed', /^(removed|decommissioned|scrapped)\.?$/i],
    ],
    () => t('importing.cause.status'),
  ),
  eplInferred: named(
    [
      [true, /^(y|yes|true|1)$/i],
      [false, /^(n|no|false|0)$/i],
    ],
    () => t('importing.cause.yesOrNo'),
  ),
};

export function readCell(field: ImportField, cell: string, dateOrder?: DateOrder): CellReading {
  const text = cell.trim();
  if (text === '') return {};
  if (text === UNSAVED_FORMULA) return { cause: t('importing.cause.unsavedFormula') };
  if (SPREADSHEET_ERROR.test(text)) return { cause: t('importing.cause.spreadsheetError') };
  return READERS[field](text, dateOrder);
}
