import { ApiError, messageOf, t, type MarkRefusal } from '@hei/shared';
import type { Link } from './link';
import { uploadPhotos } from './photo-transfer';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { resendEverything } from './resend';
import { readSyncState } from './sync-state';
import type { SyncProblem } from './sync.types';

async function exchange(link: Link, isWanted: () => boolean): Promise<void> {
  if (!(await pushChanges(link))) await pullChanges(link);
  const { lastSyncAt } = await link.register.read(({ db }) => readSyncState(db));
  link.report({ lastSyncAt, catchingUp: false });
  await uploadPhotos(link, isWanted);
}

/** One attempt: push, pull, then photos. `isWanted` says whether another attempt has been asked for. */
export async function syncOnce(link: Link, isWanted: () => boolean): Promise<void> {
  try {
    await exchange(link, isWanted);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === ('restored' satisfies MarkRefusal))) throw error;
    link.report({ phase: 'pushing', progress: undefined, catchingUp: true });
    await resendEverything(link.register, link.signal);
    await exchange(link, isWanted);
  }
}

export function problemOf(error: unknown): SyncProblem {
  if (!(error instanceof ApiError)) {
    return { kind: 'failed', message: t('changes.failed', { reason: messageOf(error) }) };
  }
  const { kind, code, message, retryAfterMs } = error;
  if (code === 'app-too-old' || code === 'different-register') return { kind: code, message };
  return { kind: kind === 'refused' ? 'failed' : kind, message, retryAfterMs };
}
