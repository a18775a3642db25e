import type { Database } from '../database/database.types';
import { readSetting, writeSetting } from '../database/settings';
import { selectCount } from '../database/sql';
import type { Register } from '../register';

/** Kept on this device only. Null stands for the table's usual columns. */
export function saveColumnChoice(register: Register, table: string, ids: string[] | null): Promise<void> {
  return register.write(({ db }) => writeSetting(db, `columns.${table}`, ids), 'draft');
}

export function getColumnChoice(register: Register, table: string): Promise<string[] | null> {
  return register.read(async ({ db }) => (await readSetting<string[] | null>(db, `columns.${table}`)) ?? null);
}

export function countColumnChoices(db: Database): Promise<number> {
  return selectCount(db, `setting WHERE name GLOB 'columns.*' AND value != 'null'`);
}
