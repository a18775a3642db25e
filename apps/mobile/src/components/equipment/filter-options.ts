import { useDeferredValue, useMemo } from 'react';
import { listAreaChoices, listLotChoices, OVERDUE_AGES, type EquipmentFilter } from '@hei/register';
import {
  DUE_STATUSES,
  EQUIPMENT_FIELD,
  GRADES,
  isCustomFieldId,
  readCustomFilter,
  SEVERITIES,
  t,
  ZONES,
} from '@hei/shared';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { Option } from '../fields/Choices';
import { CONCEPT_OPTIONS } from './wording';

function labelled<const Value>(values: readonly Value[], labelOf: (value: Value) => string): Option<Value>[] {
  return values.map((value) => ({ value, label: labelOf(value) }));
}

const FIXED_OPTIONS = {
  due: labelled([...DUE_STATUSES, 'not-installed', 'removed'], (due) => t(`equipmentList.due.${due}`)),
  overdueBy: labelled(OVERDUE_AGES, (age) => t('dashboard.ageFilter', { age: t(`dashboard.age.${age}`) })),
  grade: labelled(GRADES, (grade) => t('equipmentList.filters.gradeDue', { grade: t(`terms.grade.${grade}`) })),
  zone: labelled(ZONES, (zone) => t('terms.zone', { zone })),
  concept: CONCEPT_OPTIONS,
  type: EQUIPMENT_FIELD.type.options ?? [],
  band: labelled(['high', 'medium', 'low'], (band) => t('common.bandBadge', { band: t(`terms.band.${band}`) })),
  suitability: labelled(['unsuitable', 'needs-assessment', 'unknown', 'suitable'], (status) =>
    t(`equipmentList.suitability.${status}`),
  ),
  faults: [
    { value: 'open', label: t('equipmentList.filters.openFault') },
    ...labelled(SEVERITIES, (worst) =>
      t('equipmentList.filters.worstFault', { severity: t(`terms.severity.${worst}`) }),
    ),
    { value: 'none', label: t('equipmentList.filters.noFault') },
  ],
  deferred: labelled([true, false], (deferred) => t(`deferrals.filter.${deferred ? 'yes' : 'no'}`)),
  tagged: labelled([false, true], (tagged) => t(`equipmentList.filters.${tagged ? 'tagged' : 'untagged'}`)),
};
const RECORD_FILTERS = ['siteId', 'areaId', 'lotId'] as const;

/** The filters that are a choice from a list. */
export type FilterName = keyof typeof FIXED_OPTIONS | (typeof RECORD_FILTERS)[number];
export const FILTER_NAMES = [...RECORD_FILTERS, ...Object.keys(FIXED_OPTIONS)] as FilterName[];
export type FilterOptions = Record<FilterName, readonly Option<unknown>[]>;

/** Such as `filter-lot`. */
export function filterTestId(name: FilterName): string {
  return `filter-${name.replace(/Id$/, '')}`;
}

/** Reads a filter from an address, less anything that is not one of its values. */
export function parseEquipmentFilter(params: Record<string, unknown>): EquipmentFilter {
  const isFree = (name: string, text: string): boolean =>
    ['search', 'sort', ...RECORD_FILTERS].includes(name) || (isCustomFieldId(name) && !!readCustomFilter(text));
  const options = new Map<string, readonly Option<unknown>[]>(Object.entries(FIXED_OPTIONS));
  const entries = Object.entries(params).flatMap(([name, given]) => {
    const text = String(given ?? '');
    const value =
      text && isFree(name, text) ? text : options.get(name)?.find((option) => String(option.value) === text)?.value;
    return value === undefined ? [] : [[name, value]];
  });
  return Object.fromEntries(entries) as EquipmentFilter;
}

/** Areas and lots are those of the site, if one is given. */
export function useFilterOptions(siteId: string | undefined): FilterOptions {
  // Asked for after the list, which would otherwise wait behind them.
  const isListAsked = useDeferredValue(true, false);
  const areas = useRegisterQuery(listAreaChoices, isListAsked ? undefined : SKIP).data;
  const lots = useRegisterQuery(listLotChoices, isListAsked ? siteId : SKIP).data;
  return useMemo(() => {
    const sites = new Map(areas?.map((area) => [area.siteId, area.siteName]));
    return {
      ...FIXED_OPTIONS,
      siteId: [...sites].map(([value, label]) => ({ value, label })),
      areaId: (areas ?? [])
        .filter((area) => !siteId || area.siteId === siteId)
        .map(({ id, label }) => ({ value: id, label })),
      lotId: [
        { value: 'none', label: t('equipmentList.filters.noLot') },
        ...(lots ?? []).map(({ id, name }) => ({ value: id, label: name })),
      ],
    };
  }, [areas, lots, siteId]);
}
