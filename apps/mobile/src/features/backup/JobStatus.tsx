import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, ProblemsCallout, ProgressBar, Text } from '../../components';
import type { BackupJobState } from './useBackupJob';

/** A dialog while the job runs, since other screens could not read the register meanwhile; then why it failed. */
export function JobStatus({ job, failureTitle }: { job: BackupJobState; failureTitle: string }): ReactElement {
  const { t } = useTranslation();
  if (!job.progress) return <ProblemsCallout title={failureTitle} problems={job.problems} />;

  const percent = Math.floor(job.progress.fraction * 100);
  return (
    <Dialog
      title={t(`backup.steps.${job.progress.step}`)}
      testID="backup-progress"
      onDismiss={job.cancel}
      actions={<Button variant="outlined" label={t('common.cancel')} testID="backup-stop" onPress={job.cancel} />}
    >
      <ProgressBar label={t('backup.percent', { percent })} done={percent} total={100} />
      <Text tone="secondary">{t('backup.keepOpen')}</Text>
    </Dialog>
  );
}
