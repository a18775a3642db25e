import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DUST_GROUPS,
  EPLS,
  followMarking,
  GAS_GROUPS,
  MAX_NOTE_LENGTH,
  readMarking,
  TEMP_CLASSES,
  type Area,
} from '@hei/shared';
import {
  Card,
  ChoiceField,
  Columns,
  CONCEPT_OPTIONS,
  DropdownField,
  MultiChoiceField,
  plainOptions,
  TextField,
} from '../../components';
import type { Form } from '../../hooks/useForm';
import type { EquipmentValues } from './equipment-form';
import { SuitabilityCallout } from '../../features/equipment/SuitabilityCallout';

export function ProtectionFields({
  form,
  area,
}: {
  form: Form<EquipmentValues>;
  area: Area | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { marking, epl, eplInferred } = form.values;
  const isUnread = !!marking?.trim() && readMarking(marking).protection.length === 0;
  return (
    <Card title={t('equipment.section.protection')}>
      <TextField
        optional
        label={t('changes.field.marking')}
        autoCapitalize="none"
        autoCorrect={false}
        hint={t(isUnread ? 'suitability.markingUnread' : 'suitability.markingHint')}
        maxLength={MAX_NOTE_LENGTH}
        {...form.field('marking')}
        onChange={(text) => form.setValues(followMarking(form.values, text, area?.zone))}
      />
      <MultiChoiceField
        label={t('equipment.form.concepts')}
        options={CONCEPT_OPTIONS}
        minWidth={210}
        {...form.field('protection')}
      />
      <ChoiceField
        label={t('equipment.form.epl')}
        options={plainOptions(EPLS)}
        minWidth={84}
        hint={eplInferred ? t('suitability.inferred') : undefined}
        {...form.field('epl')}
        onChange={(chosen) => form.setValues({ epl: chosen, eplInferred: undefined })}
      />
      <Columns>
        <DropdownField
          optional
          label={t('equipment.form.group')}
          options={plainOptions([...GAS_GROUPS, ...DUST_GROUPS])}
          {...form.field('group')}
        />
        <DropdownField
          optional
          label={t('changes.field.tempClass')}
          options={plainOptions(TEMP_CLASSES)}
          {...form.field('tempClass')}
        />
      </Columns>
      <TextField
        optional
        label={t('changes.field.certNo')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('certNo')}
      />
      {area && epl && (
        <SuitabilityCallout item={{ ...form.values, epl, eplInferred: false }} area={area} testID="form-suitability" />
      )}
    </Card>
  );
}
