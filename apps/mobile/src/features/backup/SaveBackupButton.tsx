import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveBackup, type SavedBackup } from '@hei/register';
import { Button, Callout, Stack, Text } from '../../components';
import { useIsSynchronised, useSync } from '../../hooks/useSync';
import { usePhotoDownload } from '../../hooks/usePhotoDownload';
import { saveFile } from '../../platform/files';
import { photoStore } from '../../platform/photos';
import { JobStatus } from './JobStatus';
import type { BackupJobState } from './useBackupJob';

function CatchingUpWarning(): ReactElement | null {
  const { t } = useTranslation();
  return useSync().status.catchingUp ? <Callout tone="warning" message={t('backup.save.catchingUp')} /> : null;
}

interface Props {
  job: BackupJobState;
  variant?: 'filled' | 'outlined';
}

/** The button with its progress and outcome, for any screen of a real mode. */
export function SaveBackupButton({ job, variant }: Props): ReactElement {
  const { t } = useTranslation();
  const isSynchronised = useIsSynchronised();
  const fetchPhoto = usePhotoDownload();
  const [saved, setSaved] = useState<SavedBackup>();
  const missing = saved?.missingPhotos ?? 0;

  async function save(): Promise<void> {
    setSaved(undefined);
    setSaved(
      await job.run((register, options) =>
        saveBackup(register, { ...options, photos: photoStore, fetchPhoto, save: saveFile }),
      ),
    );
  }

  return (
    <Stack>
      {isSynchronised && <CatchingUpWarning />}
      <Button
        variant={variant}
        icon="download-outline"
        label={t('backup.save.action')}
        busy={job.pending}
        testID="save-backup"
        onPress={save}
      />
      <JobStatus job={job} failureTitle={t('backup.save.failed')} />
      {saved && (
        <Callout
          alert
          tone={missing > 0 ? 'warning' : 'pass'}
          title={t(missing > 0 ? 'backup.save.incomplete' : 'backup.save.done')}
          testID="backup-saved"
        >
          {missing > 0 && (
            <Text>{t(fetchPhoto ? 'backup.save.notDownloaded' : 'backup.save.lost', { count: missing })}</Text>
          )}
          <Text>{t(saved.isConfirmed ? 'backup.save.readBack' : 'backup.save.check', { name: saved.name })}</Text>
        </Callout>
      )}
    </Stack>
  );
}
