import { byId, nameKey, type Equipment } from '@hei/shared';
import type { Database } from '../database/database.types';
import { docOfColumns, JSON_LIST, listedIn, replaceRows, selectDocs, updateRows } from '../database/sql';
import type { Reader } from '../register';
import { noteEffects, type ScheduleEffects } from './schedule-effects';
import { SCHEDULE_COLUMNS, type ScheduleRow } from './schedule-rows';

async function cachedRows(db: Database, items: readonly { id: string }[]): Promise<ScheduleRow[]> {
  return selectDocs(db, `SELECT ${docOfColumns(SCHEDULE_COLUMNS)} FROM ${listedIn('schedule', 'id')}`, [
    JSON.stringify(items.map(({ id }) => id)),
  ]);
}

/** Takes deleted items off the schedule, and notes their tags so that they can be brought back. */
export async function dropSchedules(
  { db, today }: Reader,
  items: Equipment[],
  effects: ScheduleEffects,
): Promise<void> {
  if (items.length === 0) return;
  for (const before of await cachedRows(db, items)) noteEffects(before, undefined, today, effects);
  await db.query(`DELETE FROM schedule WHERE id IN ${JSON_LIST}`, [JSON.stringify(items.map(({ id }) => id))]);
  const tags = items.map(({ id, tagNo }) => [nameKey(tagNo), id]);
  await replaceRows(db, 'deleted_tag', ['tagKey', 'equipmentId'], tags);
}

/** For items that have no row yet. */
export function addSchedules(db: Database, rows: ScheduleRow[]): Promise<void> {
  const cells = rows.map((row) => SCHEDULE_COLUMNS.map((name) => row[name]));
  return replaceRows(db, 'schedule', SCHEDULE_COLUMNS, cells);
}

/**
 * Writes only the rows and columns that differ, since each one written costs a page of every index that holds it. Gives
 * the ids of those that had no row.
 */
export async function writeSchedules(
  { db, today }: Reader,
  rows: ScheduleRow[],
  effects: ScheduleEffects,
): Promise<Set<string>> {
  if (rows.length === 0) return new Set();
  const cached = byId(await cachedRows(db, rows));

  const added: ScheduleRow[] = [];
  const changed: ScheduleRow[] = [];
  const changedColumns = new Set<keyof ScheduleRow>();
  for (const row of rows) {
    const before = cached.get(row.id);
    if (!before) {
      added.push(row);
      continue;
    }
    const differing = SCHEDULE_COLUMNS.filter((name) => row[name] !== before[name]);
    if (differing.length > 0) changed.push(row);
    for (const name of differing) changedColumns.add(name);
    noteEffects(before, row, today, effects);
  }
  await addSchedules(db, added);
  await updateRows(db, 'schedule', [...changedColumns], changed);
  return new Set(added.map(({ id }) => id));
}
