import {
  compareText,
  identifyFile,
  MAX_ATTACHMENT_MEGABYTES,
  MAX_PHOTO_BYTES,
  refuse,
  t,
  type Attachment,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { addLoosePhoto } from '../photos/loose-photos';
import type { PhotoStore } from '../photos/photo-store.types';
import type { Register } from '../register';
import { commit } from '../store/commit';
import { created, deleted } from '../store/edits';
import { findRecords, requireLive } from '../store/read-records';

export interface AttachmentOwner {
  entity: 'equipment' | 'area' | 'certificate';
  id: string;
}

async function attachedTo(db: Database, { entity, id }: AttachmentOwner): Promise<Attachment[]> {
  const all = await findRecords(db, 'attachment', `${entity}Id`, [id]);
  return all.filter((one) => !one.deleted).sort((a, b) => compareText(a.createdAt, b.createdAt));
}

export function listAttachments(register: Register, owner: AttachmentOwner): Promise<Attachment[]> {
  return register.read(({ db }) => attachedTo(db, owner));
}

/** A file that is too large is refused unread. */
export async function attachFile(
  register: Register,
  store: PhotoStore,
  owner: AttachmentOwner,
  file: { name: string; size: number; bytes(): Promise<Uint8Array> },
): Promise<string> {
  const bytes = file.size > MAX_PHOTO_BYTES ? undefined : await file.bytes();
  if (!bytes || bytes.length > MAX_PHOTO_BYTES)
    refuse('too-large', t('attachments.tooLarge', { name: file.name, max: MAX_ATTACHMENT_MEGABYTES }));
  const { name, format } = identifyFile(file.name, bytes);
  const hash = await addLoosePhoto(register, store, bytes);

  return register.write(async (tx) => {
    await requireLive(tx.db, owner.entity, owner.id);
    const same = (await attachedTo(tx.db, owner)).find((one) => one.hash === hash);
    if (same) refuse('already-attached', t('attachments.already', { name: same.name }));
    const id = tx.newId();
    const fields = { [`${owner.entity}Id`]: owner.id, name, format, hash, size: bytes.length };
    await commit(tx, [[created('attachment', id, fields)]]);
    return id;
  });
}

export function removeAttachment(register: Register, id: string): Promise<void> {
  return register.write(async (tx) =>
    commit(tx, [[deleted('attachment', await requireLive(tx.db, 'attachment', id))]]),
  );
}
