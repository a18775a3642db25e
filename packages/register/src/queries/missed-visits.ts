import type { MissedVisit } from '@hei/shared';
import { selectCount, selectDocs } from '../database/sql';
import type { Register } from '../register';
import type { ScheduleRow } from '../schedule/schedule-rows';
import { summarise, type EquipmentSummary } from './equipment-list';
import { PAGE_SIZE, pageOf, type Page } from './paging';

export type MissedItem = EquipmentSummary & { visit: MissedVisit };

const UNSETTLED = `unsettled_visit unsettled CROSS JOIN missedVisit visit ON visit.id = visitId
  CROSS JOIN schedule ON schedule.id = unsettled.equipmentId`;

/** The earliest due first. */
export function listMissedItems(
  register: Register,
  reason: MissedVisit['reason'] | null,
  offset = 0,
): Promise<Page<MissedItem>> {
  return register.read(async (reader) => {
    const rows = await reader.db.query<ScheduleRow & { visit: string }>(
      `SELECT schedule.*, visit.doc AS visit FROM ${UNSETTLED} WHERE ifnull(visit.doc->>'reason' = ?, true)
       ORDER BY dueOn, tagKey LIMIT ? OFFSET ?`,
      [reason, PAGE_SIZE + 1, offset],
    );
    const visits = rows.map((row) => JSON.parse(row.visit) as MissedVisit);
    const items = (await summarise(reader, rows)).map((item, index) => ({
      ...item,
      visit: visits[index] as MissedVisit,
    }));
    return pageOf(items, offset);
  });
}

export function countMissedItems(register: Register): Promise<number> {
  return register.read(({ db }) => selectCount(db, 'unsettled_visit'));
}

export function getMissedVisit(register: Register, equipmentId: string): Promise<MissedVisit | null> {
  return register.read(async ({ db }) => {
    const sql = `SELECT visit.doc AS doc FROM ${UNSETTLED} WHERE unsettled.equipmentId = ?`;
    return (await selectDocs<MissedVisit>(db, sql, [equipmentId]))[0] ?? null;
  });
}
