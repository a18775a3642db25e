import { addFoundEquipment, foundEquipmentSchema, listAreaChoices } from '@hei/register';
import { EQUIPMENT_FIELD, followMarking, formatUid, type EquipmentType } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Card, DropdownField, FormScreen, TextField } from '../../components';
import { withoutBlanks } from '../../features/equipment/field-values';
import { FieldInput } from '../../features/equipment/FieldInputs';
import { useSignedForm } from '../../features/people/useSignedForm';
import { CameraAccess, PhotosField } from '../../features/photos/Photos';
import { usePhotoSource } from '../../features/photos/usePhotoSource';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';

export function AddFoundScreen({ navigation, route }: RouteProps<'AddFound'>): ReactElement {
  const { t } = useTranslation();
  const { areaId, rfidUid, scanned } = route.params ?? {};
  const areas = useRegisterQuery(listAreaChoices).data;
  const camera = usePhotoSource();
  const form = useSignedForm({
    initialValues: {
      tagNo: '',
      areaId,
      description: '',
      type: undefined as EquipmentType | undefined,
      location: '',
      marking: '',
      photos: [] as string[],
    },
    toInput({ photos: [photo], marking, description, ...values }) {
      const rating = followMarking({}, marking, areas?.find(({ id }) => id === values.areaId)?.zone);
      return {
        ...withoutBlanks({ ...values, ...rating }),
        protection: rating.protection ?? [],
        description,
        photo,
        rfidUid,
      };
    },
    schema: foundEquipmentSchema,
    save: addFoundEquipment,
    onSaved: (equipmentId) => navigation.replace('EquipmentDetail', { equipmentId, scanned }),
  });
  return (
    <FormScreen
      title={t('fieldWork.found.title')}
      subtitle={rfidUid && t('scan.uid', { uid: formatUid(rfidUid) })}
      form={{ ...form, pending: form.pending || camera.pending }}
    >
      <Callout message={t(areas?.length === 0 ? 'fieldWork.found.noAreas' : 'fieldWork.found.effect')} />
      <Card>
        <FieldInput field={{ ...EQUIPMENT_FIELD.tagNo, hint: t('fieldWork.found.tagHint') }} {...form.field('tagNo')} />
        <DropdownField
          label={EQUIPMENT_FIELD.areaId.label}
          options={(areas ?? []).map(({ id, label }) => ({ value: id, label }))}
          {...form.field('areaId')}
        />
        <PhotosField
          label={t(form.values.photos.length > 0 ? 'photos.replace' : 'photos.addIdentifying')}
          value={form.values.photos}
          capture={camera.capture}
          testID="identifying-photo"
          onChange={(photos) => form.setValues({ photos: photos.slice(-1) })}
        />
        <CameraAccess source={camera} />
        {form.nameField}
      </Card>
      <Card>
        {(['type', 'description', 'location'] as const).map((name) => (
          <FieldInput key={name} field={EQUIPMENT_FIELD[name]} {...form.field(name)} />
        ))}
        <TextField
          optional
          autoCapitalize="none"
          autoCorrect={false}
          label={EQUIPMENT_FIELD.marking.label}
          {...form.field('marking')}
        />
      </Card>
    </FormScreen>
  );
}
