import type { Database } from '../database/database.types';
import { readSetting, writeSetting } from '../database/settings';
import { selectValue } from '../database/sql';
import type { Register } from '../register';
import type { PhotoStore } from './photo-store.types';
import { readSoundPhoto } from './sound-photo';

/** The photos that were taken for a form, and that no record names yet. */
const LOOSE_SETTING = 'loosePhotos';

const readLoose = async (db: Database): Promise<string[]> => (await readSetting<string[]>(db, LOOSE_SETTING)) ?? [];

/** Stores a photo for a form, and gives its hash. */
export async function addLoosePhoto(register: Register, photos: PhotoStore, jpeg: Uint8Array): Promise<string> {
  const hash = await photos.hashOf(jpeg);
  // The same file can be attached twice, and a record may already depend on it.
  if (!(await photos.has(hash))) {
    await register.write(async ({ db }) => writeSetting(db, LOOSE_SETTING, [...(await readLoose(db)), hash]), 'draft');
  }
  if (!(await readSoundPhoto(photos, hash))) await photos.write(hash, jpeg);
  return hash;
}

/** Belongs in the transaction that stores the records which name these photos. */
export async function keepPhotos(db: Database, hashes: readonly string[]): Promise<void> {
  if (hashes.length === 0) return;
  const loose = await readLoose(db);
  const stillLoose = loose.filter((hash) => !hashes.includes(hash));
  if (stillLoose.length < loose.length) await writeSetting(db, LOOSE_SETTING, stillLoose);
}

/** Removes the photos that were replaced, or whose form was discarded. Call it at launch, when no form is open. */
export async function removeAbandonedPhotos(register: Register, photos: PhotoStore): Promise<void> {
  if ((await register.read(({ db }) => readLoose(db))).length === 0) return;
  await register.write(async ({ db }) => {
    const inDrafts: string[] = [];
    for (const hash of await readLoose(db)) {
      if (await selectValue(db, 'SELECT 1 FROM draft WHERE instr(doc, ?)', [hash])) inDrafts.push(hash);
      else await photos.remove(hash);
    }
    await writeSetting(db, LOOSE_SETTING, inDrafts);
  }, 'draft');
}
