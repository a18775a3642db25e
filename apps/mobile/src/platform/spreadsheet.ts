import type { Sheet } from '@hei/register';
import type { PickedFile } from './files.types';

/** A phone's timer waits for the next frame, so pausing more often would only make the reading slow. */
const WORK_MS = 40;

/** A phone would load the readers on the thread that is about to open the picker. */
export function prepareToReadSheets(): void {}

/** The readers are large, so they load on first use. A phone has no worker, so they pause for the screen. */
export async function readSheets(file: PickedFile, encoding?: string): Promise<Sheet[]> {
  const { readSpreadsheet } = await import('@hei/register/spreadsheet');
  let resumedAt = -Infinity;
  return readSpreadsheet(file, encoding, async () => {
    if (performance.now() - resumedAt < WORK_MS) return;
    await new Promise((resume) => setTimeout(resume));
    resumedAt = performance.now();
  });
}
