import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnServer } from '../../apps/server/src/testing/servers';

/** Serves the built app as `npm start` does, on a free port and with a folder of its own. */
export default async function serveApp(): Promise<() => Promise<void>> {
  const folder = mkdtempSync(join(tmpdir(), 'hei-e2e-'));
  const server = await spawnServer({ DATA_DIR: folder });
  process.env.E2E_APP_URL = server.url;
  return async () => {
    await server.stop();
    rmSync(folder, { recursive: true, force: true });
  };
}
