import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { Day, Instant } from '../types/vocabulary.types';

dayjs.extend(utc);

const DAY_FORMAT = 'YYYY-MM-DD';
const MAX_REMEMBERED_SUMS = 20_000;

// A register of any size holds few distinct days, and dayjs costs more than the rest of a schedule together.
const remembered = { day: new Map<number, Map<Day, Day>>(), month: new Map<number, Map<Day, Day>>() };

function add(day: Day, amount: number, unit: 'day' | 'month'): Day {
  let sums = remembered[unit].get(amount);
  if (!sums) remembered[unit].set(amount, (sums = new Map()));
  let sum = sums.get(day);
  if (sum === undefined) {
    if (sums.size >= MAX_REMEMBERED_SUMS) sums.clear();
    sum = dayjs.utc(day).add(amount, unit).format(DAY_FORMAT);
    sums.set(day, sum);
  }
  return sum;
}

export function addDays(day: Day, days: number): Day {
  return add(day, days, 'day');
}

/** Clamps at the month's end. */
export function addMonths(day: Day, months: number): Day {
  return add(day, months, 'month');
}

/** Counted in UTC, which has no clock changes. */
export function daysBetween(from: Day, to: Day): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** The day in the device's own time zone. */
export function localDay(time: Date | number | Instant): Day {
  return dayjs(time).format(DAY_FORMAT);
}

export function formatDay(day: Day): string {
  return dayjs.utc(day).format('D MMM YYYY');
}

/** Takes a month such as `2027-03`, and gives "March 2027", or briefly "Mar". */
export function formatMonth(month: string, length: 'full' | 'brief' = 'full'): string {
  return dayjs.utc(`${month}-01`).format(length === 'full' ? 'MMMM YYYY' : 'MMM');
}

export function formatInstant(instant: Instant): string {
  return dayjs(instant).format('D MMM YYYY, HH:mm');
}
