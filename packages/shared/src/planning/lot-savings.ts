import { nextVisit } from '../rules/next-visit';
import type { Site } from '../records';
import type { Day } from '../types/vocabulary.types';
import { addMonths } from '../utils/days';
import { minutesFor } from './minutes';
import type { Outlook } from './outlook';
import { forecastItems, forecastLot, type Alike, type ForecastVisit } from './run-forward';

const MONTHS_COMPARED = 72;

/** No member's own interval is longer, so a lot with this one changes nobody's due date. */
export const LONGEST_LOT_MONTHS = 36;

/** Over six years. */
export interface LotSaving {
  inspectionsWithoutLot: number;
  inspectionsSaved: number;
  minutesSaved: number;
}

/** What a new lot of these members would save. It runs the rules forward with its samples, and without. */
export function lotSaving(
  members: readonly Alike<{ id: string; tagKey: string }>[],
  samplePercent: number,
  site: Site,
  today: Day,
): LotSaving {
  const span = { today, until: addMonths(today, MONTHS_COMPARED) };
  const alone = workOf(forecastItems(members, span), site);
  const sampled = workOf(forecastLot(members, samplePercent, span), site);
  return {
    inspectionsWithoutLot: alone.inspections,
    inspectionsSaved: alone.inspections - sampled.inspections,
    minutesSaved: alone.minutes - sampled.minutes,
  };
}

function workOf(visits: readonly ForecastVisit<unknown>[], site: Site): { inspections: number; minutes: number } {
  const work = { inspections: 0, minutes: 0 };
  for (const { grade, items } of visits) {
    work.inspections += items.length;
    work.minutes += items.length * minutesFor(site, grade);
  }
  return work;
}

/** Whether a clean sample opened today would move this member's due date. */
export function gainsFromSample({ earned, terms, takesCover, hasHighFault }: Outlook, today: Day): boolean {
  if (!takesCover || hasHighFault) return false;
  return nextVisit(earned, { ...terms, coveredOn: today }).dueOn > nextVisit(earned, terms).dueOn;
}
