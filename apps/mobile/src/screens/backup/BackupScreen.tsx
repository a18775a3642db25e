import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, Card, EmptyState, Screen, Text } from '../../components';
import { useMode } from '../../hooks/useMode';
import { useSync } from '../../hooks/useSync';
import { RestoreCard } from './RestoreCard';
import { SaveBackupButton } from './SaveBackupButton';
import { useBackupJob } from './useBackupJob';

function CatchingUpWarning(): ReactElement | null {
  const { t } = useTranslation();
  return useSync().status.catchingUp ? <Callout tone="warning" message={t('backup.save.catchingUp')} /> : null;
}

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { mode } = useMode();
  const saving = useBackupJob();
  return (
    <Screen title={t('backup.title')} testID="backup-screen">
      {mode === 'evaluation' ? (
        <EmptyState
          icon="flask-outline"
          title={t('backup.evaluation.title')}
          message={t('backup.evaluation.message')}
        />
      ) : (
        <>
          <Card title={t('backup.save.title')}>
            <Text>{t('backup.save.about')}</Text>
            <Text tone="secondary">{t('backup.save.care')}</Text>
            {mode === 'sync' && <CatchingUpWarning />}
            <SaveBackupButton job={saving} />
          </Card>
          <RestoreCard />
        </>
      )}
    </Screen>
  );
}
