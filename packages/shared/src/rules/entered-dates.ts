import { t } from '../i18n';
import type { Equipment, Inspection } from '../records';
import type { EquipmentInput } from '../types/inputs.types';
import type { Day, Grade } from '../types/vocabulary.types';
import { addMonths } from '../utils/days';
import type { Problem } from '../utils/refusal';
import { dayNotAfter, trueDay } from './moments';

const MAX_MONTHS_TO_INSTALLATION = 12;
const BEFORE_ANY_ACTION = '0000-01-01T00:00:00.000Z';

/** The fields of an item that each stand for a past inspection. */
const INSPECTION_FIELDS = ['enteredDetailedAt', 'importedInspection'] as const;
type InspectionField = (typeof INSPECTION_FIELDS)[number];
type EnteredDates = Pick<EquipmentInput, InspectionField | 'installedAt'>;

function asInspection(equipment: Equipment, field: InspectionField, day: Day, grade: Grade): Inspection {
  const { id, version, createdAt, createdBy, updatedAt, updatedBy } = equipment;
  return {
    id: `${id}:${field}`,
    version,
    createdAt,
    createdBy,
    updatedAt,
    updatedBy,
    deleted: false,
    equipmentId: id,
    grade,
    dueGrade: grade,
    inspector: '',
    performedAt: middayOf(day),
    performedOn: day,
    orderAt: BEFORE_ANY_ACTION,
    result: 'pass',
    fromScan: false,
    answers: [],
    remarks: [],
    past: { source: field === 'enteredDetailedAt' ? 'typed' : 'import', arrival: 'with-item' },
  };
}

/** Stands for the time of a past inspection, of which only the day is known. */
export function middayOf(day: Day): string {
  return `${day}T12:00:00.000Z`;
}

/** The dates kept on the item itself, as past inspections. They always count. */
export function enteredInspections(equipment: Equipment): Inspection[] {
  const { enteredDetailedAt, importedInspection: imported } = equipment;
  const found = enteredDetailedAt ? [asInspection(equipment, 'enteredDetailedAt', enteredDetailedAt, 'detailed')] : [];
  // An imported Detailed was stored in both fields, so an earlier or blank Last Detailed is a correction of it.
  if (imported && (imported.grade !== 'detailed' || imported.day < (enteredDetailedAt ?? ''))) {
    found.push(asInspection(equipment, 'importedInspection', imported.day, imported.grade));
  }
  return found;
}

/** The fields that change the typed Last Detailed. Its imported copy goes, or it would read as a second inspection. */
export function withLastDetailed(equipment: Equipment, day: Day | undefined): Partial<EnteredDates> {
  const { enteredDetailedAt = '', importedInspection: imported } = equipment;
  const isCopy = imported?.grade === 'detailed' && imported.day >= enteredDetailedAt;
  return { enteredDetailedAt: day, ...(isCopy && { importedInspection: undefined }) };
}

/** The item and field behind the id of one of `enteredInspections`. */
export function enteredInspectionSource(id: string): { equipmentId: string; field: InspectionField } | undefined {
  const field = INSPECTION_FIELDS.find((name) => id.endsWith(`:${name}`));
  return field && { equipmentId: id.slice(0, -field.length - 1), field };
}

/** Once the installed unit has had a Detailed in the app, the typed date of the last one cannot change. */
export function isDetailedLocked(inspections: readonly (Inspection & { applies?: boolean })[]): boolean {
  return inspections.some(
    ({ grade, voided, past, applies = true }) => grade === 'detailed' && !voided && !past && applies,
  );
}

/** A date that was over 12 months ahead when it was stored is read as the day of entry. */
export function installationDay(equipment: Equipment): Day {
  const { installedAt, createdOn, updatedAt } = equipment;
  if (installedAt) {
    const allowedFrom = addMonths(installedAt, -MAX_MONTHS_TO_INSTALLATION);
    if (dayNotAfter(allowedFrom, updatedAt) === allowedFrom) return installedAt;
  }
  return trueDay(createdOn, equipment);
}

export function futureDayProblems(field: string, day: Day | undefined, today: Day): Problem[] {
  return day && day > today ? [{ code: 'implausible-date', field, message: t('refusals.futureDate') }] : [];
}

/** Checks the dates that were typed or imported. Pass only the fields that are being changed. */
export function enteredDateProblems(changed: EnteredDates, today: Day, isLocked: boolean): Problem[] {
  const problems = [
    ...futureDayProblems('enteredDetailedAt', changed.enteredDetailedAt, today),
    ...futureDayProblems('importedInspection', changed.importedInspection?.day, today),
  ];
  if (changed.installedAt && changed.installedAt > addMonths(today, MAX_MONTHS_TO_INSTALLATION)) {
    problems.push({ code: 'implausible-date', field: 'installedAt', message: t('schedule.farInstallation') });
  }
  if (isLocked && 'enteredDetailedAt' in changed) {
    problems.push({ code: 'detailed-locked', field: 'enteredDetailedAt', message: t('refusals.detailedLocked') });
  }
  return problems;
}
