import { deleteDatabaseAsync } from 'expo-sqlite';
import { t } from '@hei/shared';
import type { DatabaseFile } from './database.types';
import { connect, DATABASE_NAME } from './sqlite-connection';

const TAB_LOCK = 'register';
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

export const databaseFile: DatabaseFile = {
  async claim(onWait) {
    if (!isSecureContext) throw new Error(t('modes.insecureAddress'));
    if (await takeLock({ ifAvailable: true })) return;
    onWait();
    await takeLock({});
  },
  open() {
    // Not awaited: Firefox asks the user, and the register works whatever the answer.
    void navigator.storage.persist();
    return connect();
  },
  async exists() {
    const database = await connect();
    try {
      return (await database.query('SELECT 1 FROM sqlite_schema LIMIT 1')).length > 0;
    } finally {
      await database.close();
    }
  },
  async erase() {
    for (const suffix of FILE_SUFFIXES) await deleteDatabaseAsync(DATABASE_NAME + suffix);
  },
};
