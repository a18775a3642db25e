import type { Site } from '../records';
import type { Grade } from '../types/vocabulary.types';

/** Our own estimates, for a site that has not timed its crew. */
export const DEFAULT_MINUTES: Record<Grade, number> = { visual: 5, close: 15, detailed: 45 };

/** How long one inspection of this grade takes. */
export function minutesFor(site: Site | undefined, grade: Grade): number {
  return site?.[`${grade}Minutes`] ?? DEFAULT_MINUTES[grade];
}
