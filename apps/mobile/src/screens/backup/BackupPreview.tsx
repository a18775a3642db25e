import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BackupSummary } from '@hei/register';
import { formatInstant } from '@hei/shared';
import { Callout, Divided, FactRow, Stack, Text } from '../../components';

const COUNTED = ['site', 'equipment', 'lot', 'inspection', 'fault'] as const;

export function BackupPreview({ name, summary }: { name: string; summary: BackupSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xs" testID="backup-preview">
      <Text variant="strong">{name}</Text>
      <Divided>
        <FactRow label={t('backup.restore.savedAt')} value={formatInstant(summary.savedAt)} />
        <FactRow label={t('backup.restore.savedBy')} value={summary.savedBy} />
        {COUNTED.map((entity) => (
          <FactRow
            key={entity}
            label={t(`backup.restore.counts.${entity}`)}
            value={summary.counts[entity]}
            testID={`backup-${entity}`}
          />
        ))}
        <FactRow label={t('backup.restore.photos')} value={summary.photos} testID="backup-photos" />
      </Divided>
      {summary.missingPhotos > 0 && (
        <Callout tone="warning" message={t('backup.restore.missingPhotos', { count: summary.missingPhotos })} />
      )}
    </Stack>
  );
}
