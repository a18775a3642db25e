import { CONCEPTS, ENVIRONMENTS, EPLS, formatDay, GRADES, t, ZONES } from '@hei/shared';
import { IMPORT_FIELDS } from './headings';
import type { Answers, ImportField, Question, Reading, RowValues } from './import.types';
import { readCell } from './read-cells';
import { readDate } from './read-dates';

const options = <Value>(values: readonly Value[], labelOf: (value: Value) => string = String): Question['options'] =>
  values.map((value) => ({ value: String(value), label: labelOf(value) }));

function optionsFor(field: ImportField): Question['options'] {
  switch (field) {
    case 'site':
    case 'area':
      return undefined;
    case 'zone':
      return options(ZONES, (zone) => t('terms.zone', { zone }));
    case 'environment':
      return options(ENVIRONMENTS, (environment) => t(`terms.environment.${environment}`));
    case 'protection':
      return options(CONCEPTS, (concept) => `Ex ${concept}: ${t(`terms.concept.${concept}`)}`);
    case 'epl':
      return options(EPLS);
    case 'likelihood':
    case 'consequence':
      return options([1, 2, 3, 4, 5]);
    case 'lastInspectionGrade':
      return options(GRADES, (grade) => t(`terms.grade.${grade}`));
    default:
      return [];
  }
}

export function missingColumnQuestion(field: ImportField, standIns: RowValues): Question {
  const title = t(`importing.field.${field}`);
  const message = t('importing.ask.missing', { field: title });
  return { id: field, title, message, options: optionsFor(field), isAnswered: field in standIns };
}

/** The values that were given in place of missing columns. */
export function standInValues({ answers, layout }: Reading): RowValues {
  const missing = IMPORT_FIELDS.filter((field) => !layout.columns.includes(field));
  const values = missing.map((field) => [field, readCell(field, answers[field] ?? '').value]);
  return Object.fromEntries(values.filter(([, value]) => value !== undefined)) as RowValues;
}

export function dateOrderQuestion(example: string, answers: Answers): Question {
  const readings = readDate(example);
  return {
    id: 'dateOrder',
    title: t('importing.topic.dateOrder'),
    message: t('importing.ask.dateOrder', { example }),
    options: options(['day-first', 'month-first'] as const, (order) =>
      t(`importing.ask.${order}`, { day: formatDay(readings[order] ?? '') }),
    ),
    isAnswered: answers.dateOrder !== undefined,
  };
}

export function uidOrderQuestion(row: number, [asWritten = '', reversed = '']: string[], answers: Answers): Question {
  return {
    id: 'uidOrder',
    title: t('importing.topic.uidOrder'),
    message: t('importing.ask.uidOrder', { row }),
    options: [
      { value: 'as-written', label: t('importing.ask.as-written', { uid: asWritten }) },
      { value: 'reversed', label: t('importing.ask.reversed', { uid: reversed }) },
    ],
    isAnswered: answers.uidOrder !== undefined,
  };
}
