import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countToSettle } from '@hei/register';
import { Card, EmptyState, Screen, Text } from '../../components';
import { useMode } from '../../hooks/useMode';
import { RestoreCard } from './RestoreCard';
import { ReviewLinks } from '../../features/sync/ReviewLinks';
import { SaveBackupButton } from '../../features/backup/SaveBackupButton';
import { useBackupJob } from '../../features/backup/useBackupJob';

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
            <SaveBackupButton job={saving} />
          </Card>
          <RestoreCard />
          {mode === 'single' && <ReviewLinks count={countToSettle} />}
        </>
      )}
    </Screen>
  );
}
