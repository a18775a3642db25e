import { EQUIPMENT_FIELD, formatDay, formatFieldValue, isCustomFieldId, t } from '@hei/shared';
import type { Reading } from './import.types';
import { faultsOf, type PlannedHistory } from './plan-history';
import type { ItemFields } from './plan-item';
import type { Place } from './plan-places';
import type { PlannedRow } from './row-planner';

const LONGEST_VALUE = 80;

const sentence = (parts: unknown[]): string => parts.filter(Boolean).join(' · ');
const brief = (text: string): string => (text.length > LONGEST_VALUE ? `${text.slice(0, LONGEST_VALUE)}…` : text);

function inWords(field: keyof ItemFields, item: ItemFields): string {
  const value = item[field];
  if (field === 'eplInferred') return t(value ? 'reports.yes' : 'reports.no');
  if (String(value ?? '') === '') return t('importing.describe.blank');
  if (Array.isArray(value)) return `Ex ${value.join(' ')}`;
  return brief(
    isCustomFieldId(field) ? String(value) : formatFieldValue(EQUIPMENT_FIELD[field], value as string | number),
  );
}

/** Such as "Likelihood: 2 → 5". */
export function describeEdit(
  field: keyof ItemFields,
  before: ItemFields,
  after: ItemFields,
  { customFields }: Reading,
): string {
  return t('importing.describe.edit', {
    field: isCustomFieldId(field) ? (customFields.get(field)?.name ?? '') : EQUIPMENT_FIELD[field].label,
    from: inWords(field, before),
    to: inWords(field, after),
  });
}

export function describePlace({ site, area, zone, environment }: Partial<Place>): string {
  return sentence([
    site,
    area,
    zone !== undefined && t('terms.zone', { zone }),
    environment && t(`terms.environment.${environment}`),
  ]);
}

function describeHistory(history: PlannedHistory): string[] {
  const visits = history.visits.map(({ day, grade, result }) => {
    const corrected = history.corrections.findLast(({ inspection }) => inspection.grade === grade)?.inspection;
    const named = t(`terms.grade.${grade}`);
    return corrected
      ? t('importing.describe.edit', { field: named, from: formatDay(corrected.performedOn), to: formatDay(day) })
      : t(`importing.describe.${result === 'fail' ? 'failed' : 'visit'}`, { grade: named, day: formatDay(day) });
  });
  const faults = faultsOf(history).map(({ description, severity }) =>
    sentence([
      t('importing.describe.fault', { description: brief(description) }),
      severity && t(`terms.severity.${severity}`),
    ]),
  );
  return [sentence(visits), ...faults];
}

function describeNewItem({ place, changes }: PlannedRow): string[] {
  const {
    description = '',
    protection,
    marking,
    epl,
    likelihood,
    consequence,
    enteredDetailedAt,
    importedDueOn,
  } = changes;
  const rating = sentence([
    protection?.length ? inWords('protection', changes) : brief(marking ?? t('importing.describe.noMarking')),
    changes.group,
    changes.tempClass,
    epl && (changes.eplInferred ? t('importing.describe.inferred', { epl }) : epl),
    likelihood && consequence && t('importing.describe.risk', { likelihood, consequence }),
    enteredDetailedAt &&
      t('importing.describe.visit', { grade: t('terms.grade.detailed'), day: formatDay(enteredDetailedAt) }),
    importedDueOn && t('importing.describe.dueBy', { day: formatDay(importedDueOn) }),
  ]);
  return [
    brief(description),
    describePlace(place),
    rating,
    changes.status === 'removed' ? t('importing.describe.removed') : '',
  ];
}

function describeUpdate(
  { place, from = {} as Place, changes }: PlannedRow,
  current: ItemFields,
  reading: Reading,
): string[] {
  return (Object.keys(changes) as (keyof ItemFields)[]).map((field) =>
    field === 'areaId'
      ? t('importing.describe.edit', {
          field: EQUIPMENT_FIELD.areaId.label,
          from: describePlace(from),
          to: describePlace(place),
        })
      : describeEdit(field, current, changes, reading),
  );
}

/** A few lines for the preview: how a new item was read, or each old and new value of an update. */
export function describeRow(planned: PlannedRow, reading: Reading): string[] {
  const { current, history } = planned;
  return [
    current?.deleted ? t('importing.describe.comesBack') : '',
    ...(current ? describeUpdate(planned, current, reading) : describeNewItem(planned)),
    ...describeHistory(history),
  ].filter(Boolean);
}
