import type { Database } from './database.types';

// In KiB.
export const USUAL_CACHE = 'PRAGMA cache_size = -65536';
/** For work that fills several indexes of random ids at once, which outgrow the usual cache. */
export const LARGE_CACHE = 'PRAGMA cache_size = -163840';

export async function withLargeCache<Result>(db: Database, work: () => Promise<Result>): Promise<Result> {
  await db.exec(LARGE_CACHE);
  try {
    return await work();
  } finally {
    await db.exec(USUAL_CACHE);
  }
}
