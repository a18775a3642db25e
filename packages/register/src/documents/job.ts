import { refuse, t } from '@hei/shared';
import { nextTask } from '../database/next-task';
import { between } from '../import/steps';
import type { DocumentJob } from './document.types';
import type { Reader, Register } from '../register';
import { readInBatches, type Selection } from '../export/read-in-batches';

function stopIfCancelled({ signal }: DocumentJob): void {
  if (signal?.aborted) refuse('cancelled', t('documents.cancelled'));
}

/** Reports the share done, lets the screen draw and answer, and stops if Cancel was pressed. */
export async function pause(job: DocumentJob, done: number): Promise<void> {
  job.onProgress?.(done);
  await nextTask();
  stopIfCancelled(job);
}

/** Its progress throws once the job is cancelled, which stops any work that reports it. */
export function partOf(job: DocumentJob, from: number, to: number): DocumentJob {
  function onProgress(done: number): void {
    stopIfCancelled(job);
    job.onProgress?.(done);
  }
  return { signal: job.signal, onProgress: between(from, to, onProgress) };
}

export async function readAll<Item>(
  register: Register,
  select: (reader: Reader) => Selection,
  load: (reader: Reader, ids: string[]) => Promise<Item[]>,
  job: DocumentJob,
): Promise<Item[]> {
  const items: Item[] = [];
  for await (const batch of readInBatches(register, select, load, job.onProgress)) {
    items.push(...batch);
  }
  return items;
}
