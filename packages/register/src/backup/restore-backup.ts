import { ENTITIES } from '@hei/shared';
import { requireAction } from '../commands/person';
import type { Database } from '../database/database.types';
import { withLargeCache } from '../database/large-cache';
import { readAhead } from '../database/read-ahead';
import { selectValue } from '../database/sql';
import { withWriteBehind } from '../database/write-behind';
import { between } from '../import/steps';
import type { PhotoStore } from '../photos/photo-store.types';
import { readSoundPhoto } from '../photos/sound-photo';
import type { Register, Transaction } from '../register';
import { holdsSampleData } from '../sample/load-sample-plant';
import { clearBacklog } from '../schedule/backlog';
import type { BackupJob, CheckedBackup } from './backup.types';
import { countChanges, noteBackup } from './last-backup';
import { mergeRecords, queueEditedRecords, type EditedRecords, type Merged } from './merge-records';
import { refusal, report } from './refusals';
import { restoreBatches } from './restore-batches';
import { writeWithPhotos } from './unfinished-restore';

/** The rest of the work is on the due dates. */
const STORING_SHARE = 0.5;

export interface RestoreOptions extends BackupJob {
  photos: PhotoStore;
}

export interface RestoredBackup extends Merged {
  /** Not in the file, or already damaged on the device that saved it. */
  missingPhotos: number;
}

/** Only Synchronised mode has rules for merging two registers. */
async function isOccupied(db: Database, { keepsChangeLog }: Register): Promise<boolean> {
  const anyRecord = ENTITIES.map((entity) => `EXISTS (SELECT 1 FROM ${entity})`).join(' OR ');
  return !keepsChangeLog && (await selectValue<number>(db, `SELECT ${anyRecord}`)) === 1;
}

/** Why no backup can be restored here, ready to show, or null if one can. */
export async function getRestoreObstacle(register: Register): Promise<string | null> {
  if (await holdsSampleData(register)) return refusal('sample').message;
  return (await register.read(({ db }) => isOccupied(db, register))) ? refusal('occupied').message : null;
}

async function restoreFrames(tx: Transaction, backup: CheckedBackup, options: RestoreOptions): Promise<RestoredBackup> {
  const result = { restored: 0, known: 0, disputed: 0, missingPhotos: backup.summary.missingPhotos };
  const edited: EditedRecords = new Map();
  const onProgress = (fraction: number): void => report(options, 'restoring', fraction);
  for await (const part of readAhead(restoreBatches(backup, between(0, STORING_SHARE, onProgress)))) {
    if ('records' in part) {
      const { restored, known, disputed } = await mergeRecords(tx, options.photos, part.entity, part.records, edited);
      result.restored += restored;
      result.known += known;
      result.disputed += disputed;
    } else if (!(await readSoundPhoto(options.photos, part.hash))) {
      if ((await options.photos.hashOf(part.bytes)) === part.hash) await options.photos.write(part.hash, part.bytes);
      else result.missingPhotos += 1;
    }
  }
  await clearBacklog(tx, between(STORING_SHARE, 1, onProgress));
  await queueEditedRecords(tx, edited);
  onProgress(1);
  return result;
}

/** One transaction, which commits only once every photo is stored, so a kill leaves the register whole or as it was. */
export async function restoreBackup(
  register: Register,
  backup: CheckedBackup,
  options: RestoreOptions,
): Promise<RestoredBackup> {
  if (await holdsSampleData(register)) throw refusal('sample');
  return writeWithPhotos(register, options.photos, backup.photoHashes, async (tx) => {
    await requireAction(tx.db, 'restore-backup');
    if (await isOccupied(tx.db, register)) throw refusal('occupied');
    const restored = await withLargeCache(tx.db, () =>
      withWriteBehind(tx.db, (db) => restoreFrames({ ...tx, db }, backup, options)),
    );
    // A Single Device register now holds just what the file does.
    if (!register.keepsChangeLog) {
      await noteBackup(tx.db, {
        savedAt: backup.summary.savedAt,
        isConfirmed: true,
        changes: await countChanges(tx.db),
      });
    }
    return restored;
  });
}
