import { listLots } from '@hei/register';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DataTable, EmptyState, Screen } from '../../components';
import { GenerateDueSamples } from '../../features/lots/GenerateDueSamples';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsWide } from '../../hooks/useIsWide';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUrlFilter } from '../../hooks/useUrlFilter';
import { LOT_COLUMNS, LotCard } from './LotRows';

const parseSort = ({ sort }: Record<string, unknown>): { sort: string } => ({ sort: String(sort ?? 'lot') });

export function LotsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [{ sort }, setOrder] = useUrlFilter(parseSort);
  const query = usePagedQuery(listLots, sort);
  const hasLots = !!query.data?.length;
  const suggest = (
    <Button
      variant={hasLots ? 'outlined' : 'filled'}
      icon="bulb-outline"
      label={t('lots.suggest.title')}
      testID="suggest-lots"
      onPress={() => navigation.navigate('SuggestLots')}
    />
  );
  const actions = (
    <>
      {isWide && hasLots && suggest}
      <Button
        variant="pill"
        icon="add"
        needs="manage-lots"
        label={t('lots.add')}
        testID="add-lot"
        onPress={() => navigation.navigate('LotEdit')}
      />
    </>
  );
  return (
    <Screen title={t('lots.title')} scroll={false} actions={actions} testID="lots">
      <DataTable
        query={query}
        columns={LOT_COLUMNS}
        Card={LotCard}
        keyOf={({ id }) => id}
        testIdOf={() => 'lot-row'}
        onOpen={({ id }) => navigation.navigate('Lot', { lotId: id })}
        sort={sort}
        onSort={(next) => setOrder({ sort: next })}
        header={
          hasLots && (
            <>
              {!isWide && suggest}
              <GenerateDueSamples />
            </>
          )
        }
        empty={
          <EmptyState icon="layers-outline" title={t('lots.empty.title')} message={t('lots.empty.message')}>
            {suggest}
          </EmptyState>
        }
      />
    </Screen>
  );
}
