import { CLOCK_TOLERANCE_MS } from '@hei/shared';
import { CLOCK_OFFSET_SETTING, readSetting } from '../database/settings';
import type { Reader } from '../register';
import { createPaces, type SyncContext } from './sync-context';
import { downloadPhoto } from './photo-transfer';
import { problemOf, syncOnce } from './sync-pass';
import { readSyncProgress } from './sync-state';
import type { SyncLoop, SyncOptions, SyncProblem, SyncStatus } from './sync.types';

async function storedStatus({ db }: Reader): Promise<Partial<SyncStatus>> {
  const { catchingUp, lastSyncAt } = await readSyncProgress(db);
  const offset = (await readSetting<number>(db, CLOCK_OFFSET_SETTING)) ?? 0;
  return { catchingUp, lastSyncAt, clockErrorMs: Math.abs(offset) > CLOCK_TOLERANCE_MS ? -offset : undefined };
}

/** Syncs only when told to, one attempt at a time. `startSync` adds the triggers. */
export function createSyncer(options: SyncOptions): SyncLoop {
  const { register } = options;
  const stopper = new AbortController();
  const listeners = new Set<() => void>();
  const downloads = new Map<string, Promise<void>>();
  let status: SyncStatus = { phase: 'idle', catchingUp: false };
  let running: Promise<SyncStatus> = Promise.resolve(status);
  /** The attempt that will follow the running one. Everyone who asks in the meantime shares it. */
  let waiting: Promise<SyncStatus> | undefined;

  function report(change: Partial<SyncStatus>): void {
    status = { ...status, ...change };
    for (const listener of listeners) listener();
  }

  const context: SyncContext = { ...options, signal: stopper.signal, paces: createPaces(), report };

  async function attempt(): Promise<SyncStatus> {
    waiting = undefined;
    if (context.signal.aborted) return status;
    let problem: SyncProblem | undefined;
    try {
      report(await register.read(storedStatus));
      await syncOnce(context, () => waiting !== undefined).finally(register.commitSyncPages);
    } catch (error) {
      problem = context.signal.aborted ? status.problem : problemOf(error);
    }
    const stored = await register.read(storedStatus).catch(() => undefined);
    report({ ...stored, phase: 'idle', progress: undefined, problem });
    return status;
  }

  function fetchPhoto(hash: string): Promise<void> {
    const download = downloads.get(hash) ?? downloadPhoto(context, hash).finally(() => downloads.delete(hash));
    downloads.set(hash, download);
    return download;
  }

  return {
    syncNow: () => (running = waiting ??= running.then(attempt)),
    async stop() {
      stopper.abort();
      await Promise.allSettled([running, ...downloads.values()]);
    },
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    fetchPhoto,
  };
}
