import { ApiError, Refusal, t } from '@hei/shared';
import { readSoundPhoto } from '../photos/sound-photo';
import { call, slowDownIfUnanswered, contentRefusalOf, type SyncContext } from './sync-context';
import { countPhotos, nextWaitingPhoto, removeFromPhotoQueue, setPhotoRejection } from './photo-queue';
import { keepReceipt, readSyncState } from './sync-state';

/** A person is watching, and can leave; a photo cannot be fetched in parts. */
const DOWNLOAD_TIMEOUT_MS = 120_000;

async function uploadPhoto(context: SyncContext, hash: string): Promise<void> {
  const { register, backend, photos, paces } = context;
  const reject = (reason: string): Promise<void> =>
    register.write(({ db }) => setPhotoRejection(db, hash, reason), 'sync');
  const bytes = await readSoundPhoto(photos, hash);
  if (!bytes && (await photos.has(hash))) return reject(t('photos.spoiled'));
  // A record that is sent again can name a photo that only other devices hold.
  if (!bytes) return register.write(({ db }) => removeFromPhotoQueue(db, hash), 'draft');

  const { checkpoint } = await register.read(({ db }) => readSyncState(db));
  try {
    const receipt = await call(context, paces.photo, { size: 1, divisible: false }, (options) =>
      backend.putPhoto(checkpoint, hash, bytes, options),
    );
    await register.write(async ({ db }) => {
      await removeFromPhotoQueue(db, hash);
      await keepReceipt(db, receipt);
    }, 'sync');
  } catch (error) {
    const reason = contentRefusalOf(error);
    if (!reason) throw error;
    await reject(reason);
  }
}

/** Sends the waiting photos. After each, it gives way if `isWanted` says that records should go first. */
export async function uploadPhotos(context: SyncContext, isWanted: () => boolean): Promise<void> {
  const total = await context.register.read(({ db }) => countPhotos(db, 'waiting'));
  for (let done = 0; done < total && !context.signal.aborted && (done === 0 || !isWanted()); done++) {
    const hash = await context.register.read(({ db }) => nextWaitingPhoto(db));
    if (!hash) return;
    context.report({ phase: 'photos', progress: { done, total } });
    await slowDownIfUnanswered(context, context.paces.photo);
    await uploadPhoto(context, hash);
  }
}

export async function downloadPhoto({ backend, photos, signal }: SyncContext, hash: string): Promise<void> {
  if (await readSoundPhoto(photos, hash)) return;
  const bytes = await backend.getPhoto(hash, { signal, timeout: DOWNLOAD_TIMEOUT_MS }).catch((error: unknown) => {
    throw error instanceof ApiError ? new Refusal([{ code: error.code, message: error.message }]) : error;
  });
  if ((await photos.hashOf(bytes)) !== hash)
    throw new Refusal([{ code: 'photo-damaged', message: t('changes.photoDamaged') }]);
  await photos.write(hash, bytes);
}
