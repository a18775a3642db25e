import { MAX_PAGE_BYTES, MAX_TOUCHED_BYTES } from '@hei/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from './database';
import { advanceHead, headColumns, type Head, type LockedHead } from './head';

interface RecordPage extends Head {
  /** The records as JSON, joined by commas. */
  docs: string;
  /** The page's last change time, or `since` if it is empty. */
  last: number;
  more: boolean;
  remaining: number | null;
}

/** One parameter for any number of values, a line each. Neither an id nor JSON holds a line feed, so none is escaped. */
type Lines = string;

export interface Wanted {
  entryIds: Lines;
  keys: Lines;
}

export interface Found {
  knownEntryIds: string[];
  /** The records as a JSON array, or null if they are more than one push may read. */
  docs: string | null;
}

/** What a push stores. The documents are lines too, in UTF-8. */
export interface MergeRows extends Wanted {
  entryCount: number;
  entryDocs: Uint8Array;
  /** For each record, the place of the entry that last changed it. */
  steps: Lines;
  docs: Uint8Array;
}

/** Enough to compress well together. */
const ENTRIES_TO_PACK = 100;

function listOf(lines: Lines | Uint8Array): RawBuilder<string[]> {
  return sql`string_to_array(${typeof lines === 'string' ? lines : sql`convert_from(${lines}, 'UTF8')`}, chr(10))`;
}

/** In a subquery, or the planner would split all of the text too, only to count the rows. */
function rowsOf(lines: Lines | Uint8Array): RawBuilder<string> {
  return sql`unnest((SELECT ${listOf(lines)}))`;
}

export async function findStored(db: Db, { entryIds, keys }: Wanted): Promise<Found> {
  // OFFSET 0 keeps to one look-up for each id, where the planner might read the whole table.
  const { rows } = await sql<Found>`
    WITH found AS (SELECT doc FROM records WHERE key = ANY(${listOf(keys)}))
    SELECT ARRAY(
        SELECT id FROM ${rowsOf(entryIds)} AS id
        WHERE EXISTS (SELECT FROM entry_ids WHERE digest = id_digest(id) OFFSET 0)
      ) AS "knownEntryIds",
      CASE WHEN (SELECT coalesce(sum(octet_length(doc)), 0) FROM found) <= ${MAX_TOUCHED_BYTES}
        THEN (SELECT concat('[', string_agg(doc, ','), ']') FROM found) END AS docs`.execute(db);
  return rows[0] as Found;
}

/**
 * The accepted entries take the next change times, a millisecond each. They wait in `recent_entries` until there are
 * enough to pack. Gives the new head.
 */
export function storeMerge(tx: Db, head: LockedHead, rows: MergeRows, personId: string): Promise<Head> {
  const firstTime = Math.max(head.changedAt + 1, head.now);
  const lastTime = firstTime + rows.entryCount - 1;
  const arrived = sql`SELECT ${rowsOf(rows.entryIds)}, ${personId}::text, now(),
    generate_series(${firstTime}::bigint, ${lastTime}::bigint), ${rowsOf(rows.entryDocs)}`;
  return advanceHead(tx, head, lastTime, [
    head.unpackedEntries + rows.entryCount < ENTRIES_TO_PACK
      ? sql`waiting AS (INSERT INTO recent_entries ${arrived})`
      : sql`waited AS (DELETE FROM recent_entries RETURNING *), packed AS (
          INSERT INTO packed_entries SELECT array_agg(ROW(entry.*)::recent_entries)
          FROM (TABLE waited UNION ALL ${arrived}) AS entry)`,
    sql`noted AS (INSERT INTO entry_ids SELECT id_digest(id) FROM ${rowsOf(rows.entryIds)} AS id)`,
    sql`stored AS (
      INSERT INTO records (key, changed_at, doc)
      SELECT ${rowsOf(rows.keys)}, ${rowsOf(rows.steps)}::bigint + ${firstTime}, ${rowsOf(rows.docs)}
      ON CONFLICT (key) DO UPDATE SET changed_at = excluded.changed_at, doc = excluded.doc)`,
  ]);
}

/**
 * One statement, so the page and the head are of one moment. A page never splits a change time. Not told that the
 * head is one row, the planner expects a long query and spends a quarter of a second compiling it.
 */
export async function readPage(
  db: Db,
  { since, limit, count, token }: { since: number; limit: number; count: boolean; token?: string },
): Promise<RecordPage> {
  const { rows } = await sql<RecordPage>`
    WITH candidates AS (
      SELECT changed_at, octet_length(doc) AS bytes FROM records WHERE changed_at > ${since}
      ORDER BY changed_at FETCH FIRST (${limit}::int) ROWS WITH TIES
    ), page AS (
      SELECT coalesce(max(changed_at) FILTER (WHERE total <= ${MAX_PAGE_BYTES}), min(changed_at), ${since}) AS last
      FROM (SELECT changed_at, sum(bytes) OVER (ORDER BY changed_at) AS total FROM candidates) AS running
    )
    SELECT ${headColumns(token)}, last,
      (SELECT coalesce(string_agg(doc, ','), '') FROM records WHERE changed_at > ${since} AND changed_at <= last) AS docs,
      coalesce((SELECT max(changed_at) FROM records) > last, false) AS more,
      CASE WHEN ${count} THEN (SELECT count(*) FROM records WHERE changed_at > last AND changed_at <= head.changed_at) END AS remaining
    FROM (SELECT * FROM head LIMIT 1) AS head, page`.execute(db);
  return rows[0] as RecordPage;
}
