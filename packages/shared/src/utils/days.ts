import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { Day, Instant } from '../types/vocabulary.types';
import { remembered } from './remembered';

dayjs.extend(utc);

const DAY_FORMAT = 'YYYY-MM-DD';

// A register of any size holds few distinct days, and dayjs costs more than the rest of a schedule together.
function sumsOf(unit: 'day' | 'month'): (amount: number) => (day: Day) => Day {
  return remembered((amount) => remembered((day) => dayjs.utc(day).add(amount, unit).format(DAY_FORMAT)));
}
const plusDays = sumsOf('day');
const plusMonths = sumsOf('month');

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
