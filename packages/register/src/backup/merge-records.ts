import {
  byId,
  chunks,
  differences,
  groupBy,
  photosOf,
  unseenVersions,
  type Entity,
  type Envelope,
  type TypedRecord,
} from '@hei/shared';
import type { PhotoStore } from '../photos/photo-store.types';
import type { Transaction } from '../register';
import { findRecords } from '../store/read-records';
import { storeRecords } from '../store/store-records';
import { queuePhotos } from '../sync/photo-queue';
import { queueStoredRecords } from '../sync/resend';

const RECORDS_AT_ONCE = 2000;

export interface Merged {
  /** New to the register, or a later version of its own. */
  restored: number;
  /** The register has the same, or a later version of it. */
  known: number;
  /** Edited in both since they parted. The backend merges the two, as it does for a sync. */
  disputed: number;
}

function outcomeOf(saved: Envelope, held: Envelope | undefined): keyof Merged {
  if (!held || saved.lineage?.includes(held.version)) return 'restored';
  if (held.version === saved.version || held.lineage?.includes(saved.version)) return 'known';
  return Object.keys(differences(held, saved)).length === 0 ? 'known' : 'disputed';
}

/** A lost device may have sent a record but not its photos, which only the backup then has. */
async function queuePhotosNewHere(tx: Transaction, photos: PhotoStore, known: TypedRecord[]): Promise<void> {
  const lacking = new Set<TypedRecord>();
  for (const record of known) {
    for (const hash of photosOf(record)) if (!(await photos.has(hash))) lacking.add(record);
  }
  await queuePhotos(tx.db, [...lacking]);
}

/** Records that the backup has edited further than the register, each with the versions that the register lacks. */
export type EditedRecords = Map<TypedRecord, string[]>;

/** Call once the whole file is stored, since a record's revisions can come after it. */
export async function queueEditedRecords(tx: Transaction, edited: EditedRecords): Promise<void> {
  for (const records of chunks([...edited.keys()], RECORDS_AT_ONCE)) {
    const ids = records.map(({ payload }) => payload.id);
    const revisions = groupBy(await findRecords(tx.db, 'revision', 'entityId', ids), ({ entityId }) => entityId);
    await queueStoredRecords(tx, records, (record) =>
      (revisions.get(record.payload.id) ?? []).filter(({ version }) => edited.get(record)?.includes(version)),
    );
  }
}

/** Adds to `edited` the records that are left for `queueEditedRecords`. The caller also clears the backlog. */
export async function mergeRecords(
  tx: Transaction,
  photos: PhotoStore,
  entity: Entity,
  records: TypedRecord[],
  edited: EditedRecords,
): Promise<Merged> {
  // Outside Synchronised mode only an empty register takes a backup, so there is nothing to look up.
  const ids = tx.keepsChangeLog ? records.map(({ payload }) => payload.id) : [];
  const held = byId(await findRecords(tx.db, entity, 'id', ids));
  const groups = groupBy(records, ({ payload }) => outcomeOf(payload, held.get(payload.id)));
  const { restored = [], known = [], disputed = [] }: Record<string, TypedRecord[]> = Object.fromEntries(groups);

  await storeRecords(tx, restored, 'history-and-new-items');
  await queueStoredRecords(
    tx,
    restored.filter(({ payload }) => !held.has(payload.id)),
  );
  for (const record of [...restored, ...disputed]) {
    const before = held.get(record.payload.id);
    if (before) edited.set(record, unseenVersions(record.payload, before));
  }
  if (tx.keepsChangeLog) await queuePhotosNewHere(tx, photos, known);
  return { restored: restored.length, known: known.length, disputed: disputed.length };
}
