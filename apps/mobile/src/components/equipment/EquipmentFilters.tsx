import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listLotChoices, type EquipmentFilter } from '@hei/register';
import { DUE_STATUSES, ZONES } from '@hei/shared';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import { FilterChip } from '../fields/Dropdowns';
import { SearchField } from '../fields/SearchField';
import { Row } from '../Layout';
import { CONCEPT_OPTIONS } from './wording';

interface Props {
  scope: EquipmentFilter;
  filter: EquipmentFilter;
  onChange(filter: EquipmentFilter): void;
}

/** The search and the four filters, less any that the scope has settled. */
export function EquipmentFilters({ scope, filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  // Asked for after the list, which would otherwise wait behind it.
  const siteId = useDeferredValue<string | undefined | typeof SKIP>(scope.siteId, SKIP);
  const lots = useRegisterQuery(listLotChoices, siteId).data ?? [];

  function chip<Name extends 'zone' | 'concept' | 'lotId' | 'due'>(
    name: Name,
    word: 'zone' | 'concept' | 'lot' | 'due',
    options: { value: EquipmentFilter[Name]; label: string }[],
  ): ReactElement | null {
    if (scope[name] !== undefined) return null;
    return (
      <FilterChip
        label={t(`equipment.filter.${word}`)}
        options={options}
        value={filter[name]}
        onChange={(value) => onChange({ ...filter, [name]: value })}
        testID={`filter-${word}`}
      />
    );
  }

  return (
    <Row>
      <View style={styles.search}>
        <SearchField
          label={t('equipment.search')}
          value={filter.search ?? ''}
          onChange={(search) => onChange({ ...filter, search })}
        />
      </View>
      <Row style={styles.chips}>
        {chip(
          'zone',
          'zone',
          ZONES.map((zone) => ({ value: zone, label: t('terms.zone', { zone }) })),
        )}
        {chip('concept', 'concept', CONCEPT_OPTIONS)}
        {chip('lotId', 'lot', [
          { value: 'none', label: t('equipment.filter.noLot') },
          ...lots.map((lot) => ({ value: lot.id, label: lot.name })),
        ])}
        {chip(
          'due',
          'due',
          [...DUE_STATUSES, 'removed' as const].map((due) => ({ value: due, label: t(`equipment.dueStatus.${due}`) })),
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  chips: { flexShrink: 1, gap: 6 },
});
