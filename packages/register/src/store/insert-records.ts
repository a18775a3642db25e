import { groupBy, type TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';

/** Packs a record's start and length into one number. No record is this long. */
const SPAN = 2 ** 26;
/** Ends each record. None contains one, since JSON escapes it. */
const NEWLINE = 10;

/**
 * The records go as one text, with a list of where each lies in it. Given a JSON array, SQLite would parse each record
 * and write it out again, which takes as long as storing it.
 */
export async function insertRecords(db: Database, records: readonly TypedRecord[] = []): Promise<void> {
  for (const [entity, group] of groupBy(records, (record) => record.entity)) {
    const docs = group.map(({ payload }) => JSON.stringify(payload));
    const lines = [...docs, ''].join('\n');
    // SQLite counts in bytes, of which a record has at least as many as characters.
    const bytes = new TextEncoder().encode(lines);
    let end = -1;
    const spans = group.map(({ payload }, index) => {
      const start = end + 1;
      end = bytes.indexOf(NEWLINE, start + (docs[index] as string).length);
      return `${JSON.stringify(payload.id)}:${start * SPAN + end - start}`;
    });
    await db.query(
      `INSERT INTO ${entity} (id, doc)
       SELECT key, CAST(substr(CAST(? AS BLOB), value / ${SPAN} + 1, value % ${SPAN}) AS TEXT) FROM json_each(?) WHERE true
       ON CONFLICT (id) DO UPDATE SET doc = excluded.doc`,
      [lines, `{${spans.join()}}`],
    );
  }
}
