import { listAreaChoices, listFaultChoices, type AreaChoice, type FaultChoices, type Register } from '@hei/register';
import { FAULT_STATES, NO_OWNER, OPEN_FAULT_STATES, t, type FaultFilter, type FaultState } from '@hei/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ChipRow, Choices, dotted, FilterChip, RemovableChip, Row, SearchField } from '../../components';
import { SEVERITY_OPTIONS } from '../../features/inspection/options';
import { useIsWide } from '../../hooks/useIsWide';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import { FAULT_COLUMNS } from './fault-columns';

interface Props {
  filter: FaultFilter;
  /** The chips' choices are read only once the rows are, which would otherwise wait for them. */
  isListed: boolean;
  onChange(filter: FaultFilter): void;
}

const SHOW_OPTIONS = (['open', 'closed', 'all'] as const).map((value) => ({
  value,
  label: t(`faults.status.${value}`),
}));
const STATE_OPTIONS = FAULT_STATES.map((value) => ({ value, label: t(`faults.state.${value}`) }));
const LATE_OPTIONS = [
  { value: true, label: t('faults.list.late') },
  { value: false, label: t('faults.list.notLate') },
];
const SORT_OPTIONS = FAULT_COLUMNS.filter(({ sortable }) => sortable).map(({ id, label }) => ({ value: id, label }));
const NOT_FROM_REPEATS: FaultFilter = {
  counted: undefined,
  equipmentId: undefined,
  manufacturer: undefined,
  model: undefined,
};

export function countChips({ show, search, sort, ...chips }: FaultFilter): number {
  return Object.values(chips).filter((value) => value !== undefined).length;
}

export const unfiltered = ({ show, sort }: FaultFilter): FaultFilter => ({ show, sort });

const showing = (state: FaultState): FaultFilter['show'] =>
  OPEN_FAULT_STATES.some((open) => open === state) ? 'open' : 'closed';

const loadChoices: (register: Register, isListed: true) => Promise<[AreaChoice[], FaultChoices]> = (register) =>
  Promise.all([listAreaChoices(register), listFaultChoices(register)]);

function Chips({ filter, isListed, onChange }: Props): ReactElement {
  const isWide = useIsWide();
  const [areas = [], choices] = useRegisterQuery(loadChoices, isListed || SKIP).data ?? [];
  const { owners = [], checks = [] } = choices ?? {};
  const sites = new Map(areas.map(({ siteId, siteName }) => [siteId, siteName]));
  const change = (changed: FaultFilter): void => onChange({ ...filter, ...changed });
  const fromRepeats = dotted(
    filter.equipmentId && t('faults.list.oneItem'),
    filter.manufacturer,
    filter.model,
    filter.counted ? t('faults.list.counted') : undefined,
  );
  return (
    <ChipRow>
      {!!fromRepeats && <RemovableChip label={fromRepeats} onRemove={() => change(NOT_FROM_REPEATS)} />}
      <FilterChip
        label={t('faults.field.deadline')}
        options={LATE_OPTIONS}
        value={filter.late}
        testID="filter-late"
        onChange={(late) => change({ late })}
      />
      <FilterChip
        label={t('faults.field.site')}
        options={[...sites].map(([value, label]) => ({ value, label }))}
        value={filter.siteId}
        testID="filter-site"
        onChange={(siteId) => change({ siteId, areaId: undefined })}
      />
      <FilterChip
        label={t('faults.field.area')}
        options={areas
          .filter(({ siteId }) => siteId === (filter.siteId ?? siteId))
          .map(({ id, label }) => ({ value: id, label }))}
        value={filter.areaId}
        testID="filter-area"
        onChange={(areaId) => change({ areaId })}
      />
      <FilterChip
        label={t('faults.field.severity')}
        options={SEVERITY_OPTIONS}
        value={filter.severity}
        testID="filter-severity"
        onChange={(severity) => change({ severity })}
      />
      <FilterChip
        label={t('faults.field.state')}
        options={STATE_OPTIONS}
        value={filter.state}
        testID="filter-state"
        onChange={(state) => change({ state, show: state ? showing(state) : filter.show })}
      />
      <FilterChip
        label={t('faults.field.owner')}
        options={[
          { value: NO_OWNER, label: t('faults.list.noOwner') },
          ...owners.map((value) => ({ value, label: value })),
        ]}
        value={filter.owner}
        testID="filter-owner"
        onChange={(owner) => change({ owner })}
      />
      <FilterChip
        label={t('faults.field.check')}
        options={checks.map(({ id, title }) => ({ value: id, label: title }))}
        value={filter.checkId}
        testID="filter-check"
        onChange={(checkId) => change({ checkId })}
      />
      {!isWide && (
        <FilterChip
          label={t('equipmentList.filters.sort')}
          options={SORT_OPTIONS}
          value={filter.sort}
          testID="sort"
          onChange={(sort) => change({ sort })}
        />
      )}
      {countChips(filter) > 0 && (
        <Button
          variant="plain"
          label={t('faults.list.clear')}
          testID="clear-filters"
          onPress={() => onChange(unfiltered(filter))}
        />
      )}
    </ChipRow>
  );
}

export function FaultFilters({ filter, isListed, onChange }: Props): ReactElement {
  return (
    <>
      <Row>
        <View style={styles.show}>
          <Choices
            label={t('faults.show')}
            options={SHOW_OPTIONS}
            value={filter.show ?? 'open'}
            testID="faults"
            onChange={(show) => onChange({ ...filter, show, state: undefined, late: undefined })}
          />
        </View>
        <View style={styles.search}>
          <SearchField
            label={t('faults.list.search')}
            value={filter.search ?? ''}
            onChange={(search) => onChange({ ...filter, search })}
          />
        </View>
      </Row>
      <Chips filter={filter} isListed={isListed} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  show: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  search: { flexGrow: 20, flexShrink: 1, flexBasis: 180 },
});
