import type { Register } from '../register';
import { CACHE_TABLES } from '../schedule/cache-tables';

/** Rowids depend on the order of writing, so these rows are compared by their item's id. */
const byItem = (table: string): string =>
  `SELECT ${table}.*, schedule.id AS item FROM ${table} LEFT JOIN schedule ON schedule.rowid = item`;

/** Only a lot's replay caches the verdicts of an item in conflict. Any other has them only if they were cached before. */
const MUST_HAVE_VERDICTS = `id IN (SELECT equipmentId FROM cycle_member) OR NOT EXISTS (
  SELECT 1 FROM conflict WHERE status = 'open' AND entityId IN (schedule.id, areaId, lotId))`;

/** Where a table is not compared just as it is. */
const SELECTS: Record<string, string> = {
  search_index: byItem('search_index'),
  field_values: byItem('field_values'),
  review_count: 'SELECT * FROM review_count WHERE total != 0',
  // Nothing reads the rows that an item leaves behind when it is deleted, or brought back.
  item_verdicts: `SELECT * FROM item_verdicts WHERE id IN (SELECT id FROM schedule WHERE ${MUST_HAVE_VERDICTS})`,
  deleted_tag: 'SELECT * FROM deleted_tag WHERE equipmentId NOT IN (SELECT id FROM schedule)',
};

/** The rows of every cache table, in a form that is the same on any two registers that hold the same records. */
export function cacheContents(register: Register): Promise<Record<string, string[]>> {
  return register.read(async ({ db }) => {
    const contents: Record<string, string[]> = {};
    for (const table of Object.keys(CACHE_TABLES)) {
      const rows = await db.query(SELECTS[table] ?? `SELECT * FROM ${table}`);
      contents[table] = rows.map((row) => JSON.stringify(row)).sort();
    }
    return contents;
  });
}
