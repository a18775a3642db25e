import type { EntryResult } from '../api/sync.types';
import { roleProblem, withRecheckNote, withSender, type Sender } from '../permissions/judge-entry';
import type { ChangeEntry, WrittenRecord } from '../types/change.types';
import type { Entity, RecordOf, Revision, TypedRecord } from '../records';
import type { Instant } from '../types/vocabulary.types';
import { withArrival } from './arrival';
import { entryProblem } from './check-entry';
import { entryDueDateProblem, relaxedFields } from './due-date-guards';
import { clamped, fixedFieldProblem, mergeRecord, type MergeContext, type RecordPlan } from './merge-record';
import { missingRevision } from './missing-history';
import { keyOf, recordKey, recordsOf, revisionId } from './versions';

interface CheckedEntry {
  entry: ChangeEntry;
  problem: string | undefined;
}

/** Finds what a backend holds of these. Nothing else may write to it until the merge is stored. */
export type MergeSource = (
  entryIds: string[],
  recordKeys: string[],
) => Promise<{ knownEntryIds: string[]; records: TypedRecord[] }>;

export interface Merge {
  results: EntryResult[];
  /** Each gets a change time of its own, in this order. */
  accepted: ChangeEntry[];
  /** By key. `step` is the place in `accepted` of the entry that last changed the record. */
  changed: Map<string, { record: TypedRecord; step: number }>;
  /** What the sender cannot know from what it sent. */
  replyRecords: TypedRecord[];
}

interface Working extends Pick<Merge, 'accepted' | 'changed'> {
  now: Instant;
  sender: Sender;
  known: Set<string>;
  stored: Map<string, TypedRecord>;
  replyKeys: Set<string>;
  /** The keys of the revisions and conflicts that the merge asked for and did not find. */
  missed: Set<string>;
}

/** Needs nothing from the backend, so it is done while the backend looks for the records. */
async function checkEntries(entries: readonly ChangeEntry[]): Promise<CheckedEntry[]> {
  return entries.map((entry) => ({ entry, problem: entryProblem(entry) }));
}

function find<E extends Entity>({ stored, missed }: Working, entity: E, id: string): RecordOf<E> | undefined {
  const key = recordKey(entity, id);
  if (!stored.has(key)) missed.add(key);
  return stored.get(key)?.payload as RecordOf<E> | undefined;
}

/** By `revisionId`, which is not the id that the first release gave them. */
function revisionsIn(records: readonly TypedRecord[], now: Instant): Map<string, Revision> {
  const revisions = records.flatMap((record) => (record.entity === 'revision' ? clamped(record, now).payload : []));
  return new Map(revisions.map((one) => [revisionId(one.version, one.entity, one.entityId), one]));
}

function contextOf(working: Working, records: readonly TypedRecord[]): MergeContext {
  const { now } = working;
  let carried: Map<string, Revision> | undefined;
  return {
    now,
    findRevision(id) {
      return (carried ??= revisionsIn(records, now)).get(id) ?? find(working, 'revision', id);
    },
    findConflict(id) {
      return find(working, 'conflict', id);
    },
  };
}

function planEntry(working: Working, records: readonly WrittenRecord[]): RecordPlan[] {
  const { now } = working;
  const context = contextOf(working, records);
  return records.map((sent) => {
    const key = keyOf(sent);
    const stored = working.stored.get(key);
    const merge = mergeRecord(withArrival(clamped(sent, now), stored, now), stored?.payload, context);
    return { key, sent, stored, merge, relaxed: stored && merge.next ? relaxedFields(stored.payload, merge.next) : [] };
  });
}

function store({ stored, changed, accepted }: Working, key: string, record: TypedRecord): void {
  stored.set(key, record);
  changed.set(key, { record, step: accepted.length });
}

/** What the backend may set on a record, even when it takes all of its fields. */
const STAMPS = ['version', 'updatedAt', 'receivedAt', 'sentBy', 'editSentBy', 'needsRecheck'] as const;

function noteUnlessAsSent({ stored, replyKeys }: Working, key: string, sent: TypedRecord): void {
  const held = stored.get(key)?.payload;
  if (held !== sent.payload && STAMPS.some((stamp) => held?.[stamp] !== sent.payload[stamp])) replyKeys.add(key);
}

