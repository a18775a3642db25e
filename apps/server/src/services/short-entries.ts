import { createHash } from 'node:crypto';
import { idSchema, keyOf, MAX_PUSH_ENTRIES, recordKey, ENTITIES, type Entity, type Person } from '@hei/shared';
import { z } from 'zod';
import type { Database } from '../db/database';
import { mergeSource } from '../db/records';

type Fields = Record<string, unknown>;

const instant = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());

const shortEntrySchema = z.looseObject({
  entity: z.string().toLowerCase().pipe(z.enum(ENTITIES)),
  entityId: idSchema,
  createdAt: instant,
  payload: z.record(z.string(), z.unknown()).nullable().default(null),
});
type ShortEntry = z.infer<typeof shortEntrySchema>;

/** The fields that the app's forms fill in by themselves. */
const DEFAULTS: Partial<Record<Entity, (given: Fields, createdAt: string) => Fields>> = {
  equipment: ({ lastDetailedAt }, createdAt) => ({
    description: '',
    status: 'active',
    createdOn: createdAt.slice(0, 'YYYY-MM-DD'.length),
    enteredDetailedAt: lastDetailedAt,
  }),
  lot: ({ samplePercent }) => ({ chosenPercent: samplePercent, settledFailureIds: [], inheritedHold: false }),
};

function isShort(entry: unknown): boolean {
  const { id, payload } = (entry ?? {}) as { id?: unknown; payload?: Fields };
  return id === undefined || payload?.version === undefined;
}

function complete(entry: ShortEntry, stored: Fields | undefined, { name }: Person): Fields {
  // From its content, so that an entry which is sent again is still applied once.
  const id = entry.id ?? createHash('sha256').update(JSON.stringify(entry)).digest('hex');
  const given = Object.fromEntries(Object.entries(entry.payload ?? {}).filter(([, value]) => value !== null));
  const stamp = (value: unknown = entry.createdAt): unknown => instant.safeParse(value).data ?? value;
  const createdAt = stamp(stored?.createdAt ?? given.createdAt);
  const isDelete = entry.op === 'delete';
  const payload = {
    ...DEFAULTS[entry.entity]?.(given, String(createdAt)),
    ...(isDelete && stored),
    id: entry.entityId,
    ...given,
    version: id,
    // It names no version that it began from, so the stamps decide and the loser is kept as a conflict.
    lineage: undefined,
    createdAt,
    createdBy: stored?.createdBy ?? name,
    updatedAt: stamp(given.updatedAt),
    updatedBy: name,
    deleted: isDelete || given.deleted === true,
  };
  return { ...entry, id, op: entry.op === 'upsert' && payload.deleted ? 'delete' : entry.op, payload };
}

/**
 * Another program may push only entity, entityId, op, payload and createdAt. This adds, in place, what the app's own
 * entries carry besides. The body is unchecked yet, and whatever is malformed is left for that check to name.
 */
export async function completeShortEntries(database: Database, person: Person, body: unknown): Promise<void> {
  const entries = (body as { entries?: unknown } | null | undefined)?.entries;
  if (!Array.isArray(entries) || entries.length > MAX_PUSH_ENTRIES) return;
  const short = entries.flatMap((sent: unknown, index) => {
    const entry = isShort(sent) ? shortEntrySchema.safeParse(sent).data : undefined;
    return entry ? [{ entry, index, key: recordKey(entry.entity, entry.entityId) }] : [];
  });
  if (short.length === 0) return;

  const keys = short.map(({ key }) => key);
  const { records: stored } = await mergeSource(await database.connect())([], keys);
  const latest = new Map<string, Fields>(stored.map((record) => [keyOf(record), record.payload]));
  for (const { entry, index, key } of short) {
    entries[index] = complete(entry, latest.get(key), person);
    latest.set(key, entries[index].payload);
  }
}
