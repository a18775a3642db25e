import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import type { Outcome } from './worker';

const USAGE = `Usage: npm run simulate -- [--seed S] [--runs N]
Acts out N histories (100), with the seeds S (1), S + 1 and so on. A single run also prints its events.`;
/** Each has an embedded database of its own, which takes seconds to make and much memory. */
const MAX_WORKERS = 4;
const RUNS_WORTH_A_WORKER = 50;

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
const tally = new Map<string, number>();
let ended = 0;
let passed = 0;

function report({ seed, events, failure }: Outcome): void {
  for (const { at, event, who } of events) {
    tally.set(event, (tally.get(event) ?? 0) + 1);
    if (runs === 1) console.log(`${at}  ${event}  ${who}`);
  }
  if (failure === undefined) passed += 1;
  else console.log(`FAIL  ${failure}\n      Replay: npm run simulate -- --seed ${seed} --runs 1`);
  if (++ended % 100 === 0) console.log(`${ended} of ${runs}`);
}

const workers = Math.min(availableParallelism(), MAX_WORKERS, Math.ceil(runs / RUNS_WORTH_A_WORKER));
const firstSeedOf = (worker: number): number => firstSeed + Math.floor((runs * worker) / workers);
await Promise.all(
  Array.from({ length: workers }, (_, worker) => {
    const seeds = [firstSeedOf(worker), firstSeedOf(worker + 1) - 1].map(String);
    return once(fork(new URL('worker.ts', import.meta.url), seeds).on('message', report), 'close');
  }),
);

for (const event of [...tally.keys()].sort()) console.log(`${String(tally.get(event)).padStart(7)}  ${event}`);
// A history whose worker died before it counts as failed.
console.log(`${passed} passed, ${runs - passed} failed`);
process.exitCode = passed < runs ? 1 : 0;
