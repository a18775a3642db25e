import { clear, createStore, get, set } from 'idb-keyval';
import type { RecoveryStore } from './recovery-store.types';

const KEY = 'code';
const store = createStore('recovery', 'recovery');

export const recoveryStore: RecoveryStore = {
  read: () => get<string>(KEY, store),
  write: (hash) => set(KEY, hash, store),
  exists: async () => (await get(KEY, store)) !== undefined,
  erase: () => clear(store),
};
