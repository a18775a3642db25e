import type { WrittenRecord } from '../types/change.types';
import { recordType, type Conflict, type Envelope, type Revision, type TypedRecord } from '../records';
import type { Instant } from '../types/vocabulary.types';
import { conflictId, openConflict, withdrawn } from './conflict-records';
import type { GuardedField } from './due-date-guards';
import { agreeOn, groupsOf, valuesIn } from './field-groups';
import { isLater, mergeFields, type Side } from './merge-fields';
import { differences, isMergedVersion, revisionId, unseenVersions } from './versions';

/** What the backend holds. It is asked only when two versions were written unaware of each other. */
export interface MergeContext {
  now: Instant;
  /** By `revisionId`. */
  findRevision(id: string): Revision | undefined;
  findConflict(id: string): Conflict | undefined;
}

/** What one arriving version does to the backend. */
export interface RecordMerge {
  /** `same`: the backend has it already. `superseded`: all or part of it lost to a later version. */
  outcome: 'same' | 'applied' | 'superseded';
  /** The record to store, if it changes. */
  next?: Envelope;
  /** Those that it opens or withdraws. */
  conflicts?: Conflict[];
}

/** What one record of an entry would do. Nothing is stored until the whole entry is accepted. */
export interface RecordPlan {
  key: string;
  sent: WrittenRecord;
  stored: TypedRecord | undefined;
  merge: RecordMerge;
  relaxed: GuardedField[];
}

function isFinal({ entity }: TypedRecord, payload: Envelope): boolean {
  const { merge } = recordType(entity);
  return merge.kind === 'editable' && merge.isFinal?.(payload) === true;
}

const areAlike = (a: Envelope, b: Envelope): boolean => Object.keys(differences(a, b)).length === 0;

/** Merging duplicates moves an item's history to another item, however fixed it is otherwise. */
const MOVABLE_FIELD = 'equipmentId';

/** The refusal, if the version changes a field that its type keeps fixed. */
export function fixedFieldProblem(incoming: TypedRecord, stored: TypedRecord | undefined): string | undefined {
  const { merge } = recordType(incoming.entity);
  if (!stored || merge.kind !== 'editable' || !merge.only) return undefined;
  const { fields, refusal } = merge.only;
  const changed = Object.keys(differences(stored.payload, incoming.payload));
  return changed.every((field) => field === MOVABLE_FIELD || fields.includes(field)) ? undefined : refusal;
}

function staysAsFirstWritten({ entity, payload }: TypedRecord, stored: Envelope): boolean {
  if (recordType(entity).merge.kind !== 'written-once') return false;
  const mayBeMoved = MOVABLE_FIELD in stored && payload.lineage !== undefined;
  return !mayBeMoved || Object.keys(differences(stored, payload)).some((field) => field !== MOVABLE_FIELD);
}

export function clamped<Written extends TypedRecord>(record: Written, now: Instant): Written {
  return record.payload.updatedAt > now ? { ...record, payload: { ...record.payload, updatedAt: now } } : record;
}

function sideOf({ entity }: TypedRecord, record: Envelope, unseen: string[], context: MergeContext): Side {
  const edits = unseen.flatMap((version) =>
    isMergedVersion(version) ? [] : (context.findRevision(revisionId(version, entity, record.id)) ?? []),
  );
  return { record, unseen, edits };
}

/** Gives nothing unless revisions tell of every change that the incoming version has made since the two parted. */
function mergeByField(incoming: WrittenRecord, stored: Envelope, context: MergeContext): RecordMerge | undefined {
  const { entity, payload } = incoming;
  const { now, findConflict } = context;
  const unseen = unseenVersions(payload, stored);
  if (entity === 'conflict' || unseen.length === 0) return undefined;
  if (unseen.every(isMergedVersion)) return { outcome: 'superseded' };
  const ours = sideOf(incoming, payload, unseen, context);
  const theirs = sideOf(incoming, stored, unseenVersions(stored, payload), context);
  if (ours.edits.length < unseen.filter((version) => !isMergedVersion(version)).length) return undefined;

  const { merged, base, crossed, losses } = mergeFields(entity, ours, theirs);
  if (isFinal(incoming, stored) && !isFinal(incoming, merged)) return undefined;
  const opened = losses.map(({ group, side: { record }, edit }) => {
    const { version, lineage } = record;
    const stamps = { version, lineage, updatedAt: edit.updatedAt, updatedBy: edit.updatedBy };
    const loser = { ...merged, ...valuesIn(record, group), ...stamps };
    return openConflict(conflictId(incoming, edit.version, group), entity, loser, group, now);
  });
  const editedFurther = crossed.flatMap((group) =>
    (payload.lineage ?? [])
      .flatMap((version) => findConflict(conflictId(incoming, version, group)) ?? [])
      .filter(({ status, loser }) => status === 'open' && agreeOn(group, loser, base)),
  );
  return {
    outcome: losses.some(({ side }) => side === ours) ? 'superseded' : 'applied',
    next: merged,
    conflicts: [...opened.filter(({ id }) => !findConflict(id)), ...editedFurther.map((one) => withdrawn(one, now))],
  };
}

function mergeWhole(incoming: WrittenRecord, stored: Envelope, { now, findConflict }: MergeContext): RecordMerge {
  const { entity, payload, baseVersion } = incoming;
  const wins = isLater(payload, stored);
  const loser = wins ? stored : payload;
  const id = conflictId(incoming, loser.version);
  const fields = groupsOf(entity, Object.keys(differences(stored, payload))).flat();

  const conflicts: Conflict[] = [];
  // None is needed over how a conflict was settled.
  if (entity !== 'conflict' && fields.length > 0 && !findConflict(id)) {
    conflicts.push(openConflict(id, entity, loser, fields, now));
  }
  const overBase = baseVersion ? findConflict(conflictId(incoming, baseVersion)) : undefined;
  if (overBase?.status === 'open') conflicts.push(withdrawn(overBase, now));
  return wins ? { outcome: 'applied', next: payload, conflicts } : { outcome: 'superseded', conflicts };
}

export function mergeRecord(incoming: WrittenRecord, stored: Envelope | undefined, context: MergeContext): RecordMerge {
  const { payload, baseVersion } = incoming;
  const asSent: RecordMerge = { outcome: 'applied', next: payload };
  if (!stored) return asSent;
  if (staysAsFirstWritten(incoming, stored)) return { outcome: 'same' };
  if (payload.version === stored.version && areAlike(payload, stored)) return { outcome: 'same' };

  const follows = baseVersion === stored.version || payload.lineage?.includes(stored.version);
  const precedes = !follows && stored.lineage?.includes(payload.version);
  const byField = follows || precedes ? undefined : mergeByField(incoming, stored, context);
  if (byField) return byField;

  const final = isFinal(incoming, payload);
  if (final !== isFinal(incoming, stored)) return final ? asSent : { outcome: 'superseded' };
  if (follows) return asSent;
  return precedes ? { outcome: 'superseded' } : mergeWhole(incoming, stored, context);
}
