import { dequal } from 'dequal';
import { recordType, type Conflict, type Entity, type Revision } from '../records';
import { differences } from './versions';

/** Edits merge, and collide, group by group. Most groups are one field. The first field is the group's name. */
export type FieldGroup = readonly string[];

type Values = Record<string, unknown>;

export function agreeOn(fields: readonly string[], a: Values, b: Values): boolean {
  return fields.every((field) => dequal(a[field], b[field]));
}

/** A blank field is there as `undefined`, so that laying these over a record clears it. */
export function valuesIn(record: Values, fields: readonly string[]): Values {
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}

/** The groups that hold these fields, each once. */
export function groupsOf(entity: Entity, fields: readonly string[]): FieldGroup[] {
  const { merge } = recordType(entity);
  const declared = (merge.kind === 'editable' && merge.groups) || [];
  return [...new Set([...new Set(fields)].map((field) => declared.find((group) => group.includes(field)) ?? [field]))];
}

/** The fields that an edit changed, as they were before or after it. */
export function valuesOfEdit({ changes }: Revision, side: 'from' | 'to'): Values {
  return Object.fromEntries(changes.map((change) => [change.field, change[side]]));
}

export function isDeletion({ changes }: Revision): boolean {
  return changes.some(({ field, to }) => field === 'deleted' && to === true);
}

/** The last of the edits that gave the record its values in this group. Any edit speaks for keeping its record. */
export function editBehind(group: FieldGroup, record: Values, edits: readonly Revision[]): Revision | undefined {
  if (group.includes('deleted') && !record.deleted) return edits.findLast((edit) => !isDeletion(edit));
  return edits.findLast(({ changes }) => {
    const inGroup = changes.filter(({ field }) => group.includes(field));
    return inGroup.length > 0 && inGroup.every(({ field, to }) => dequal(to, record[field]));
  });
}

/** A conflict from the first release names no fields, so all that differ are in dispute. */
export function disputedFields({ fields, loser }: Conflict, current: object): string[] {
  return fields ?? Object.keys(differences(current, loser));
}

/** The record as the edit that lost would have it. */
export function withLosingValues<Stored extends object>(record: Stored, conflict: Conflict): Stored {
  return { ...record, ...valuesIn(conflict.loser, disputedFields(conflict, record)) };
}
