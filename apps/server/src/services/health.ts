import { setTimeout } from 'node:timers/promises';
import { inspectConnection, type Database } from '../db/database';
import { DatabaseDown } from '../db/postgres-pool';
import { readOnlyDatabase } from './errors';

const WAIT_MS = 200;
const LONGEST_BUSY_MS = 120_000;

/**
 * Gives a check that throws unless the database answers and takes writes. The embedded one has a single connection,
 * and is not ill for being busy with a large push or a backup, so the check does not wait long for its turn.
 */
export function createHealthCheck(database: Database): () => Promise<void> {
  let waiting: { answer: Promise<void>; since: number } | undefined;

  async function probe(): Promise<void> {
    if ((await inspectConnection(await database.connect())).readOnly) throw readOnlyDatabase();
  }

  return async () => {
    if (database.engine === 'postgres') return probe();
    if (!database.exists()) return;
    database.requireRoom(0);
    waiting ??= { answer: probe().finally(() => (waiting = undefined)), since: performance.now() };
    if (performance.now() - waiting.since > LONGEST_BUSY_MS) throw new DatabaseDown('It has stopped answering.');
    await Promise.race([waiting.answer, setTimeout(WAIT_MS)]);
    const failure = database.failure();
    if (failure) throw failure;
  };
}
