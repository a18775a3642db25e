import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** What `npm run demo:sync` runs, the real server and the stand-in provider, in a process of its own. */
export async function startDemoBackend(): Promise<{ url: string; stop(): Promise<void> }> {
  const folder = mkdtempSync(join(tmpdir(), 'hei-demo-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'scripts/demo-sync.ts'], {
    cwd: join(__dirname, '../../../..'),
    env: { NODE_ENV: 'test', PORT: '0', DATA_DIR: folder },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk) => /http:\S+/.exec(String(chunk))?.forEach(resolve));
    void exited.then(() => reject(new Error('The demo backend did not start.')));
  });
  return {
    url,
    async stop() {
      child.kill();
      await exited;
      rmSync(folder, { recursive: true });
    },
  };
}
