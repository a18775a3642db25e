import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from './secrets.types';

/** Readable by a sync that outlasts the screen lock, and never copied to another phone by a device backup. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStore: SecretStore = {
  get: async (name) => (await SecureStore.getItemAsync(name, OPTIONS)) ?? undefined,
  set: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  remove: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
