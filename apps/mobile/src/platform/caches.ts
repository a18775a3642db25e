import { Directory, Paths } from 'expo-file-system';
import type { Erasable } from './erasable.types';

/** A photo passes through these, and stays if the app is killed on the way. Their libraries name them. */
const folders = (): Directory[] => ['Camera', 'ImageManipulator'].map((name) => new Directory(Paths.cache, name));

export const caches: Erasable = {
  async erase() {
    for (const folder of folders()) if (folder.exists) folder.delete();
  },
  exists: async () => folders().some((folder) => folder.exists),
};
