import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { ROOT } from './root';

/** Runs `expo export` without the network, and says whether it succeeded. */
export function expoExport(...args: string[]): boolean {
  const cli = createRequire(`${ROOT}apps/mobile/`).resolve('expo/bin/cli');
  const { status } = spawnSync(process.execPath, [cli, 'export', ...args], {
    cwd: `${ROOT}apps/mobile`,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return status === 0;
}
