import {
  areaInputSchema,
  cleanName,
  daySchema,
  EQUIPMENT_FIELD,
  instantSchema,
  MAX_NOTE_LENGTH,
  personText,
  readUid,
  siteInputSchema,
  t,
  type Field,
  type Severity,
} from '@hei/shared';
import type { z } from 'zod';
import { unguard } from '../export/csv';
import {
  asNumber,
  checked,
  code,
  errorCause,
  found,
  isErrorCell,
  isPlaceholder,
  type CellReader,
  type CellReading,
} from './cell-reading';
import { isEquipmentField, isInspectionDate } from './import-fields';
import type { CellValues, ImportField, ListedDefect, OtherCells } from './import.types';
import { plainWords } from './plain-words';
import { dayIn, firstDayOfPeriod, isWrittenDate, readDate, type DateOrder } from './read-dates';
import { RATING_READERS } from './read-ratings';
import * as vocabulary from './vocabulary';

/** Parts the cells of a field that has a list of columns, such as "Defect 1" and "Defect 2". */
export const NEXT_CELL = '\u001e';
const SHORTENED_NUMBER = /^\d[.,]\d+E\+\d+$/;
/** What databases and spreadsheets write for a date that is not set. */
const NO_DATE = /^[0./-]+$|^(\d\d?\W\d\d?\W)?(1899|1900|9999)\b/;
/** How an export starts each open fault, as in "[high, 2026-12-01] Lens cracked". */
const DEFECT_LABEL = /\[(low|medium|high), (\d{4}-\d\d-\d\d)\] /;

export function defectText({ description, severity, day }: Required<ListedDefect>): string {
  return `[${severity}, ${day}] ${description}`;
}

const words =
  <Value>(schema: z.ZodType<Value>): CellReader<NonNullable<Value>> =>
  (text) =>
    checked(schema, unguard(text));

/** Without a cause, a word that is not known refuses nothing. */
const named = <Value>(names: vocabulary.Vocabulary<Value | undefined>, cause?: () => string): CellReader<Value> =>
  code((text) => {
    const plain = plainWords(text) || text;
    const known = names.find(([, pattern]) => pattern.test(plain));
    if (!known) return { cause: cause?.(), isOwnWord: true };
    const [value, , certainty] = known;
    return { value, isOwnWord: certainty !== undefined, needsAnswer: certainty === 'asked' };
  });

