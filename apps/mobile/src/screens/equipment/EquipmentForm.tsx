import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createEquipment, listLotChoices, updateEquipment, type AreaChoice, type EquipmentDetail } from '@hei/register';
import { changedFields, type EquipmentInput } from '@hei/shared';
import { Card, Columns, DropdownField, FormScreen, TextField } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import { showToast } from '../../platform/toast';
import { equipmentFormSchema, toInput, valuesOf } from './equipment-form';
import { ProtectionFields } from './ProtectionFields';
import { RiskFields } from './RiskFields';
import { ServiceFields } from './ServiceFields';

interface Props {
  areas: AreaChoice[];
  /** Absent for new equipment, which starts from `preset`. */
  detail: EquipmentDetail | undefined;
  preset: Partial<EquipmentInput>;
  /** The preset's UID was read from a tag. */
  scanned?: boolean;
}

export function EquipmentForm({ areas, detail, preset, scanned }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const stored = detail?.equipment;
  const [initialValues] = useState(() => valuesOf(stored ?? preset));
  const form = useForm({
    initialValues,
    schema: equipmentFormSchema,
    toInput,
    async save(register, { uidOrder, ...input }, options) {
      if (!stored) return createEquipment(register, input);
      const { uidOrder: storedOrder, ...before } = toInput(initialValues);
      await updateEquipment(register, stored.id, changedFields<Partial<EquipmentInput>>(before, input), options);
      return stored.id;
    },
    onSaved(equipmentId) {
      showToast(t('equipment.form.saved'));
      if (stored) navigation.goBack();
      else navigation.replace('EquipmentDetail', { equipmentId, scanned: keepsScannedTag() });
    },
  });
  const keepsScannedTag = (): boolean | undefined => scanned && toInput(form.values).rfidUid === preset.rfidUid;
  const area = areas.find(({ id }) => id === form.values.areaId);
  const siteLots = useRegisterQuery(listLotChoices, area?.siteId ?? SKIP).data ?? [];
  // An item moved to another site still shows the lot that it is in, so that it can be taken out.
  const lots = detail?.lot && detail.lot.siteId !== area?.siteId ? [detail.lot, ...siteLots] : siteLots;
  const areaOptions = areas.map(({ id, siteName, name, zone }) => ({
    value: id,
    label: t('equipment.form.area', { site: siteName, area: name, zone }),
  }));

  return (
    <FormScreen
      form={form}
      title={stored ? t('equipment.form.edit', { tagNo: stored.tagNo }) : t('equipment.form.new')}
      testID="equipment-edit-screen"
    >
      <Card title={t('equipment.section.identity')}>
        <TextField
          label={t('changes.field.tagNo')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field('tagNo')}
        />
        <TextField optional label={t('changes.field.description')} {...form.field('description')} />
        <DropdownField label={t('changes.field.areaId')} options={areaOptions} {...form.field('areaId')} />
      </Card>
      <ProtectionFields form={form} area={area} />
      <RiskFields form={form} area={area} lot={lots.find(({ id }) => id === form.values.lotId)} />
      <ServiceFields form={form} lots={lots} isDetailedLocked={detail?.isDetailedLocked ?? false} />
      <Card title={t('equipment.section.maker')}>
        <Columns minWidth={200}>
          {(['manufacturer', 'model', 'serial'] as const).map((name) => (
            <TextField
              key={name}
              optional
              label={t(`changes.field.${name}`)}
              autoCorrect={false}
              {...form.field(name)}
            />
          ))}
        </Columns>
      </Card>
    </FormScreen>
  );
}
