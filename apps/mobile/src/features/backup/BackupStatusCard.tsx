import type { ReactElement } from 'react';
import { getBackupStatus, type BackupStatus } from '@hei/register';
import { formatInstant, t } from '@hei/shared';
import { Callout, LinkRow, RowsCard } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMode } from '../../hooks/useMode';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { isStoragePersistent } from '../../platform/persistence';
import { recoveryStore } from '../../platform/recovery-store';

function LastBackupRow({ last, changesSince }: BackupStatus): ReactElement {
  const navigation = useAppNavigation();
  const changes = changesSince > 0 ? t('backup.status.changes', { count: changesSince }) : t('backup.status.unchanged');
  return (
    <LinkRow
      icon="archive-outline"
      tone={changesSince > 0 ? 'warning' : undefined}
      title={last ? t('backup.status.last', { when: formatInstant(last.savedAt) }) : t('backup.status.never')}
      subtitle={last?.isConfirmed === false ? `${changes} ${t('backup.status.unconfirmed')}` : changes}
      testID="last-backup"
      onPress={() => navigation.navigate('Backup')}
    />
  );
}

function OnlyCopyStatus(): ReactElement {
  const navigation = useAppNavigation();
  const { data: status } = useRegisterQuery(getBackupStatus);
  const isAtRisk = useRegisterQuery(isStoragePersistent).data === false;
  const lacksCode = useRegisterQuery(recoveryStore.exists).data === false;
  return (
    <>
      {status && (status.last || status.changesSince > 0) && (
        <RowsCard>
          <LastBackupRow {...status} />
          {lacksCode && (
            <LinkRow
              icon="key-outline"
              tone="warning"
              title={t('pin.recovery.none')}
              subtitle={t('pin.recovery.noneWhy')}
              testID="no-recovery-code"
              onPress={() => navigation.navigate('RecoveryCode')}
            />
          )}
        </RowsCard>
      )}
      {isAtRisk && (
        <Callout
          tone="warning"
          title={t('backup.status.atRisk')}
          message={t('backup.status.atRiskWhy')}
          testID="storage-at-risk"
        />
      )}
    </>
  );
}

/** In Single Device mode: what could cost the only copy of the register. */
export function BackupStatusCard(): ReactElement | null {
  return useMode().mode === 'single' ? <OnlyCopyStatus /> : null;
}
