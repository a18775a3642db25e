import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRestoreObstacle, restoreBackup, type CheckedBackup, type RestoredBackup } from '@hei/register';
import { Button, Callout, Card, QueryView, Text } from '../../components';
import { useMode } from '../../hooks/useMode';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { checkBackup } from '../../platform/backup-check';
import { pickFile } from '../../platform/files';
import { photoStore } from '../../platform/photos';
import { BackupPreview } from './BackupPreview';
import { JobStatus } from '../../features/backup/JobStatus';
import { RestoreResult } from './RestoreResult';
import { useBackupJob } from '../../features/backup/useBackupJob';

export function RestoreCard(): ReactElement {
  const { t } = useTranslation();
  const isShared = useMode().mode === 'sync';
  const obstacle = useRegisterQuery(getRestoreObstacle);
  const job = useBackupJob();
  const [chosen, setChosen] = useState<CheckedBackup & { name: string }>();
  const [result, setResult] = useState<RestoredBackup>();

  async function choose(): Promise<void> {
    setResult(undefined);
    setChosen(
      await job.run(async (_register, options) => {
        const file = await pickFile();
        return file && { ...(await checkBackup(file, options)), name: file.name };
      }),
    );
  }

  async function restore(backup: CheckedBackup): Promise<void> {
    const restored = await job.run((register, options) =>
      restoreBackup(register, backup, { ...options, photos: photoStore }),
    );
    if (!restored) return;
    setResult(restored);
    setChosen(undefined);
  }

  function choice(reason: string | null): ReactElement {
    if (reason) return <>{!result && <Callout message={reason} testID="restore-obstacle" />}</>;
    return (
      <>
        {!result && <Text>{t('backup.restore.about')}</Text>}
        <Button
          variant="outlined"
          icon="folder-open-outline"
          label={t('backup.restore.choose')}
          busy={job.pending}
          needs="restore-backup"
          testID="choose-backup"
          onPress={choose}
        />
      </>
    );
  }

  return (
    <Card title={t('backup.restore.title')}>
      {result && <RestoreResult result={result} isShared={isShared} />}
      {chosen ? (
        <>
          <BackupPreview name={chosen.name} summary={chosen.summary} />
          {isShared && (
            <Callout tone="warning" title={t('backup.restore.sharedTitle')} message={t('backup.restore.shared')} />
          )}
          <Button
            label={t(isShared ? 'backup.restore.actionShared' : 'backup.restore.action')}
            busy={job.pending}
            testID="restore-backup"
            onPress={() => restore(chosen)}
          />
          <Button variant="plain" label={t('common.cancel')} onPress={() => setChosen(undefined)} />
        </>
      ) : (
        <QueryView query={obstacle}>{choice}</QueryView>
      )}
      <JobStatus job={job} failureTitle={t('backup.restore.failed')} />
    </Card>
  );
}
