import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isDeletedTag, type AreaChoice } from '@hei/register';
import { followZone } from '@hei/shared';
import { Callout, DropdownField, TextField } from '../../components';
import { FieldsCard } from '../../features/equipment/FieldInputs';
import type { PhotoSource } from '../../features/photos/photo-source.types';
import { CameraAccess, PhotosField } from '../../features/photos/Photos';
import type { Form } from '../../hooks/useForm';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { EquipmentValues } from './equipment-form';

interface Props {
  form: Form<EquipmentValues>;
  areas: AreaChoice[];
  isNew: boolean;
  photoSource: PhotoSource;
}

export function IdentityFields({ form, areas, isNew, photoSource }: Props): ReactElement {
  const { t } = useTranslation();
  const { tagNo, photo } = form.values;
  const siteName = areas.find(({ id }) => id === form.values.areaId)?.siteName;
  const comesBack = useRegisterQuery(isDeletedTag, isNew && siteName && tagNo ? { siteName, tagNo } : SKIP).data;

  function moveTo(areaId: string | undefined): void {
    const area = areas.find(({ id }) => id === areaId);
    form.setValues({ areaId, ...(area && followZone(form.values, area.zone)) });
  }

  const controls = {
    tagNo: (
      <>
        <TextField
          label={t('fields.label.tagNo')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field('tagNo')}
        />
        {comesBack && <Callout alert tone="warning" message={t('equipment.form.comesBack')} testID="comes-back" />}
      </>
    ),
    areaId: (
      <DropdownField
        label={t('fields.label.areaId')}
        options={areas.map(({ id, label }) => ({ value: id, label }))}
        {...form.field('areaId')}
        onChange={moveTo}
      />
    ),
    photo: (
      <>
        <CameraAccess source={photoSource} />
        <PhotosField
          label={t(photo ? 'equipment.form.replacePhoto' : 'equipment.form.addPhoto')}
          capture={photoSource.capture}
          value={photo ? [photo] : []}
          testID="field-photo"
          onChange={(hashes) => form.setValues({ photo: hashes.at(-1) })}
        />
      </>
    ),
  };
  return <FieldsCard section="identity" form={form} controls={controls} />;
}
