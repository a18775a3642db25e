import { ENTITIES, localDay, Refusal } from '@hei/shared';
import { getAuthor } from '../commands/author';
import { selectCount } from '../database/sql';
import type { PhotoStore } from '../photos/photo-store.types';
import type { Register } from '../register';
import { holdsSampleData } from '../sample/load-sample-plant';
import type { BackupJob } from './backup.types';
import { FIRST_LABEL, jsonFrame, photoFrame } from './frame-contents';
import { LAST_LABEL, writeFrames, type Frame } from './frames';
import { refusal, report } from './refusals';
import { holdRegister, photosInBatch, recordBatches } from './snapshot';

export interface SaveBackupOptions extends BackupJob {
  photos: PhotoStore;
  /** In Synchronised mode: puts a photo that has not been downloaded yet into the store, or throws. */
  fetchPhoto?: (hash: string) => Promise<void>;
  save: (file: { name: string; mimeType: string; chunks: AsyncIterable<Uint8Array> }) => Promise<void>;
}

export interface SavedBackup {
  name: string;
  photos: number;
  missingPhotos: number;
}

/** Returns the photos that these same records name. */
async function* recordFrames(register: Register, job: BackupJob): AsyncGenerator<Frame, string[]> {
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
    return [...hashes];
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
    if (fetchPhoto && !(await options.photos.has(hash))) {
      await Promise.race([fetchPhoto(hash), cancelled]).catch((error: unknown) => {
        // Otherwise each further photo would wait for its own timeout.
        if (isUnanswered(error)) fetchPhoto = undefined;
      });
    }
    report(options, 'photos', (index + 1) / hashes.length);
    const bytes = await options.photos.read(hash);
    if (bytes) yield photoFrame(hash, bytes);
    else missing += 1;
  }
  return missing;
}

/** Streams every record, as of one moment, and every photo into one file. Settings and drafts stay behind. */
export async function saveBackup(register: Register, options: SaveBackupOptions): Promise<SavedBackup> {
  if (await holdsSampleData(register)) throw refusal('sample');
  const now = register.clock();
  const about = { savedAt: new Date(now).toISOString(), savedBy: await getAuthor(register) };
  const saved = { name: `ex-inspection-${localDay(now)}.exbackup`, photos: 0, missingPhotos: 0 };

  async function* frames(): AsyncGenerator<Frame> {
    yield jsonFrame(FIRST_LABEL, JSON.stringify(about));
    const hashes = yield* recordFrames(register, options);
    saved.missingPhotos = yield* photoFrames(hashes, options);
    saved.photos = hashes.length - saved.missingPhotos;
    yield jsonFrame(LAST_LABEL, JSON.stringify({ missingPhotos: saved.missingPhotos }));
  }

  await options.save({ name: saved.name, mimeType: 'application/octet-stream', chunks: writeFrames(frames()) });
  return saved;
}
