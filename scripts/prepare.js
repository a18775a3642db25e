// npm runs this for `npm install` in a clone, for `npm pack`, and for an install from a git URL.
import { spawnSync } from 'node:child_process';
import { lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

const { env } = process;

/**
 * For `npm install -g` from a git URL, npm runs a second npm in a temporary clone. That one inherits `-g` and links the
 * clone into the prefix. The first then unpacks through the link and deletes the clone, which leaves no package.
 */
function replaceLinkToTemporaryClone() {
  const isSecondNpm = env._PACOTE_NO_PREPARE_ !== undefined;
  const isTemporaryClone = /[\\/]_cacache[\\/]tmp[\\/]/.test(process.cwd());
  if (isSecondNpm || !isTemporaryClone) return;

  const lib = process.platform === 'win32' ? '' : 'lib';
  const installed = join(env.npm_config_global_prefix ?? '', lib, 'node_modules', env.npm_package_name);
  const isLink = lstatSync(installed, { throwIfNoEntry: false })?.isSymbolicLink();
  if (env.npm_config_global === 'true' && isLink && realpathSync(installed) === process.cwd()) {
    unlinkSync(installed);
    mkdirSync(installed);
  }
}

function run(...args) {
  // Standard output belongs to npm, which prints the tarball's name there.
  const { status } = spawnSync(process.execPath, args, { stdio: ['ignore', process.stderr, process.stderr] });
  if (status !== 0) process.exit(status ?? 1);
}

// pnpm runs it too, whenever a developer changes the dependencies, and that needs no build.
if (!env.npm_config_user_agent?.startsWith('pnpm/') || env.npm_command === 'pack') {
  run('scripts/install.js');
  run('--import', 'tsx', 'scripts/build-web.ts');
  run('--import', 'tsx', 'scripts/build-server.ts');
  replaceLinkToTemporaryClone();
}
