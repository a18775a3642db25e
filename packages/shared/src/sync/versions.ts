import type { ChangeEntry, WrittenRecord } from '../types/change.types';
import { ID_PATTERN, MAX_LINEAGE } from '../types/fields';
import { ENVELOPE_FIELDS } from '../types/inputs.types';
import type { Entity, Envelope, RecordRef, TypedRecord } from '../records';
import { changedFields } from '../utils/changed-fields';
import { sha256Hex } from '../utils/hash';

const MERGED = 'merged:';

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

export function digest(text: string): string {
  return sha256Hex(new TextEncoder().encode(text)).slice(0, 32);
}

/**
 * The id of the revision that a version wrote. A backend can then find it from a record's lineage, and a device can
 * find all of one action's revisions, with no index for either to keep.
 */
export function revisionId(version: string, entity: Entity, id: string): string {
  const readable = `${version}:${entity}:${id}`;
  return ID_PATTERN.test(readable) ? readable : `${version}:${digest(recordKey(entity, id))}`;
}

/** The version that the backend gives to its merge of two. Nobody wrote it, so it has no revision. */
export function mergedVersion(stored: Envelope, incoming: Envelope): string {
  return MERGED + digest([stored.version, stored.updatedAt, incoming.version, incoming.updatedAt].join('/'));
}

export function isMergedVersion(version: string): boolean {
  return version.startsWith(MERGED);
}

/** The record's versions, oldest first, as far back as its lineage reaches. */
export function versionsOf({ lineage = [], version }: Envelope): string[] {
  return [...lineage, version];
}

/** The lineage of the version that follows this one, and that also takes in the others given. */
export function lineageAfter({ lineage = [], version }: Envelope, others: readonly string[] = []): string[] {
  return [...lineage, version, ...others].slice(-MAX_LINEAGE);
}

/** The record's versions that the other has not seen. Empty too if they share none, since nobody can then tell. */
export function unseenVersions(record: Envelope, other: Envelope): string[] {
  const seen = new Set(versionsOf(other));
  const versions = versionsOf(record);
  const firstShared = versions.findIndex((version) => seen.has(version));
  return firstShared < 0 ? [] : versions.slice(firstShared).filter((version) => !seen.has(version));
}

/** What a person would see as different in `to`: not who wrote it, or when. A cleared field is `undefined`. */
export function differences(from: object, to: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(changedFields(from, to)).filter(
      ([field]) => field === 'deleted' || !ENVELOPE_FIELDS.includes(field),
    ),
  );
}
