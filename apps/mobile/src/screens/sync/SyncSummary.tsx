import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncStatus } from '@hei/register';
import { Callout, Tiles } from '../../components';
import { useSync } from '../../hooks/useSync';
import { useToday } from '../../hooks/useToday';
import { SignInButton } from '../../features/people/SignInButton';
import { SignInError } from '../../features/people/SignInError';
import { lastSyncText } from '../../features/sync/last-sync';
import { syncNotice } from '../../features/sync/sync-notice';
import { SyncProgress } from '../../features/sync/SyncProgress';

const CONNECTION_TONES = { connected: 'pass', connecting: 'neutral', offline: 'warning', paused: 'fail' } as const;

function connectionOf({ problem, lastSyncAt }: SyncStatus): keyof typeof CONNECTION_TONES {
  if (problem) return problem.kind === 'unreachable' ? 'offline' : 'paused';
  return lastSyncAt ? 'connected' : 'connecting';
}

/** The three tiles, and what stands in the way of syncing. */
export function SyncSummary(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { status, unsent, signIn, backendUrl } = useSync();
  const { lastSyncAt, problem } = status;
  const connection = connectionOf(status);
  const notice = syncNotice(status, unsent, false);

  return (
    <>
      <Tiles
        tiles={[
          {
            label: t('sync.tile.connection'),
            value: t(`sync.connection.${connection}`),
            tone: CONNECTION_TONES[connection],
            testID: 'connection',
          },
          {
            label: t('sync.tile.pending'),
            value: unsent?.pending.toLocaleString('en') ?? '…',
            note: unsent?.photos ? t('sync.photosPending', { count: unsent.photos }) : undefined,
            testID: 'pending',
          },
          {
            label: t('sync.tile.lastSync'),
            value: lastSyncAt ? lastSyncText(lastSyncAt, today) : t('sync.never'),
            testID: 'last-sync',
          },
        ]}
      />
      <SyncProgress status={status} />
      {notice && <Callout tone={notice.tone} message={notice.detail} testID="sync-problem" />}
      {signIn.error && <SignInError error={signIn.error} />}
      {problem?.kind === 'signed-out' && (
        <SignInButton busy={signIn.busy} onPress={() => signIn.start({ backendUrl })} />
      )}
    </>
  );
}
