import {
  changedFields,
  instantAfter,
  lineageAfter,
  photosOf,
  recordsOf,
  Refusal,
  revisionId,
  t,
  type ChangeEntry,
  type Envelope,
  type Instant,
  type Revision,
  type WrittenRecord,
} from '@hei/shared';
import { requireRoleFor } from '../commands/person';
import { keepPhotos } from '../photos/loose-photos';
import type { Transaction } from '../register';
import { appendToChangeLog } from '../sync/change-log';
import type { Edit } from './edits';
import { storeRecords } from './store-records';

export interface CommitOptions {
  /** The person has been told how many items lose their sample cover, and agreed. */
  endCover?: boolean;
}

function newEnvelope(id: string, version: string, at: Instant, by: string): Envelope {
  return { id, version, createdAt: at, createdBy: by, updatedAt: at, updatedBy: by, deleted: false };
}

/** The record's next version and, for an edit, the revision that keeps its old and new values. */
function stamp(
  tx: Transaction,
  { entity, id, previous, fields }: Edit,
  version: string,
  now: Instant,
): WrittenRecord[] {
  if (!previous) {
    const payload = Object.assign(newEnvelope(id, version, now, tx.author), fields);
    return [{ entity, payload, baseVersion: null } as WrittenRecord];
  }
  const changes = Object.entries(changedFields(previous, { ...previous, ...fields })).map(([field, to]) => ({
    field,
    from: previous[field as keyof Envelope],
    to,
  }));
  if (changes.length === 0) return [];

  const updatedAt = instantAfter(tx.now, [previous.updatedAt]);
  const payload = { ...previous, ...fields, version, lineage: lineageAfter(previous), updatedAt, updatedBy: tx.author };
  const revision: Revision = {
    ...newEnvelope(revisionId(version, entity, id), version, updatedAt, tx.author),
    entity,
    entityId: id,
    changes,
  };
  return [
    { entity, payload, baseVersion: previous.version } as WrittenRecord,
    { entity: 'revision', payload: revision, baseVersion: null },
  ];
}

/**
 * Saves what a person did. Each action is a list of edits, its main record first, and becomes one ChangeLog entry.
 * An edit that changes nothing is dropped. No two edits in one call may be of the same record.
 */
export async function commit(tx: Transaction, actions: readonly Edit[][], options: CommitOptions = {}): Promise<void> {
  await requireRoleFor(tx.db, actions);
  const now = new Date(tx.now).toISOString();
  const entries: ChangeEntry[] = [];
  for (const edits of actions) {
    const id = tx.newId();
    const [main, ...carried] = edits.flatMap((edit) => stamp(tx, edit, id, now));
    if (!main) continue;
    const op = main.payload.deleted ? 'delete' : 'upsert';
    entries.push({ id, entityId: main.payload.id, op, createdAt: now, carried, ...main });
  }

  const written = entries.flatMap(recordsOf);
  await keepPhotos(tx.db, written.flatMap(photosOf));
  const lost = await storeRecords(tx, written);
  if (lost.items > 0 && !options.endCover) {
    const message = `${t('refusals.endsCover', { count: lost.items })} ${t('refusals.becomeOverdue', { count: lost.nowOverdue })}`;
    throw new Refusal([{ code: 'ends-cover', message }]);
  }
  if (tx.keepsChangeLog) await appendToChangeLog(tx.db, entries);
}