const score = code((text) => {
  // One number, alone or beside its name, as in "4 - Likely" and "Likely (4)".
  const labelled = /^(\d)[\s:=(–-]+\p{L}\D*$|^[\p{L} ]+\((\d)\)$/u.exec(text);
  const reading = checked(EQUIPMENT_FIELD.likelihood.schema, asNumber(labelled?.[1] ?? labelled?.[2] ?? text));
  return { ...reading, isOwnWord: !/\d/.test(text) } as CellReading<number>;
});

const date = code<string>((text, order) => {
  if (NO_DATE.test(text)) return {};
  if (Object.values(readDate(text)).some(Boolean)) {
    const value = dayIn(text, order);
    return order ? found(value, () => t(`importing.cause.${order}`)) : { value };
  }
  const value = firstDayOfPeriod(text);
  return value ? { value, note: t('importing.note.noDay') } : { cause: t('importing.cause.date') };
});

const oneOfDates =
  (which: 'earliest' | 'latest'): CellReader<string> =>
  (text, order) => {
    const readings = text.split(NEXT_CELL).map((cell) => date(cell, order));
    const days = readings.flatMap((reading) => reading.value ?? []).sort();
    const value = days.at(which === 'earliest' ? 0 : -1);
    return { ...readings.find(({ cause, note }) => cause ?? note), value, saysMore: days.length > 1 };
  };

const tagNo: CellReader<string> = (text) => {
  if (SHORTENED_NUMBER.test(text)) return { cause: t('importing.cause.shortened') };
  const tag = cleanName(unguard(text));
  return tag ? (checked(EQUIPMENT_FIELD.tagNo.schema, tag) as CellReading<string>) : {};
};

const grade = named(vocabulary.GRADE_NAMES, () => t('importing.cause.grade'));
const resultWord = named(vocabulary.RESULT_NAMES, () => t('importing.cause.result'));
// In any other column, "not inspected" is a blank.
const result: typeof resultWord = (text) => (/^not inspected$/i.test(text) ? { value: 'not-done' } : resultWord(text));
export const readYesOrNo = named(vocabulary.YES_OR_NO, () => t('importing.cause.yesOrNo'));
const serviceStatus = named(vocabulary.STATUS_NAMES, () => t('importing.cause.status'));
const defectStatus = named(vocabulary.DEFECT_STATUS_NAMES);

function defectsIn(cell: string): ListedDefect[] {
  const [unlabelled = '', ...labelled] = unguard(cell)
    .split(DEFECT_LABEL)
    .map((part) => part.trim());
  const isNone = !unlabelled || isPlaceholder(unlabelled) || vocabulary.NO_DEFECT.test(plainWords(unlabelled));
  const description = /^(\d+|y|yes|x)$/i.test(unlabelled)
    ? t('importing.unnamedDefects', { text: unlabelled })
    : unlabelled;
  const defects: ListedDefect[] = isNone || result(unlabelled).value === 'pass' ? [] : [{ description }];
  for (let at = 0; at < labelled.length; at += 3) {
    const [severity, day, text = ''] = labelled.slice(at, at + 3);
    defects.push({ description: text, severity: severity as Severity, day: daySchema.safeParse(day).data });
  }
  return defects;
}

/** Reads a field by its description alone. */
function readByKind({ kind, schema, options = [], unit }: Field, text: string, order?: DateOrder): CellReading {
  if (kind === 'text') return checked(schema, unguard(text));
  if (kind === 'date') return date(text, order);
  if (isPlaceholder(text)) return {};
  if (kind === 'number') return checked(schema, asNumber((unit ? text.replace(unit, '') : text).trim()));
  const plain = plainWords(text);
  const chosen = options.find(({ value, label }) => plainWords(String(value)) === plain || plainWords(label) === plain);
  return found(chosen?.value, () =>
    t('importing.cause.choice', { options: options.map(({ label }) => label).join(', ') }),
  );
}

type Readers<Fields extends ImportField> = { [Name in Fields]: CellReader<CellValues[Name]> };

const READERS: Readers<keyof OtherCells> & Partial<Readers<ImportField>> = {
  ...RATING_READERS,
  site: words(siteInputSchema.shape.name),
  area: words(areaInputSchema.shape.name),
  environment: named(vocabulary.ENVIRONMENT_NAMES, () => t('importing.cause.environment')),
  areaAmbientMin: (text) => readByKind(EQUIPMENT_FIELD.ambientMin, text) as CellReading<number>,
  areaAmbientMax: (text) => readByKind(EQUIPMENT_FIELD.ambientMax, text) as CellReading<number>,
  tagNo,
  likelihood: score,
  consequence: score,
  eplInferred: readYesOrNo,
  movable: named(vocabulary.MOVABLE_NAMES, () => t('importing.cause.movable')),
  // An item that passed or failed is in service.
  status: (text) => (result(text).value ? { value: 'active' } : serviceStatus(text)),
  type: (text) => {
    const exact = readByKind(EQUIPMENT_FIELD.type, text) as CellReading<CellValues['type']>;
    return exact.cause ? { value: named(vocabulary.TYPE_NAMES)(text).value ?? 'other', saysMore: true } : exact;
  },
  rfidUid: code((text) => {
    const forms = readUid('typed', text);
    return forms.length > 0 ? { value: forms } : { cause: t('importing.cause.uid') };
  }),
  lastVisualAt: oneOfDates('latest'),
  lastCloseAt: oneOfDates('latest'),
  lastDetailedAt: oneOfDates('latest'),
  lastInspectionAt: oneOfDates('latest'),
  nextDueAt: oneOfDates('earliest'),
  lastInspectionGrade: grade,
  nextGrade: grade,
  result,
  visualResult: result,
  closeResult: result,
  detailedResult: result,
  inspector: words(personText),
  visualInspector: words(personText),
  closeInspector: words(personText),
  detailedInspector: words(personText),
  defects: (text) => {
    const defects = text.split(NEXT_CELL).flatMap(defectsIn);
    if (defects.some(({ description }) => description.length > MAX_NOTE_LENGTH))
      return { cause: t('validation.tooLong', { max: MAX_NOTE_LENGTH }) };
    return defects.length > 0 ? { value: defects } : {};
  },
  severity: named(vocabulary.SEVERITY_NAMES),
  defectStatus: (text) => (isWrittenDate(text) ? { value: 'closed', saysMore: true } : defectStatus(text)),
  lastEditedAt: (text) => ({ value: instantSchema.safeParse(text).data }),
};

export function isDateField(field: ImportField): boolean {
  if (isEquipmentField(field)) return EQUIPMENT_FIELD[field].kind === 'date';
  return field === 'nextDueAt' || isInspectionDate(field);
}

export function readCell(field: ImportField, cell: string, dateOrder?: DateOrder): CellReading {
  const text = cell.trim();
  if (text === '') return {};
  if (isErrorCell(text)) return { cause: errorCause(text) };
  return (
    READERS[field]?.(text, dateOrder) ??
    readByKind(EQUIPMENT_FIELD[field as keyof typeof EQUIPMENT_FIELD], text, dateOrder)
  );
}
