import { groupBy, type TypedRecord } from '@hei/shared';
import { forgetPastCounts } from '../dashboard/trend-cache';
import type { Reader } from '../register';
import { refreshCaches } from '../schedule/refresh-caches';
import type { ScheduleEffects } from '../schedule/schedule-effects';

/**
 * The one way in for facts, whether typed here, pulled or restored: stores them as they are, and recomputes the
 * schedules that they touch. It stamps nothing and logs nothing. Of two versions of a record, the later in the list stays.
 */
export async function storeRecords(tx: Reader, records: readonly TypedRecord[]): Promise<ScheduleEffects> {
  await forgetPastCounts(tx.db, records);
  for (const [entity, group] of groupBy(records, (record) => record.entity)) {
    const docs = group.map(({ payload }) => payload);
    await tx.db.query(
      `INSERT INTO ${entity} (id, doc) SELECT value->>'id', value FROM json_each(?) WHERE true
       ON CONFLICT (id) DO UPDATE SET doc = excluded.doc`,
      [JSON.stringify(docs)],
    );
  }
  return refreshCaches(tx, records);
}
