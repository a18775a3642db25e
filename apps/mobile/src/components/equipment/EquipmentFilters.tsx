import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { listLotChoices, type EquipmentFilter } from '@hei/register';
import { DUE_STATUSES, t, ZONES } from '@hei/shared';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { Option } from '../fields/Choices';
import { FilterChip } from '../fields/Dropdowns';
import { SearchField } from '../fields/SearchField';
import { Row } from '../Layout';
import { CONCEPT_OPTIONS } from './wording';

/** Each filter, and the word for it in labels and testIDs. */
const WORDS = { zone: 'zone', concept: 'concept', lotId: 'lot', due: 'due' } as const;
type Name = keyof typeof WORDS;

const ZONE_OPTIONS = ZONES.map((zone) => ({ value: zone, label: t('terms.zone', { zone }) }));
const DUE_OPTIONS = [...DUE_STATUSES, 'removed' as const].map((due) => ({
  value: due,
  label: t(`equipment.dueStatus.${due}`),
}));

interface ChipProps {
  name: Name;
  options: Option<EquipmentFilter[Name]>[];
  value: EquipmentFilter[Name];
  onChange(change: EquipmentFilter): void;
}

const Chip = memo(function Chip({ name, options, value, onChange }: ChipProps): ReactElement {
  return (
    <FilterChip
      label={t(`equipment.filter.${WORDS[name]}`)}
      options={options}
      value={value}
      onChange={(chosen) => onChange({ [name]: chosen } as EquipmentFilter)}
      testID={`filter-${WORDS[name]}`}
    />
  );
});

function useLotOptions(siteId: string | undefined): Option<string>[] {
  // Asked for after the list, which would otherwise wait behind them.
  const lots = useRegisterQuery(listLotChoices, useDeferredValue<typeof siteId | typeof SKIP>(siteId, SKIP)).data;
  return useMemo(
    () => [
      { value: 'none', label: t('equipment.filter.noLot') },
      ...(lots ?? []).map(({ id, name }) => ({ value: id, label: name })),
    ],
    [lots],
  );
}

interface Props {
  scope: EquipmentFilter;
  filter: EquipmentFilter;
  onChange(filter: EquipmentFilter): void;
}

/** The search and the four filters, less any that the scope has settled. */
export function EquipmentFilters({ scope, filter, onChange }: Props): ReactElement {
  const options = {
    zone: ZONE_OPTIONS,
    concept: CONCEPT_OPTIONS,
    lotId: useLotOptions(scope.siteId),
    due: DUE_OPTIONS,
  };
  const change = useLatestCallback((changed: EquipmentFilter) => onChange({ ...filter, ...changed }));
  return (
    <Row>
      <View style={styles.search}>
        <SearchField
          label={t('equipment.search')}
          value={filter.search ?? ''}
          onChange={(search) => change({ search })}
        />
      </View>
      <Row style={styles.chips}>
        {(Object.keys(WORDS) as Name[])
          .filter((name) => scope[name] === undefined)
          .map((name) => (
            <Chip key={name} name={name} options={options[name]} value={filter[name]} onChange={change} />
          ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  chips: { flexShrink: 1, gap: 6 },
});
