import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countConflicts, countToSettle } from '@hei/register';
import { Callout, LinkRow, RowsCard } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { useIsSynchronised, useSync } from '../../hooks/useSync';
import { ReviewLinks } from './ReviewLinks';
import { TO_SETTLE } from './sync-lists';
import { SyncProgress } from './SyncProgress';

function Notices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status } = useSync();
  const { data: counts } = useRegisterQuery(countToSettle);
  const toSettle = TO_SETTLE.flatMap((list) =>
    counts?.[list] ? t(`sync.count.${list}`, { count: counts[list] }) : [],
  );

  return (
    <>
      {status.catchingUp && (
        <Callout tone="warning" message={t('sync.catchingUp.detail')} testID="catching-up">
          <SyncProgress status={status} />
        </Callout>
      )}
      {toSettle.length > 0 && (
        <RowsCard>
          <LinkRow
            icon="warning"
            tone="warning"
            title={t('sync.needsAttention')}
            subtitle={toSettle.join(', ')}
            testID="needs-attention"
            onPress={() => navigation.navigate('Sync')}
          />
        </RowsCard>
      )}
    </>
  );
}

/** The progress of a first sync, and whatever a person has to settle. */
export function HomeSyncNotices(): ReactElement {
  return useIsSynchronised() ? <Notices /> : <ReviewLinks count={countConflicts} />;
}
