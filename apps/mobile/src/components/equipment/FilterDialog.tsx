import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EquipmentFilter } from '@hei/register';
import { MAX_NAME_LENGTH, readCustomFilter, t, writeCustomFilter, type CustomField } from '@hei/shared';
import { useIsWide } from '../../hooks/useIsWide';
import { SPACE } from '../../theme';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { DateField } from '../fields/DateField';
import { DropdownField } from '../fields/Dropdowns';
import { TextField } from '../fields/TextField';
import { Columns } from '../Layout';
import type { EquipmentColumn } from './EquipmentColumns';
import { filterTestId, type FilterName, type FilterOptions } from './filter-options';
import { plainOptions } from './wording';

interface CustomProps {
  field: CustomField;
  value: string | undefined;
  onChange(value: string | undefined): void;
}

function CustomFieldFilter({ field: { name, kind, options = [] }, value, onChange }: CustomProps): ReactElement {
  const asked = readCustomFilter(value);
  const text = asked?.test === 'in' ? undefined : asked?.text;
  if (kind === 'choice') {
    return (
      <DropdownField
        label={name}
        noneLabel={t('common.any')}
        options={[...plainOptions(options), { value: '', label: t('common.notRecorded') }]}
        value={text}
        onChange={(next) => onChange(next === undefined ? next : writeCustomFilter({ test: 'is', text: next }))}
      />
    );
  }
  if (kind === 'text') {
    return (
      <TextField
        label={t('equipmentList.filters.contains', { name })}
        maxLength={MAX_NAME_LENGTH}
        value={text}
        onChange={(next) => onChange(writeCustomFilter({ test: 'has', text: next }))}
      />
    );
  }
  const range = asked?.test === 'in' ? asked : ({ test: 'in', from: '', to: '' } as const);
  const Bound = kind === 'date' ? DateField : TextField;
  return (
    <Columns minWidth={kind === 'date' ? 200 : 120}>
      {(['from', 'to'] as const).map((end) => (
        <Bound
          key={end}
          label={t(`equipmentList.filters.${end}`, { name })}
          error={kind === 'number' && !/^-?\d*[.,]?\d*$/.test(range[end]) ? t('validation.number') : undefined}
          value={range[end] || undefined}
          onChange={(next = '') => onChange(writeCustomFilter({ ...range, [end]: next }))}
        />
      ))}
    </Columns>
  );
}

interface Props {
  names: readonly FilterName[];
  options: FilterOptions;
  customFields: readonly CustomField[];
  columns: readonly EquipmentColumn[];
  filter: EquipmentFilter;
  onChange(name: keyof EquipmentFilter, value: unknown): void;
  onClear(): void;
  onClose(): void;
}

/** Every filter, each applied as it is chosen. A phone has no column headings, so it chooses the order here too. */
export function FilterDialog({
  names,
  options,
  customFields,
  columns,
  filter,
  onChange,
  onClear,
  onClose,
}: Props): ReactElement {
  const isWide = useIsWide();
  const cell = isWide ? styles.half : styles.whole;
  return (
    <Dialog
      large
      title={t('equipmentList.filters.title')}
      testID="filter-dialog"
      onDismiss={onClose}
      actions={
        <>
          <Button variant="plain" label={t('equipmentList.filters.clear')} onPress={onClear} />
          <Button label={t('equipmentList.filters.show')} testID="filters-done" onPress={onClose} />
        </>
      }
    >
      {!isWide && (
        <DropdownField
          label={t('equipmentList.filters.sort')}
          noneLabel={t('equipmentList.filters.usualOrder')}
          options={columns.flatMap(({ id, label }) => [
            { value: id, label },
            { value: `-${id}`, label: t('equipmentList.filters.reversed', { label }) },
          ])}
          value={filter.sort}
          onChange={(sort) => onChange('sort', sort)}
          testID="sort"
        />
      )}
      <View style={styles.grid}>
        {names.map((name) => (
          <View key={name} style={cell}>
            <DropdownField
              label={t(`equipmentList.filter.${name}`)}
              noneLabel={t('common.any')}
              options={options[name]}
              value={filter[name]}
              onChange={(value) => onChange(name, value)}
              testID={`${filterTestId(name)}-field`}
            />
          </View>
        ))}
        {customFields.map((field) => (
          <View key={field.id} style={cell}>
            <CustomFieldFilter field={field} value={filter[field.id]} onChange={(value) => onChange(field.id, value)} />
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACE.md },
  half: { width: '48.5%' },
  whole: { width: '100%' },
});
