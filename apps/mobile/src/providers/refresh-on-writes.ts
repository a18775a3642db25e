import type { QueryClient } from '@tanstack/react-query';
import type { Register } from '@hei/register';

const SYNC_REFRESH_MS = 750;

/** Returns the way to stop. */
export function refreshOnWrites(register: Register, client: QueryClient): () => void {
  let syncTimer: ReturnType<typeof setTimeout> | undefined;
  const refresh = (): void => void client.invalidateQueries();

  const unsubscribe = register.subscribe((kind) => {
    if (kind === 'edit') return refresh();
    // The screen that saves a draft already shows it. The others read again when they come back into view.
    if (kind === 'draft') return void client.invalidateQueries({ refetchType: 'none' });
    // A long sync commits page after page, and reading after each would slow it down.
    syncTimer ??= setTimeout(() => {
      syncTimer = undefined;
      refresh();
    }, SYNC_REFRESH_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(syncTimer);
  };
}
