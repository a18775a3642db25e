import { groupBy, NAMEPLATE_FIELDS, type Inspection, type TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { readTogether } from '../database/read-together';
import { JSON_LIST, listedIn, selectIds } from '../database/sql';

/** Its inspector changed the item's nameplate within a day of it. */
const HAS_CORRECTED_NAMEPLATE = `EXISTS (
  SELECT 1 FROM revision edit, json_each(edit.doc, '$.changes') change WHERE edit.entityId = inspection.equipmentId
    AND edit.doc->>'createdBy' = inspection.doc->>'inspector'
    AND abs(julianday(edit.doc->>'createdAt') - julianday(inspection.doc->>'createdAt')) <= 1
    AND change.value->>'field' IN ('${NAMEPLATE_FIELDS.join(`', '`)}'))`;

/** A quarter of its checks, and at least three. Those that the item's type rules out are not the inspector's choice. */
function hasManyNas({ answers, remarks }: Inspection): boolean {
  const ruledOut = remarks.filter(({ notApplicable }) => notApplicable !== undefined);
  return answers.filter((answer) => answer === 'na').length - ruledOut.length >= Math.max(3, answers.length / 4);
}

/** A review step with this outcome that no other step was made in knowledge of. */
const stands = (outcome: string): string => `EXISTS (
  SELECT 1 FROM review step WHERE step.inspectionId = inspection.id AND step.doc->>'outcome' = '${outcome}'
    AND NOT EXISTS (SELECT 1 FROM review later
      WHERE later.inspectionId = step.inspectionId AND instr(later.doc->>'after', json_quote(step.id))))`;

/** Reasons for a closer look, weightiest first. Those that depend on other records are tested in SQL. */
const CONCERN_TESTS = {
  lowered: ({ remarks }: Inspection) => remarks.some(({ severityReason }) => severityReason !== undefined),
  failed: ({ result }: Inspection) => result === 'fail',
  answered: stands('answered'),
  nameplate: HAS_CORRECTED_NAMEPLATE,
  'many-na': hasManyNas,
};
export type Concern = keyof typeof CONCERN_TESTS;

export function concernsIn(digits: string): Concern[] {
  return (Object.keys(CONCERN_TESTS) as Concern[]).filter((_, index) => digits[index] === '1');
}

const TESTS = Object.values(CONCERN_TESTS);

/** Enters them as waiting, with the concerns that their own records show. */
async function enqueue(db: Database, inspections: readonly Inspection[]): Promise<void> {
  const ownConcerns = (made: Inspection): string =>
    TESTS.reduce<string>((digits, test) => digits + (typeof test !== 'string' && test(made) ? '1' : '0'), '');
  const nest = (
    list: readonly Inspection[],
    keyOf: typeof ownConcerns,
    valueOf: (alike: Inspection[]) => object,
  ): object => Object.fromEntries([...groupBy(list, keyOf)].map(([key, alike]) => [key, valueOf(alike)]));
  const times = (alike: Inspection[]): object =>
    Object.fromEntries(alike.map(({ id, performedAt }) => [id, performedAt]));
  // Keys need no function to read them. Without one, SQLite need not copy each page that it changes in case of a failure.
  await db.query(
    `INSERT OR IGNORE INTO review_state SELECT made.key, 'waiting', concerns.key, made.value, inspector.key
     FROM json_each(?) concerns, json_each(concerns.value) inspector, json_each(inspector.value) made`,
    [JSON.stringify(nest(inspections, ownConcerns, (alike) => nest(alike, ({ inspector }) => inspector, times)))],
  );
}

// A sign-off does not settle a send-back that its author never saw.
const APPLY_OTHER_RECORDS = `
  UPDATE review_state SET (status, concerns) = (
    SELECT CASE WHEN ${stands('sent-back')} THEN 'sent-back'
        WHEN ${stands('signed-off')} AND NOT ${stands('answered')} THEN 'signed-off' ELSE 'waiting' END,
      ${TESTS.map((test, index) => (typeof test === 'string' ? `(${test})` : `substr(concerns, ${index + 1}, 1)`)).join(' || ')}
    FROM inspection WHERE inspection.id = review_state.id
  ) WHERE id IN ${JSON_LIST}`;

/** Those that have a review step, or whose item has been edited. */
async function withOtherRecords(database: Database, inspections: Inspection[]): Promise<Inspection[]> {
  // For one, asking costs more than it can save.
  if (inspections.length <= 1) return inspections;
  const namedIn = (db: Database, table: string, column: string, ids: string[]): Promise<Set<string>> =>
    selectIds(db, `SELECT ${column} AS id FROM ${listedIn(table, column)} WHERE EXISTS (SELECT 1 FROM ${table})`, [
      JSON.stringify([...new Set(ids)]),
    ]).then((found) => new Set(found));
  const { reviewed, edited } = await readTogether(database, (db) => ({
    reviewed: namedIn(
      db,
      'review',
      'inspectionId',
      inspections.map(({ id }) => id),
    ),
    edited: namedIn(
      db,
      'revision',
      'entityId',
      inspections.map(({ equipmentId }) => equipmentId),
    ),
  }));
  return inspections.filter(({ id, equipmentId }) => reviewed.has(id) || edited.has(equipmentId));
}

export const REVIEW_STATE_SQL = `
  -- Each inspection that came from the form and is not void. "concerns" has a 0 or a 1 for each reason to look closer.
  CREATE TABLE review_state (
    id TEXT PRIMARY KEY, status TEXT NOT NULL, concerns TEXT NOT NULL, performedAt TEXT NOT NULL, inspector TEXT NOT NULL
  );
  CREATE INDEX review_queue ON review_state (status, concerns, performedAt, inspector);`;

export const REVIEW_COUNT_SQL = `
  -- Home shows these, and a plant that reviews nothing has every inspection of its life waiting.
  CREATE TABLE review_count (status TEXT, inspector TEXT, total INTEGER NOT NULL, PRIMARY KEY (status, inspector)) WITHOUT ROWID;`;

/** Adds the listed inspections to the counts, or takes them away. */
const recount = (sign: '+' | '-'): string => `
  INSERT INTO review_count SELECT status, inspector, ${sign}count(*) FROM ${listedIn('review_state', 'id')}
  GROUP BY status, inspector ON CONFLICT DO UPDATE SET total = total + excluded.total`;

export async function refreshReviews(db: Database, records: readonly TypedRecord[]): Promise<void> {
  const written = new Map<string, Inspection>();
  const ids = new Set<string>();
  const corrected = new Set<string>();
  const plate: readonly string[] = NAMEPLATE_FIELDS;
  for (const { entity, payload } of records) {
    if (entity === 'inspection' && !payload.past) written.set(payload.id, payload);
    if (entity === 'review') ids.add(payload.inspectionId);
    if (entity === 'revision' && payload.changes.some(({ field }) => plate.includes(field)))
      corrected.add(payload.entityId);
  }
  if (corrected.size > 0) {
    const sql = `SELECT id FROM ${listedIn('inspection', 'equipmentId')}`;
    for (const id of await selectIds(db, sql, [JSON.stringify([...corrected])])) ids.add(id);
  }
  if (written.size + ids.size === 0) return;
  const listed = [JSON.stringify([...written.keys(), ...[...ids].filter((id) => !written.has(id))])];
  const areKnown = (await db.query(`${recount('-')} RETURNING 1`, listed)).length > 0;
  if (areKnown)
    await db.query(`DELETE FROM review_state WHERE id IN ${JSON_LIST}`, [JSON.stringify([...written.keys()])]);
  const standing = [...written.values()].filter(({ voided, deleted }) => !voided && !deleted);
  for (const { id } of await withOtherRecords(db, standing)) ids.add(id);
  if (standing.length > 0) await enqueue(db, standing);
  if (ids.size > 0) await db.query(APPLY_OTHER_RECORDS, [JSON.stringify([...ids])]);
  await db.query(recount('+'), listed);
}

export function inspectorNames(db: Database): Promise<string[]> {
  return selectIds(db, `SELECT inspector AS id FROM review_count WHERE total > 0 AND inspector > ''`).then((names) =>
    names.sort(),
  );
}
