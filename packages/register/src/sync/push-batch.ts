// The ChangeLog holds each entry as the JSON that the backend takes. So a push is put together from that text, which
// spares the screen's thread from parsing megabytes only to write them out again.

import { MAX_PUSH_ENTRIES } from '@hei/shared';
import type { Database } from '../database/database.types';
import { selectValue } from '../database/sql';

/** No entry is smaller, so it bounds how many a batch has to consider. */
const SMALLEST_ENTRY_BYTES = 300;

export interface PushBatch {
  /** Oldest first. */
  seqs: number[];
  /** The entries as a JSON array, in the order of `seqs`. */
  json: string;
}

async function seqsThatFit(db: Database, afterSeq: number, maxBytes: number): Promise<number[]> {
  const sizes = await selectValue<string>(
    db,
    `SELECT json_group_array(json_array(seq, bytes) ORDER BY seq) FROM (
       SELECT seq, octet_length(entry) AS bytes FROM change_log WHERE seq > ? AND reason IS NULL ORDER BY seq LIMIT ?)`,
    [afterSeq, Math.min(Math.ceil(maxBytes / SMALLEST_ENTRY_BYTES), MAX_PUSH_ENTRIES)],
  );
  const seqs: number[] = [];
  let total = 0;
  for (const [seq, bytes] of JSON.parse(sizes ?? '[]') as [number, number][]) {
    total += bytes;
    if (total > maxBytes && seqs.length > 0) break;
    seqs.push(seq);
  }
  return seqs;
}

/** The oldest waiting entries after `afterSeq` that fit in `maxBytes`. One that is larger by itself goes alone. */
export async function readPushBatch(db: Database, afterSeq: number, maxBytes: number): Promise<PushBatch> {
  const seqs = await seqsThatFit(db, afterSeq, maxBytes);
  const entries = await selectValue<string | null>(
    db,
    'SELECT group_concat(entry ORDER BY seq) FROM change_log WHERE seq > ? AND seq <= ? AND reason IS NULL',
    [afterSeq, seqs.at(-1) ?? afterSeq],
  );
  return { seqs, json: `[${entries ?? ''}]` };
}
