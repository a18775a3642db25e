import { t } from '../i18n';
import {
  describeCustomField,
  EQUIPMENT_FIELDS,
  formatFieldValue,
  type Area,
  type CustomField,
  type Equipment,
  type Field,
  type FieldSection,
} from '../records';
import type { Schedule } from '../rules/schedule';
import type { Suitability } from '../rules/suitability';
import { CONCEPTS } from '../types/vocabulary.types';
import { formatDay, localDay } from '../utils/days';
import { atmosphereOf } from '../rules/marking';

export const CONCEPT_OPTIONS = CONCEPTS.map((code) => ({
  value: code,
  label: t('equipment.concept', { code, name: t(`terms.concept.${code}`) }),
}));

const SHOWN_ELSEWHERE = ['tagNo', 'description', 'likelihood', 'consequence'];

export interface ItemFact {
  name: string;
  label: string;
  /** Empty if it is not recorded, and undefined if the field is not one to list. */
  text: string | undefined;
}

interface DescribedItem {
  equipment: Equipment;
  schedule: Schedule;
  specialConditions: string | undefined;
  customFields: CustomField[];
}

function factText(field: Field, { equipment, schedule, specialConditions }: DescribedItem): string | undefined {
  const { protection, epl, eplInferred } = equipment;
  if (field.name === 'enteredDetailedAt') return schedule.lastDetailedAt ? formatDay(schedule.lastDetailedAt) : '';
  if (field.name === 'specialConditions') return specialConditions ?? '';
  if (field.name === 'epl' && epl && eplInferred) return t('equipment.detail.inferred', { epl });
  if (field.name === 'protection')
    return CONCEPT_OPTIONS.flatMap(({ value, label }) => (protection.includes(value) ? label : [])).join('\n');
  if (field.kind === 'special' || SHOWN_ELSEWHERE.includes(field.name)) return undefined;
  const value = equipment[field.name as keyof Equipment] as string | number | undefined;
  return value === undefined ? (field.blankLabel ?? '') : formatFieldValue(field, value);
}

export function itemFacts(item: DescribedItem, ...sections: FieldSection[]): ItemFact[] {
  const fields: Field[] = [...EQUIPMENT_FIELDS, ...item.customFields.map(describeCustomField)];
  return fields
    .filter(({ section }) => sections.includes(section))
    .map((field) => ({ name: field.name, label: field.label, text: factText(field, item) }));
}

/** Each is empty if the area does not state it. */
export function areaRatings(area: Area): { atmosphere: string; ambient: string } {
  const { maxSurfaceTemp: limit, ambientMin, ambientMax } = area;
  const ratings =
    atmosphereOf(area.zone) === 'G'
      ? [area.gasGroup, area.tempClass]
      : [area.dustGroup, limit && t('places.surfaceLimit', { limit })];
  const atmosphere = ratings.filter(Boolean).join(' ');
  const ambient = [
    ...(ambientMin === undefined ? [] : [t('places.ambient.from', { ambientMin })]),
    ...(ambientMax === undefined ? [] : [t('places.ambient.to', { ambientMax })]),
  ].join(' ');
  return { atmosphere, ambient };
}

export function describeSuitability(
  { status, needsAssessment, verdict, reasons }: Suitability,
  item: Pick<Equipment, 'eplInferred'>,
  area: Area | undefined,
): { title: string; message: string } {
  const sentences = [
    ...reasons,
    area && status === 'suitable' && !verdict && t('suitability.meets', { zone: area.zone }),
    item.eplInferred && t('suitability.inferred'),
    verdict &&
      t('suitability.verdict.given', {
        day: formatDay(localDay(verdict.at)),
        by: verdict.by || t('equipment.edits.unnamed'),
        reference: verdict.reference,
      }),
  ];
  return {
    title: t(needsAssessment ? 'suitability.needsAssessment' : `suitability.title.${status}`),
    message: sentences.filter(Boolean).join(' '),
  };
}
