import { updateEquipment } from '@hei/register';
import type { Equipment } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../hooks/useCan';
import { useCommand } from '../../hooks/useCommand';
import type { PhotoSource } from './photo-source.types';
import { AddPhotoButton } from './Photos';

/** Takes the picture that an inspector knows the item by, and saves it at once. */
export function IdentifyingPhotoButton({
  equipment: { id, photo, deleted },
  capture,
}: {
  equipment: Equipment;
  capture: PhotoSource['capture'];
}): ReactElement | null {
  const { t } = useTranslation();
  const { run } = useCommand();
  const canChange = useCan('correct-nameplate') && !deleted;
  if (!canChange) return null;
  return (
    <AddPhotoButton
      iconOnly
      value={[]}
      capture={capture}
      label={t(photo ? 'photos.replace' : 'photos.addIdentifying')}
      testID="identifying-photo"
      onChange={([taken]) => run((register) => updateEquipment(register, id, { photo: taken }))}
    />
  );
}
