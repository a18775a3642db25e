import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import { nativeSha256 } from './digest';
import type { DevicePhotoStore } from './photos.types';

const store = createStore('photos', 'photos');
const objectUrls = new Map<string, string>();

const blobOf = (hash: string): Promise<Blob | undefined> => get<Blob>(hash, store);

export const photoStore: DevicePhotoStore = {
  hashOf: nativeSha256,

  has: async (hash) => (await blobOf(hash)) !== undefined,

  async read(hash) {
    const blob = await blobOf(hash);
    return blob && new Uint8Array(await blob.arrayBuffer());
  },

  write: (hash, bytes) => set(hash, new Blob([bytes as Uint8Array<ArrayBuffer>], { type: 'image/jpeg' }), store),

  remove: (hash) => del(hash, store),

  async displayUri(hash) {
    const blob = await blobOf(hash);
    if (blob && !objectUrls.has(hash)) objectUrls.set(hash, URL.createObjectURL(blob));
    return objectUrls.get(hash);
  },

  count: async () => (await keys(store)).length,

  async wipe() {
    for (const url of objectUrls.values()) URL.revokeObjectURL(url);
    objectUrls.clear();
    await clear(store);
  },
};
