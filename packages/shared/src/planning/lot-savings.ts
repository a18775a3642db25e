import { nextVisit } from '../rules/next-visit';
import type { Site } from '../records';
import { GRADES, type Day, type Grade } from '../types/vocabulary.types';
import { groupBy } from '../utils/collections';
import { addMonths } from '../utils/days';
import { minutesFor } from './minutes';
import type { Outlook } from './outlook';
import { forecastItems, forecastLot, type Span } from './run-forward';

const MONTHS_COMPARED = 72;

/** No member's own interval is longer, so a lot with this one changes nobody's due date. */
export const LONGEST_LOT_MONTHS = 36;

/** Over six years. */
export interface LotSaving {
  inspectionsWithoutLot: number;
  inspectionsSaved: number;
  minutesSaved: number;
}

const spanFrom = (today: Day): Span => ({ today, until: addMonths(today, MONTHS_COMPARED) });

/** Items with one outlook, before they join a lot. It is worked out once, since many lots share it. */
export interface Prospect {
  /** As it would be in a lot. */
  outlook: Outlook;
  /** The grade of each inspection that one of them takes in no lot. */
  gradesAlone: Grade[];
}

export function prospectOf(outlook: Outlook, today: Day): Prospect {
  const visits = forecastItems([{ outlook, items: [] }], spanFrom(today));
  return { outlook: { ...outlook, takesCover: true }, gradesAlone: visits.map(({ grade }) => grade) };
}

/** What a new lot of these items would save. It runs the rules forward with its samples, and compares. */
export function lotSaving(
  items: readonly { id: string; tagKey: string; prospect: Prospect }[],
  samplePercent: number,
  site: Site,
  today: Day,
): LotSaving {
  const groups = [...groupBy(items, ({ prospect }) => prospect)];
  const members = groups.map(([{ outlook }, same]) => ({ outlook, items: same }));
  const saved: Record<Grade, number> = { visual: 0, close: 0, detailed: 0 };
  const total = (weightOf: (grade: Grade) => number = () => 1): number =>
    GRADES.reduce((sum, grade) => sum + saved[grade] * weightOf(grade), 0);

  for (const [{ gradesAlone }, same] of groups) for (const grade of gradesAlone) saved[grade] += same.length;
  const inspectionsWithoutLot = total();
  for (const visit of forecastLot(members, samplePercent, spanFrom(today))) saved[visit.grade] -= visit.items.length;
  return { inspectionsWithoutLot, inspectionsSaved: total(), minutesSaved: total((grade) => minutesFor(site, grade)) };
}

/** Whether a clean sample opened today would move this member's due date. */
export function gainsFromSample({ earned, terms, takesCover, hasHighFault }: Outlook, today: Day): boolean {
  if (!takesCover || hasHighFault) return false;
  return nextVisit(earned, { ...terms, coveredOn: today }).dueOn > nextVisit(earned, terms).dueOn;
}
