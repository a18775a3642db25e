import { spawnSync } from 'node:child_process';
import { postgresMissing } from '../apps/server/src/testing/postgres';
import { chromiumPath } from '../e2e/support/chromium';
import { ROOT } from './root';

interface Suite {
  name: string;
  command: string;
  /** Set when a program that the suite needs is missing: how to get it. */
  missing?: string;
}

const needsChromium = chromiumPath ? undefined : 'apt-get install chromium, or set CHROMIUM_PATH';

const SUITES: Suite[] = [
  { name: 'format', command: 'prettier --check --log-level warn .' },
  { name: 'lint', command: 'eslint --max-warnings 0 .' },
  { name: 'types', command: 'tsc -p . && tsc -p apps/mobile' },
  { name: 'unused', command: 'knip --no-progress' },
  { name: 'unit', command: 'vitest run' },
  // Its tests are among the unit tests, which skip them. This names them in the summary.
  ...(postgresMissing ? [{ name: 'postgresql', command: '', missing: postgresMissing }] : []),
  { name: 'simulation', command: 'tsx simulation/simulate.ts --seed 1 --runs 36' },
  { name: 'native', command: 'jest --config apps/mobile/jest.config.js' },
  { name: 'phone-bundles', command: 'tsx scripts/build-phones.ts' },
  { name: 'package', command: 'tsx scripts/check-package.ts' },
  { name: 'browser', command: 'tsx scripts/build-web.ts && playwright test', missing: needsChromium },
];

function run({ name, command, missing }: Suite): 'passed' | 'failed' | 'skipped' {
  console.log(`\n== ${name}`);
  if (missing) {
    console.log(`Not run. To run it: ${missing}`);
    return process.env.CI === 'true' ? 'failed' : 'skipped';
  }
  return spawnSync(command, { cwd: ROOT, shell: true, stdio: 'inherit' }).status === 0 ? 'passed' : 'failed';
}

const wanted = process.argv.slice(2);
const names = SUITES.map(({ name }) => name);
if (wanted.some((name) => !names.includes(name))) {
  console.error(`Usage: npm test -- [${names.join(' | ')}]...`);
  process.exit(2);
}

if (wanted.includes('unit')) wanted.push('postgresql');

const results = SUITES.filter(({ name }) => wanted.length === 0 || wanted.includes(name)).map((suite) => {
  const startedAt = Date.now();
  return { suite: suite.name, outcome: run(suite), seconds: Math.round((Date.now() - startedAt) / 1000) };
});
const count = (outcome: string): number => results.filter((result) => result.outcome === outcome).length;
console.table(results);
console.log(`Suites: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped`);
process.exitCode = count('failed') > 0 ? 1 : 0;
