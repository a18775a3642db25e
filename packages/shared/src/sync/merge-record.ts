import { compareText } from '../rules/inspection-order';
import type { WrittenRecord } from '../types/change.types';
import { recordType, type Conflict, type Envelope, type TypedRecord } from '../records';
import type { Instant } from '../types/vocabulary.types';
import { sha256Hex } from '../utils/hash';
import { differences, keyOf, lineageAfter } from './versions';

/**
 * How a version that arrives stands to the stored one.
 * - `same`: the backend has it already.
 * - `follows`: it is new, or was edited from the stored one, so it wins whatever its stamp.
 * - `precedes`: the stored one was edited from it.
 * - `wins`, `loses`: the two were written unaware of each other, and the later stamp decides.
 */
export type VersionOrder = 'same' | 'follows' | 'precedes' | 'wins' | 'loses';

function isFinal({ entity, payload }: TypedRecord): boolean {
  const { merge } = recordType(entity);
  return merge.kind === 'editable' && merge.isFinal?.(payload) === true;
}

const areAlike = (a: Envelope, b: Envelope): boolean => Object.keys(differences(a, b)).length === 0;

export function versionOrderOf(incoming: WrittenRecord, stored: TypedRecord | undefined): VersionOrder {
  if (!stored) return 'follows';
  const [ours, theirs] = [incoming.payload, stored.payload];
  if (recordType(incoming.entity).merge.kind === 'written-once') return 'same';
  if (ours.version === theirs.version && areAlike(ours, theirs)) return 'same';
  if (isFinal(incoming) !== isFinal(stored)) return isFinal(incoming) ? 'follows' : 'precedes';
  if (incoming.baseVersion === theirs.version || ours.lineage?.includes(theirs.version)) return 'follows';
  if (theirs.lineage?.includes(ours.version)) return 'precedes';
  const order = compareText(ours.updatedAt, theirs.updatedAt) || compareText(ours.version, theirs.version);
  return order > 0 ? 'wins' : 'loses';
}

/** The refusal, if the version changes a field that its type keeps fixed. */
export function fixedFieldProblem(incoming: TypedRecord, stored: TypedRecord | undefined): string | undefined {
  const { merge } = recordType(incoming.entity);
  if (!stored || merge.kind !== 'editable' || !merge.only) return undefined;
  const { fields, refusal } = merge.only;
  const changed = Object.keys(differences(stored.payload, incoming.payload));
  return changed.every((field) => fields.includes(field)) ? undefined : refusal;
}

export function clamped<Written extends TypedRecord>(record: Written, now: Instant): Written {
  return record.payload.updatedAt > now ? { ...record, payload: { ...record.payload, updatedAt: now } } : record;
}

/** One id for each version that can lose, so a restored backend makes the same conflict again and not a second. */
export function conflictId(record: TypedRecord, version: string): string {
  return `conflict-${sha256Hex(new TextEncoder().encode(`${keyOf(record)}/${version}`)).slice(0, 32)}`;
}

/** None is needed between versions that are alike, or over how a conflict was settled. */
export function conflictOver(loser: TypedRecord, winner: TypedRecord, now: Instant): Conflict | undefined {
  const { entity, payload } = loser;
  if (entity === 'conflict' || areAlike(payload, winner.payload)) return undefined;
  const id = conflictId(loser, payload.version);
  const stamps = { createdAt: now, createdBy: payload.updatedBy, updatedAt: now, updatedBy: payload.updatedBy };
  return { id, version: id, ...stamps, deleted: false, entity, entityId: payload.id, loser: payload, status: 'open' };
}

/** The version that lost has been edited further, and it is the later edit that now wins or loses. */
export function withdrawn(conflict: Conflict, now: Instant): Conflict {
  const next = { version: `${conflict.id}-withdrawn`, lineage: lineageAfter(conflict), updatedAt: now };
  return { ...conflict, ...next, status: 'kept', deleted: true };
}
