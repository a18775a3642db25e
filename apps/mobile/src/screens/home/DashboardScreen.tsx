import type { ReactElement } from 'react';
import { getHomeCounts } from '@hei/register';
import { t } from '@hei/shared';
import { EmptyState, QueryView, Screen } from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { ComplianceCards } from './dashboard/ComplianceCards';
import { HeatMapCard } from './dashboard/HeatMapCard';
import { TrendCard } from './dashboard/TrendCard';

/** A phone's Home is for field work, so it keeps the charts on a screen of their own. */
export function DashboardScreen(): ReactElement {
  const query = useRegisterQuery(getHomeCounts);
  return (
    <Screen title={t('dashboard.title')} width="table" testID="dashboard-screen">
      <QueryView query={query}>
        {(counts) =>
          counts.equipment === 0 ? (
            <EmptyState
              icon="stats-chart-outline"
              title={t('dashboard.empty.title')}
              message={t('dashboard.empty.message')}
            />
          ) : (
            <>
              <ComplianceCards counts={counts} />
              <HeatMapCard />
              <TrendCard counts={counts} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
