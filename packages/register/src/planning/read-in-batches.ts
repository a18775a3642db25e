import { nextTask } from '../database/next-task';
import { selectValue } from '../database/sql';
import type { Reader, Register } from '../register';

const ROWS_AT_ONCE = 5000;

/**
 * Goes through the schedule cache by ranges of rowids, so that a tap meanwhile waits for one batch at most. The
 * database reads each batch while this thread uses the one before.
 */
export async function readInBatches<Batch>(
  register: Register,
  read: (reader: Reader, after: number, last: number) => Promise<Batch>,
  take: (batch: Batch) => void | Promise<void>,
): Promise<void> {
  const lastRow = await register.read(({ db }) => selectValue<number>(db, 'SELECT max(rowid) FROM schedule'));
  const ask = (after: number): Promise<Batch> => register.read((reader) => read(reader, after, after + ROWS_AT_ONCE));
  let batch = await ask(0);
  for (let after = ROWS_AT_ONCE; after < (lastRow ?? 0); after += ROWS_AT_ONCE) {
    const previous = batch;
    [batch] = await Promise.all([ask(after), nextTask().then(() => take(previous))]);
  }
  await take(batch);
}
