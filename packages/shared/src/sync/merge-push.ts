import type { EntryResult } from '../api/sync.types';
import { t } from '../i18n';
import type { ChangeEntry, WrittenRecord } from '../types/change.types';
import type { Conflict, TypedRecord } from '../records';
import type { Instant } from '../types/vocabulary.types';
import { entryProblem } from './check-entry';
import { clamped, conflictId, conflictOver, fixedFieldProblem, versionOrderOf, withdrawn } from './merge-record';
import type { VersionOrder } from './merge-record';
import { keyOf, recordKey, recordsOf } from './versions';

export interface CheckedEntry {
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
  known: Set<string>;
  stored: Map<string, TypedRecord>;
  replyKeys: Set<string>;
}

/** Needs nothing from the backend, so it is done before taking the lock. */
export function checkEntries(entries: readonly ChangeEntry[]): CheckedEntry[] {
  return entries.map((entry) => ({ entry, problem: entryProblem(entry) }));
}

const conflictKey = (record: TypedRecord, version: string): string =>
  recordKey('conflict', conflictId(record, version));

async function load(source: MergeSource, entries: readonly ChangeEntry[], now: Instant): Promise<Working> {
  const written = entries.flatMap(recordsOf);
  const entryIds = entries.map(({ id }) => id);
  const { knownEntryIds, records } = await source(entryIds, written.map(keyOf));
  const known = new Set(knownEntryIds);
  const stored = new Map(records.map((record) => [keyOf(record), record]));

  const conflictKeys = written.flatMap((record) => {
    const current = stored.size > 0 ? stored.get(keyOf(record))?.payload.version : undefined;
    if (!current || current === record.baseVersion || current === record.payload.version) return [];
    const versions = [current, record.payload.version, record.baseVersion];
    return versions.flatMap((version) => (version ? conflictKey(record, version) : []));
  });
  const conflicts = conflictKeys.length > 0 ? (await source([], conflictKeys)).records : [];
  for (const conflict of conflicts) stored.set(keyOf(conflict), conflict);
  return { now, known, stored, accepted: [], changed: new Map(), replyKeys: new Set(conflicts.map(keyOf)) };
}

function store({ stored, changed, accepted }: Working, key: string, record: TypedRecord): void {
  stored.set(key, record);
  changed.set(key, { record, step: accepted.length });
}

function storeConflict(working: Working, payload: Conflict): void {
  const key = recordKey('conflict', payload.id);
  store(working, key, { entity: 'conflict', payload });
  working.replyKeys.add(key);
}

function keepLoser(working: Working, incoming: WrittenRecord, current: TypedRecord, order: VersionOrder): void {
  const { stored, now } = working;
  const conflict = order === 'wins' ? conflictOver(current, incoming, now) : conflictOver(incoming, current, now);
  if (conflict && !stored.has(recordKey('conflict', conflict.id))) storeConflict(working, conflict);

  const overBase = incoming.baseVersion ? stored.get(conflictKey(incoming, incoming.baseVersion)) : undefined;
  if (overBase?.entity === 'conflict' && overBase.payload.status === 'open') {
    storeConflict(working, withdrawn(overBase.payload, now));
  }
}

function noteUnlessAsSent({ stored, replyKeys }: Working, key: string, sent: TypedRecord): void {
  const { version, updatedAt } = stored.get(key)?.payload ?? {};
  if (version !== sent.payload.version || updatedAt !== sent.payload.updatedAt) replyKeys.add(key);
}

function mergeRecord(working: Working, sent: WrittenRecord): VersionOrder {
  const key = keyOf(sent);
  const incoming = clamped(sent, working.now);
  const current = working.stored.get(key);
  const order = versionOrderOf(incoming, current);
  if (order === 'follows' || order === 'wins') {
    store(working, key, { entity: incoming.entity, payload: incoming.payload } as TypedRecord);
  }
  if (current && (order === 'wins' || order === 'loses')) {
    keepLoser(working, incoming, current, order);
    working.replyKeys.add(key);
  }
  noteUnlessAsSent(working, key, sent);
  return order;
}

function mergeEntry(working: Working, { entry, problem }: CheckedEntry): EntryResult {
  const { id } = entry;
  const records = recordsOf(entry);
  if (working.known.has(id)) {
    for (const record of records) noteUnlessAsSent(working, keyOf(record), record);
    return { id, status: 'duplicate' };
  }

  const reason =
    problem ?? records.map((record) => fixedFieldProblem(record, working.stored.get(keyOf(record)))).find(Boolean);
  if (reason) {
    for (const record of records) working.replyKeys.add(keyOf(record));
    return { id, status: 'rejected', reason };
  }

  const orders = new Set(records.map((record) => mergeRecord(working, record)));
  if (orders.size === 1 && orders.has('same')) return { id, status: 'duplicate' };
  working.known.add(id);
  working.accepted.push(entry);
  return { id, status: orders.has('loses') || orders.has('precedes') ? 'superseded' : 'applied' };
}

/** Works out what a push changes, entry by entry and each one whole. The backend then stores that in one commit. */
export async function mergePush(source: MergeSource, checked: readonly CheckedEntry[], now: Instant): Promise<Merge> {
  const entries = checked.map(({ entry }) => entry);
  const working = await load(source, entries, now);
  const results = checked.map((one) => mergeEntry(working, one));
  const { accepted, changed, stored, replyKeys } = working;
  return { results, accepted, changed, replyRecords: [...replyKeys].flatMap((key) => stored.get(key) ?? []) };
}
