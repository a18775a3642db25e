import type { QueryClient } from '@tanstack/react-query';
import type { Register, WriteKind } from '@hei/register';

const REFRESH_AFTER_MS = {
  // Just long enough for a form that has saved to close, so that the next screen need not wait for its reads.
  edit: 0,
  // A long sync commits page after page, and reading after each would slow it down.
  sync: 750,
};

/** Returns the way to stop. */
export function refreshOnWrites(register: Register, client: QueryClient): () => void {
  const timers = new Map<WriteKind, ReturnType<typeof setTimeout>>();

  const unsubscribe = register.subscribe((kind) => {
    // The screen that saves a draft already shows it. The others read again when they come back into view.
    if (kind === 'draft') return void client.invalidateQueries({ refetchType: 'none' });
    if (timers.has(kind)) return;
    const refresh = (): void => {
      timers.delete(kind);
      void client.invalidateQueries();
    };
    timers.set(kind, setTimeout(refresh, REFRESH_AFTER_MS[kind]));
  });
  return () => {
    unsubscribe();
    for (const timer of timers.values()) clearTimeout(timer);
  };
}
