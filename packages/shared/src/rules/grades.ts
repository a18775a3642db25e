import { worstSeverity } from '../faults/track-fault';
import type { Inspection } from '../records';
import { GRADES, type Grade, type Severity } from '../types/vocabulary.types';

export function isAtLeast(grade: Grade, required: Grade): boolean {
  return GRADES.indexOf(grade) >= GRADES.indexOf(required);
}

export function deeperGrade(a: Grade, b: Grade): Grade {
  return isAtLeast(a, b) ? a : b;
}

/** Only a counting inspection postpones anything, pass or fail. Ask it of a `JudgedInspection`, not of a stored record. */
export function counts(inspection: Pick<Inspection, 'grade' | 'dueGrade' | 'voided'>): boolean {
  return !inspection.voided && isAtLeast(inspection.grade, inspection.dueGrade);
}

export function worstSeverityOf(defects: readonly { severity: Severity }[]): Severity | undefined {
  return worstSeverity(defects.map(({ severity }) => severity));
}
