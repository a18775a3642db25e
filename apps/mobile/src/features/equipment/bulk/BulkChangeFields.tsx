import type { ReactElement } from 'react';
import { listAreaChoices, listCustomFields, listLotChoices, type BulkChange } from '@hei/register';
import { describeCustomField, EQUIPMENT_FIELD, t, type Problem } from '@hei/shared';
import { ChoiceField, Columns, DropdownField, plainOptions } from '../../../components';
import type { FieldBinding } from '../../../hooks/useForm';
import { SKIP, useRegisterQuery } from '../../../hooks/useRegisterQuery';
import { FieldInput } from '../FieldInputs';

const KINDS = ['risk', 'area', 'lot', 'status', 'custom'] as const;
const SCORES = plainOptions([1, 2, 3, 4, 5]);

interface Props {
  change: BulkChange;
  problems: readonly Problem[];
  onChange(change: BulkChange): void;
}

/** The fields whose problems are shown beside them. */
export const BULK_FIELD_NAMES = ['likelihood', 'consequence', 'areaId', 'lotId', 'status', 'fieldId', 'value'];

export function BulkChangeFields({ change, problems, onChange }: Props): ReactElement {
  const { kind } = change;
  const customFields = useRegisterQuery(listCustomFields).data ?? [];
  const areas = useRegisterQuery(listAreaChoices, kind === 'area' ? undefined : SKIP).data ?? [];
  const lots = useRegisterQuery(listLotChoices, kind === 'lot' ? undefined : SKIP).data ?? [];
  const customField = customFields.find(({ id }) => kind === 'custom' && id === change.fieldId);

  const bind = (name: string): FieldBinding<unknown> => ({
    value: change[name as never],
    error: problems.find(({ field }) => field === name)?.message,
    testID: `bulk-${name}`,
    onChange: (value) => onChange({ ...change, ...(name === 'fieldId' && { value: undefined }), [name]: value }),
  });

  return (
    <>
      <ChoiceField
        label={t('bulkChange.what')}
        options={KINDS.filter((value) => value !== 'custom' || customFields.length > 0).map((value) => ({
          value,
          label: t(`bulkChange.kind.${value}`),
        }))}
        value={kind}
        onChange={(next) => onChange({ kind: next })}
        minWidth={100}
        testID="bulk-kind"
      />
      {kind === 'risk' && (
        <Columns minWidth={200}>
          {(['likelihood', 'consequence'] as const).map((name) => (
            <DropdownField
              key={name}
              {...bind(name)}
              label={EQUIPMENT_FIELD[name].label}
              hint={EQUIPMENT_FIELD[name].hint}
              noneLabel={t('bulkChange.keep')}
              options={SCORES}
            />
          ))}
        </Columns>
      )}
      {kind === 'area' && (
        <DropdownField
          {...bind('areaId')}
          label={EQUIPMENT_FIELD.areaId.label}
          options={areas.map(({ id, label }) => ({ value: id, label }))}
        />
      )}
      {kind === 'lot' && (
        <DropdownField
          {...bind('lotId')}
          label={EQUIPMENT_FIELD.lotId.label}
          noneLabel={t('equipmentList.filters.noLot')}
          options={lots.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {kind === 'status' && <FieldInput field={EQUIPMENT_FIELD.status} {...bind('status')} />}
      {kind === 'custom' && (
        <DropdownField
          {...bind('fieldId')}
          label={t('bulkChange.kind.custom')}
          options={customFields.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {customField && (
        <FieldInput
          field={{
            ...describeCustomField(customField),
            label: t('bulkChange.value'),
            hint: t('bulkChange.blankClears'),
          }}
          {...bind('value')}
        />
      )}
    </>
  );
}
