import { createSyncer } from './syncer';
import type { SyncLoop, SyncOptions, SyncProblem, SyncStatus } from './sync.types';

const INTERVAL_MS = 30_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/** Jittered, so that a shift's devices do not all return to a recovering backend at once. */
function retryDelay(failures: number, { retryAfterMs = 0 }: SyncProblem): number {
  const ceiling = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
  return retryAfterMs + (ceiling * (1 + Math.random())) / 2;
}

/** Syncs at once, after each edit, on a timer, and with back-off after a failure. Signed out, it waits for `syncNow`. */
export function startSync(options: SyncOptions): SyncLoop {
  const syncer = createSyncer(options);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latest: Promise<SyncStatus> | undefined;
  let failures = 0;
  let stopped = false;

  function planNext({ problem }: SyncStatus): void {
    clearTimeout(timer);
    failures = problem ? failures + 1 : 0;
    if (stopped || problem?.kind === 'signed-out') return;
    timer = setTimeout(syncNow, problem ? retryDelay(failures, problem) : INTERVAL_MS);
  }

  function syncNow(): Promise<SyncStatus> {
    const attempt = syncer.syncNow();
    if (attempt !== latest) void attempt.then(planNext);
    return (latest = attempt);
  }

  const unsubscribe = options.register.subscribe((kind) => {
    const { problem } = syncer.getStatus();
    if (kind === 'edit' && problem?.kind !== 'signed-out' && !problem?.retryAfterMs) void syncNow();
  });
  void syncNow();

  return {
    ...syncer,
    syncNow,
    stop() {
      stopped = true;
      unsubscribe();
      clearTimeout(timer);
      return syncer.stop();
    },
  };
}
