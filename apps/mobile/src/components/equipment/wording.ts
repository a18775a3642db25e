import { t, type Area, type Equipment } from '@hei/shared';
import type { Option } from '../fields/Choices';

export { CONCEPT_OPTIONS, dotted } from '@hei/shared';

function unbroken(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

export function zoneName(area: Pick<Area, 'zone'> | undefined): string | undefined {
  return area && unbroken(t('terms.zone', { zone: area.zone }));
}

/** Such as "Ex d e". */
export function conceptCodes({ protection }: Pick<Equipment, 'protection'>): string {
  if (protection.length === 0) return t('equipmentList.noConcept');
  return unbroken(t('equipment.concepts', { codes: protection.join(' ') }));
}

/** Such as "43 items, and 1 removed". */
export function itemCount({ equipment, removed }: { equipment: number; removed: number }): string {
  const items = t('equipment.count', { count: equipment });
  if (removed === 0) return items;
  return equipment > 0
    ? t('equipmentList.andRemoved', { items, removed })
    : t('equipmentList.onlyRemoved', { count: removed });
}

/** For values that are their own names, such as T4. */
export function plainOptions<Value extends string | number>(values: readonly Value[]): Option<Value>[] {
  return values.map((value) => ({ value, label: String(value) }));
}
