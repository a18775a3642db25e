import { deleteDatabaseAsync } from 'expo-sqlite';
import { Refusal, t } from '@hei/shared';
import type { DatabaseFile } from './database.types';
import { connect, DATABASE_NAME } from './sqlite-connection';

const TAB_LOCK = 'register';
const RELOADED_KEY = 'reloadedForDatabase';
/** Chromium ends a busy worker two seconds after its page. */
const WORKER_EXIT_MS = 2_500;
const FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

/** Keeps the lock until the page goes, since SQLite's worker keeps its files open just as long. */
function takeLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(TAB_LOCK, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => undefined);
      })
      .catch(reject);
  });
}

/**
 * A page closed in the middle of a long statement frees its lock at once, but its worker keeps the files a little
 * longer. Our own worker cannot start twice, so the page reloads, once.
 */
async function onceFilesAreFree<Result>(work: Promise<Result>): Promise<Result> {
  const hasReloaded = sessionStorage.getItem(RELOADED_KEY) !== null;
  sessionStorage.removeItem(RELOADED_KEY);
  try {
    return await work;
  } catch (error) {
    if (hasReloaded || !String(error).includes('NoModificationAllowedError')) throw error;
    sessionStorage.setItem(RELOADED_KEY, 'true');
    return new Promise(() => setTimeout(() => location.reload(), WORKER_EXIT_MS));
  }
}

export const databaseFile: DatabaseFile = {
  async claim(onWait) {
    if (!isSecureContext)
      throw new Refusal([{ code: 'insecure-address', message: t('modes.blocked.insecure-address.body') }]);
    if (await takeLock({ ifAvailable: true })) return;
    onWait();
    await takeLock({});
  },
  open() {
    // Not awaited: Firefox asks the user, and the register works whatever the answer.
    void navigator.storage.persist();
    return onceFilesAreFree(connect());
  },
  async exists() {
    const database = await onceFilesAreFree(connect());
    try {
      return (await database.query('SELECT 1 FROM sqlite_schema LIMIT 1')).length > 0;
    } finally {
      await database.close();
    }
  },
  async erase() {
    for (const suffix of FILE_SUFFIXES) await onceFilesAreFree(deleteDatabaseAsync(DATABASE_NAME + suffix));
  },
};
