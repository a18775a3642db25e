import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Addresses that the backend answers itself, even when typed into the address bar. */
const BACKEND_ROUTES = /^\/(auth|sync|photos|health|provision|openapi\.json)\b/;

/** Precaches every file of the web build, and nothing that the backend answers. */
export async function buildServiceWorker(directory: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: directory,
    globPatterns: ['**/*'],
    // The default would drop the fonts and the wasm, which Metro files under node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    swDest: join(directory, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [BACKEND_ROUTES],
    clientsClaim: true,
    skipWaiting: true,
    importScripts: ['/keep-previous-version.js'],
    // These files have their hash in their names, so one that the precache lacks belongs to an earlier version.
    runtimeCaching: [
      {
        urlPattern: /\/(_expo|assets)\//,
        handler: 'CacheFirst',
        options: { cacheName: 'previous-version', matchOptions: { ignoreSearch: true } },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(`The app would not work offline: ${warnings.join(' ')}`);
}
