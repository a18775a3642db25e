import { BACKLOG, listPlannedIds } from '@hei/register';
import { t } from '@hei/shared';
import type { ReactElement } from 'react';
import { dotted, EmptyState, QueryScreen, Text } from '../../components';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../navigation/routes.types';
import { ForecastList } from './ForecastList';
import { packForPeriod, parsePlanView, periodName } from './plan-view';

/** The list behind a bar. Its site and area are the list's own filters, so that they can be changed there. */
export function PlannedItemsScreen({ route: { params } }: RouteProps<'PlannedItems'>): ReactElement {
  const today = useToday();
  const period = /^\d{4}-\d\d$/.test(params.period) ? params.period : BACKLOG;
  const { grade, withoutLots } = parsePlanView({ ...params, grade: params.plannedGrade });
  const query = useRegisterQuery(listPlannedIds, { grade, withoutLots }, [period]);
  const title = periodName(period);
  return (
    <QueryScreen title={title} query={query}>
      {(ids) => (
        <ForecastList
          title={title}
          subtitle={dotted(
            t('plan.title'),
            grade && t(`terms.grade.${grade}`),
            withoutLots ? t('plan.lots.without') : undefined,
          )}
          ids={ids}
          pack={packForPeriod(period, today)}
          empty={<EmptyState icon="calendar-outline" title={t('plan.noWork')} />}
          testID="planned-items"
        >
          <Text tone="secondary">{period === BACKLOG ? t('plan.backlogNote') : t('plan.listNote')}</Text>
        </ForecastList>
      )}
    </QueryScreen>
  );
}
