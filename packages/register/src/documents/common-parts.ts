import {
  areaRatings,
  dotted,
  formatDay,
  t,
  type Area,
  type Equipment,
  type Qualification,
  type Severity,
  type TrackedFault,
} from '@hei/shared';
import type { EquipmentSummary } from '../queries/equipment-list';
import { column, facts, lines, type TableColumn } from './blocks';
import type { Block, Tone } from './document.types';

/** Keeps a row within a page, and a cell within what a workbook allows. */
export const TAGS_IN_A_ROW = 60;

export const SEVERITY_TONES: Record<Severity, Tone | undefined> = { low: undefined, medium: 'warning', high: 'fail' };

export function classificationOf(area: Area): string {
  const { atmosphere, ambient } = areaRatings(area);
  return dotted(
    t('terms.zone', { zone: area.zone }),
    t(`terms.environment.${area.environment}`),
    atmosphere,
    ambient && t('places.ambient.range', { ends: ambient }),
  );
}

export function qualificationText(held: Qualification): string {
  const terms = { grade: t(`terms.grade.${held.highestGrade}`), day: formatDay(held.expiresOn) };
  return dotted(held.qualification, held.number, held.scope, held.employer, t('documents.qualificationTerms', terms));
}

/** Enough to find an item, and to be sure that it is the right one. */
export function identityFacts(equipment: Partial<Equipment> | undefined, areaName?: string, zone?: string): Block {
  return facts(
    [t('fields.label.areaId'), areaName],
    [t('documents.label.classification'), zone],
    ...(['location', 'marking', 'certNo', 'manufacturer', 'model', 'serial'] as const).map(
      (name): [string, string | undefined] => [t(`fields.label.${name}`), equipment?.[name]],
    ),
  );
}

export const FAULT_COLUMNS: TableColumn<TrackedFault>[] = [
  column(t('faults.field.found'), 12, ({ raisedOn }) => raisedOn, { isDate: true }),
  column(t('faults.field.fault'), 48, ({ title, note }) => lines(title, note)),
  column(t('faults.field.severity'), 10, ({ severity }) => t(`terms.severity.${severity}`), {
    toneOf: ({ severity }) => SEVERITY_TONES[severity],
  }),
  column(t('faults.field.fixBy'), 12, ({ fixBy }) => fixBy, { isDate: true }),
  column(t('faults.field.state'), 18, ({ state, ending }) =>
    dotted(t(`faults.state.${state}`), ending && formatDay(ending.on)),
  ),
];

type ItemColumnName = 'tagNo' | 'description' | 'site' | 'area' | 'zone' | 'lastCounted' | 'due' | 'grade';

export const ITEM_COLUMNS: Record<ItemColumnName, TableColumn<EquipmentSummary>> = {
  tagNo: column(t('reports.column.tagNo'), 15, ({ equipment }) => equipment.tagNo, { isStrong: true }),
  description: column(t('reports.column.description'), 24, ({ equipment }) => equipment.description),
  site: column(t('reports.column.site'), 16, ({ siteName }) => siteName, { isGroup: true }),
  area: column(t('reports.column.area'), 18, ({ area }) => area?.name),
  zone: column(t('reports.column.zone'), 7, ({ area }) => area?.zone),
  lastCounted: column(t('documents.lot.lastCounted'), 14, ({ lastCountedOn }) => lastCountedOn, { isDate: true }),
  due: column(t('reports.column.due'), 15.5, ({ due }) => due?.nextDueAt, {
    isDate: true,
    toneOf: ({ due }) => due?.status === 'overdue' && 'fail',
  }),
  grade: column(t('reports.column.gradeDue'), 11, ({ due }) => due && t(`terms.grade.${due.nextGrade}`)),
};
