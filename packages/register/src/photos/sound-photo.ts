import type { PhotoStore } from './photo-store.types';

/** Gives `undefined` if the file is missing or spoiled. Phones do not flush files, so a power cut can spoil a new one. */
export async function readSoundPhoto(photos: PhotoStore, hash: string): Promise<Uint8Array | undefined> {
  const bytes = await photos.read(hash);
  return bytes?.length && (await photos.hashOf(bytes)) === hash ? bytes : undefined;
}
