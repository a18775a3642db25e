import { t } from '../i18n';
import type { Day, Grade } from '../types/vocabulary.types';
import { addDays, formatDay } from '../utils/days';
import type { Schedule } from './schedule';

const DUE_SOON_DAYS = 30;
/** A Detailed deadline this close to a visit makes that visit Detailed: one trip, not two. */
const DETAILED_MERGE_DAYS = 90;

export const DUE_STATUSES = ['overdue', 'due-soon', 'later'] as const;
export type DueStatus = (typeof DUE_STATUSES)[number];

export interface Due {
  nextDueAt: Day;
  nextGrade: Grade;
  status: DueStatus;
}

/** The last day that counts as "due in 30 days". */
export function dueSoonHorizon(today: Day): Day {
  return addDays(today, DUE_SOON_DAYS);
}

/** A visit is Detailed if the Detailed deadline is on or before this day. */
export function detailedHorizon(visitDay: Day): Day {
  return addDays(visitDay, DETAILED_MERGE_DAYS);
}

export function dueStatusOf(nextDueAt: Day, today: Day): DueStatus {
  return nextDueAt < today ? 'overdue' : nextDueAt <= dueSoonHorizon(today) ? 'due-soon' : 'later';
}

export function dueAsOf(
  schedule: Pick<Schedule, 'dueOn' | 'detailedBy' | 'routineGrade' | 'hasHighFault'>,
  today: Day,
): Due {
  const nextDueAt = schedule.hasHighFault && schedule.dueOn > today ? today : schedule.dueOn;
  const visitDay = nextDueAt > today ? nextDueAt : today;
  return {
    nextDueAt,
    nextGrade: schedule.detailedBy <= detailedHorizon(visitDay) ? 'detailed' : schedule.routineGrade,
    status: dueStatusOf(nextDueAt, today),
  };
}

/** Such as "Close, due 6 Jan 2029: 24 months after the Detailed of 6 Jan 2027." */
export function explainDue(schedule: Schedule, today: Day): string {
  const { nextDueAt, nextGrade } = dueAsOf(schedule, today);
  const { since, grade = 'detailed' } = schedule.reason;
  const kind = nextDueAt < schedule.dueOn ? 'high-fault' : schedule.reason.kind;
  const sentence = t('schedule.due', {
    grade: t(`terms.grade.${nextGrade}`),
    day: formatDay(nextDueAt),
    reason: t(`schedule.reason.${kind}`, {
      since: formatDay(since),
      grade: t(`terms.grade.${grade}`),
      interval: t('terms.months', { count: schedule.intervalMonths }),
    }),
  });
  const deepened = nextGrade !== schedule.routineGrade && kind !== 'detailed-deadline';
  return deepened ? `${sentence} ${t('schedule.deepened', { day: formatDay(schedule.detailedBy) })}` : sentence;
}
