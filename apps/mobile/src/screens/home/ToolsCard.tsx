import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowsCard } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { openTab } from '../../navigation/navigation-ref';

/** On a phone, the ways in that a wide window has in its side bar. */
export const ToolsCard = memo(function ToolsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowsCard title={t('home.tools')}>
      <LinkRow
        icon="search"
        title={t('home.find')}
        subtitle={t('home.findHint')}
        testID="home-find"
        onPress={() => openTab('Equipment')}
      />
      <LinkRow
        icon="stats-chart-outline"
        title={t('dashboard.title')}
        subtitle={t('dashboard.hint')}
        testID="home-dashboard"
        onPress={() => navigation.navigate('Dashboard')}
      />
      <LinkRow
        icon="document-text-outline"
        title={t('navigation.Reports')}
        subtitle={t('home.reportsHint')}
        testID="home-reports"
        onPress={() => navigation.navigate('Reports')}
      />
      <LinkRow
        icon="cloud-upload-outline"
        title={t('navigation.Import')}
        subtitle={t('home.importHint')}
        needs="import"
        testID="home-import"
        onPress={() => navigation.navigate('Import')}
      />
    </RowsCard>
  );
});
