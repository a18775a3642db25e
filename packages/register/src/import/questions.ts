import { CONCEPTS, ENVIRONMENTS, EQUIPMENT_FIELD, formatDay, GRADES, SEVERITIES, t, ZONES } from '@hei/shared';
import { importFieldLabel, isEquipmentField } from './import-fields';
import type { Answers, ImportField, Option, Question } from './import.types';
import { plainWords } from './plain-words';
import { readDate } from './read-dates';

export const optionsOf = <Value>(values: readonly Value[], labelOf: (value: Value) => string = String): Option[] =>
  values.map((value) => ({ value: String(value), label: labelOf(value) }));

/** Each value is a text that the field's cell could hold. */
export function optionsFor(field: ImportField): Option[] | undefined {
  switch (field) {
    case 'site':
    case 'area':
      return undefined;
    case 'zone':
      return optionsOf(ZONES, (zone) => t('terms.zone', { zone }));
    case 'environment':
      return optionsOf(ENVIRONMENTS, (environment) => t(`terms.environment.${environment}`));
    case 'protection':
      return [
        ...optionsOf(CONCEPTS, (concept) => `Ex ${concept}: ${t(`terms.concept.${concept}`)}`),
        { value: 'unknown', label: t('importing.ask.unknownProtection') },
      ];
    case 'likelihood':
    case 'consequence':
      return optionsOf([1, 2, 3, 4, 5]);
    case 'lastInspectionGrade':
    case 'nextGrade':
      return optionsOf(GRADES, (grade) => t(`terms.grade.${grade}`));
    case 'severity':
      return optionsOf(SEVERITIES, (severity) => t(`terms.severity.${severity}`));
    case 'result':
    case 'visualResult':
    case 'closeResult':
    case 'detailedResult':
      return [
        ...optionsOf(['pass', 'fail'] as const, (result) => t(`terms.answer.${result}`)),
        { value: 'not-done', label: t('importing.option.notDone') },
      ];
    case 'defectStatus':
      return optionsOf(['open', 'closed'] as const, (status) => t(`importing.option.${status}`));
    case 'eplInferred':
      return optionsOf(['yes', 'no'] as const, (answer) => t(`reports.${answer}`));
    default: {
      const { options = [], blankLabel } = isEquipmentField(field) ? EQUIPMENT_FIELD[field] : {};
      const listed = options.map(({ value, label }) => ({ value: String(value), label }));
      return blankLabel ? [{ value: 'no', label: blankLabel }, ...listed] : listed;
    }
  }
}

/** The id under which the person says what one of the file's own words or codes means. */
export const meaningId = (field: ImportField, text: string): string => `${field}=${plainWords(text) || text.trim()}`;
export const isMeaningId = (id: string): boolean => /^\w+=/.test(id);

export function meaningsQuestion(
  field: ImportField,
  heading: string,
  parts: NonNullable<Question['parts']>,
  answers: Answers,
): Question {
  return {
    id: `${field}Words`,
    title: t('importing.topic.words', { heading }),
    message: t(field === 'status' ? 'importing.ask.statusWords' : 'importing.ask.words', {
      field: importFieldLabel(field),
    }),
    options: optionsFor(field),
    parts,
    isAnswered: parts.every(({ id, assumed }) => answers[id] ?? assumed),
  };
}

export function dateOrderQuestion(example: string, answers: Answers): Question {
  const readings = readDate(example);
  return {
    id: 'dateOrder',
    title: t('importing.topic.dateOrder'),
    message: t('importing.ask.dateOrder', { example }),
    options: optionsOf(['day-first', 'month-first'] as const, (order) =>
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

/** Left unanswered, an optional one is answered with no. */
export function yesOrNoQuestion(
  id: 'fillDown' | 'undoEdits' | 'correctDates',
  count: number,
  answers: Answers,
): Question {
  return {
    id,
    title: t(`importing.topic.${id}`),
    message: t(`importing.ask.${id}.message`, { count }),
    options: optionsOf(['no', 'yes'] as const, (answer) => t(`importing.ask.${id}.${answer}`)),
    isAnswered: answers[id] !== undefined,
    isOptional: id !== 'correctDates',
  };
}
