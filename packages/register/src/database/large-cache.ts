import type { Database } from './database.types';
import { selectValue } from './sql';

const LARGE_CACHE_KIB = 128 * 1024;

/** For work that fills several indexes of random ids at once, which outgrow the usual cache. */
export async function withLargeCache<Result>(db: Database, work: () => Promise<Result>): Promise<Result> {
  const usual = await selectValue<number>(db, 'SELECT cache_size FROM pragma_cache_size');
  await db.exec(`PRAGMA cache_size = -${LARGE_CACHE_KIB}`);
  try {
    return await work();
  } finally {
    await db.exec(`PRAGMA cache_size = ${usual}`);
  }
}
