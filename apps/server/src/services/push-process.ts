// Everything that a push costs in proportion to what was sent happens here. Only bytes and text go in and out.

import {
  completeShortEntries,
  makersOf,
  MAX_MERGED_RECORD_LENGTH,
  MAX_TOUCHED_BYTES,
  mergePush,
  pushBodySchema,
  type ChangeEntry,
  type Instant,
  type Merge,
  type MergeSource,
  type Sender,
  type TypedRecord,
} from '@hei/shared';
import { z } from 'zod';
import type { Found, MergeRows, Wanted } from '../db/records';
import { offerJobs } from '../workers';
import { invalidRequest, ServiceError, tooLarge } from './errors';
import { parseJsonBody } from './json-body';

const MAX_MAKERS = 1000;
const MAX_KEYS_AT_ONCE = 1_000_000;
const bodySchema = z.compile(pushBodySchema);

type Find = (wanted: Wanted) => Promise<Found>;

interface MergedPush {
  rows: MergeRows;
  /** The reply's two lists, each as JSON joined by commas. */
  lists: Record<'results' | 'records', Uint8Array>;
}

const touchesTooMuch = (): ServiceError =>
  tooLarge(`The push reads or writes more than ${MAX_TOUCHED_BYTES} bytes of records.`);

function sourceOf(find: Find): MergeSource {
  return async (entryIds, recordKeys) => {
    if (recordKeys.length > MAX_KEYS_AT_ONCE) throw touchesTooMuch();
    const { knownEntryIds, docs } = await find({ entryIds: entryIds.join('\n'), keys: recordKeys.join('\n') });
    if (docs === null) throw touchesTooMuch();
    return { knownEntryIds, records: JSON.parse(docs) as TypedRecord[] };
  };
}

function joinAsJson(values: readonly unknown[], separator: string, maxLengthOfEach = Infinity): Uint8Array {
  let bytes = 0;
  const texts = values.map((value) => {
    const text = JSON.stringify(value);
    if (text.length > maxLengthOfEach) throw tooLarge(`A record would grow past ${maxLengthOfEach} characters.`);
    if ((bytes += Buffer.byteLength(text)) > MAX_TOUCHED_BYTES) throw touchesTooMuch();
    return text;
  });
  return Buffer.from(texts.join(separator));
}

function rowsOf({ accepted, changed }: Merge): MergeRows {
  const changes = [...changed.values()];
  const records = changes.map(({ record }) => record);
  return {
    entryCount: accepted.length,
    entryIds: accepted.map(({ id }) => id).join('\n'),
    entryDocs: joinAsJson(accepted, '\n'),
    keys: [...changed.keys()].join('\n'),
    steps: changes.map(({ step }) => step).join('\n'),
    docs: joinAsJson(records, '\n', MAX_MERGED_RECORD_LENGTH),
  };
}

/** Kept from `read` until `merge`, so that only the second needs the database's lock. */
let unmerged: ChangeEntry[] = [];

const jobs = {
  /** Answers once the thread has loaded. */
  async start(): Promise<void> {},

  /** Checks a push's body, and gives the ids of the people who made its entries. */
  async read(sent: { json: Uint8Array; senderName: string; now: number }, find: Find): Promise<string[]> {
    unmerged = [];
    const body = parseJsonBody(sent.json);
    const problem = await completeShortEntries(sourceOf(find), body, sent.senderName, sent.now);
    if (problem) throw new ServiceError(400, 'invalid', problem);
    const { data, error } = bodySchema.safeParse(body);
    if (error) throw invalidRequest('body', error.issues);

    const entries = data.entries as unknown as ChangeEntry[];
    const makers = new Set(entries.flatMap(makersOf));
    if (makers.size > MAX_MAKERS) throw tooLarge(`The push names more than ${MAX_MAKERS} people.`);
    unmerged = entries;
    return [...makers];
  },

  async merge({ now, sender }: { now: Instant; sender: Sender }, find: Find): Promise<MergedPush> {
    const merge = await mergePush(sourceOf(find), unmerged.splice(0), now, sender);
    const lists = { results: joinAsJson(merge.results, ','), records: joinAsJson(merge.replyRecords, ',') };
    return { rows: rowsOf(merge), lists };
  },
};
export type PushJobs = typeof jobs;

offerJobs(jobs);
