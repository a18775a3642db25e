/* global self, caches */
// Runs in the service worker. A page that stays open through an update still loads its own version's chunks on
// demand, so they are set aside before the new version clears them from the precache.

async function keepPreviousVersion() {
  await caches.delete('previous-version');
  const previous = await caches.open('previous-version');
  const precacheName = (await caches.keys()).find((name) => name.includes('precache'));
  if (!self.registration.active || !precacheName) return;

  const precache = await caches.open(precacheName);
  for (const request of await precache.keys()) await previous.put(request, await precache.match(request));
}

self.addEventListener('install', (event) => event.waitUntil(keepPreviousVersion()));
