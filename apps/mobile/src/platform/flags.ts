import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import type { Erasable } from './erasable.types';

export const MODES = ['evaluation', 'single', 'sync'] as const;

const CONFIG_KEY = 'appConfig';

const appConfigSchema = z.object({
  mode: z.enum(MODES),
  /** Missing in Synchronised mode until the first sign-in is complete. */
  backendUrl: z.string().optional(),
  userId: z.string().optional(),
  /** The sign-in has expired. */
  paused: z.boolean().optional(),
  /** Someone chose Sign out. Unlike an expiry, that closes the register. */
  signedOut: z.boolean().optional(),
  tutorialDone: z.boolean().optional(),
});
const flagsSchema = z.union([appConfigSchema, z.literal('wipe-pending')]);

export type AppConfig = z.infer<typeof appConfigSchema>;
export type Mode = AppConfig['mode'];
/** One value, so that a single write both enters a mode and withdraws the order to wipe. */
type Flags = z.infer<typeof flagsSchema>;

function parseFlags(json: string): Flags | undefined {
  try {
    return flagsSchema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

export const flagStore = {
  /** Damaged flags read as none, which never erases a register. */
  async read(): Promise<Flags | undefined> {
    const json = await AsyncStorage.getItem(CONFIG_KEY);
    return json === null ? undefined : parseFlags(json);
  },
  write: (flags: Flags): Promise<void> => AsyncStorage.setItem(CONFIG_KEY, JSON.stringify(flags)),
  erase: (): Promise<void> => AsyncStorage.removeItem(CONFIG_KEY),
  exists: async (): Promise<boolean> => (await AsyncStorage.getItem(CONFIG_KEY)) !== null,
};

export type FlagStore = typeof flagStore;

const strayKeys = async (): Promise<string[]> => (await AsyncStorage.getAllKeys()).filter((key) => key !== CONFIG_KEY);

/** Whatever else, a library included, has written to AsyncStorage. */
export const strayFlags: Erasable = {
  async erase() {
    for (const key of await strayKeys()) await AsyncStorage.removeItem(key);
  },
  exists: async () => (await strayKeys()).length > 0,
};
