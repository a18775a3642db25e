// Merges two versions of a record that were edited unaware of each other. Their revisions say who changed which field
// and when. A change that only one side made stands. Where both changed a group, the later stamp wins it.

import { compareText } from '../rules/inspection-order';
import { recordType, type Entity, type Envelope, type Revision } from '../records';
import { ENVELOPE_FIELDS } from '../types/inputs.types';
import { agreeOn, editBehind, groupsOf, valuesIn, valuesOfEdit, type FieldGroup } from './field-groups';
import { isMergedVersion, lineageAfter, mergedVersion } from './versions';

export type Stamp = Pick<Envelope, 'version' | 'updatedAt' | 'updatedBy'>;

export interface Side {
  record: Envelope;
  /** The versions that the other side has not seen, oldest first. */
  unseen: string[];
  /** The revisions of those versions, as far as they are known. */
  edits: Revision[];
}

export interface FieldMerge {
  merged: Envelope;
  /** The incoming record as it was before its edits. */
  base: Envelope;
  /** The groups that the incoming edits changed, and that the stored record no longer has as in `base`. */
  crossed: FieldGroup[];
  losses: { group: FieldGroup; side: Side; edit: Stamp }[];
}

export function isLater(a: Stamp, b: Stamp): boolean {
  return (compareText(a.updatedAt, b.updatedAt) || compareText(a.version, b.version)) > 0;
}

/** Who changed the group in the stored record, if anyone. Where a revision is missing, the values tell. */
function rivalEdit(group: FieldGroup, { record, unseen, edits }: Side, base: Envelope): Stamp | undefined {
  const wasKeptInUse = group.includes('deleted') && !record.deleted && !unseen.every(isMergedVersion);
  return editBehind(group, record, edits) ?? (wasKeptInUse || !agreeOn(group, record, base) ? record : undefined);
}

/** What deletions and merges of duplicates have noted is never in dispute, so that of both sides is kept. */
function notesOf(a: Envelope, b: Envelope): Partial<Envelope> {
  const united = (field: 'knownWork' | 'mergedFrom'): string[] | undefined =>
    (a[field] ?? b[field]) && [...new Set([...(a[field] ?? []), ...(b[field] ?? [])])];
  return { knownWork: united('knownWork'), mergedFrom: united('mergedFrom') };
}

/** The stored lists with the entries that the incoming side replaced. Nothing, if both replaced one differently. */
function mergeFixedLists(
  entity: Entity,
  group: FieldGroup,
  versions: [base: Envelope, incoming: Envelope, stored: Envelope],
): object | undefined {
  const { merge } = recordType(entity);
  if (merge.kind !== 'editable' || !group.every((field) => merge.fixedLists?.includes(field))) return undefined;
  const lists: Record<string, unknown[]> = {};
  for (const field of group) {
    const [base = [], ours = [], theirs = []] = versions.map((one) => valuesIn(one, group)[field]);
    // The base comes from a revision, whose values no schema has checked.
    if (!Array.isArray(base) || !Array.isArray(ours) || !Array.isArray(theirs)) return undefined;
    const collide = ours.some((entry, index) => new Set([base[index], entry, theirs[index]]).size > 2);
    if (collide || ours.length !== base.length || theirs.length !== base.length) return undefined;
    if (base.length > 0)
      lists[field] = ours.map((entry: unknown, index): unknown => (entry === base[index] ? theirs[index] : entry));
  }
  return lists;
}

/** All of the incoming side's revisions must be known. */
export function mergeFields(entity: Entity, incoming: Side, stored: Side): FieldMerge {
  const base = incoming.edits.reduceRight(
    (later, edit) => ({ ...later, ...valuesOfEdit(edit, 'from') }),
    incoming.record,
  );
  const changedFields = incoming.edits.flatMap(({ changes }) => changes.map(({ field }) => field));
  const changed = groupsOf(entity, [...changedFields.filter((field) => !ENVELOPE_FIELDS.includes(field)), 'deleted']);
  const won = changedFields.includes('mergedInto') ? ['mergedInto'] : [];
  const losses: FieldMerge['losses'] = [];
  const crossed: FieldGroup[] = [];
  const mergedLists = {};
  for (const group of changed) {
    const ours = editBehind(group, incoming.record, incoming.edits);
    if (!ours) continue;
    if (!agreeOn(group, stored.record, base)) crossed.push(group);
    if (agreeOn(group, incoming.record, stored.record)) continue;
    const lists = mergeFixedLists(entity, group, [base, incoming.record, stored.record]);
    if (lists) {
      Object.assign(mergedLists, lists);
      continue;
    }
    const theirs = rivalEdit(group, stored, base);
    if (theirs && isLater(theirs, ours)) {
      losses.push({ group, side: incoming, edit: ours });
    } else {
      won.push(...group);
      if (theirs) losses.push({ group, side: stored, edit: theirs });
    }
  }

  const { updatedAt, updatedBy } = (isLater(incoming.record, stored.record) ? incoming : stored).record;
  const version = mergedVersion(stored.record, incoming.record);
  const stamps = { version, lineage: lineageAfter(stored.record, incoming.unseen), updatedAt, updatedBy };
  return {
    merged: {
      ...stored.record,
      ...valuesIn(incoming.record, won),
      ...mergedLists,
      ...notesOf(stored.record, incoming.record),
      ...stamps,
    },
    base,
    crossed,
    losses,
  };
}
