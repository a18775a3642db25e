import { byId, differences, groupBy, photosOf, type Entity, type Envelope, type TypedRecord } from '@hei/shared';
import type { PhotoStore } from '../photos/photo-store.types';
import type { Transaction } from '../register';
import { findRecords } from '../store/read-records';
import { storeRecords } from '../store/store-records';
import { queuePhotos } from '../sync/photo-queue';
import { queueStoredRecords } from '../sync/resend';

export interface Merged {
  /** New to the register, or a later version of its own. */
  restored: number;
  /** The register has the same, or a later version of it. */
  known: number;
  /** Edited in both since they parted. The backend picks the later, and keeps the other as a conflict. */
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

export async function mergeRecords(
  tx: Transaction,
  photos: PhotoStore,
  entity: Entity,
  records: TypedRecord[],
): Promise<Merged> {
  const ids = records.map(({ payload }) => payload.id);
  const held = byId(await findRecords(tx.db, entity, 'id', ids));
  const groups = groupBy(records, ({ payload }) => outcomeOf(payload, held.get(payload.id)));
  const { restored = [], known = [], disputed = [] }: Record<string, TypedRecord[]> = Object.fromEntries(groups);

  await storeRecords(tx, restored);
  await queueStoredRecords(tx, [...restored, ...disputed]);
  if (tx.keepsChangeLog) await queuePhotosNewHere(tx, photos, known);
  return { restored: restored.length, known: known.length, disputed: disputed.length };
}
