import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { Day, Instant } from '../types/vocabulary.types';
import { remembered } from './remembered';

dayjs.extend(utc);

const DAY_FORMAT = 'YYYY-MM-DD';

// A register of any size holds few distinct days, and dayjs costs more than the rest of a schedule together.
function sumsOf(add: (date: Date, amount: number) => number): (amount: number) => (day: Day) => Day {
  return remembered((amount) => remembered((day) => dayjs.utc(add(new Date(day), amount)).format(DAY_FORMAT)));
}
const plusDays = sumsOf((date, days) => date.setUTCDate(date.getUTCDate() + Math.round(days)));
// dayjs's own `add` copies the date four times, which an import would pay for each day in its file.
const plusMonths = sumsOf((date, months) => {
  const month = date.getUTCMonth() + months;
  const lastOfMonth = new Date(date).setUTCMonth(month + 1, 0);
  return Math.min(date.setUTCMonth(month), lastOfMonth);
});

export function addDays(day: Day, days: number): Day {
  return plusDays(days)(day);
}

/** Clamps at the month's end. */
export function addMonths(day: Day, months: number): Day {
  return plusMonths(months)(day);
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
