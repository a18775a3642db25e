// An export tells of each item's last inspections. Reading every history for that would be most of its work, so the
// schedule keeps them in one column.

import { counts, GRADES, type JudgedBrief } from '@hei/shared';

const SEPARATOR = '|';

/** Each is empty where there is none. */
export interface LastVisits {
  /** In the order of `GRADES`. */
  days: string[];
  countedOn?: string;
  countedGrade?: string;
  /** Of the latest. A past pass that names no inspector has none, since only its day is known. */
  result?: string;
  inspector: string;
}

/** Takes an item's judged inspections, and keeps those of the unit that is there now. */
export function writeLastVisits(inspections: readonly JudgedBrief[]): string {
  const standing = inspections.filter(({ applies, voided }) => applies && !voided);
  const [latest, counted] = [standing.at(-1), standing.findLast(counts)];
  const result = latest?.past && !latest.inspector && latest.result === 'pass' ? undefined : latest?.result;
  const days = GRADES.map((grade) => standing.findLast((made) => made.grade === grade)?.performedOn);
  return [counted?.performedOn, counted?.grade, result, ...days, latest?.inspector].join(SEPARATOR);
}

export function readLastVisits(text: string): LastVisits {
  const [countedOn, countedGrade, result, ...rest] = text.split(SEPARATOR);
  // A name may itself hold the separator.
  const inspector = rest.splice(GRADES.length).join(SEPARATOR);
  return { days: rest, countedOn, countedGrade, result, inspector };
}
