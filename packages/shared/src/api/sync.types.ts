import { z } from 'zod';
import { ID_PATTERN, idSchema, instantSchema, sha256Schema } from '../types/fields';
import { ENTITIES, type TypedRecord } from '../records';
import type { Instant } from '../types/vocabulary.types';
import { personSchema } from './auth.types';

export const MAX_PUSH_ENTRIES = 10_000;
const MAX_CARRIED_RECORDS = 50_000;
/** Holds the largest entry that the app can make: a full lot whose members all have the longest texts. */
export const MAX_PUSH_BYTES = 64 * 1024 * 1024;
/** The stored records that one push may read, and those that it may write, with their conflicts. */
export const MAX_TOUCHED_BYTES = 1.5 * MAX_PUSH_BYTES;
const MAX_INCLUDED_ENTRIES = 100_000;
export const MAX_PULL_RECORDS = 10_000;
/** A page ends early at this size, unless one change time alone is larger. */
export const MAX_PAGE_BYTES = 8 * 1024 * 1024;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const PHOTO_TYPE = 'image/jpeg';

/** The cursor that is before every change. */
export const START_OF_TIME: Instant = new Date(0).toISOString();

/** Refuses a list that is too long without first checking all of it. */
function listOf<Item extends z.ZodType>(item: Item, max: number): z.ZodType<z.output<Item>[]> {
  return z.preprocess((list) => (Array.isArray(list) ? list.slice(0, max + 1) : list), z.array(item).max(max));
}

function hasId(value: unknown): boolean {
  const id = (value as { id?: unknown } | null | undefined)?.id;
  return typeof id === 'string' && ID_PATTERN.test(id);
}

// Passed on uncopied. Its fields are checked entry by entry, so that one bad record rejects only its own entry.
const payloadSchema = z
  .custom<{ id: string }>(hasId, 'Expected a record with an id')
  .meta({ type: 'object', required: ['id'], properties: { id: { type: 'string', pattern: ID_PATTERN.source } } });

const recordSchema = z.object({ entity: z.enum(ENTITIES), payload: payloadSchema });
const recordsSchema = z.array(recordSchema) as unknown as z.ZodType<TypedRecord[]>;

const writtenSchema = recordSchema.extend({
  baseVersion: idSchema.nullable().default(null).describe('The version that the edit began from'),
});

/** Or a body of nothing but malformed records would cost an error for each, and far more memory than its size. */
function untilFirstMalformed(list: unknown): unknown {
  if (!Array.isArray(list) || list.length < 2) return list;
  const index = list.findIndex((record) => !z.validate(writtenSchema, record));
  return index < 0 ? list : list.slice(0, index + 1);
}

/** Refused unread if it is too long, like a list. */
const includesSchema = z.preprocess(
  (map, context) => {
    if (typeof map !== 'object' || Object.keys(map ?? {}).length <= MAX_INCLUDED_ENTRIES) return map;
    context.addIssue(`Expected at most ${MAX_INCLUDED_ENTRIES} entries`);
    return {};
  },
  z.record(idSchema, idSchema),
);

const entrySchema = z.looseObject({
  id: idSchema.describe('Random. An entry is applied once, however often it is sent'),
  entityId: idSchema,
  op: z.enum(['upsert', 'delete']),
  createdAt: instantSchema,
  madeBy: idSchema.optional().describe('The person who was signed in when it was made. Their role must allow it too'),
  includes: includesSchema.optional().describe('The same for each unsent entry that it was made on'),
  ...writtenSchema.shape,
  carried: z.preprocess(untilFirstMalformed, listOf(writtenSchema, MAX_CARRIED_RECORDS)).default([]),
});

export const pushBodySchema = z.object({ entries: listOf(entrySchema, MAX_PUSH_ENTRIES) });

/** What a device remembers of its backend. It sends this with everything that it stores or takes. */
export const checkpointSchema = z.object({
  registerId: idSchema.optional().describe('The register that the device belongs to'),
  token: idSchema.optional().describe('The newest commit that the device has seen'),
});

export const pullQuerySchema = checkpointSchema.extend({
  since: z.iso.datetime({ offset: true }).default(START_OF_TIME).describe('The cursor of the last page'),
  limit: z.coerce.number().int().min(0).max(MAX_PULL_RECORDS).default(1000),
  count: z.stringbool().default(false).describe('Also count the records that remain'),
});

export const photoParamsSchema = z.object({ hash: sha256Schema });

export const receiptSchema = z.object({
  registerId: idSchema,
  token: idSchema,
  serverTime: instantSchema,
  person: personSchema.optional().describe('The caller, with the role that they have now'),
});

const resultSchema = z.object({
  id: idSchema,
  status: z.enum(['applied', 'duplicate', 'superseded', 'rejected']),
  reason: z.string().optional(),
});

export const pushReplySchema = receiptSchema.extend({
  results: z.array(resultSchema).describe('One for each entry, in order'),
  records: recordsSchema.describe('The stored records that are not simply as sent, and their conflicts'),
  cursorBefore: instantSchema.describe('A device whose cursor was this one has nothing to pull'),
  cursor: instantSchema,
});

export const pullReplySchema = receiptSchema.extend({
  records: recordsSchema.describe('Each in its present version, tombstones included'),
  cursor: instantSchema,
  more: z.boolean(),
  remaining: z.int().optional(),
});

export type Checkpoint = z.infer<typeof checkpointSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type EntryResult = z.infer<typeof resultSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type PullReply = z.infer<typeof pullReplySchema>;

/** Codes of the 409 that answers a checkpoint which does not fit. */
export type CheckpointRefusal = 'different-register' | 'restored';

export interface CallOptions {
  timeout?: number;
  signal?: AbortSignal;
}

/** Every call throws `ApiError`. */
export interface SyncBackend {
  /** Takes the entries as the JSON array that the ChangeLog holds, which need not be parsed to be sent. */
  push(checkpoint: Checkpoint, entriesJson: string, options?: CallOptions): Promise<PushReply>;
  pull(query: Partial<PullQuery>, options?: CallOptions): Promise<PullReply>;
  putPhoto(checkpoint: Checkpoint, hash: string, bytes: Uint8Array, options?: CallOptions): Promise<Receipt>;
  getPhoto(hash: string, options?: CallOptions): Promise<Uint8Array>;
}
