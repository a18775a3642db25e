import { groupBy, type TypedRecord } from '@hei/shared';
import { forgetPastCounts } from '../dashboard/trend-cache';
import type { Reader } from '../register';
import { findNewItems, ownerOf } from '../schedule/new-items';
import { refreshCaches, type PutOff } from '../schedule/refresh-caches';
import type { ScheduleEffects } from '../schedule/schedule-effects';
import type { Edit } from './edits';
import { insertRecords } from './insert-records';
import { versionsBeforeMove } from './moved-records';

/**
 * The one way in for facts, whether typed here, pulled or restored: stores them as they are, and recomputes the
 * schedules that they touch. It stamps nothing and logs nothing. Of two versions of a record, the later in the list stays.
 * `edits` are those that have just made the records, which spares the caches that read none of their fields.
 */
export async function storeRecords(
  tx: Reader,
  records: readonly TypedRecord[],
  putOff?: PutOff,
  edits?: readonly Edit[],
): Promise<ScheduleEffects> {
  await forgetPastCounts(tx.db, records);
  const moved = await versionsBeforeMove(tx.db, records, edits);
  const parts = groupBy(records, (record) => (ownerOf(record) ? record.entity : 'others'));
  await insertRecords(tx.db, parts.get('others'));
  const newItems = await findNewItems(tx.db, putOff === 'history-and-new-items' ? [] : records);
  await insertRecords(tx.db, parts.get('equipment'));
  if (!newItems.areSelfContained) await insertRecords(tx.db, parts.get('inspection'));
  const effects = await refreshCaches(tx, moved.concat(records), newItems.facts(), putOff, edits);
  // The longest statement of an import goes last, to run while its next step is prepared.
  if (newItems.areSelfContained) await insertRecords(tx.db, parts.get('inspection'));
  return effects;
}
