import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackupSummary } from '@hei/register';
import { formatInstant } from '@hei/shared';
import { Callout, Divided, FactRow, Stack, Text } from '../../components';
import { shownCounts } from '../../features/backup/record-counts';

export function BackupPreview({ name, summary }: { name: string; summary: BackupSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xs" testID="backup-preview">
      <Text variant="strong">{name}</Text>
      <Divided>
        <FactRow label={t('backup.restore.savedAt')} value={formatInstant(summary.savedAt)} />
        <FactRow label={t('backup.restore.savedBy')} value={summary.savedBy} />
        {shownCounts(summary.counts).map(({ entity, label, count }) => (
          <FactRow key={entity} label={label} value={count} testID={`backup-${entity}`} />
        ))}
        <FactRow label={t('backup.restore.photos')} value={summary.photos} testID="backup-photos" />
      </Divided>
      {summary.missingPhotos > 0 && (
        <Callout tone="warning" message={t('backup.restore.missingPhotos', { count: summary.missingPhotos })} />
      )}
    </Stack>
  );
}
