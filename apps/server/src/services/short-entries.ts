import { createHash } from 'node:crypto';
import {
  addDays,
  enteredDateProblems,
  idSchema,
  keyOf,
  localDay,
  MAX_PUSH_ENTRIES,
  recordKey,
  ENTITIES,
  type Entity,
  type Person,
} from '@hei/shared';
import { z } from 'zod';
import type { Database } from '../db/database';
import { mergeSource } from '../db/records';
import { ServiceError } from './errors';

type Fields = Record<string, unknown>;

const instant = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());

const shortEntrySchema = z.looseObject({
  id: idSchema.optional(),
  entity: z.string().toLowerCase().pipe(z.enum(ENTITIES)),
  entityId: idSchema,
  createdAt: instant,
  payload: z.record(z.string(), z.unknown()).nullable().default(null),
});
type ShortEntry = z.infer<typeof shortEntrySchema>;

/** The fields that the app's forms fill in by themselves. */
const DEFAULTS: Partial<Record<Entity, (createdAt: string) => Fields>> = {
  // Its first Detailed is due on that day, so a sender's wrong clock must not put it in the future.
  equipment: (createdAt) => ({
    description: '',
    status: 'active',
    createdOn: localDay(Math.min(Date.parse(createdAt), Date.now())),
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

/** The app's own guards against a later due date. Only a device knows a stored record's inspections. */
function problemOf(given: Fields, stored: Fields | undefined): string | undefined {
  // The sender's today can be a day ahead of the server's.
  const [future] = enteredDateProblems(given, addDays(localDay(Date.now()), 1), false);
  if (future || !stored) return future?.message;
  if (Number(given.chosenPercent) < Number(stored.chosenPercent))
    return 'Its percentage can be lowered only in the app.';
  const isLater = String(given.enteredDetailedAt ?? '') > String(stored.enteredDetailedAt ?? '');
  return isLater ? 'Its last Detailed can be made later only in the app.' : undefined;
}

function isShort(entry: unknown): boolean {
  const { id, payload } = (entry ?? {}) as { id?: unknown; payload?: Fields };
  return id === undefined || payload?.version === undefined;
}

/** From its content, so that an entry which is sent again is still applied once. */
function idOf(entry: ShortEntry): string {
  return entry.id ?? createHash('sha256').update(JSON.stringify(entry)).digest('hex');
}

function complete(entry: ShortEntry, stored: Fields | undefined, { name }: Person): Fields {
  const id = idOf(entry);
  const given = givenFields(entry);
  const stamp = (value: unknown = entry.createdAt): unknown => instant.safeParse(value).data ?? value;
  const createdAt = stamp(stored?.createdAt ?? given.createdAt);
  const isDelete = entry.op === 'delete';
  const payload = {
    ...DEFAULTS[entry.entity]?.(String(createdAt)),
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
  const ids = short.map(({ entry }) => idOf(entry));
  const { knownEntryIds, records: stored } = await mergeSource(await database.connect())(ids, keys);
  const known = new Set(knownEntryIds);
  const latest = new Map<string, Fields>(stored.map((record) => [keyOf(record), record.payload]));
  for (const { entry, index, key } of short) {
    const problem = known.has(idOf(entry)) ? undefined : problemOf(givenFields(entry), latest.get(key));
    if (problem) throw new ServiceError(400, 'invalid', `${key}: ${problem}`);
    entries[index] = complete(entry, latest.get(key), person);
    const { payload } = entries[index];
    if (!known.has(idOf(entry)) && payload.updatedAt >= String(latest.get(key)?.updatedAt ?? ''))
      latest.set(key, payload);
  }
}
