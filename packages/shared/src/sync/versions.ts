import type { ChangeEntry, WrittenRecord } from '../types/change.types';
import { MAX_LINEAGE } from '../types/fields';
import { ENVELOPE_FIELDS } from '../types/inputs.types';
import type { Entity, Envelope, RecordRef, TypedRecord } from '../records';
import { changedFields } from '../utils/changed-fields';

/** Names a record among those of every entity. */
export function recordKey(entity: Entity, id: string): string {
  return `${entity}/${id}`;
}

export function refOfKey(key: string): RecordRef {
  const [entity, id] = key.split('/') as [Entity, string];
  return { entity, id };
}

export function keyOf({ entity, payload }: TypedRecord): string {
  return recordKey(entity, payload.id);
}

export function recordsOf(entry: ChangeEntry): WrittenRecord[] {
  return [entry, ...entry.carried];
}

/** The lineage of the version that follows this one. */
export function lineageAfter({ lineage = [], version }: Envelope): string[] {
  return [...lineage, version].slice(-MAX_LINEAGE);
}

/** What a person would see as different in `to`: not who wrote it, or when. A cleared field is `undefined`. */
export function differences(from: object, to: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(changedFields(from, to)).filter(
      ([field]) => field === 'deleted' || !ENVELOPE_FIELDS.includes(field),
    ),
  );
}
