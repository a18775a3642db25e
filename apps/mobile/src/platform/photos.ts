import { Directory, File, Paths } from 'expo-file-system';
import { appendToFile } from './append-to-file';
import type { DevicePhotoStore } from './photos.types';

// iOS moves the app's folder on an update, so a photo's path is worked out from its hash each time.
const folder = (): Directory => new Directory(Paths.document, 'photos');
const fileOf = (hash: string): File => new File(folder(), `${hash}.jpg`);
const partialOf = (hash: string): File => new File(folder(), `${hash}.part`);

export const photoStore: DevicePhotoStore = {
  has: async (hash) => fileOf(hash).exists,

  async read(hash) {
    const file = fileOf(hash);
    return file.exists ? file.bytes() : undefined;
  },

  async write(hash, bytes) {
    if (fileOf(hash).exists) return;
    // Named only once it is whole, so a kill or a full disk never leaves half a photo under its hash.
    const partial = partialOf(hash);
    partial.create({ intermediates: true, overwrite: true });
    appendToFile(partial, bytes);
    partial.moveSync(fileOf(hash));
  },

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
