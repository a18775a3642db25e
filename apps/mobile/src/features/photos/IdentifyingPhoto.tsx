import { updateEquipment } from '@hei/register';
import type { Equipment } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components';
import { useCan } from '../../hooks/useCan';
import { useCommand } from '../../hooks/useCommand';
import { Photo } from './Photo';
import type { PhotoSource } from './photo-source.types';
import { AddPhotoButton } from './Photos';

/** The picture that an inspector knows the item by. A new one is saved at once. */
export function IdentifyingPhoto({
  equipment: { id, photo, deleted },
  capture,
}: {
  equipment: Equipment;
  capture: PhotoSource['capture'];
}): ReactElement {
  const { t } = useTranslation();
  const { run } = useCommand();
  const canChange = useCan('correct-nameplate') && !deleted;
  return (
    <Row gap="md">
      {photo && <Photo hash={photo} />}
      {canChange && (
        <AddPhotoButton
          value={[]}
          capture={capture}
          label={t(photo ? 'photos.replace' : 'photos.addIdentifying')}
          testID="identifying-photo"
          onChange={([taken]) => run((register) => updateEquipment(register, id, { photo: taken }))}
        />
      )}
    </Row>
  );
}
