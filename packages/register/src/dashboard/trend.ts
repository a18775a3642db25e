/** The counts at the last twelve month ends. Each is replayed once, and kept until a record from before it arrives. */
import { addDays, addMonths, type Day } from '@hei/shared';
import { planBatches } from '../as-at/gather-records';
import { countAmong, sumCounts, type PastCounts } from '../as-at/past-counts';
import { replay } from '../as-at/replay';
import { endOf } from '../as-at/rewind';
import { replaceRows, selectCount, selectDocs } from '../database/sql';
import type { Register } from '../register';

const MONTHS = 12;

export interface TrendPoint {
  day: Day;
  /** Missing until `advanceTrend` has worked them out. */
  counts: PastCounts | undefined;
}

/** Oldest first. It reads only what is kept. */
export function getTrend(register: Register): Promise<TrendPoint[]> {
  return register.read(async ({ db, today }) => {
    const sql = 'SELECT json_array(endsAt, json(counts)) AS doc FROM past_counts WHERE counts IS NOT NULL';
    const kept = new Map(await selectDocs<[string, PastCounts]>(db, sql));
    return Array.from({ length: MONTHS }, (_, index) => {
      const day = addDays(addMonths(`${today.slice(0, 7)}-01`, index + 1 - MONTHS), -1);
      return { day, counts: kept.get(endOf(day)) };
    });
  });
}

interface Job {
  id: string;
  days: Day[];
  batches: string[][];
  /** For each batch that is done, its counts on each day. */
  results: PastCounts[][];
}

async function startJob(register: Register): Promise<Job | undefined> {
  const days = (await getTrend(register)).filter(({ counts }) => !counts).map(({ day }) => day);
  const lastDay = days.at(-1);
  if (!lastDay) return undefined;
  const id = register.newId();
  // An old record that arrives during the job removes these rows, which tells the job that its sums are out of date.
  const rows = days.map((day) => [endOf(day), id]);
  await register.write(({ db }) => replaceRows(db, 'past_counts', ['endsAt', 'job'], rows), 'draft');
  return { id, days, batches: await planBatches(register, endOf(lastDay)), results: [] };
}

async function isCurrent(register: Register, { id, days }: Job): Promise<boolean> {
  return (await register.read(({ db }) => selectCount(db, 'past_counts WHERE job = ?', [id]))) === days.length;
}

function keepResults(register: Register, { id, days, results }: Job): Promise<void> {
  return register.write(async ({ db }) => {
    for (const [index, day] of days.entries()) {
      const counts = JSON.stringify(sumCounts(results.flatMap((batch) => batch[index] ?? [])));
      await db.query('UPDATE past_counts SET counts = ? WHERE endsAt = ? AND job = ?', [counts, endOf(day), id]);
    }
  }, 'draft');
}

async function takeStep(register: Register, job: Job | undefined, signal?: AbortSignal): Promise<Job | undefined> {
  if (!job || !(await isCurrent(register, job))) return startJob(register);
  const ids = job.batches[job.results.length];
  if (!ids) {
    await keepResults(register, job);
    return startJob(register);
  }
  const counts = await replay(
    register,
    ids,
    job.days,
    (past) => past.read((reader) => countAmong(reader, ids)),
    signal,
  );
  if (counts.length === job.days.length) job.results.push(counts);
  return job;
}

const lastSteps = new WeakMap<Register, Promise<Job | undefined>>();

/**
 * Takes one small step towards the points that are missing. Gives the share done, or nothing once the trend is whole.
 * The caller may stop at any time, also within a step by `signal`, and a later call carries on.
 */
export async function advanceTrend(register: Register, signal?: AbortSignal): Promise<number | undefined> {
  const step = Promise.resolve(lastSteps.get(register)).then((job) => takeStep(register, job, signal));
  lastSteps.set(
    register,
    step.catch(() => undefined),
  );
  const job = await step;
  return job && job.results.length / Math.max(job.batches.length, 1);
}
