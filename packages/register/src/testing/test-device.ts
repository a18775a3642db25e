import { randomUUID } from 'node:crypto';
import type { SyncBackend } from '@hei/shared';
import { setAuthor } from '../commands/author';
import type { PhotoStore } from '../photos/photo-store.types';
import type { SyncLoop } from '../sync/sync.types';
import { createSyncer } from '../sync/syncer';
import { createMemoryPhotoStore } from './memory-photos';
import { openTestRegister, runningClock, type TestRegister } from './test-register';

export type TestDevice = TestRegister & SyncLoop & { photos: PhotoStore };

/**
 * A register in Synchronised mode that syncs only when told to. Its `subscribe` is the register's.
 * The real server takes its time from its database, so a device that syncs with it needs `Date.now`.
 */
export async function openTestDevice(
  backend: SyncBackend,
  author: string,
  clock = runningClock,
  newId: () => string = randomUUID,
): Promise<TestDevice> {
  const register = await openTestRegister({ keepsChangeLog: true, clock, newId });
  await setAuthor(register, author);
  const photos = createMemoryPhotoStore();
  return { ...createSyncer({ register, backend, photos }), ...register, photos } as TestDevice;
}

/** Syncs each in turn, and throws if one cannot. */
export async function syncInTurn(...devices: SyncLoop[]): Promise<void> {
  for (const device of devices) {
    const { problem } = await device.syncNow();
    if (problem) throw new Error(problem.message);
  }
}
