import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { identifyTag } from '@hei/register';
import { EQUIPMENT_FIELD, formatUid, type Lot } from '@hei/shared';
import { ChoiceField, DateField, DropdownField, TextField } from '../../components';
import { FieldsCard } from '../../features/equipment/FieldInputs';
import type { Form } from '../../hooks/useForm';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useToday } from '../../hooks/useToday';
import { uidReadings, type EquipmentValues } from './equipment-form';

interface Props {
  form: Form<EquipmentValues>;
  lots: Lot[];
  isDetailedLocked: boolean;
}

export function ServiceFields({ form, lots, isDetailedLocked }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const readings = uidReadings(form.values);
  // Where the register already holds one reading, that is the tag, and saving it names its holder.
  const tags = useRegisterQuery(identifyTag, readings.length === 2 ? readings : SKIP).data;
  const { enteredDetailedAt, lotId, rfidUid, status } = EQUIPMENT_FIELD;
  const controls = {
    enteredDetailedAt: (
      <DateField
        optional
        label={enteredDetailedAt.label}
        hint={t(isDetailedLocked ? 'refusals.detailedLocked' : 'equipment.form.detailedHint')}
        max={today}
        disabled={isDetailedLocked}
        {...form.field('enteredDetailedAt')}
      />
    ),
    lotId: (
      <DropdownField
        optional
        label={lotId.label}
        noneLabel={t('fields.noLot')}
        options={lots.map((lot) => ({ value: lot.id, label: lot.name }))}
        {...form.field('lotId')}
      />
    ),
    rfidUid: (
      <>
        <TextField
          optional
          label={rfidUid.label}
          hint={rfidUid.hint}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field('rfidUid')}
        />
        {tags && (
          <ChoiceField
            label={t('equipment.form.uidOrder')}
            hint={t('equipment.form.uidOrderHint')}
            options={tags.map(({ uid }) => ({ value: uid, label: formatUid(uid) }))}
            minWidth={220}
            {...form.field('uidOrder')}
          />
        )}
      </>
    ),
    status: (
      <ChoiceField label={status.label} hint={status.hint} options={status.options ?? []} {...form.field('status')} />
    ),
  };
  return <FieldsCard section="service" form={form} controls={controls} />;
}
