import { t } from '@hei/shared';
import type { z } from 'zod';
import type { DateOrder } from './read-dates';

/** Has neither a value nor a cause when the cell is blank, or waits for an answer. */
export interface CellReading<Value = unknown> {
  value?: Value;
  /** Why it cannot be read. */
  cause?: string;
  /** What the person should know of how it was read. */
  note?: string;
  /** It is a word or code of the file's own, so the person is asked what it means. Any value is only assumed. */
  isOwnWord?: boolean;
  /** Its value may not be assumed. */
  needsAnswer?: boolean;
  /** The text says more than the value, so it is kept too. */
  saysMore?: boolean;
}

export type CellReader<Value> = (text: string, dateOrder?: DateOrder) => CellReading<Value>;

/** Stands in a workbook's cell whose formula was saved without its result. */
export const UNSAVED_FORMULA = '#FORMULA!';
const SPREADSHEET_ERROR =
  /^#(N\/A|NV|REF!|BEZUG!|VALUE!|VALEUR!|WERT!|NAME\?|NOM\?|DIV\/0!|NUM!|NULL!|SPILL!|FORMULA!|#{3,})$/;
const PLACEHOLDER =
  /^([-–—?./]+|n\/?a|n\.a\.?|n\/k|none|null|nil|never|unknown|not (known|recorded|inspected)|t\.?b\.?[acd]\.?|n\.?v\.?t\.?|k\.a\.|s\/o|jamais|nie|nooit|aldri|inconnu|unbekannt|onbekend|ukjent)$/i;
const LONGEST_CODE = 400;

export const isErrorCell = (text: string): boolean => text.startsWith('#') && SPREADSHEET_ERROR.test(text);
export const errorCause = (text: string): string =>
  t(text === UNSAVED_FORMULA ? 'importing.cause.unsavedFormula' : 'importing.cause.spreadsheetError');
export const isPlaceholder = (cell: string): boolean => PLACEHOLDER.test(cell.trim());
export const tidyCode = (text: string): string => text.slice(0, LONGEST_CODE).normalize('NFKC').trim();
export const asNumber = (text = ''): number => (text ? Number(text.replace(',', '.').replace(/^'?[−–-] ?/, '-')) : NaN);

export function checked<Value>(schema: z.ZodType<Value>, input: unknown): CellReading<NonNullable<Value>> {
  const { data, error } = schema.safeParse(input);
  return error ? { cause: error.issues[0]?.message } : { value: data ?? undefined };
}

export function found<Value>(value: Value | undefined, cause: () => string): CellReading<Value> {
  return value === undefined ? { cause: cause() } : { value };
}

/** A cell that holds a code, a number or a date, where "n/a" and its like mean blank. */
export function code<Value>(read: CellReader<Value>): CellReader<Value> {
  return (text, dateOrder) => (isPlaceholder(text) ? {} : read(tidyCode(text), dateOrder));
}
