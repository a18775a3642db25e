import { Refusal, t } from '@hei/shared';
import type { Database } from './database.types';
import { USUAL_CACHE } from './large-cache';
import { DEVICE_TABLES } from './migrations/001-device';
import { RECORD_TABLES } from './migrations/001-records';
import { SYNC_TABLES } from './migrations/001-sync';
import { PERSONAL_WORK } from './migrations/002-personal-work';
import { SYNC_NAMES } from './migrations/002-sync-names';
import { missingRecordTables } from './record-tables';
import { selectValue } from './sql';
import { Transactions } from './transactions';

/** A released migration never changes. The database's `user_version` counts those applied. */
const MIGRATIONS: readonly string[] = [RECORD_TABLES + DEVICE_TABLES + SYNC_TABLES, `${SYNC_NAMES}; ${PERSONAL_WORK}`];

/** A browser pays for each page that it writes, and a phone for each byte. */
export const BROWSER_PAGES = 'PRAGMA page_size = 32768';

// WAL fixes the page size at SQLite's own, so the large pages reach only browsers, which have no WAL.
// FULL, because a power cut must not take a submitted inspection. On Apple devices only fullfsync empties the disk's cache.
const SETTINGS = `
  PRAGMA journal_mode = WAL; ${BROWSER_PAGES}; PRAGMA wal_autocheckpoint = 4000; PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON; ${USUAL_CACHE}; PRAGMA temp_store = MEMORY`;

// Without WAL, SQLite would look for a journal before each read, and make and delete one for each write.
const KEEP_FILES_OPEN = 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_size_limit = 4000000';

export async function migrate(db: Database): Promise<void> {
  const applied = (await selectValue<number>(db, 'PRAGMA user_version')) ?? 0;
  if (applied > MIGRATIONS.length)
    throw new Refusal([{ code: 'newer-database', message: t('refusals.newerDatabase') }]);

  await db.exec(SETTINGS);
  if ((await selectValue(db, 'PRAGMA journal_mode')) === 'delete') await db.exec(KEEP_FILES_OPEN);
  const transactions = new Transactions(db);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < applied) continue;
    await transactions.run(() => db.exec(`${migration}; PRAGMA user_version = ${index + 1}`));
    await transactions.commit();
  }

  const missing = await missingRecordTables(db);
  if (missing.length === 0) return;
  await transactions.run(() => db.exec(missing.join(';')));
  await transactions.commit();
}
