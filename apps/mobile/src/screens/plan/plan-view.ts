import { BACKLOG, type PlanFilter, type Workload } from '@hei/register';
import { addDays, addMonths, formatMonth, GRADES, t, type Day, type WorkPackInput } from '@hei/shared';

/** What the Plan's address holds. */
export interface PlanView extends PlanFilter {
  /** Left out, the chart shows hours. */
  showsCounts?: boolean;
}

export function parsePlanView({ siteId, areaId, grade, withoutLots, showsCounts }: Record<string, unknown>): PlanView {
  return {
    siteId: siteId ? String(siteId) : undefined,
    areaId: areaId ? String(areaId) : undefined,
    grade: GRADES.find((one) => one === grade),
    withoutLots: String(withoutLots) === 'true' || undefined,
    showsCounts: String(showsCounts) === 'true' || undefined,
  };
}

const WHOLE = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });
const TENTHS = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });

/** Small figures keep a decimal, so that a few minutes of work do not show as none. */
export const figureOf = (value: number): string => (value < 10 ? TENTHS : WHOLE).format(value);

export const hoursOf = ({ minutes }: Workload): string => t('plan.hours', { hours: figureOf(minutes / 60) });

export const periodName = (period: string): string => (period === BACKLOG ? t('plan.backlog') : formatMonth(period));

/** A later month's work may begin a month early, as it comes due. Inspections before that are other visits. */
export function packForPeriod(period: string, today: Day): Partial<WorkPackInput> {
  const start = `${period === BACKLOG ? today.slice(0, 7) : period}-01`;
  const early = addMonths(start, -1);
  return {
    name: periodName(period),
    finishBy: addDays(addMonths(start, 1), -1),
    countsFrom: early > today ? early : undefined,
  };
}
