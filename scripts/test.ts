import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { postgresMissing } from '../apps/server/src/testing/postgres';
import { chromiumPath } from '../e2e/support/chromium';
import { ROOT } from './root';

interface Suite {
  name: string;
  command: string;
  /** Set when a program that the suite needs is missing: how to get it. */
  missing?: string;
  /** It keeps two cores busy by itself. The others use about one each, so they run two at a time. */
  alone?: true;
}

interface Result {
  suite: string;
  outcome: 'passed' | 'failed' | 'skipped';
  seconds: number;
}

const LOGS = join(ROOT, 'dist/test-logs');
const needsChromium = chromiumPath ? undefined : 'apt-get install chromium, or set CHROMIUM_PATH';

// Longest first, so that the last two to run side by side end close together.
const SUITES: Suite[] = [
  { name: 'native', command: 'jest --config apps/mobile/jest.config.js' },
  { name: 'unit', command: 'vitest run' },
  // Its tests are among the unit tests, which skip them. This names them in the summary.
  ...(postgresMissing ? [{ name: 'postgresql', command: '', missing: postgresMissing }] : []),
  { name: 'phone-bundles', command: 'tsx scripts/build-phones.ts' },
  { name: 'package', command: 'tsx scripts/check-package.ts' },
  { name: 'types', command: 'tsc -p . && tsc -p apps/mobile' },
  { name: 'lint', command: 'eslint --max-warnings 0 .' },
  { name: 'simulation', command: 'tsx simulation/simulate.ts --seed 1 --runs 36' },
  { name: 'format', command: 'prettier --check --log-level warn .' },
  { name: 'unused', command: 'knip --no-progress' },
  { name: 'browser', command: 'tsx scripts/build-web.ts && playwright test', missing: needsChromium, alone: true },
];

/** Tests of the whole app and of the server run on the real clock. They get a time zone in which no day ends meanwhile. */
function keepClearOfMidnight(): void {
  const now = new Date();
  if (now.getHours() >= 22) process.env.TZ = now.getUTCHours() >= 22 ? 'Etc/GMT+2' : 'UTC';
}

/** With `live` false, the output is held until the suite ends, so that it does not mix with another's. */
async function outcomeOf({ name, command, missing }: Suite, live: boolean): Promise<Result['outcome']> {
  if (missing) {
    console.log(`\n== ${name}\nNot run. To run it: ${missing}`);
    return process.env.CI === 'true' ? 'failed' : 'skipped';
  }
  console.log(live ? `\n== ${name}` : `Started ${name}`);
  // A file and not a pipe, which a server left behind by a crashed suite would keep open.
  const log = join(LOGS, `${name}.log`);
  const output = live ? 'inherit' : openSync(log, 'w');
  const [status] = await once(spawn(command, { cwd: ROOT, shell: true, stdio: ['ignore', output, output] }), 'exit');
  if (!live) console.log(`\n== ${name}\n${readFileSync(log, 'utf8')}`);
  return status === 0 ? 'passed' : 'failed';
}

async function runSuites(suites: Suite[], atOnce: number): Promise<Result[]> {
  const live = Math.min(atOnce, suites.length) === 1;
  const waiting = suites.entries();
  const results: Result[] = [];
  async function takeTurns(): Promise<void> {
    for (const [index, suite] of waiting) {
      const startedAt = Date.now();
      const outcome = await outcomeOf(suite, live);
      results[index] = { suite: suite.name, outcome, seconds: Math.round((Date.now() - startedAt) / 1000) };
    }
  }
  await Promise.all(Array.from({ length: atOnce }, takeTurns));
  return results;
}

const wanted = process.argv.slice(2);
const names = SUITES.map(({ name }) => name);
if (wanted.some((name) => !names.includes(name))) {
  console.error(`Usage: npm test -- [${names.join(' | ')}]...`);
  process.exit(2);
}

if (wanted.includes('unit')) wanted.push('postgresql');

keepClearOfMidnight();
mkdirSync(LOGS, { recursive: true });
const chosen = SUITES.filter(({ name }) => wanted.length === 0 || wanted.includes(name));
const [paired, solitary] = [chosen.filter(({ alone }) => !alone), chosen.filter(({ alone }) => alone)];
const results = [...(await runSuites(paired, 2)), ...(await runSuites(solitary, 1))];
const count = (outcome: string): number => results.filter((result) => result.outcome === outcome).length;
console.table(results);
console.log(`Suites: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped`);
process.exitCode = count('failed') > 0 ? 1 : 0;
