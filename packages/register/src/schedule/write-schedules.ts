import { nameKey, type Equipment } from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST, listedIn, replaceRows, selectDocs, updateRows } from '../database/sql';
import type { Reader } from '../register';
import { noteEffects, type ScheduleEffects } from './schedule-effects';
import { SCHEDULE_COLUMNS, type ScheduleRow } from './schedule-rows';

/** By item id, in the order of `SCHEDULE_COLUMNS`. With their names the rows would be twice as long to read. */
export type CachedRows = Map<string, unknown[]>;

export async function findCachedRows(db: Database, ids: readonly string[]): Promise<CachedRows> {
  const sql = `SELECT json_array(${SCHEDULE_COLUMNS.join(', ')}) AS doc FROM ${listedIn('schedule', 'id')}`;
  const rows = await selectDocs<unknown[]>(db, sql, [JSON.stringify(ids)]);
  return new Map(rows.map((cells) => [cells[SCHEDULE_COLUMNS.indexOf('id')] as string, cells]));
}

/** Takes deleted items off the schedule, and notes their tags so that they can be brought back. */
export async function dropSchedules(
  { db, today }: Reader,
  items: Equipment[],
  cached: CachedRows,
  effects: ScheduleEffects,
): Promise<void> {
  if (items.length === 0) return;
  for (const { id } of items) {
    const before = cached.get(id)?.map((cell, index) => [SCHEDULE_COLUMNS[index], cell]);
    if (before) noteEffects(Object.fromEntries(before) as ScheduleRow, undefined, today, effects);
  }
  await db.query(`DELETE FROM schedule WHERE id IN ${JSON_LIST}`, [JSON.stringify(items.map(({ id }) => id))]);
  const tags = items.map(({ id, tagNo }) => [nameKey(tagNo), id]);
  await replaceRows(db, 'deleted_tag', ['tagKey', 'equipmentId'], tags);
}

/** For items that have no row yet. */
export function addSchedules(db: Database, rows: ScheduleRow[]): Promise<void> {
  const cells = rows.map((row) => SCHEDULE_COLUMNS.map((name) => row[name]));
  return replaceRows(db, 'schedule', SCHEDULE_COLUMNS, cells);
}

/** Writes only the rows and columns that differ, since each one written costs a page of every index that holds it. */
export async function writeSchedules(
  { db, today }: Reader,
  rows: ScheduleRow[],
  cached: CachedRows,
  effects: ScheduleEffects,
): Promise<void> {
  const changes: { row: ScheduleRow; columns: typeof SCHEDULE_COLUMNS }[] = [];
  for (const row of rows) {
    const cells = cached.get(row.id);
    const columns = SCHEDULE_COLUMNS.filter((name, index) => cells && row[name] !== cells[index]);
    if (columns.length === 0) continue;
    changes.push({ row, columns });
    const former = Object.fromEntries(columns.map((name) => [name, cells?.[SCHEDULE_COLUMNS.indexOf(name)]]));
    noteEffects({ ...row, ...former }, row, today, effects);
  }
  await addSchedules(
    db,
    rows.filter(({ id }) => !cached.has(id)),
  );
  await updateRows(
    db,
    'schedule',
    [...new Set(changes.flatMap(({ columns }) => columns))],
    changes.map(({ row }) => row),
  );
}
