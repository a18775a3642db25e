import { ENTITIES, localDay, Refusal } from '@hei/shared';
import { getAuthor } from '../commands/author';
import { selectCount } from '../database/sql';
import type { PhotoStore } from '../photos/photo-store.types';
import { readSoundPhoto } from '../photos/sound-photo';
import type { Register } from '../register';
import { holdsSampleData } from '../sample/load-sample-plant';
import type { BackupFile, BackupJob, SaveOutcome } from './backup.types';
import { FIRST_LABEL, jsonFrame, photoFrame } from './frame-contents';
import { LAST_LABEL, readFrames, writeFrames, type Frame } from './frames';
import { countChanges, noteBackup } from './last-backup';
import { refusal, report } from './refusals';
import { holdRegister, photosInBatch, recordBatches } from './snapshot';

interface BackupToSave {
  name: string;
  mimeType: string;
  chunks: AsyncIterable<Uint8Array>;
  /** To be called on the written file before anyone is given it. */
  verify(written: BackupFile): Promise<void>;
}

export interface SaveBackupOptions extends BackupJob {
  photos: PhotoStore;
  /** In Synchronised mode: puts a photo that has not been downloaded yet into the store, or throws. */
  fetchPhoto?: (hash: string) => Promise<void>;
  save: (file: BackupToSave) => Promise<SaveOutcome>;
}

export interface SavedBackup {
  name: string;
  photos: number;
  /** Not to be had, or spoiled. */
  missingPhotos: number;
  /** The file was read back from where it is kept. */
  isConfirmed: boolean;
}

/** Returns the photos that these same records name, and how many changes they hold. */
async function* recordFrames(
  register: Register,
  job: BackupJob,
): AsyncGenerator<Frame, { hashes: string[]; changes: number }> {
  const { db, release } = await holdRegister(register);
  try {
    let total = 0;
    for (const entity of ENTITIES) total += await selectCount(db, entity);
    let done = 0;
    const hashes = new Set<string>();
    for await (const batch of recordBatches(db)) {
      done += batch.count;
      report(job, 'records', done / total);
      for (const hash of photosInBatch(batch)) hashes.add(hash);
      yield jsonFrame(batch.entity, batch.json);
    }
    return { hashes: [...hashes], changes: await countChanges(db) };
  } finally {
    release();
  }
}

function isUnanswered(error: unknown): boolean {
  return error instanceof Refusal && error.problems.some(({ code }) => code === 'timeout' || code === 'network');
}

/** Returns how many could not be had. Photos never change, so they need no hold on the register. */
async function* photoFrames(hashes: string[], options: SaveBackupOptions): AsyncGenerator<Frame, number> {
  let { fetchPhoto } = options;
  const cancelled = new Promise((resolve) => options.signal?.addEventListener('abort', resolve));
  let missing = 0;
  for (const [index, hash] of hashes.entries()) {
    let bytes = await readSoundPhoto(options.photos, hash);
    if (fetchPhoto && !bytes) {
      await Promise.race([fetchPhoto(hash), cancelled]).catch((error: unknown) => {
        // Otherwise each further photo would wait for its own timeout.
        if (isUnanswered(error)) fetchPhoto = undefined;
      });
      bytes = await readSoundPhoto(options.photos, hash);
    }
    report(options, 'photos', (index + 1) / hashes.length);
    if (bytes) yield photoFrame(hash, bytes);
    else missing += 1;
  }
  return missing;
}

async function readBack(written: BackupFile, job: BackupJob): Promise<void> {
  try {
    for await (const { fraction } of readFrames(written)) report(job, 'checking', fraction);
  } catch {
    throw refusal(job.signal?.aborted ? 'cancelled' : 'miswritten');
  }
}

/** Streams every record, as of one moment, and every photo into one file. Settings and drafts stay behind. */
export async function saveBackup(register: Register, options: SaveBackupOptions): Promise<SavedBackup> {
  if (await holdsSampleData(register)) throw refusal('sample');
  const now = register.clock();
  const about = { savedAt: new Date(now).toISOString(), savedBy: await getAuthor(register) };
  const saved = { name: `ex-inspection-${localDay(now)}.exbackup`, photos: 0, missingPhotos: 0 };
  let changes = 0;

  async function* frames(): AsyncGenerator<Frame> {
    yield jsonFrame(FIRST_LABEL, JSON.stringify(about));
    const records = yield* recordFrames(register, options);
    changes = records.changes;
    saved.missingPhotos = yield* photoFrames(records.hashes, options);
    saved.photos = records.hashes.length - saved.missingPhotos;
    yield jsonFrame(LAST_LABEL, JSON.stringify({ missingPhotos: saved.missingPhotos }));
  }

  const outcome = await options.save({
    name: saved.name,
    mimeType: 'application/octet-stream',
    chunks: writeFrames(frames()),
    verify: (written) => readBack(written, options),
  });
  if (outcome === 'cancelled') throw refusal('cancelled');
  const isConfirmed = outcome === 'kept';
  // The backup is sound even if a full disk cannot take this note.
  await register
    .write(({ db }) => noteBackup(db, { savedAt: about.savedAt, isConfirmed, changes }), 'draft')
    .catch(() => undefined);
  return { ...saved, isConfirmed };
}
