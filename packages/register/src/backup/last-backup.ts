import { ENTITIES, type Instant } from '@hei/shared';
import type { Database } from '../database/database.types';
import { readSetting, writeSetting } from '../database/settings';
import { selectValue } from '../database/sql';
import type { Register } from '../register';

const SETTING = 'lastBackup';

interface LastBackup {
  savedAt: Instant;
  /** The file was read from where it is kept. */
  isConfirmed: boolean;
  /** What `countChanges` gave when the records were read. */
  changes: number;
}

export interface BackupStatus {
  last?: LastBackup;
  /** The records added and the edits made since then, or ever. */
  changesSince: number;
}

/** Rows are never removed, and an edit adds a revision, so the last row numbers count the changes without a scan. */
export async function countChanges(db: Database): Promise<number> {
  const lastRows = ENTITIES.map((entity) => `ifnull((SELECT max(rowid) FROM ${entity}), 0)`);
  return (await selectValue<number>(db, `SELECT ${lastRows.join(' + ')}`)) ?? 0;
}

export function noteBackup(db: Database, backup: LastBackup): Promise<void> {
  return writeSetting(db, SETTING, backup);
}

export function getBackupStatus(register: Register): Promise<BackupStatus> {
  return register.read(async ({ db }) => {
    const last = await readSetting<LastBackup>(db, SETTING);
    return { last, changesSince: (await countChanges(db)) - (last?.changes ?? 0) };
  });
}
