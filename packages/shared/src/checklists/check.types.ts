import type { Grade, Severity } from '../types/vocabulary.types';

export interface Check {
  id: string;
  /** The lowest grade that asks it. */
  grade: Grade;
  /** What a Fail starts as. The inspector can change it. */
  severity: Severity;
  /** Worded so that Pass means the statement is true. */
  text: string;
}

export function check(id: string, grade: Grade, severity: Severity, text: string): Check {
  return { id, grade, severity, text };
}
