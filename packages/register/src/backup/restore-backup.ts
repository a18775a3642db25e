import { ENTITIES, sha256Hex, type TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { withLargeCache } from '../database/large-cache';
import { selectValue } from '../database/sql';
import type { PhotoStore } from '../photos/photo-store.types';
import type { Register, Transaction } from '../register';
import { holdsSampleData } from '../sample/load-sample-plant';
import type { BackupJob, CheckedBackup } from './backup.types';
import { entityOf, jsonOf, photoHashOf } from './frame-contents';
import { readFrames } from './frames';
import { mergeRecords, type Merged } from './merge-records';
import { refusal, report } from './refusals';
import { writeWithPhotos } from './unfinished-restore';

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
  let index = 0;

  for await (const frame of readFrames(backup.file)) {
    // The same checksum means the same records, so they need not be validated again.
    if (frame.checksum !== backup.checksums[index++]) throw refusal('changed');
    const entity = entityOf(frame);
    const hash = photoHashOf(frame);
    if (entity) {
      const records = (jsonOf(frame) as unknown[]).map((payload) => ({ entity, payload }) as TypedRecord);
      const { restored, known, disputed } = await mergeRecords(tx, options.photos, entity, records);
      result.restored += restored;
      result.known += known;
      result.disputed += disputed;
    } else if (hash && !(await options.photos.has(hash))) {
      if (sha256Hex(frame.body) === hash) await options.photos.write(hash, frame.body);
      else result.missingPhotos += 1;
    }
    report(options, 'restoring', frame.fraction);
  }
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
    if (await isOccupied(tx.db, register)) throw refusal('occupied');
    return withLargeCache(tx.db, () => restoreFrames(tx, backup, options));
  });
}
