import { Refusal, t } from '@hei/shared';
import type { Database } from './database.types';
import { CACHE_TABLES } from './migrations/001-caches';
import { DEVICE_TABLES } from './migrations/001-device';
import { RECORD_TABLES } from './migrations/001-records';
import { SYNC_TABLES } from './migrations/001-sync';
import { selectValue } from './sql';
import { Transactions } from './transactions';

/** A released migration never changes. The database's `user_version` counts those applied. */
const MIGRATIONS: readonly string[] = [RECORD_TABLES + CACHE_TABLES + DEVICE_TABLES + SYNC_TABLES];

export async function migrate(db: Database): Promise<void> {
  const applied = (await selectValue<number>(db, 'PRAGMA user_version')) ?? 0;
  if (applied > MIGRATIONS.length)
    throw new Refusal([{ code: 'newer-database', message: t('refusals.newerDatabase') }]);

  // Large pages, because a browser pays for each one that it writes.
  // FULL, because a power cut must not take a submitted inspection. Browsers have no WAL and ignore the request.
  await db.exec(
    'PRAGMA page_size = 32768; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA cache_size = -65536; PRAGMA temp_store = MEMORY',
  );
  const transactions = new Transactions(db);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < applied) continue;
    await transactions.run(() => db.exec(`${migration}; PRAGMA user_version = ${index + 1}`));
    await transactions.commit();
  }
}
