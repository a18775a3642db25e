import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countToSettle, type CountsToSettle } from '@hei/register';
import { Choices, EmptyState, PagedList, QueryScreen, Screen, Text } from '../../components';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useIsSynchronised, useSync } from '../../hooks/useSync';
import { AccountCard } from './AccountCard';
import { ApproveButton } from '../../features/people/ApproveButton';
import { listSyncItems, SYNC_LISTS, TO_SETTLE, type SyncList } from '../../features/sync/sync-lists';
import { SettleBar } from '../../features/sync/SettleBar';
import { useConflictSelection } from '../../features/sync/useConflictSelection';
import { SyncItemCard } from '../../features/sync/SyncItemCard';
import { SyncNowButton } from '../../features/sync/SyncNowButton';
import { SyncSummary } from './SyncSummary';

function Lists({ toSettle }: { toSettle: CountsToSettle }): ReactElement {
  const { t } = useTranslation();
  const counts = { ...toSettle, waiting: useSync().unsent?.pending ?? 0 };
  const [list, setList] = useState<SyncList>(TO_SETTLE.find((each) => toSettle[each] > 0) ?? 'waiting');
  const selection = useConflictSelection();
  const query = usePagedQuery(listSyncItems, list);
  const options = SYNC_LISTS.map((value) => ({
    value,
    label: t(`sync.list.${value}.label`, { number: counts[value].toLocaleString('en') }),
  }));

  return (
    <Screen
      title={t('sync.title')}
      scroll={false}
      width="reading"
      footer={list === 'conflicts' && counts.conflicts > 0 ? <SettleBar selection={selection} /> : undefined}
      actions={<SyncNowButton variant="pill" />}
    >
      <PagedList
        query={query}
        keyOf={({ key }) => key}
        renderItem={(item) => <SyncItemCard item={item} selection={selection} />}
        header={
          <>
            <SyncSummary />
            <Choices
              label={t('sync.show')}
              options={options}
              minWidth={140}
              value={list}
              onChange={setList}
              testID="sync-list"
            />
            {counts[list] > 0 && <Text tone="secondary">{t(`sync.list.${list}.about`)}</Text>}
            {list === 'rejected' && counts.rejected > 1 && <ApproveButton count={counts.rejected} />}
          </>
        }
        empty={<EmptyState icon="checkmark-done" tone="pass" title={t(`sync.list.${list}.empty`)} />}
        footer={<AccountCard />}
      />
    </Screen>
  );
}

function Synchronised(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('sync.title')} query={useRegisterQuery(countToSettle)}>
      {(toSettle) => <Lists toSettle={toSettle} />}
    </QueryScreen>
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  if (useIsSynchronised()) return <Synchronised />;
  return (
    <Screen title={t('sync.title')}>
      <EmptyState
        icon="cloud-offline-outline"
        title={t('sync.otherMode.title')}
        message={t('sync.otherMode.message')}
      />
    </Screen>
  );
}
