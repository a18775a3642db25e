import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SiteSummary } from '@hei/register';
import { Badge, Button, Card, dotted, EmptyState, itemCount, LinkRow, RowsCard, ShortList } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsSynchronised, useSync } from '../../hooks/useSync';

const SITES_SHOWN_AT_FIRST = 10;

/** While a first sync is still bringing the register, an empty one is no reason to start another. */
function UnlessCatchingUp({ children }: { children: ReactElement }): ReactElement | null {
  return useSync().status.catchingUp ? null : children;
}

export const SitesCard = memo(function SitesCard({ sites }: { sites: SiteSummary[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSynchronised = useIsSynchronised();
  const addSite = {
    icon: 'add',
    needs: 'edit-places',
    label: t('places.addSite'),
    testID: 'add-site',
    onPress: () => navigation.navigate('SiteEdit'),
  } as const;

  if (sites.length === 0) {
    const invitation = (
      <Card testID="home-sites">
        <EmptyState icon="business-outline" title={t('home.empty.title')} message={t('home.empty.message')}>
          <Button
            icon="cloud-upload-outline"
            label={t('home.empty.import')}
            needs="import"
            testID="import-register"
            onPress={() => navigation.navigate('Import')}
          />
          <Button variant="outlined" {...addSite} />
          <Button
            variant="plain"
            label={t('home.empty.restore')}
            testID="home-restore"
            onPress={() => navigation.navigate('Backup')}
          />
        </EmptyState>
      </Card>
    );
    return isSynchronised ? <UnlessCatchingUp>{invitation}</UnlessCatchingUp> : invitation;
  }
  return (
    <RowsCard testID="home-sites" title={t('home.sites')} action={<Button variant="plain" {...addSite} />}>
      <ShortList limit={SITES_SHOWN_AT_FIRST}>
        {sites.map(({ id, name, areas, overdue, ...counts }) => (
          <LinkRow
            key={id}
            icon="business-outline"
            title={name}
            subtitle={dotted(t('places.areas', { count: areas }), itemCount(counts))}
            testID="site-row"
            onPress={() => navigation.navigate('Site', { siteId: id })}
          >
            {overdue > 0 && <Badge solid tone="fail" label={t('places.overdue', { count: overdue })} />}
          </LinkRow>
        ))}
      </ShortList>
    </RowsCard>
  );
});
