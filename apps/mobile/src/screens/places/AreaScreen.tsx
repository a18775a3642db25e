import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getArea, getSite } from '@hei/register';
import { QueryScreen } from '../../components';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { EquipmentListView } from '../equipment/EquipmentListView';
import { TaggingRoundLink } from '../scan/TaggingRoundLink';
import { AreaBadges } from './AreaBadges';
import { PlaceCard } from './PlaceCard';

export function AreaScreen({ navigation, route }: RouteProps<'Area'>): ReactElement {
  const { t } = useTranslation();
  const { areaId } = route.params;
  const query = useRegisterQuery(getArea, areaId);
  const site = useRegisterQuery(getSite, query.data?.siteId ?? SKIP).data;
  return (
    <QueryScreen title={t('places.area')} query={query}>
      {(area) => (
        <EquipmentListView
          title={area.name}
          subtitle={site?.name}
          testID="area-screen"
          scope={{ areaId, siteId: area.siteId }}
          header={
            <>
              <PlaceCard
                kind="Area"
                place={area}
                onEdit={() => navigation.navigate('AreaEdit', { siteId: area.siteId, areaId })}
              >
                <AreaBadges area={area} />
              </PlaceCard>
              <TaggingRoundLink areaId={areaId} />
            </>
          }
        />
      )}
    </QueryScreen>
  );
}
