import { Directory, File, Paths } from 'expo-file-system';
import { replaceFile } from './append-to-file';
import type { RecoveryStore } from './recovery-store.types';

/** An iPhone's device backup carries Documents, but neither the app's keychain items nor its flags. */
const folder = (): Directory => new Directory(Paths.document, 'recovery');
const file = (): File => new File(folder(), 'code.json');
/** A power cut can leave a new file empty. */
const isStored = (): boolean => file().exists && file().size > 0;

export const recoveryStore: RecoveryStore = {
  read: async () => (isStored() ? file().text() : undefined),
  write: async (hash) => replaceFile(file(), new File(folder(), 'code.part'), hash),
  exists: async () => isStored(),
  async erase() {
    if (folder().exists) folder().delete();
  },
};
