import { checkBackup as checkWith, type CheckedBackup } from '@hei/register';
import type { RecordsFrame } from '@hei/register/check-records';
import { askWorker } from './worker-calls';

/** A worker checks about this much in the time that it takes to start. */
const BYTES_WORTH_A_WORKER = 8 * 1024 * 1024;
/** The page cannot read the file fast enough for more. */
const MOST_WORKERS = 3;

/** Checking each record is a quarter of a restore, so a large file's records are shared among workers. */
export async function checkBackup(...[file, job]: Parameters<typeof checkWith>): Promise<CheckedBackup> {
  const length = Math.min(Math.floor(file.size / BYTES_WORTH_A_WORKER), navigator.hardwareConcurrency, MOST_WORKERS);
  if (length < 2) return checkWith(file, job);
  const workers = new Map<number, Worker>();
  const checkers = Array.from({ length }, (_, index) => (frame: RecordsFrame) => {
    // Started by its first request, which then hears if it fails to load.
    const worker = workers.get(index) ?? new Worker(new URL('./backup-check-worker', window.location.href));
    workers.set(index, worker);
    return askWorker<number>(worker, frame);
  });
  try {
    return await checkWith(file, job, checkers);
  } finally {
    for (const worker of workers.values()) worker.terminate();
  }
}
