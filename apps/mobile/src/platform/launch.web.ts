const TAB_LOCK = 'open-tab';
const TAKEOVER_TIMEOUT_MS = 3000;

/** Says whether the waiting version took over. Never while another tab still needs the old version's files. */
async function switchToWaitingVersion(): Promise<boolean> {
  const { serviceWorker, locks } = navigator;
  const waiting = (await serviceWorker.getRegistration())?.waiting;
  if (!waiting || (await locks.query()).held?.some((lock) => lock.name === TAB_LOCK)) return false;
  return new Promise((resolve) => {
    serviceWorker.addEventListener('controllerchange', () => resolve(true));
    setTimeout(() => resolve(false), TAKEOVER_TIMEOUT_MS);
    waiting.postMessage({ type: 'SKIP_WAITING' });
  });
}

/**
 * Keeps the app cached for use offline. A new version downloads in the background and takes over at the next launch,
 * before the app starts, when there is no typed text, open database or half-finished sign-in to lose.
 */
export function launch(startApp: () => void): void {
  // Browsers allow no service worker over plain http, and the development server has none.
  if (__DEV__ || !('serviceWorker' in navigator)) return startApp();

  void switchToWaitingVersion()
    .catch(() => false)
    .then((switched) => {
      if (switched) return location.reload();
      startApp();
      void navigator.locks.request(TAB_LOCK, { mode: 'shared' }, () => new Promise(() => undefined));
      // This fails with the server out of reach, and the cached version carries on.
      navigator.serviceWorker.register('/sw.js').catch(() => undefined);
    });
}
