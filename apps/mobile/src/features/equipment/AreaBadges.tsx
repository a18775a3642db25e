import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { areaRatings, type Area } from '@hei/shared';
import { Badge } from '../../components';

export function AreaBadges({ area }: { area: Area }): ReactElement {
  const { t } = useTranslation();
  const { atmosphere, ambient } = areaRatings(area);
  return (
    <>
      <Badge tone="primary" label={t('terms.zone', { zone: area.zone })} />
      <Badge label={t(`terms.environment.${area.environment}`)} />
      {atmosphere !== '' && <Badge label={atmosphere} />}
      {ambient !== '' && <Badge label={t('places.ambient.range', { ends: ambient })} />}
    </>
  );
}
