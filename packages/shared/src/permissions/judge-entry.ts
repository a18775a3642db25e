// The backend's check of an entry against roles. It goes by what merging the entry would change in the stored records,
// never by what the entry says that it is.

import type { Person } from '../api/auth.types';
import { t } from '../i18n';
import type { Conflict, Entity, Envelope } from '../records';
import { closesWithoutRecheck } from '../sync/due-date-guards';
import { disputedFields, valuesIn, valuesOfEdit } from '../sync/field-groups';
import type { RecordPlan } from '../sync/merge-record';
import { differences, recordKey, versionsOf } from '../sync/versions';
import type { ChangeEntry } from '../types/change.types';
import { hasRole, whoCan, whyNot, type RecordAction, type Role } from './actions';
import { refusedAction } from './record-actions';
import type { RecordChange } from './record-change.types';

export interface Sender extends Person {
  /** By id, the other people whose work the push carries. One who has lost their access has no role. */
  others: ReadonlyMap<string, { name: string; role: Role | undefined }>;
}

type FindRecord = (entity: Entity, id: string) => Envelope | undefined;

/** Everyone who was signed in while the entry, or unsent work that it includes, was made. */
export function makersOf({ madeBy, includes }: ChangeEntry): string[] {
  return [...(madeBy ? [madeBy] : []), ...Object.values(includes ?? {})];
}

function changesOf({ sent, stored, merge: { next, conflicts = [] } }: RecordPlan): RecordChange[] {
  const { entity, payload } = sent;
  if (!next && conflicts.length === 0) return [];
  if (!stored) return [{ entity, before: undefined, after: payload }];

  const before = stored.payload;
  const lostIn = (conflict: Conflict): object => valuesIn(conflict.loser, disputedFields(conflict, before));
  const after = { ...(next ?? before) };
  const changes: RecordChange[] = [{ entity, before, after }];
  for (const conflict of conflicts) {
    // A conflict is withdrawn when its losing value is edited further, which is a change from that value.
    if (conflict.status !== 'open')
      changes.push({ entity, before: { ...payload, ...lostIn(conflict) }, after: payload });
    // A value that loses still opens a conflict, so it needs the same role as one that wins.
    else if (conflict.loser.version === payload.version) Object.assign(after, lostIn(conflict));
  }
  // An edit that crossed a deletion keeps the record only until an engineer settles the conflict, so it undoes nothing.
  const crossedDeletion = conflicts.some(({ status, fields }) => status === 'open' && fields?.includes('deleted'));
  const isEdit = payload.lineage !== undefined && Object.keys(differences(before, after)).length > 1;
  if (before.deleted && isEdit && crossedDeletion) after.deleted = true;
  return changes;
}

/** A revision writes history, so it needs whatever the edit that it tells of needs. */
function changesToldOf(plans: readonly RecordPlan[], find: FindRecord): RecordChange[] {
  const sentRecords = new Map(plans.map(({ key, sent }) => [key, sent.payload]));
  return plans.flatMap(({ sent, merge }) => {
    if (sent.entity !== 'revision' || !merge.next) return [];
    const { entity, entityId } = sent.payload;
    const record = sentRecords.get(recordKey(entity, entityId)) ?? find(entity, entityId);
    const as = (side: 'from' | 'to'): Envelope =>
      ({ id: entityId, deleted: false, ...record, ...valuesOfEdit(sent.payload, side) }) as Envelope;
    return { entity, before: as('from'), after: as('to') };
  });
}

/** Work that the backend already has is no longer part of what the entry changes. */
function withoutArrivedWork(entry: ChangeEntry, plans: readonly RecordPlan[]): ChangeEntry {
  if (!entry.includes) return entry;
  const arrived = new Set(plans.flatMap(({ stored }) => (stored ? versionsOf(stored.payload) : [])));
  return { ...entry, includes: Object.fromEntries(Object.entries(entry.includes).filter(([id]) => !arrived.has(id))) };
}

function refusedFor(role: Role, plans: readonly RecordPlan[], find: FindRecord): RecordAction | undefined {
  if (hasRole(role, 'Engineer')) return undefined;
  const changes = plans.flatMap(changesOf);
  if (changes.length === 0) return undefined;
  const action = refusedAction(role, changes) ?? refusedAction(role, [...changes, ...changesToldOf(plans, find)]);
  // A Viewer may not even store a new version that changes no field.
  return action ?? (role === 'Viewer' ? 'inspect' : undefined);
}

/**
 * Why the entry is rejected, if it is. The sender's role must allow it, since a device can claim any author. So must
 * its makers' roles, or handing a phone to an engineer would send whatever was refused before.
 */
export function roleProblem(
  sender: Sender,
  entry: ChangeEntry,
  plans: readonly RecordPlan[],
  find: FindRecord,
): string | undefined {
  const refused = refusedFor(sender.role, plans, find);
  if (refused) return whyNot(sender.role, refused);
  if (sender.others.size === 0) return undefined;
  for (const id of new Set(makersOf(withoutArrivedWork(entry, plans)))) {
    const maker = sender.others.get(id);
    const action = maker && refusedFor(maker.role ?? 'Viewer', plans, find);
    if (!action) continue;
    const { name, role } = maker;
    if (!role) return t('roles.madeWithoutAccess', { name });
    return `${whoCan(action)} ${t('roles.madeBy', { name, role: t(`roles.name.${role}`) })}`;
  }
  return undefined;
}

/**
 * Anyone can write an entry as format 1 did, which closed a high fault with no re-check. So such a closure counts only
 * as the repair, unless Engineers made and sent it. No later version can change that.
 */
export function withRecheckNote(next: Envelope, { stored }: RecordPlan, entry: ChangeEntry, sender: Sender): Envelope {
  if (stored?.entity !== 'fault') return next;
  const people = [sender, ...makersOf(entry).flatMap((id) => sender.others.get(id) ?? [])];
  const needsRecheck = closesWithoutRecheck(stored.payload, next)
    ? people.some(({ role = 'Viewer' }) => !hasRole(role, 'Engineer')) || next.needsRecheck
    : stored.payload.needsRecheck;
  return needsRecheck === next.needsRecheck ? next : { ...next, needsRecheck };
}

function senderUnless(author: string, entry: ChangeEntry, { id, name }: Person): string | undefined {
  const isOwn = (entry.madeBy ?? id) === id && author === name;
  return (!isOwn && name) || undefined;
}

/** The record to store, naming its sender wherever that is not its author. What a device says of this is ignored. */
export function withSender(next: Envelope, { sent, stored }: RecordPlan, entry: ChangeEntry, sender: Person): Envelope {
  const before = stored?.payload;
  const sentBy = before?.createdBy === next.createdBy ? before.sentBy : senderUnless(next.createdBy, entry, sender);
  const isEdit = before !== undefined || next.updatedBy !== next.createdBy;
  // A merge of two edits bears the name on the later one, which may be the stored one.
  const editSentBy =
    isEdit && next.updatedBy === sent.payload.updatedBy
      ? senderUnless(next.updatedBy, entry, sender)
      : before?.editSentBy;
  return sentBy === next.sentBy && editSentBy === next.editSentBy ? next : { ...next, sentBy, editSentBy };
}
