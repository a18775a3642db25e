import type { Grade, Severity } from '../types/vocabulary.types';

export interface Check {
  id: string;
  /** The lowest grade that asks it. */
  grade: Grade;
  /** What a Fail starts as. A lower one needs a reason. */
  severity: Severity;
  /** Worded so that Pass means the statement is true. */
  text: string;
  /** The title of its fault, for a site's own check. */
  defect?: string;
  /** It is answered by itself, and takes no N/A. */
  isCore?: boolean;
  /** Set where the check takes a measured value. */
  unit?: string;
  /** Why it starts as N/A on this equipment. */
  notApplicable?: string;
  /** The special conditions that it asks about, where they are on record. */
  conditions?: string;
}

export function check(id: string, grade: Grade, severity: Severity, text: string, unit?: string): Check {
  return { id, grade, severity, text, unit };
}

export function coreCheck(id: string, grade: Grade, severity: Severity, text: string): Check {
  return { id, grade, severity, text, isCore: true };
}