function storePlan(working: Working, entry: ChangeEntry, plan: RecordPlan): void {
  const { key, sent, merge } = plan;
  const { sender } = working;
  const next = merge.next && withRecheckNote(withSender(merge.next, plan, entry, sender), plan, entry, sender);
  if (next) store(working, key, { entity: sent.entity, payload: next } as TypedRecord);
  for (const payload of merge.conflicts ?? []) {
    const conflictKey = recordKey('conflict', payload.id);
    store(working, conflictKey, { entity: 'conflict', payload });
    working.replyKeys.add(conflictKey).add(key);
  }
  noteUnlessAsSent(working, key, sent);
}

/** Comes after the plans are stored, so that only the revisions which the backend really keeps count. */
function completeHistory(working: Working, plans: readonly RecordPlan[]): void {
  const relaxing = plans.filter(({ relaxed }) => relaxed.length > 0);
  if (relaxing.length === 0) return;
  const kept = plans.flatMap(({ key }) => working.stored.get(key) ?? []);
  const { findRevision } = contextOf(working, kept);
  for (const plan of relaxing) {
    const payload = missingRevision(plan, working.sender.name, findRevision);
    if (!payload) continue;
    const key = recordKey('revision', payload.id);
    store(working, key, { entity: 'revision', payload });
    working.replyKeys.add(key);
  }
}

function reject(working: Working, entry: ChangeEntry, reason: string): EntryResult {
  for (const record of recordsOf(entry)) working.replyKeys.add(keyOf(record));
  return { id: entry.id, status: 'rejected', reason };
}

function mergeEntry(working: Working, { entry, problem }: CheckedEntry): EntryResult {
  const { id } = entry;
  const records = recordsOf(entry);
  if (working.known.has(id)) {
    for (const record of records) noteUnlessAsSent(working, keyOf(record), record);
    return { id, status: 'duplicate' };
  }
  if (problem) return reject(working, entry, problem);

  const plans = planEntry(working, records);
  const reason =
    plans.map(({ sent, stored }) => fixedFieldProblem(sent, stored)).find(Boolean) ??
    roleProblem(working.sender, entry, plans, (entity, recordId) => find(working, entity, recordId)) ??
    entryDueDateProblem(plans, working.now);
  if (reason) return reject(working, entry, reason);

  for (const plan of plans) storePlan(working, entry, plan);
  completeHistory(working, plans);
  if (plans.every(({ merge }) => merge.outcome === 'same')) return { id, status: 'duplicate' };
  working.known.add(id);
  working.accepted.push(entry);
  return { id, status: plans.some(({ merge }) => merge.outcome === 'superseded') ? 'superseded' : 'applied' };
}

/**
 * Works out what a push changes, entry by entry and each one whole. The backend then stores that in one commit.
 *
 * Only edits that crossed need more than their own records. The revisions and conflicts that they ask for are fetched
 * together, and if there are any, the push is worked out again with them.
 */
export async function mergePush(
  source: MergeSource,
  entries: readonly ChangeEntry[],
  now: Instant,
  sender: Sender,
): Promise<Merge> {
  const ids = entries.map(({ id }) => id);
  const [first, checked] = await Promise.all([
    source(ids, entries.flatMap(recordsOf).map(keyOf)),
    checkEntries(entries),
  ]);
  const asked = new Set<string>();
  for (let held = first.records; ;) {
    const stored = new Map(held.map((record) => [keyOf(record), record]));
    const known = new Set(first.knownEntryIds);
    const working: Working = {
      now,
      sender,
      known,
      stored,
      accepted: [],
      changed: new Map(),
      replyKeys: new Set(),
      missed: new Set(),
    };
    const results = checked.map((one) => mergeEntry(working, one));

    const { accepted, changed, replyKeys, missed } = working;
    const wanted = [...missed].filter((key) => !asked.has(key));
    for (const key of wanted) asked.add(key);
    const found = wanted.length > 0 ? (await source([], wanted)).records : [];
    if (found.length === 0) {
      return { results, accepted, changed, replyRecords: [...replyKeys].flatMap((key) => stored.get(key) ?? []) };
    }
    held = [...held, ...found];
  }
}
