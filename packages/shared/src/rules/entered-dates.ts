import { t } from '../i18n';
import type { EquipmentInput } from '../types/inputs.types';
import type { Inspection } from '../records';
import type { Day } from '../types/vocabulary.types';
import type { Problem } from '../utils/refusal';

type EnteredDates = Pick<EquipmentInput, 'enteredDetailedAt' | 'importedInspection'>;

/** Once a Detailed is recorded here, the typed date of the last one cannot change. */
export function isDetailedLocked(inspections: readonly Inspection[]): boolean {
  return inspections.some(({ grade, voided }) => grade === 'detailed' && !voided);
}

/** Checks the past inspections that were typed or imported. Pass only the fields that are being changed. */
export function enteredDateProblems(changed: EnteredDates, today: Day, isLocked: boolean): Problem[] {
  const problems: Problem[] = [];
  const days = { enteredDetailedAt: changed.enteredDetailedAt, importedInspection: changed.importedInspection?.day };
  for (const [field, day] of Object.entries(days)) {
    if (day && day > today) problems.push({ code: 'future-date', field, message: t('refusals.futureDate') });
  }
  if (isLocked && 'enteredDetailedAt' in changed) {
    problems.push({ code: 'detailed-locked', field: 'enteredDetailedAt', message: t('refusals.detailedLocked') });
  }
  return problems;
}
