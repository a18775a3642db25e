import { formatDay, t } from '@hei/shared';
import { IMPORT_FIELDS } from './headings';
import type { ImportField } from './import.types';
import type { ItemFields } from './plan-item';
import type { PlannedRow } from './row-planner';

const LONGEST_VALUE = 80;

/** An item's fields under the names of the import's columns, in words. */
function inWords(fields: ItemFields): Partial<Record<ImportField, string | number>> {
  const { protection, eplInferred, installedAt, enteredDetailedAt, importedInspection: last, ...plain } = fields;
  return {
    ...plain,
    protection: protection && `Ex ${protection.join(' ')}`,
    eplInferred: eplInferred === undefined ? undefined : t(eplInferred ? 'reports.yes' : 'reports.no'),
    installedAt: installedAt && formatDay(installedAt),
    lastDetailedAt: enteredDetailedAt && formatDay(enteredDetailedAt),
    lastInspectionAt: last && `${formatDay(last.day)} (${t(`terms.grade.${last.grade}`)})`,
  };
}

const sentence = (parts: unknown[]): string => parts.filter(Boolean).join(' · ');
const brief = (value: unknown): string => String(value || t('importing.describe.blank')).slice(0, LONGEST_VALUE);

/** A few lines for the preview: how a new item was read, or each old and new value of an update. */
export function describeRow({ place, current, changes }: PlannedRow): string[] {
  const { site, area, zone, environment } = place;
  const where = sentence([
    site,
    area,
    zone !== undefined && t('terms.zone', { zone }),
    environment && t(`terms.environment.${environment}`),
  ]);
  const next = inWords(changes);
  if (!current) {
    const { description, protection, epl, likelihood, consequence, lastDetailedAt, lastInspectionAt } = next;
    const rating = sentence([
      protection,
      next.group,
      next.tempClass,
      epl && (changes.eplInferred ? t('importing.describe.inferred', { epl }) : epl),
      likelihood && consequence && t('importing.describe.risk', { likelihood, consequence }),
      lastDetailedAt && t('importing.describe.detailed', { day: lastDetailedAt }),
      lastInspectionAt && t('importing.describe.inspected', { day: lastInspectionAt }),
    ]);
    return [description ? brief(description) : '', where, rating].filter(Boolean);
  }
  const before = inWords(current);
  const isCleared = (field: ImportField): boolean => (field === 'group' || field === 'tempClass') && field in changes;
  const edits = IMPORT_FIELDS.filter((field) => next[field] !== undefined || isCleared(field)).map((field) =>
    t('importing.describe.edit', {
      field: t(`importing.field.${field}`),
      from: brief(before[field]),
      to: brief(next[field]),
    }),
  );
  return changes.areaId ? [t('importing.describe.moves', { place: where }), ...edits] : edits;
}
