import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { identifyTag } from '@hei/register';
import { formatUid, type Lot } from '@hei/shared';
import { Card, ChoiceField, Columns, DateField, DropdownField, TextField } from '../../components';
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
  const statuses = (['active', 'removed'] as const).map((value) => ({ value, label: t(`changes.status.${value}`) }));
  return (
    <Card title={t('equipment.section.service')}>
      <Columns>
        <DateField
          optional
          label={t('changes.field.installedAt')}
          hint={t('equipment.form.installedHint')}
          {...form.field('installedAt')}
        />
        <DateField
          optional
          label={t('changes.field.enteredDetailedAt')}
          hint={t(isDetailedLocked ? 'refusals.detailedLocked' : 'equipment.form.detailedHint')}
          max={today}
          disabled={isDetailedLocked}
          {...form.field('enteredDetailedAt')}
        />
      </Columns>
      <DropdownField
        optional
        label={t('changes.field.lotId')}
        noneLabel={t('equipment.filter.noLot')}
        options={lots.map((lot) => ({ value: lot.id, label: lot.name }))}
        {...form.field('lotId')}
      />
      <TextField
        optional
        label={t('changes.field.rfidUid')}
        hint={t('equipment.form.uidHint')}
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
      <ChoiceField
        label={t('changes.field.status')}
        hint={t('equipment.form.statusHint')}
        options={statuses}
        {...form.field('status')}
      />
    </Card>
  );
}
