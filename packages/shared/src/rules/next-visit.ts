import type { InspectionTerms } from '../records';
import type { Day, Grade } from '../types/vocabulary.types';
import { addMonths } from '../utils/days';
import { deeperGrade } from './grades';

const INTERVALS_BETWEEN_DETAILED = 3;

/** What the inspections so far have earned the unit that is installed now. */
export interface Earned {
  installedOn: Day;
  counted?: { day: Day; grade: Grade };
  detailedOn?: Day;
}

export function afterCounting(earned: Earned, day: Day, grade: Grade): Earned {
  const { installedOn, detailedOn } = earned;
  return { installedOn, counted: { day, grade }, detailedOn: grade === 'detailed' ? day : detailedOn };
}

/** A deadline that does not come from the item's own inspections. */
export type Limit = NonNullable<InspectionTerms['limits']>[number];

export interface DueReason {
  kind: Limit['kind'] | 'first-detailed' | 'detailed-deadline' | 'routine' | 'cover';
  /** The day that the due date is counted from. */
  since: Day;
  /** The grade of the inspection on that day, if there was one. */
  grade?: Grade;
}

export interface NextVisit {
  dueOn: Day;
  reason: DueReason;
  detailedBy: Day;
  /** The grade, unless the Detailed deadline is near. */
  routineGrade: Grade;
  /** The opening day of the clean sample that stands in for an inspection. */
  coveredOn: Day | undefined;
}

function gradeInTurn({ counted, detailedOn }: Earned, { movable }: InspectionTerms): Grade {
  if (!detailedOn || movable === 'opened-often') return 'detailed';
  return counted?.grade === 'close' && !movable ? 'visual' : 'close';
}

/** The one place that turns an item's standing into a date and a grade, for today's schedule and for past verdicts. */
export function nextVisit(earned: Earned, terms: InspectionTerms): NextVisit {
  const { installedOn, counted, detailedOn } = earned;
  const { intervalMonths, limits = [] } = terms;
  const recalls = limits.filter(({ kind }) => kind === 'recall');
  const detailedBy = detailedOn ? addMonths(detailedOn, INTERVALS_BETWEEN_DETAILED * intervalMonths) : installedOn;
  const coveredOn = counted && terms.coveredOn && terms.coveredOn > counted.day ? terms.coveredOn : undefined;

  // On the same day, the reason listed first is the one shown.
  const deadlines: (DueReason & { dueOn: Day })[] = [
    ...recalls,
    detailedOn
      ? { dueOn: detailedBy, kind: 'detailed-deadline', since: detailedOn, grade: 'detailed' }
      : { dueOn: detailedBy, kind: 'first-detailed', since: installedOn },
  ];
  if (counted) {
    const dueOn = addMonths(coveredOn ?? counted.day, intervalMonths);
    deadlines.push(
      coveredOn
        ? { dueOn, kind: 'cover', since: coveredOn }
        : { dueOn, kind: 'routine', since: counted.day, grade: counted.grade },
    );
  }
  deadlines.push(...limits);

  const { dueOn, kind, since, grade } = deadlines.reduce((first, next) => (next.dueOn < first.dueOn ? next : first));
  const routineGrade = limits.reduce(
    (deepest, limit) => deeperGrade(deepest, limit.grade ?? deepest),
    gradeInTurn(earned, terms),
  );
  return { dueOn, reason: { kind, since, grade }, detailedBy, routineGrade, coveredOn };
}
