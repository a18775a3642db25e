import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createEquipment, listLotChoices, updateEquipment, type AreaChoice, type EquipmentDetail } from '@hei/register';
import { describeCustomField, type CustomField } from '@hei/shared';
import { FormScreen } from '../../components';
import { changedValues, type FieldValues } from '../../features/equipment/field-values';
import { FieldsCard } from '../../features/equipment/FieldInputs';
import { NameplateFields } from '../../features/equipment/NameplateFields';
import { usePhotoSource } from '../../features/photos/usePhotoSource';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import { showToast } from '../../platform/toast';
import { equipmentFormSchema, toInput, valuesOf } from './equipment-form';
import { IdentityFields } from './IdentityFields';
import { RiskFields } from './RiskFields';
import { ServiceFields } from './ServiceFields';

export interface EquipmentFormData {
  areas: AreaChoice[];
  customFields: CustomField[];
  /** Absent for new equipment. */
  detail: EquipmentDetail | undefined;
}

interface Props extends EquipmentFormData {
  /** What new equipment starts from. */
  preset: FieldValues;
  /** The preset's UID was read from a tag. */
  scanned?: boolean;
}

export function EquipmentForm({ areas, customFields, detail, preset, scanned }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const photoSource = usePhotoSource();
  const stored = detail?.equipment;
  const [custom] = useState(() => customFields.map(describeCustomField));
  const [initialValues] = useState(() =>
    valuesOf(detail ? { ...stored, enteredDetailedAt: detail.schedule.lastDetailedAt } : preset, custom),
  );
  const [schema] = useState(() => equipmentFormSchema(custom, initialValues));
  const form = useForm({
    initialValues,
    schema,
    toInput,
    async save(register, { uidOrder, ...input }, options) {
      if (!stored) return createEquipment(register, input, options);
      const { uidOrder: storedOrder, ...before } = toInput(initialValues);
      await updateEquipment(register, stored.id, changedValues(before, input), options);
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

  return (
    <FormScreen
      form={{ ...form, pending: form.pending || photoSource.pending }}
      title={stored ? t('equipment.form.edit', { tagNo: stored.tagNo }) : t('equipment.form.new')}
      testID="equipment-edit-screen"
    >
      <IdentityFields form={form} areas={areas} isNew={!stored} photoSource={photoSource} />
      <NameplateFields form={form} area={area} />
      <RiskFields form={form} area={area} lot={lots.find(({ id }) => id === form.values.lotId)} />
      <ServiceFields form={form} lots={lots} isDetailedLocked={detail?.isDetailedLocked ?? false} />
      {custom.length > 0 && <FieldsCard section="custom" form={form} fields={custom} />}
    </FormScreen>
  );
}
