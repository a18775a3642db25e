import type { TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST } from '../database/sql';

export const UNSETTLED_VISIT_SQL = `
  -- Each item's latest "Could not inspect", until a counting inspection, a replacement or its removal settles it.
  CREATE TABLE unsettled_visit (equipmentId TEXT PRIMARY KEY, visitId TEXT NOT NULL) WITHOUT ROWID;`;

const noLater = (table: string): string =>
  `NOT EXISTS (SELECT 1 FROM ${table} later WHERE later.equipmentId = visit.equipmentId
     AND later.doc->>'orderAt' > visit.doc->>'orderAt' AND later.doc->'voided' IS NULL)`;

/** Call it once the schedules of `itemIds` are written. */
export async function refreshMissedVisits(
  db: Database,
  itemIds: readonly string[],
  records: readonly TypedRecord[],
): Promise<void> {
  const visited = records.flatMap(({ entity, payload }) => (entity === 'missedVisit' ? payload.equipmentId : []));
  if (itemIds.length + visited.length === 0) return;
  const ids = JSON.stringify([...itemIds, ...visited]);
  await db.query(`DELETE FROM unsettled_visit WHERE equipmentId IN ${JSON_LIST}`, [ids]);
  await db.query(
    `INSERT OR REPLACE INTO unsettled_visit SELECT visit.equipmentId, visit.id
     FROM json_each(?) listed CROSS JOIN missedVisit visit ON visit.equipmentId = listed.value
       CROSS JOIN schedule ON schedule.id = visit.equipmentId
     WHERE dueOn IS NOT NULL AND ifnull(lastCountedOn, '') <= visit.doc->>'on'
       AND (lastCountedOn IS NOT visit.doc->>'on' OR ${noLater('inspection')})
       AND ${noLater('missedVisit')} AND ${noLater('installation')} ORDER BY visit.id`,
    [ids],
  );
}
