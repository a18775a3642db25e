import { chunks } from '@hei/shared';
import { nextTask } from '../database/next-task';
import type { OnProgress } from './import.types';

export const ROWS_AT_ONCE = 1000;
/** Each pause idles for some milliseconds, and draws the screen again. */
const MS_BETWEEN_PAUSES = 30;

/** Lets the screen draw and answer between two passes over this many rows. */
export async function pauseIfMany(rows: number): Promise<void> {
  if (rows > ROWS_AT_ONCE) await nextTask();
}

/** Hands out rows a chunk at a time, and lets the screen draw and answer between them, if there are several. */
export async function* inSteps<Row>(
  rows: readonly Row[],
  onProgress?: OnProgress,
  size = ROWS_AT_ONCE,
): AsyncGenerator<Row[]> {
  let done = 0;
  let pausedAt = -Infinity;
  for (const chunk of chunks(rows, size)) {
    if (rows.length > size && Math.abs(Date.now() - pausedAt) >= MS_BETWEEN_PAUSES) {
      await nextTask();
      pausedAt = Date.now();
    }
    yield chunk;
    done += chunk.length;
    onProgress?.(done / rows.length);
  }
}

/** Reports one part of a job as its share of the whole. */
export function between(from: number, to: number, onProgress?: OnProgress): OnProgress {
  return (done) => onProgress?.(from + done * (to - from));
}
