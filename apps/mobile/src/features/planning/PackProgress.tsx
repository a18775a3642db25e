import type { PackSummary } from '@hei/register';
import { t } from '@hei/shared';
import type { ReactElement } from 'react';
import { Badge, dotted, ProgressBar, Stack, Text } from '../../components';

const STATUS_LOOKS = {
  open: { tone: 'primary' },
  late: { tone: 'fail', icon: 'alert-circle' },
  done: { tone: 'neutral', icon: 'checkmark' },
} as const;
const NOTED_COUNTS = ['failed', 'missed', 'covered', 'outOfService'] as const;

export function PackBadge({ pack: { status } }: { pack: PackSummary }): ReactElement {
  return <Badge {...STATUS_LOOKS[status]} label={t(`packs.status.${status}`)} />;
}

export function PackProgress({ pack }: { pack: PackSummary }): ReactElement {
  const counts = { done: pack.done, total: pack.done + pack.waiting };
  const notes = NOTED_COUNTS.filter((name) => pack[name] > 0).map((name) => t(`packs.${name}`, { count: pack[name] }));
  return (
    <Stack gap="xs" testID="pack-progress">
      <ProgressBar label={t('packs.progress', counts)} {...counts} />
      {notes.length > 0 && (
        <Text variant="caption" tone="secondary">
          {dotted(...notes)}
        </Text>
      )}
    </Stack>
  );
}
