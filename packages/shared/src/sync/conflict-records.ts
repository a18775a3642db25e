import type { Conflict, Entity, Envelope, TypedRecord } from '../records';
import type { Instant } from '../types/vocabulary.types';
import type { FieldGroup } from './field-groups';
import { digest, keyOf, lineageAfter } from './versions';

/**
 * One id for each version that can lose, whole or in one group, so that a restored backend makes the same conflict
 * again and not a second.
 */
export function conflictId(record: TypedRecord, version: string, group: FieldGroup = []): string {
  return `conflict-${digest([keyOf(record), version, ...group.slice(0, 1)].join('/'))}`;
}

export function openConflict(id: string, entity: Entity, loser: Envelope, fields: FieldGroup, now: Instant): Conflict {
  const stamps = { createdAt: now, createdBy: loser.updatedBy, updatedAt: now, updatedBy: loser.updatedBy };
  const about = { entity, entityId: loser.id, loser, fields: [...fields] };
  return { id, version: id, ...stamps, deleted: false, ...about, status: 'open' };
}

/** The value that lost has been edited further, and it is the later edit that now wins or loses. */
export function withdrawn(conflict: Conflict, now: Instant): Conflict {
  const next = { version: `${conflict.id}-withdrawn`, lineage: lineageAfter(conflict), updatedAt: now };
  return { ...conflict, ...next, status: 'kept', deleted: true };
}
