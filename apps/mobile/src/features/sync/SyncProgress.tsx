import type { ReactElement } from 'react';
import type { SyncStatus } from '@hei/register';
import { ProgressBar } from '../../components';
import { progressText } from './sync-notice';

export function SyncProgress({ status }: { status: SyncStatus }): ReactElement | null {
  const label = progressText(status);
  return label && status.progress ? <ProgressBar label={label} {...status.progress} testID="sync-progress" /> : null;
}
