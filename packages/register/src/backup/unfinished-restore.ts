import { readSetting, writeSetting } from '../database/settings';
import { keepPhotos } from '../photos/loose-photos';
import type { PhotoStore } from '../photos/photo-store.types';
import type { Register, Transaction } from '../register';

/** The photos that a restore is adding. Its own commit empties the list. */
const ADDING_SETTING = 'restoreAddsPhotos';

function noteAdding(register: Register, hashes: string[]): Promise<void> {
  return register.write(({ db }) => writeSetting(db, ADDING_SETTING, hashes), 'draft');
}

/** Removes the photos that a stopped restore wrote. Call it at launch, since a killed one could not. */
export async function undoUnfinishedRestore(register: Register, photos: PhotoStore): Promise<void> {
  const hashes = await register.read(({ db }) => readSetting<string[]>(db, ADDING_SETTING));
  if (!hashes?.length) return;
  await Promise.all(hashes.map((hash) => photos.remove(hash)));
  await noteAdding(register, []);
}

/** A transaction that may also store the photos in `hashes`. They stay only if it commits. */
export async function writeWithPhotos<Result>(
  register: Register,
  photos: PhotoStore,
  hashes: string[],
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  await undoUnfinishedRestore(register, photos);
  const isHeld = await Promise.all(hashes.map((hash) => photos.has(hash)));
  const adding = hashes.filter((_, index) => !isHeld[index]);
  await noteAdding(register, adding);
  try {
    return await register.write(async (tx) => {
      await writeSetting(tx.db, ADDING_SETTING, []);
      await keepPhotos(tx.db, hashes);
      return work(tx);
    });
  } catch (error) {
    // The first error is the one to report, and the next launch tries this again.
    await undoUnfinishedRestore(register, photos).catch(() => undefined);
    throw error;
  }
}
