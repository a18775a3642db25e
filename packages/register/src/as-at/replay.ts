/**
 * The past has no rules of its own. Records are wound back to a day and stored in an empty register in memory, by the
 * write path that fills the real one. The usual queries then read it.
 */
import { chunks, groupBy, type Day, type Entity, type TypedRecord } from '@hei/shared';
import { openRegister, type Register } from '../register';
import { storeRecords } from '../store/store-records';
import { gatherRecords } from './gather-records';
import { endOf, recordedAt, rewind } from './rewind';

const RECORDS_AT_ONCE = 600;

/** Any order gives the same result. With these last, few schedules are worked out more than once. */
const STORED_LAST: Entity[] = ['equipment', 'cycle'];

/**
 * Reads these items at the end of each day, oldest first. `past` may hold other items too, but not all their facts.
 * Once `signal` is aborted, it gives only the days that it had finished.
 */
export async function replay<Result>(
  register: Register,
  itemIds: readonly string[],
  days: readonly Day[],
  read: (past: Register) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result[]> {
  const records = await gatherRecords(register, itemIds);
  if (signal?.aborted) return [];
  records.sort((a, b) => STORED_LAST.indexOf(a.entity) - STORED_LAST.indexOf(b.entity));
  const revisions = records.flatMap(({ entity, payload }) => (entity === 'revision' ? payload : []));
  const editsOf = groupBy(revisions, ({ entityId }) => entityId);
  const conflicts = records.flatMap(({ entity, payload }) => (entity === 'conflict' ? payload : []));
  const conflictsOver = groupBy(conflicts, ({ entityId }) => entityId);

  const database = await register.read(({ db }) => db.openScratch());
  try {
    let now = 0;
    let start = '';
    const past = await openRegister({ database, clock: () => now, newId: register.newId, keepsChangeLog: false });
    const results: Result[] = [];
    for (const end of days.map(endOf)) {
      now = Date.parse(end) - 1;
      const changed = records.flatMap(({ entity, payload: latest }) => {
        const edits = editsOf.get(latest.id) ?? [];
        const disputes = conflictsOver.get(latest.id) ?? [];
        const hasChanged = [latest, ...edits, ...disputes].map(recordedAt).some((at) => at >= start && at < end);
        const payload = hasChanged && rewind(latest, edits, disputes, end);
        return payload ? ({ entity, payload } as TypedRecord) : [];
      });
      for (const some of chunks(changed, RECORDS_AT_ONCE)) {
        if (!signal?.aborted) await past.read((reader) => storeRecords(reader, some));
      }
      if (signal?.aborted) break;
      results.push(await read(past));
      start = end;
    }
    return results;
  } finally {
    await database.close();
  }
}
