import { createStore, del, get, set } from 'idb-keyval';
import type { SecretStore } from './secrets.types';

/** A browser has no keychain. IndexedDB is closed to other sites, but not to someone who holds the user's profile. */
const store = createStore('secrets', 'secrets');

export const secretStore: SecretStore = {
  get: (name) => get<string>(name, store),
  set: (name, value) => set(name, value, store),
  remove: (name) => del(name, store),
};
