import { t } from '../i18n';
import type { Day } from '../types/vocabulary.types';
import { addMonths } from '../utils/days';
import type { Problem } from '../utils/refusal';

/** Longer than any item goes between Detailed inspections. */
const MAX_YEARS_AHEAD = 10;

export interface Shutdown {
  from: Day;
  to: Day;
  /** The first day of the one after it. */
  next: Day;
}

/** Judges the dates that have been given so far. */
export function shutdownProblems({ from, to, next }: Partial<Shutdown>, today: Day): Problem[] {
  const problem = (field: keyof Shutdown, message: string): Problem[] => [{ code: 'invalid', field, message }];
  if (to && (to < today || to < (from ?? to))) return problem('to', t('plan.shutdown.endsEarly'));
  if (next && next <= (to ?? today)) return problem('next', t('plan.shutdown.nextEarly'));
  if (next && next > addMonths(today, MAX_YEARS_AHEAD * 12))
    return problem('next', t('plan.shutdown.tooFar', { years: MAX_YEARS_AHEAD }));
  return [];
}
