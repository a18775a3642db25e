import { byId, type Day } from '@hei/shared';
import { docOfColumns, listedIn, replaceRows, selectDocs, updateRows } from '../database/sql';
import type { Reader } from '../register';
import { SCHEDULE_COLUMNS, type ScheduleRow } from './schedule-rows';

export interface LostCover {
  items: number;
  nowOverdue: number;
}

/** Cover that a newer inspection or sample replaces is not lost. */
function noteLostCover(before: ScheduleRow, after: ScheduleRow, today: Day, lost: LostCover): void {
  if (!before.coveredOn || !before.dueOn || !after.dueOn || !after.lastCountedOn) return;
  if ((after.coveredOn ?? after.lastCountedOn) >= before.coveredOn) return;
  lost.items += 1;
  if (before.dueOn >= today && after.dueOn < today) lost.nowOverdue += 1;
}

/** Writes only the rows and columns that differ, since each one written costs a page of every index that holds it. */
export async function writeSchedules({ db, today }: Reader, rows: ScheduleRow[], lost: LostCover): Promise<void> {
  if (rows.length === 0) return;
  const cached = byId(
    await selectDocs<ScheduleRow>(db, `SELECT ${docOfColumns(SCHEDULE_COLUMNS)} FROM ${listedIn('schedule', 'id')}`, [
      JSON.stringify(rows.map(({ id }) => id)),
    ]),
  );

  const added: unknown[][] = [];
  const changed: ScheduleRow[] = [];
  const changedColumns = new Set<keyof ScheduleRow>();
  for (const row of rows) {
    const before = cached.get(row.id);
    if (!before) {
      added.push(SCHEDULE_COLUMNS.map((name) => row[name]));
      continue;
    }
    const differing = SCHEDULE_COLUMNS.filter((name) => row[name] !== before[name]);
    if (differing.length > 0) changed.push(row);
    for (const name of differing) changedColumns.add(name);
    noteLostCover(before, row, today, lost);
  }
  await replaceRows(db, 'schedule', SCHEDULE_COLUMNS, added);
  await updateRows(db, 'schedule', [...changedColumns], changed);
}
