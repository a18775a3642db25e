import { device, write } from '../device';

/** The native module under expo-secure-store, whose own checks on keys and values still run. */
export default {
  getValueWithKeyAsync: async (key: string) => device.keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value: string, key: string) =>
    write(`set secret ${key}`, () => device.keychain.set(key, value)),
  deleteValueWithKeyAsync: async (key: string) => write(`remove secret ${key}`, () => device.keychain.delete(key)),
};
