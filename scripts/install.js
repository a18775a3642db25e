// Plain JavaScript, because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

const PNPM = 'pnpm@10.34.11';
// npm hands its own flags down through the environment, and these would change what pnpm installs, or where.
const NPM_FLAGS = /^npm_config_(global|location|prefix|force|dry_run|include|omit|save|json)$/i;

const root = new URL('..', import.meta.url);
const inRoot = (path) => new URL(path, root);

function pnpm(command) {
  const inherited = Object.entries(process.env).filter(([name]) => !NPM_FLAGS.test(name));
  const { status } = spawnSync(`npx -y ${PNPM} ${command}`, {
    cwd: root,
    shell: true,
    // Standard output belongs to the command that follows, which may print JSON.
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...Object.fromEntries(inherited), CI: 'true' },
  });
  if (status !== 0) process.exit(status ?? 1);
}

// npm leaves this file after `npm install`, which removes what pnpm installed.
if (existsSync(inRoot('node_modules/.package-lock.json'))) rmSync(inRoot('node_modules'), { recursive: true });

const marker = inRoot('node_modules/.installed-lockfile');
const lockfile = readFileSync(inRoot('pnpm-lock.yaml'), 'utf8');
if (!existsSync(marker) || readFileSync(marker, 'utf8') !== lockfile) {
  pnpm('install --frozen-lockfile --prod=false --ignore-scripts');
  writeFileSync(marker, lockfile);
}

// The one native module. It may need a compiler, so only the commands that open a register in Node ask for it.
if (process.argv.includes('--with-sqlite')) {
  const { status } = spawnSync(process.execPath, ['-e', 'require("better-sqlite3")()'], { cwd: root });
  if (status !== 0) pnpm('--filter @hei/register rebuild better-sqlite3');
}
