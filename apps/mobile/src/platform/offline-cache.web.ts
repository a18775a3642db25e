/** Also fetches a new version in the background, which the next launch runs. The open page is never reloaded. */
export function cacheAppForOffline(): void {
  // Browsers allow no service worker over plain http, and the development server has none.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // This fails with the server out of reach, and the cached version carries on.
  navigator.serviceWorker.register('/sw.js').catch(() => undefined);
}
