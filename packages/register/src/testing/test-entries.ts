import { randomUUID } from 'node:crypto';
import { lineageAfter, type ChangeEntry, type Entity } from '@hei/shared';

const MADE_AT = '2020-01-01T00:00:00.000Z';
/** The name of the stand-in provider's `member`, who sends these in the server's tests. */
const AUTHOR = 'Day shift inspector';

/** An entry that adds a record, as a device would send it. The fields are not checked. */
export function addingEntry(entity: Entity, fields: object, carried: ChangeEntry[] = []): ChangeEntry {
  const [id, entityId] = [randomUUID(), randomUUID()];
  const stamps = { createdAt: MADE_AT, createdBy: AUTHOR, updatedAt: MADE_AT, updatedBy: AUTHOR };
  const payload: object = { id: entityId, version: id, ...stamps, deleted: false, ...fields };
  return { id, entity, entityId, op: 'upsert', createdAt: MADE_AT, baseVersion: null, payload, carried } as ChangeEntry;
}

/** An entry that edits the version which `base` wrote. */
export function editingEntry(base: ChangeEntry, fields: object): ChangeEntry {
  const id = randomUUID();
  const payload = { ...base.payload, version: id, lineage: lineageAfter(base.payload), ...fields };
  const op = payload.deleted ? 'delete' : 'upsert';
  return { ...base, id, op, baseVersion: base.payload.version, payload, carried: [] } as ChangeEntry;
}
