import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getHomeCounts, listSites } from '@hei/register';
import { Columns, LinkRow, QueryView, RowsCard, Stack, TutorialTarget } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { openTab } from '../../navigation/navigation-ref';
import { MAX_WIDTH, SPACE } from '../../theme';
import { HomeSyncNotices } from '../sync/HomeSyncNotices';
import { DueCounts } from './DueCounts';
import { HomeHeader } from './HomeHeader';
import { ScanCard } from './ScanCard';
import { SitesCard } from './SitesCard';

const COLUMN_WIDTH = 380;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const counts = useRegisterQuery(getHomeCounts);
  const sites = useRegisterQuery(listSites);
  return (
    <View role="main" testID="home-screen" style={styles.fill}>
      <ScrollView>
        <HomeHeader equipmentCount={counts.data?.equipment} />
        <Stack style={styles.content}>
          <HomeSyncNotices />
          <Columns minWidth={COLUMN_WIDTH}>
            <TutorialTarget name="scan" fills>
              <ScanCard />
            </TutorialTarget>
            <TutorialTarget name="counts" fills>
              <QueryView query={counts}>{(data) => <DueCounts counts={data} />}</QueryView>
            </TutorialTarget>
          </Columns>
          <Columns minWidth={COLUMN_WIDTH}>
            <QueryView query={sites}>{(data) => <SitesCard sites={data} />}</QueryView>
            <RowsCard title={t('home.tools')}>
              <LinkRow
                icon="search"
                title={t('home.find')}
                subtitle={t('home.findHint')}
                testID="home-find"
                onPress={() => openTab('Equipment')}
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
                testID="home-import"
                onPress={() => navigation.navigate('Import')}
              />
            </RowsCard>
          </Columns>
        </Stack>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { width: '100%', maxWidth: MAX_WIDTH.table, alignSelf: 'center', padding: SPACE.lg },
});
