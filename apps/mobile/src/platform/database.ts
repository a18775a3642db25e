import { Directory, Paths } from 'expo-file-system';
import type { DatabaseFile } from './database.types';
import { connect } from './sqlite-connection';

/** Where expo-sqlite keeps its files on both phones. Its own delete leaves the -wal and -shm files behind. */
const folder = (): Directory => new Directory(Paths.document, 'SQLite');

export const databaseFile: DatabaseFile = {
  // A phone runs one copy of an app.
  claim: () => Promise.resolve(),
  open: connect,
  exists: async () => folder().exists && folder().list().length > 0,
  async erase() {
    if (folder().exists) folder().delete();
  },
};
