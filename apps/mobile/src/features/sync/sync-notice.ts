import type { SyncStatus, UnsentCounts } from '@hei/register';
import { t } from '@hei/shared';
import type { IconName } from '../../components';

interface SyncNotice {
  tone: 'fail' | 'warning' | 'primary';
  icon: IconName;
  /** One line, for the banner. */
  headline: string;
  /** What it means, and what to do. */
  detail: string;
}

const MINUTE_MS = 60_000;

function clockNotice(errorMs: number): SyncNotice {
  const minutes = Math.round(Math.abs(errorMs) / MINUTE_MS);
  const [unit, count] =
    minutes < 120
      ? (['minutes', minutes] as const)
      : minutes < 2880
        ? (['hours', Math.round(minutes / 60)] as const)
        : (['days', Math.round(minutes / 1440)] as const);
  const headline = t(errorMs > 0 ? 'sync.clock.ahead' : 'sync.clock.behind', {
    span: t(`sync.clock.${unit}`, { count }),
  });
  return { tone: 'fail', icon: 'time-outline', headline, detail: t('sync.clock.detail') };
}

export function progressText({ phase, progress }: SyncStatus): string | undefined {
  if (phase === 'idle' || !progress) return undefined;
  return t(`sync.progress.${phase}`, {
    done: progress.done.toLocaleString('en'),
    total: progress.total.toLocaleString('en'),
  });
}

/** All that only this device has, in a few words. */
export function pendingText({ pending, photos, rejected }: UnsentCounts): string {
  const waiting =
    pending === 0 && photos > 0 ? t('sync.photosPending', { count: photos }) : t('sync.pending', { count: pending });
  if (!rejected) return waiting;
  const refused = t('sync.count.rejected', { count: rejected });
  return pending + photos > 0 ? `${waiting}, ${refused}` : refused;
}

/** How an attempt that a person asked for has ended. */
export function outcomeText({ problem }: SyncStatus, { rejected }: UnsentCounts): string {
  return problem?.message ?? (rejected > 0 ? t('sync.notAllSynced', { count: rejected }) : t('sync.synced'));
}

/**
 * The one thing most worth saying about sync, or nothing when all is well. Being out of signal is ordinary, so it is
 * no failure. `isSlow` is false for a sync that is over in a moment, which must not move the screen under a finger.
 */
export function syncNotice(
  status: SyncStatus,
  unsent: UnsentCounts | undefined,
  isSlow: boolean,
): SyncNotice | undefined {
  const { problem, catchingUp, clockErrorMs } = status;
  if (problem?.isRevoked) {
    const detail = `${problem.message} ${t('login.revoked.detail')}`;
    return { tone: 'fail', icon: 'alert-circle', headline: t('login.revoked.headline'), detail };
  }
  if (problem && problem.kind !== 'unreachable') {
    const detail = `${problem.message} ${t('sync.workIsKept')}`;
    return { tone: 'fail', icon: 'alert-circle', headline: t(`sync.problem.${problem.kind}`), detail };
  }
  if (clockErrorMs !== undefined) return clockNotice(clockErrorMs);
  if (catchingUp) {
    const detail = [t('sync.catchingUp.detail'), problem?.message].filter(Boolean).join(' ');
    const headline = t(problem ? 'sync.catchingUp.stalled' : 'sync.catchingUp.headline');
    return { tone: 'warning', icon: 'cloud-download-outline', headline, detail };
  }
  if (problem) {
    if (!unsent || unsent.pending + unsent.photos === 0) return undefined;
    const headline = t('sync.offline', { pending: pendingText(unsent) });
    return {
      tone: 'primary',
      icon: 'cloud-offline-outline',
      headline,
      detail: `${problem.message} ${t('sync.willSend')}`,
    };
  }
  const progress = progressText(status);
  if (isSlow && progress) return { tone: 'warning', icon: 'sync', headline: progress, detail: t('sync.workIsKept') };
  return undefined;
}
