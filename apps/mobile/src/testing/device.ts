import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The simulated phone's storage, which outlives a launch of the app. Each test gets an empty one. */
export const device = {
  root: mkdtempSync(join(tmpdir(), 'hei-device-')),
  keychain: new Map<string, string>(),
  asyncStorage: new Map<string, string>(),
  connections: new Set<{ close(): unknown }>(),
  /** What the person picks in the folder picker. With none, they cancel. */
  chosenFolder: undefined as string | undefined,
  /** Called before each change to storage. Throw to fail it, or return 'ignore' to have it silently do nothing. */
  beforeWrite: undefined as ((step: string) => 'ignore' | undefined) | undefined,
};

/** Runs a double's change to storage, unless the test has it fail. */
export function write(step: string, change: () => unknown): void {
  if (device.beforeWrite?.(step) !== 'ignore') change();
}

export function closeConnections(): void {
  for (const connection of device.connections) connection.close();
  device.connections.clear();
}

export function removeDevice(): void {
  closeConnections();
  rmSync(device.root, { recursive: true, force: true });
}

export function emptyDevice(): void {
  removeDevice();
  for (const folder of ['document', 'cache']) mkdirSync(join(device.root, folder), { recursive: true });
  device.keychain.clear();
  device.asyncStorage.clear();
  device.beforeWrite = undefined;
}

/** An iPhone's device backup carries the app's documents, but not its flags or this-device-only keychain items. */
export function restoreToNewIphone(): void {
  device.keychain.clear();
  device.asyncStorage.clear();
}

/** Every file, keychain entry and flag, as text by its name. */
export function storedData(): Record<string, string> {
  const files = readdirSync(device.root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .map((path) => [path.slice(device.root.length + 1), readFileSync(path, 'latin1')]);
  return Object.fromEntries([...files, ...device.keychain, ...device.asyncStorage]);
}
