import { Directory, File, Paths } from 'expo-file-system';
import { replaceFile } from './append-to-file';
import { nativeSha256 } from './digest';
import type { DevicePhotoStore } from './photos.types';

// iOS moves the app's folder on an update, so a photo's path is worked out from its hash each time.
const folder = (): Directory => new Directory(Paths.document, 'photos');
const fileOf = (hash: string): File => new File(folder(), `${hash}.jpg`);
const partialOf = (hash: string): File => new File(folder(), `${hash}.part`);

export const photoStore: DevicePhotoStore = {
  hashOf: nativeSha256,

  has: async (hash) => fileOf(hash).exists,

  async read(hash) {
    const file = fileOf(hash);
    return file.exists ? file.bytes() : undefined;
  },

  write: async (hash, bytes) => replaceFile(fileOf(hash), partialOf(hash), bytes),

  async remove(hash) {
    for (const file of [fileOf(hash), partialOf(hash)]) if (file.exists) file.delete();
  },

  async displayUri(hash) {
    const file = fileOf(hash);
    return file.exists ? file.uri : undefined;
  },

  count: async () => (folder().exists ? folder().list().length : 0),

  async wipe() {
    if (folder().exists) folder().delete();
  },
};
