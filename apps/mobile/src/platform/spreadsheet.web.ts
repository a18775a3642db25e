import type { Sheet } from '@hei/register';
import { Refusal, t } from '@hei/shared';
import type { PickedFile } from './files.types';
import type { SheetsReply } from './spreadsheet.types';

/** In a worker, since the readers cannot pause, and a large workbook would freeze the page for seconds. */
export function readSheets({ blob }: PickedFile, encoding?: string): Promise<Sheet[]> {
  const worker = new Worker(new URL('./spreadsheet-worker', window.location.href));
  return new Promise<Sheet[]>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<SheetsReply>) => {
      if ('sheets' in data) resolve(data.sheets);
      else reject('problems' in data ? new Refusal(data.problems) : data.error);
    };
    worker.onerror = (event) => {
      // Otherwise the page would take it for a crash of its own.
      event.preventDefault();
      reject(new Error(event.message || t('importScreen.readerMissing')));
    };
    worker.postMessage({ blob, encoding });
  }).finally(() => worker.terminate());
}
