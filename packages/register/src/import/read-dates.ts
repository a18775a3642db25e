import { addDays, daySchema, type Day } from '@hei/shared';

export type DateOrder = 'day-first' | 'month-first';

/** The day that a text stands for under each order. Both are the same unless it is all numbers with the year last. */
type DateReadings = Record<DateOrder, Day | undefined>;

// English, then the German, French, Spanish and Dutch names that begin differently.
const MONTHS = [
  /^(jan|jän|ene)/,
  /^f[eé][bv]/,
  /^(mar|mär|mrz|mrt|maa)/,
  /^a[pvb]r/,
  /^m(ay|ai|ei)/,
  /^jui?n/,
  /^jui?l/,
  /^a(ug|oû|ou|go)/,
  /^sep/,
  /^o[ck]t/,
  /^nov/,
  /^d[eéi][cz]/,
];
const LONGEST_DATE = 60;
const TIME = /(t|,? +)\d{1,2}:\d{2}.*$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL = /(\d)(st|nd|rd|th)\b/;
/** A spreadsheet's count of days, from 1954 to 2064. */
const SERIAL = /^([2-5]\d{4})([.,]\d+)?$/;
const SERIAL_ZERO = '1899-12-30';
const CENTURY_PIVOT = 50;

function toDay(year = '', month: string | number = '', day = ''): Day | undefined {
  const century = year.length !== 2 ? '' : Number(year) < CENTURY_PIVOT ? '20' : '19';
  const text = `${century}${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return daySchema.safeParse(text).data;
}

const plain = (day: Day | undefined): DateReadings => ({ 'day-first': day, 'month-first': day });

export function readDate(cell: string): DateReadings {
  if (cell.length > LONGEST_DATE) return plain(undefined);
  const text = cell.toLowerCase().replace(TIME, '').replace(WEEKDAY, '').replace(ORDINAL, '$1');
  const serial = SERIAL.exec(text);
  if (serial) return plain(addDays(SERIAL_ZERO, Number(serial[1])));

  const numbers = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const words = text.match(/[a-zäéû]+/g) ?? [];
  const [first = '', second, third] = numbers;
  if (words.length === 1 && numbers.length === 2) {
    const month = MONTHS.findIndex((name) => name.test(words[0] ?? '')) + 1;
    return plain(first.length === 4 ? toDay(first, month, second) : toDay(second, month, first));
  }
  if (words.length > 0 || numbers.length !== 3) return plain(undefined);
  if (first.length === 4) return plain(toDay(first, second, third));
  return { 'day-first': toDay(third, second, first), 'month-first': toDay(third, first, second) };
}

/** A date such as 21/01/2025 settles the order for the file, unless another contradicts it. */
export function surveyDates(cells: Iterable<string>): { order: DateOrder | undefined; ambiguous: string | undefined } {
  const shown = new Set<DateOrder>();
  let ambiguous: string | undefined;
  for (const cell of cells) {
    const { 'day-first': dayFirst, 'month-first': monthFirst } = readDate(cell);
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) ambiguous ??= cell;
    else shown.add(dayFirst ? 'day-first' : 'month-first');
  }
  return { order: shown.size === 1 ? [...shown][0] : undefined, ambiguous };
}
