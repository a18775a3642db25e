import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { prepareSearch, type EquipmentFilter } from '@hei/register';
import {
  describeCustomField,
  formatFieldValue,
  isCustomFieldId,
  readCustomFilter,
  t,
  type CustomField,
} from '@hei/shared';
import { useIsWide } from '../../hooks/useIsWide';
import { useRegister } from '../../hooks/useRegister';
import { SPACE } from '../../theme';
import { Button, IconButton } from '../Button';
import { ChipRow } from '../ChipRow';
import { FilterChip, RemovableChip } from '../fields/Dropdowns';
import { SearchField } from '../fields/SearchField';
import { Stack } from '../Layout';
import type { EquipmentColumn } from './EquipmentColumns';
import { FILTER_NAMES, filterTestId, useFilterOptions, type FilterName, type FilterOptions } from './filter-options';
import { FilterDialog } from './FilterDialog';

/** These always have a chip. Any other filter has one while it is set. */
const ON_PHONES: FilterName[] = ['due', 'zone', 'concept', 'lotId'];
const WHEN_WIDE: FilterName[] = ['due', 'areaId', 'zone', 'type', 'concept', 'band', 'faults', 'suitability', 'lotId'];

interface ChipProps {
  name: FilterName;
  options: FilterOptions[FilterName];
  value: unknown;
  onChange(name: FilterName, value: unknown): void;
}

const Chip = memo(function Chip({ name, onChange, ...choice }: ChipProps): ReactElement {
  return (
    <FilterChip
      {...choice}
      label={t(`equipmentList.filter.${name}`)}
      onChange={(value) => onChange(name, value)}
      testID={filterTestId(name)}
    />
  );
});

/** An address can name a field that has since been deleted. */
function customFilterLabel(field: CustomField | undefined, written: string | undefined): string {
  const asked = readCustomFilter(written);
  if (!field || !asked) return t('bulkChange.kind.custom');
  const { name } = field;
  if (asked.test !== 'in') return t('equipmentList.filters.is', { name, value: asked.text || t('common.notRecorded') });
  const shown = (value: string): string => formatFieldValue(describeCustomField(field), value);
  const [from, to] = [shown(asked.from), shown(asked.to)];
  if (from && to) return t('equipmentList.filters.between', { name, from, to });
  return `${t(`equipmentList.filters.${from ? 'from' : 'to'}`, { name })} ${from || to}`;
}

interface Props {
  scope: EquipmentFilter;
  filter: EquipmentFilter;
  customFields: readonly CustomField[];
  columns: readonly EquipmentColumn[];
  onChange(filter: EquipmentFilter): void;
}

/** The search and the filters, less any that the scope has settled. On a phone they take two lines at most. */
export function EquipmentFilters({ scope, filter, customFields, columns, onChange }: Props): ReactElement {
  const isWide = useIsWide();
  const register = useRegister();
  // If this fails, so will the search, which shows why.
  const prepare = (): void => void prepareSearch(register).catch(() => undefined);
  const [isOpen, setIsOpen] = useState(false);
  const options = useFilterOptions(scope.siteId ?? filter.siteId);
  const change = useLatestCallback((name: keyof EquipmentFilter, value: unknown) => {
    // An area or a lot belongs to the site that was chosen with it.
    const cleared = name === 'siteId' && { areaId: undefined, lotId: undefined };
    onChange({ ...filter, ...cleared, [name]: value } as EquipmentFilter);
  });

  const names = FILTER_NAMES.filter((name) => scope[name] === undefined);
  const usual = (isWide ? WHEN_WIDE : ON_PHONES).filter((name) => names.includes(name));
  const chip = (name: FilterName): ReactElement => (
    <Chip key={name} name={name} options={options[name]} value={filter[name]} onChange={change} />
  );
  const chips = [
    ...names.filter((name) => filter[name] !== undefined && !usual.includes(name)).map(chip),
    ...Object.keys(filter)
      .filter(isCustomFieldId)
      .filter((id) => filter[id])
      .map((id) => {
        const label = customFilterLabel(
          customFields.find((field) => field.id === id),
          filter[id],
        );
        return <RemovableChip key={id} label={label} onRemove={() => change(id, undefined)} />;
      }),
    ...usual.map(chip),
  ];
  const Opener = isWide ? Button : IconButton;

  return (
    <Stack gap="sm">
      <View style={styles.line}>
        <View style={styles.search}>
          <SearchField
            label={t('equipmentList.search')}
            value={filter.search ?? ''}
            onFocus={prepare}
            onChange={(search) => change('search', search)}
          />
        </View>
        <Opener
          {...(isWide && { variant: 'outlined' })}
          icon="options-outline"
          label={t('equipmentList.filters.all')}
          testID="all-filters"
          onPress={() => setIsOpen(true)}
        />
      </View>
      <ChipRow>{chips}</ChipRow>
      {isOpen && (
        <FilterDialog
          names={names}
          options={options}
          customFields={customFields}
          columns={columns}
          filter={filter}
          onChange={change}
          onClear={() => onChange({ search: filter.search, sort: filter.sort })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.sm },
  search: { flex: 1 },
});
