import { MAX_PAGE_BYTES, type Merge, type MergeSource, type TypedRecord } from '@hei/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from './database';
import { advanceHead, headColumns, type Head } from './head';

interface RecordPage extends Head {
  /** The records as JSON, joined by commas. */
  docs: string;
  /** The page's last change time, or `since` if it is empty. */
  last: number;
  more: boolean;
  remaining: number | null;
}

/** One parameter for any number of values. Neither an id nor JSON holds a line feed, so nothing has to be escaped. */
function lines(values: readonly (string | number)[]): RawBuilder<string[]> {
  return sql`string_to_array(${values.join('\n')}, chr(10))`;
}

export function mergeSource(tx: Db): MergeSource {
  return async (entryIds, recordKeys) => {
    const { rows } = await sql<{ knownEntryIds: string[]; docs: string | null }>`
      SELECT ARRAY(SELECT id FROM entries WHERE id = ANY(${lines(entryIds)})) AS "knownEntryIds",
        string_agg(doc, ',') AS docs
      FROM records WHERE key = ANY(${lines(recordKeys)})`.execute(tx);
    const [{ knownEntryIds, docs }] = rows as [(typeof rows)[number]];
    return { knownEntryIds, records: JSON.parse(`[${docs ?? ''}]`) as TypedRecord[] };
  };
}

/** The accepted entries take the next change times, a millisecond each. Gives the new head. */
export function storeMerge(tx: Db, head: Head, merge: Merge, personId: string): Promise<Head> {
  const { accepted } = merge;
  const changed = [...merge.changed.values()];
  const firstTime = Math.max(head.changedAt + 1, head.now);
  const lastTime = firstTime + accepted.length - 1;
  return advanceHead(tx, head, lastTime, [
    sql`logged AS (
      INSERT INTO entries (id, person_id, received_at, changed_at, doc)
      SELECT unnest(${lines(accepted.map(({ id }) => id))}), ${personId}, now(),
        generate_series(${firstTime}::bigint, ${lastTime}::bigint),
        unnest(${lines(accepted.map((entry) => JSON.stringify(entry)))}))`,
    sql`stored AS (
      INSERT INTO records (key, changed_at, doc)
      SELECT unnest(${lines([...merge.changed.keys()])}),
        unnest(${lines(changed.map(({ step }) => firstTime + step))})::bigint,
        unnest(${lines(changed.map(({ record }) => JSON.stringify(record)))})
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
