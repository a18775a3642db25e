import { createHash } from 'node:crypto';
import { t, type Checkpoint, type Person, type Receipt } from '@hei/shared';
import type { Database } from '../db/database';
import { advanceHead, lockHead } from '../db/head';
import { findPhoto, insertPhoto } from '../db/photos';
import { ServiceError } from './errors';
import { receiptOf, requireKnownCheckpoint } from './receipts';
import { requireAction } from './roles';

export async function storePhoto(
  database: Database,
  person: Person,
  checkpoint: Checkpoint,
  { hash, bytes }: { hash: string; bytes: Uint8Array },
): Promise<Receipt> {
  if (createHash('sha256').update(bytes).digest('hex') !== hash) {
    throw new ServiceError(400, 'photo-damaged', t('changes.photoDamaged'));
  }
  database.requireRoom(bytes.length);
  return (await database.connect()).transaction().execute(async (tx) => {
    const isNew = await insertPhoto(tx, { hash, person_id: person.id, bytes });
    // Sending one that the backend has changes nothing, so any role may.
    if (isNew) requireAction(person, 'attach-file');
    const head = await lockHead(tx, checkpoint.token);
    requireKnownCheckpoint(checkpoint, head);
    // It gets a token like any commit, or a restore that lost only photos would go unnoticed.
    return receiptOf(isNew ? await advanceHead(tx, head, head.changedAt) : head);
  });
}

export async function readPhoto(database: Database, hash: string): Promise<Uint8Array> {
  const bytes = await findPhoto(await database.connect(), hash);
  if (!bytes) throw new ServiceError(404, 'photo-not-sent', t('changes.photoNotSent'));
  return bytes;
}
