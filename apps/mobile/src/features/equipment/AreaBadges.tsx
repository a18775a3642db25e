import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { atmosphereOf, type Area } from '@hei/shared';
import { Badge } from '../../components';

export function AreaBadges({ area }: { area: Area }): ReactElement {
  const { t } = useTranslation();
  const { maxSurfaceTemp: limit, ambientMin, ambientMax } = area;
  const ratings =
    atmosphereOf(area.zone) === 'G'
      ? [area.gasGroup, area.tempClass]
      : [area.dustGroup, limit && t('places.surfaceLimit', { limit })];
  const atmosphere = ratings.filter(Boolean).join(' ');
  const ambient = [
    ...(ambientMin === undefined ? [] : [t('places.ambient.from', { ambientMin })]),
    ...(ambientMax === undefined ? [] : [t('places.ambient.to', { ambientMax })]),
  ].join(' ');
  return (
    <>
      <Badge tone="primary" label={t('terms.zone', { zone: area.zone })} />
      <Badge label={t(`terms.environment.${area.environment}`)} />
      {atmosphere !== '' && <Badge label={atmosphere} />}
      {ambient !== '' && <Badge label={t('places.ambient.range', { ends: ambient })} />}
    </>
  );
}
