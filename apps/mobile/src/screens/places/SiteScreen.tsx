import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getSite, listAreas, type AreaSummary, type Register } from '@hei/register';
import type { Site } from '@hei/shared';
import {
  Badge,
  Button,
  EmptyState,
  itemCount,
  LinkRow,
  PagedList,
  QueryScreen,
  Row,
  RowsCard,
  Screen,
  SectionTitle,
} from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { AreaBadges } from '../../features/equipment/AreaBadges';
import { PlaceCard } from './PlaceCard';

/** One query, so that the screen is drawn once. */
async function getSiteWithAreas(register: Register, siteId: string): Promise<{ site: Site; areas: AreaSummary[] }> {
  return { site: await getSite(register, siteId), areas: await listAreas(register, siteId) };
}

function AreaCard({ area, onPress }: { area: AreaSummary; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowsCard>
      <LinkRow title={area.name} subtitle={itemCount(area)} testID="area-row" onPress={onPress}>
        <Row gap="xs" style={styles.badges}>
          <AreaBadges area={area} />
          {area.overdue > 0 && <Badge tone="fail" label={t('places.overdue', { count: area.overdue })} />}
        </Row>
      </LinkRow>
    </RowsCard>
  );
}

export function SiteScreen({ navigation, route }: RouteProps<'Site'>): ReactElement {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const query = useRegisterQuery(getSiteWithAreas, siteId);
  const equipment = query.data?.areas.reduce((sum, area) => sum + area.equipment, 0) ?? 0;
  const removed = query.data?.areas.reduce((sum, area) => sum + area.removed, 0) ?? 0;

  return (
    <QueryScreen title={t('places.site')} query={query}>
      {({ site, areas }) => (
        <Screen title={site.name} scroll={false} width="reading" testID="site-screen">
          <PagedList
            query={{ data: areas, error: query.error, refetch: query.refetch }}
            keyOf={(area) => area.id}
            renderItem={(area) => (
              <AreaCard area={area} onPress={() => navigation.navigate('Area', { areaId: area.id })} />
            )}
            header={
              <>
                <PlaceCard kind="Site" place={site} onEdit={() => navigation.navigate('SiteEdit', { siteId })}>
                  <Badge label={t('places.areas', { count: areas.length })} />
                  <Badge label={itemCount({ equipment, removed })} />
                </PlaceCard>
                {equipment + removed > 0 && (
                  <RowsCard>
                    <LinkRow
                      icon="search"
                      title={t('places.siteEquipment')}
                      testID="site-equipment"
                      onPress={() => navigation.navigate('EquipmentList', { siteId })}
                    />
                  </RowsCard>
                )}
                <SectionTitle
                  title={t('places.areasTitle')}
                  action={
                    <Button
                      variant="pill"
                      icon="add"
                      label={t('places.addArea')}
                      needs="edit-places"
                      testID="add-area"
                      onPress={() => navigation.navigate('AreaEdit', { siteId })}
                    />
                  }
                />
              </>
            }
            empty={
              <EmptyState icon="map-outline" title={t('places.noAreas.title')} message={t('places.noAreas.message')} />
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ badges: { width: '100%' } });
