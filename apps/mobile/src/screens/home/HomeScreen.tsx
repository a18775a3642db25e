import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getHomeCounts, listSites } from '@hei/register';
import { Columns, Deferred, QueryView, Stack, TutorialTarget } from '../../components';
import { holdsTutorialTargets } from '../../components/TutorialTarget';
import { useIsWide } from '../../hooks/useIsWide';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { MAX_WIDTH, SPACE } from '../../theme';
import { BackupStatusCard } from '../../features/backup/BackupStatusCard';
import { HomeSyncNotices } from '../../features/sync/HomeSyncNotices';
import { MissedItemsLink } from '../../features/inspection/MissedVisits';
import { MyWorkCard, PlanLinksCard } from '../../features/planning/HomeCards';
import { ContinueRoundCard } from '../../features/walk-round/RoundBar';
import { AttentionCard } from './AttentionCard';
import { ComplianceCards } from './dashboard/ComplianceCards';
import { HeatMapCard } from './dashboard/HeatMapCard';
import { PreloadCharts } from './dashboard/PreloadCharts';
import { TrendCard } from './dashboard/TrendCard';
import { DraftsCard } from './DraftsCard';
import { DueCounts } from './DueCounts';
import { HomeHeader } from './HomeHeader';
import { ScanCard } from './ScanCard';
import { SitesCard } from './SitesCard';
import { ToolsCard } from './ToolsCard';
import { UpNextCard } from './UpNextCard';
import { ReviewNotices } from '../../features/audit/RecordLinks';

const COLUMN_WIDTH = 380;

export function HomeScreen(): ReactElement {
  const isWide = useIsWide();
  const counts = useRegisterQuery(getHomeCounts);
  const sites = useRegisterQuery(listSites);
  const urgent = counts.data?.overdue ? 'overdue' : counts.data?.dueSoon ? 'due-soon' : undefined;
  const charted = isWide && counts.data?.equipment ? counts.data : undefined;
  return (
    <View role="main" testID="home-screen" style={styles.fill}>
      <ScrollView ref={holdsTutorialTargets}>
        <HomeHeader equipmentCount={counts.data?.equipment} />
        <Stack style={styles.content}>
          {isWide && <PreloadCharts />}
          <HomeSyncNotices />
          {charted && <ComplianceCards counts={charted} />}
          <Columns minWidth={COLUMN_WIDTH}>
            <TutorialTarget name="scan" fills>
              <ScanCard />
            </TutorialTarget>
            <TutorialTarget name="counts" fills>
              <QueryView query={counts}>{(data) => <DueCounts counts={data} />}</QueryView>
            </TutorialTarget>
          </Columns>
          <ContinueRoundCard />
          <MyWorkCard />
          <DraftsCard />
          <BackupStatusCard />
          {charted && <HeatMapCard />}
          {charted && <TrendCard counts={charted} />}
          <Columns minWidth={COLUMN_WIDTH}>
            <Stack>
              <QueryView query={sites}>{(data) => <SitesCard sites={data} />}</QueryView>
              {counts.data && (
                <Deferred>
                  <AttentionCard counts={counts.data} />
                  <MissedItemsLink />
                  <ReviewNotices />
                  {counts.data.equipment > 0 && <PlanLinksCard />}
                </Deferred>
              )}
            </Stack>
            {urgent && (
              <Deferred>
                <UpNextCard due={urgent} />
              </Deferred>
            )}
          </Columns>
          {!isWide && <ToolsCard />}
        </Stack>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { width: '100%', maxWidth: MAX_WIDTH.table, alignSelf: 'center', padding: SPACE.lg },
});
