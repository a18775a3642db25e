// Plain JavaScript, because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const PNPM = 'pnpm@10.34.11';
const root = new URL('..', import.meta.url);
const marker = new URL('node_modules/.installed-lockfile', root);
// Native modules are built for one Node ABI.
const wanted = process.versions.modules + readFileSync(new URL('pnpm-lock.yaml', root), 'utf8');

if (!existsSync(marker) || readFileSync(marker, 'utf8') !== wanted) {
  const { status } = spawnSync(`npx -y ${PNPM} install --frozen-lockfile --prod=false`, {
    cwd: root,
    shell: true,
    // Standard output belongs to the command that follows, which may print JSON.
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, CI: 'true' },
  });
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(marker, wanted);
}
