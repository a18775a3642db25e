import { sha256Hex } from '@hei/shared';
import type { PhotoStore } from '../photos/photo-store.types';

export function createMemoryPhotoStore(files = new Map<string, Uint8Array>()): PhotoStore {
  return {
    hashOf: async (bytes) => sha256Hex(bytes),
    has: async (hash) => files.has(hash),
    read: async (hash) => files.get(hash),
    write: async (hash, bytes) => void files.set(hash, bytes),
    remove: async (hash) => void files.delete(hash),
  };
}
