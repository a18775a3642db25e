import type { Sheet } from '@hei/register';
import type { PickedFile } from './files.types';
import { askWorker } from './worker-calls';

const startWorker = (): Worker => new Worker(new URL('./spreadsheet-worker', window.location.href));
let prepared: Worker | undefined;

/** Loads the readers while a file is being chosen. */
export function prepareToReadSheets(): void {
  prepared ??= startWorker();
  prepared.onerror = (event) => {
    // `readSheets` will try again, and report it.
    event.preventDefault();
    prepared = undefined;
  };
}

/** In a worker, since the readers cannot pause, and a large workbook would freeze the page for seconds. */
export function readSheets({ blob }: PickedFile, encoding?: string): Promise<Sheet[]> {
  const worker = prepared ?? startWorker();
  prepared = undefined;
  return askWorker<Sheet[]>(worker, { blob, encoding }).finally(() => worker.terminate());
}
