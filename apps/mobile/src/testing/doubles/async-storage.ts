import { device, write } from '../device';

export default {
  getItem: async (key: string) => device.asyncStorage.get(key) ?? null,
  getAllKeys: async () => [...device.asyncStorage.keys()],
  setItem: async (key: string, value: string) => write(`set flag ${key}`, () => device.asyncStorage.set(key, value)),
  removeItem: async (key: string) => write(`remove flag ${key}`, () => device.asyncStorage.delete(key)),
};
