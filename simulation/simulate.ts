import { parseArgs } from 'node:util';
import { install } from '@sinonjs/fake-timers';
import { EMPTY, runHistory } from './history';
import { startHost } from './host';

const USAGE = `Usage: npm run simulate -- [--seed S] [--runs N]
Acts out N histories (100), with the seeds S (1), S + 1 and so on. A single run also prints its events.`;

function readArguments(): { seed: number; runs: number } {
  try {
    const { values } = parseArgs({
      options: { seed: { type: 'string', default: '1' }, runs: { type: 'string', default: '100' } },
    });
    if (!/^\d{1,15}$/.test(values.seed)) throw new Error('--seed must be a whole number.');
    if (!/^[1-9]\d{0,8}$/.test(values.runs)) throw new Error('--runs must be a whole number above 0.');
    return { seed: Number(values.seed), runs: Number(values.runs) };
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exit(2);
  }
}

const { seed: firstSeed, runs } = readArguments();
// The devices, the server, its embedded database and the identity provider all read this one clock.
const clock = install({ now: Date.now(), toFake: ['Date'] });
const host = await startHost();
await host.backUp(EMPTY);

const tally = new Map<string, number>();
function note(event: string, who = ''): void {
  tally.set(event, (tally.get(event) ?? 0) + 1);
  if (runs === 1) console.log(`${new Date().toISOString()}  ${event}  ${who}`);
}

let failed = 0;
for (let run = 1; run <= runs; run++) {
  const seed = firstSeed + run - 1;
  try {
    await runHistory(host, clock, seed, note);
  } catch (error) {
    failed += 1;
    console.log(`FAIL  ${(error as Error).message}\n      Replay: npm run simulate -- --seed ${seed} --runs 1`);
  }
  if (run % 100 === 0 && run < runs) console.log(`${run} of ${runs}`);
}
await host.close();

console.log(
  [...tally.keys()]
    .sort()
    .map((event) => `${event}: ${tally.get(event)}`)
    .join(', '),
);
console.log(`${runs - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
