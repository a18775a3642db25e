import { listedIn } from '../database/sql';
import { inOrderOf } from '../export/read-in-batches';
import type { Reader } from '../register';
import type { ScheduleRow } from '../schedule/schedule-rows';
import { summarise, type EquipmentSummary } from './equipment-list';

/** As lists show them, in the order given. */
export async function summariseIds(reader: Reader, ids: string[]): Promise<EquipmentSummary[]> {
  const rows = await reader.db.query<ScheduleRow>(`SELECT schedule.* FROM ${listedIn('schedule', 'id')}`, [
    JSON.stringify(ids),
  ]);
  return summarise(
    reader,
    inOrderOf(ids, rows, ({ id }) => id),
  );
}
