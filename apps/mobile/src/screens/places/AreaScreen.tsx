import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getArea, getSite, type Register } from '@hei/register';
import type { Area, Site } from '@hei/shared';
import { QueryScreen } from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { EquipmentListView } from '../../features/equipment/EquipmentListView';
import { TaggingRoundLink } from '../../features/tags/TaggingRoundLink';
import { AreaBadges } from '../../features/equipment/AreaBadges';
import { PlaceCard } from './PlaceCard';

/** One query, so that the heading is drawn once. An area can arrive in a sync before its site. */
async function getAreaWithSite(register: Register, areaId: string): Promise<{ area: Area; site: Site | undefined }> {
  const area = await getArea(register, areaId);
  return { area, site: await getSite(register, area.siteId).catch(() => undefined) };
}

export function AreaScreen({ navigation, route }: RouteProps<'Area'>): ReactElement {
  const { t } = useTranslation();
  const { areaId } = route.params;
  const query = useRegisterQuery(getAreaWithSite, areaId);
  return (
    <QueryScreen title={t('places.area')} query={query}>
      {({ area, site }) => (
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
