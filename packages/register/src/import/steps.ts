import { chunks } from '@hei/shared';
import type { OnProgress } from './import.types';

const ROWS_AT_ONCE = 1000;

/** Hands out rows a chunk at a time, and lets the screen draw and answer before each, if there are several. */
export async function* inSteps<Row>(
  rows: readonly Row[],
  onProgress?: OnProgress,
  size = ROWS_AT_ONCE,
): AsyncGenerator<Row[]> {
  let done = 0;
  for (const chunk of chunks(rows, size)) {
    if (rows.length > size) await new Promise((resume) => setTimeout(resume));
    yield chunk;
    done += chunk.length;
    onProgress?.(done / rows.length);
  }
}

/** Reports one part of a job as its share of the whole. */
export function between(from: number, to: number, onProgress?: OnProgress): OnProgress {
  return (done) => onProgress?.(from + done * (to - from));
}
