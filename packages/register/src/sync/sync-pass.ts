import { ApiError, messageOf, t, type CheckpointRefusal } from '@hei/shared';
import { countRejectedEntries } from './change-log';
import type { SyncContext } from './sync-context';
import { uploadPhotos } from './photo-transfer';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { resendEverything } from './resend';
import { readSyncState } from './sync-state';
import type { SyncProblem } from './sync.types';

async function exchange(context: SyncContext, isWanted: () => boolean): Promise<void> {
  if (!(await pushChanges(context))) {
    const rejected = await context.register.read(({ db }) => countRejectedEntries(db));
    await pullChanges(context);
    // A pull can put rejected changes back in line, where they would look merely pending until the next sync.
    if (rejected > 0) await pushChanges(context);
  }
  const { lastSyncAt } = await context.register.read(({ db }) => readSyncState(db));
  context.report({ lastSyncAt, catchingUp: false });
  await uploadPhotos(context, isWanted);
}

/** One attempt: push, pull, then photos. `isWanted` says whether another attempt has been asked for. */
export async function syncOnce(context: SyncContext, isWanted: () => boolean): Promise<void> {
  try {
    await exchange(context, isWanted);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === ('restored' satisfies CheckpointRefusal))) throw error;
    context.report({ phase: 'pushing', progress: undefined, catchingUp: true });
    await resendEverything(context.register, context.signal);
    await exchange(context, isWanted);
  }
}

export function problemOf(error: unknown): SyncProblem {
  if (!(error instanceof ApiError)) {
    return { kind: 'failed', message: t('changes.failed', { reason: messageOf(error) }) };
  }
  const { kind, code, message, retryAfterMs } = error;
  if (code === 'app-too-old' || code === 'different-register') return { kind: code, message };
  if (code === 'revoked') return { kind: 'signed-out', message, isRevoked: true };
  return { kind: kind === 'refused' ? 'failed' : kind, message, retryAfterMs };
}
