import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Screen, Text } from '../../components';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { RouteProps } from '../../navigation/routes.types';
import { listSyncItems } from '../../features/sync/sync-lists';
import { SettleBar } from '../../features/sync/SettleBar';
import { useConflictSelection } from '../../features/sync/useConflictSelection';
import { SyncItemCard } from '../../features/sync/SyncItemCard';

/** Single Device mode has no Sync screen, yet a backup from Synchronised mode can bring it things to settle. */
export function ReviewScreen({ route }: RouteProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const { list } = route.params;
  const selection = useConflictSelection();
  const query = usePagedQuery(listSyncItems, list);
  return (
    <Screen
      title={t(`backup.review.${list}`)}
      subtitle={t('backup.review.origin')}
      scroll={false}
      width="reading"
      footer={list === 'conflicts' && query.data?.length ? <SettleBar selection={selection} /> : undefined}
    >
      <PagedList
        query={query}
        keyOf={({ key }) => key}
        renderItem={(item) => <SyncItemCard item={item} selection={selection} />}
        header={!!query.data?.length && <Text tone="secondary">{t(`sync.list.${list}.about`)}</Text>}
        empty={<EmptyState icon="checkmark-done" tone="pass" title={t(`sync.list.${list}.empty`)} />}
      />
    </Screen>
  );
}
