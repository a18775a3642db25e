import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DUST_GROUPS, EPLS, GAS_GROUPS, TEMP_CLASSES } from '@hei/shared';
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

export function ProtectionFields({ form }: { form: Form<EquipmentValues> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('equipment.section.protection')}>
      <TextField
        optional
        label={t('changes.field.marking')}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('marking')}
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
        {...form.field('epl')}
        onChange={(epl) => form.setValues({ epl, eplInferred: undefined })}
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
    </Card>
  );
}
