import type { EntryResult } from '../api/sync.types';
import { t } from '../i18n';
import type { ChangeEntry, WrittenRecord } from '../types/change.types';
import type { Conflict, TypedRecord } from '../types/records.types';
import type { Instant } from '../types/vocabulary.types';
import { entryProblem } from './check-entry';
import { altersInspection, clamped, conflictId, conflictOver, standingOf, withdrawn } from './merge-record';
import type { Standing } from './merge-record';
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
  news: TypedRecord[];
}

interface Working extends Pick<Merge, 'accepted' | 'changed'> {
  now: Instant;
  known: Set<string>;
  stored: Map<string, TypedRecord>;
  newsKeys: Set<string>;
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
  return { now, known, stored, accepted: [], changed: new Map(), newsKeys: new Set(conflicts.map(keyOf)) };
}

function store({ stored, changed, accepted }: Working, key: string, record: TypedRecord): void {
  stored.set(key, record);
  changed.set(key, { record, step: accepted.length });
}

function storeConflict(working: Working, payload: Conflict): void {
  const key = recordKey('conflict', payload.id);
  store(working, key, { entity: 'conflict', payload });
  working.newsKeys.add(key);
}

function keepLoser(working: Working, incoming: WrittenRecord, current: TypedRecord, standing: Standing): void {
  const { stored, now } = working;
  const conflict = standing === 'wins' ? conflictOver(current, incoming, now) : conflictOver(incoming, current, now);
  if (conflict && !stored.has(recordKey('conflict', conflict.id))) storeConflict(working, conflict);

  const overBase = incoming.baseVersion ? stored.get(conflictKey(incoming, incoming.baseVersion)) : undefined;
  if (overBase?.entity === 'conflict' && overBase.payload.status === 'open') {
    storeConflict(working, withdrawn(overBase.payload, now));
  }
}

function noteUnlessAsSent({ stored, newsKeys }: Working, key: string, sent: TypedRecord): void {
  const { version, updatedAt } = stored.get(key)?.payload ?? {};
  if (version !== sent.payload.version || updatedAt !== sent.payload.updatedAt) newsKeys.add(key);
}

function mergeRecord(working: Working, sent: WrittenRecord): Standing {
  const key = keyOf(sent);
  const incoming = clamped(sent, working.now);
  const current = working.stored.get(key);
  const standing = standingOf(incoming, current);
  if (standing === 'follows' || standing === 'wins') {
    store(working, key, { entity: incoming.entity, payload: incoming.payload } as TypedRecord);
  }
  if (current && (standing === 'wins' || standing === 'loses')) {
    keepLoser(working, incoming, current, standing);
    working.newsKeys.add(key);
  }
  noteUnlessAsSent(working, key, sent);
  return standing;
}

function mergeEntry(working: Working, { entry, problem }: CheckedEntry): EntryResult {
  const { id } = entry;
  const records = recordsOf(entry);
  if (working.known.has(id)) {
    for (const record of records) noteUnlessAsSent(working, keyOf(record), record);
    return { id, status: 'duplicate' };
  }

  const alters = (record: TypedRecord): boolean => altersInspection(record, working.stored.get(keyOf(record)));
  const reason = problem ?? (records.some(alters) ? t('changes.inspectionChanged') : undefined);
  if (reason) {
    for (const record of records) working.newsKeys.add(keyOf(record));
    return { id, status: 'rejected', reason };
  }

  const standings = new Set(records.map((record) => mergeRecord(working, record)));
  if (standings.size === 1 && standings.has('same')) return { id, status: 'duplicate' };
  working.known.add(id);
  working.accepted.push(entry);
  return { id, status: standings.has('loses') || standings.has('precedes') ? 'superseded' : 'applied' };
}

/** Works out what a push changes, entry by entry and each one whole. The backend then stores that in one commit. */
export async function mergePush(source: MergeSource, checked: readonly CheckedEntry[], now: Instant): Promise<Merge> {
  const entries = checked.map(({ entry }) => entry);
  const working = await load(source, entries, now);
  const results = checked.map((one) => mergeEntry(working, one));
  const { accepted, changed, stored, newsKeys } = working;
  return { results, accepted, changed, news: [...newsKeys].flatMap((key) => stored.get(key) ?? []) };
}
