import { addDays, daySchema, type Day } from '@hei/shared';

export type DateOrder = 'day-first' | 'month-first';

/** The day that a text stands for under each order. Both are the same unless it is all numbers with the year last. */
type DateReadings = Record<DateOrder, Day | undefined>;

// English, then the German, French, Spanish, Dutch and Norwegian names that begin differently.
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
  /^d[eéi][czs]/,
];
const LONGEST_DATE = 60;
const TIME = /(t|,? +)\d{1,2}:\d{2}.*$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL = /(\d)(st|nd|rd|th|er)\b/;
/** A spreadsheet's count of days, from 1954 to 2064. */
const SERIAL = /^([2-5]\d{4})([.,]\d+)?$/;
const SERIAL_ZERO = '1899-12-30';
const CENTURY_PIVOT = 50;
const DATES_THAT_SETTLE_THE_ORDER = 3;

const monthNamed = (word = ''): number => MONTHS.findIndex((name) => name.test(word)) + 1;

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
    const month = monthNamed(words[0]);
    return plain(first.length === 4 ? toDay(first, month, second) : toDay(second, month, first));
  }
  if (words.length > 0 || numbers.length !== 3) return plain(undefined);
  if (first.length === 4) return plain(toDay(first, second, third));
  return { 'day-first': toDay(third, second, first), 'month-first': toDay(third, first, second) };
}

/** Undefined where the text is no date in that order, or could be either of two days and no order is given. */
export function dayIn(text: string, order: DateOrder | undefined): Day | undefined {
  const readings = readDate(text);
  if (order) return readings[order];
  const { 'day-first': dayFirst, 'month-first': monthFirst } = readings;
  return dayFirst && monthFirst && dayFirst !== monthFirst ? undefined : (dayFirst ?? monthFirst);
}

/** A date that nobody would take for a number, a code or a version such as 1.2.10. */
export function isWrittenDate(text: string): boolean {
  return !/^\d+([.,]\d+)?$|^\d\.\d+\.\d\d?$/.test(text) && Object.values(readDate(text)).some(Boolean);
}

/** For "March 2024", "Mar-24", "03/2024", "Q1 2024" or "2024". The first day is the one that makes an item due soonest. */
export function firstDayOfPeriod(cell: string): Day | undefined {
  const [, quarter, ofYear] = /^q([1-4])\W*(\d{4})$/i.exec(cell) ?? [];
  if (quarter) return toDay(ofYear, Number(quarter) * 3 - 2, '1');
  const [, before, year, after] =
    /^(?:(\p{L}+|\d\d?)[-/. ]+)?((?:19|20)\d\d|(?<=\p{L}-)\d\d)(?:[-/](\d\d))?$/u.exec(cell.toLowerCase()) ?? [];
  if (!year || (before && after)) return undefined;
  const month = before ?? after ?? '1';
  return toDay(year, /\d/.test(month) ? month : monthNamed(month), '1');
}

/** Dates such as 21/01/2025 settle the order for the file, when there are enough of them and none is against. */
export function surveyDates(cells: Iterable<string>): { order: DateOrder | undefined; ambiguous: string | undefined } {
  const shown = new Set<DateOrder>();
  const telling = new Set<Day | undefined>();
  let ambiguous: string | undefined;
  for (const cell of cells) {
    const { 'day-first': dayFirst, 'month-first': monthFirst } = readDate(cell);
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) {
      ambiguous ??= cell;
    } else {
      shown.add(dayFirst ? 'day-first' : 'month-first');
      telling.add(dayFirst ?? monthFirst);
    }
  }
  return {
    order: shown.size === 1 && telling.size >= DATES_THAT_SETTLE_THE_ORDER ? [...shown][0] : undefined,
    ambiguous,
  };
}
