import { z } from 'zod';
import { MAX_PUSH_ENTRIES } from '../api/sync.types';
import { ENTITIES, type Entity } from '../records';
import { idSchema } from '../types/fields';
import { localDay } from '../utils/days';
import { sha256Hex } from '../utils/hash';
import { dueDateProblem } from './due-date-guards';
import type { MergeSource } from './merge-push';
import { keyOf, recordKey } from './versions';

type Fields = Record<string, unknown>;

const instant = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());

const shortEntrySchema = z.looseObject({
  id: idSchema.optional(),
  entity: z
    .string()
    .transform((name) => ENTITIES.find((entity) => entity.toLowerCase() === name.toLowerCase()))
    .pipe(z.enum(ENTITIES)),
  entityId: idSchema,
  createdAt: instant,
  payload: z.record(z.string(), z.unknown()).nullable().default(null),
});
type ShortEntry = z.infer<typeof shortEntrySchema>;

/** The fields that the app's forms fill in by themselves. */
const DEFAULTS: Partial<Record<Entity, (createdAt: string, now: number) => Fields>> = {
  // Its first Detailed is due on that day, so a sender's wrong clock must not put it in the future.
  equipment: (createdAt, now) => ({
    description: '',
    status: 'active',
    createdOn: localDay(Math.min(Date.parse(createdAt), now)),
  }),
  lot: () => ({ settledFailureIds: [], inheritedHold: false }),
};

/** The app works these two out, from the entered values that it stores under other names. */
const STORED_NAMES = new Map(Object.entries({ lastDetailedAt: 'enteredDetailedAt', samplePercent: 'chosenPercent' }));

/** A null clears its field. */
function givenFields({ payload }: ShortEntry): Fields {
  const fields = Object.entries(payload ?? {});
  return Object.fromEntries(fields.map(([name, value]) => [STORED_NAMES.get(name) ?? name, value ?? undefined]));
}

function isShort(entry: unknown): boolean {
  const { id, payload } = (entry ?? {}) as { id?: unknown; payload?: Fields };
  return id === undefined || payload?.version === undefined;
}

/** From its content, so that an entry which is sent again is still applied once. */
function idOf(entry: ShortEntry): string {
  return entry.id ?? sha256Hex(new TextEncoder().encode(JSON.stringify(entry)));
}

function complete(entry: ShortEntry, stored: Fields | undefined, name: string, now: number): Fields {
  const id = idOf(entry);
  const given = givenFields(entry);
  const stamp = (value: unknown = entry.createdAt): unknown => instant.safeParse(value).data ?? value;
  const createdAt = stamp(stored?.createdAt ?? given.createdAt);
  const isDelete = entry.op === 'delete';
  const payload = {
    ...DEFAULTS[entry.entity]?.(String(createdAt), now),
    ...stored,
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
 * Gives the reason if the request is to be refused whole.
 */
export async function completeShortEntries(
  source: MergeSource,
  body: unknown,
  senderName: string,
  now: number,
): Promise<string | undefined> {
  const entries = (body as { entries?: unknown } | null | undefined)?.entries;
  if (!Array.isArray(entries) || entries.length > MAX_PUSH_ENTRIES) return undefined;
  const short = entries.flatMap((sent: unknown, index) => {
    const entry = isShort(sent) ? shortEntrySchema.safeParse(sent).data : undefined;
    return entry ? [{ entry, index, key: recordKey(entry.entity, entry.entityId) }] : [];
  });
  if (short.length === 0) return undefined;

  const keys = short.map(({ key }) => key);
  const ids = short.map(({ entry }) => idOf(entry));
  const { knownEntryIds, records: stored } = await source(ids, keys);
  const known = new Set(knownEntryIds);
  const latest = new Map<string, Fields>(stored.map((record) => [keyOf(record), record.payload]));
  for (const { entry, index, key } of short) {
    const problem = known.has(idOf(entry))
      ? undefined
      : dueDateProblem(latest.get(key), givenFields(entry), new Date(now).toISOString());
    if (problem) return `${key}: ${problem}`;
    entries[index] = complete(entry, latest.get(key), senderName, now);
    const { payload } = entries[index];
    if (!known.has(idOf(entry)) && payload.updatedAt >= String(latest.get(key)?.updatedAt ?? ''))
      latest.set(key, payload);
  }
  return undefined;
}
