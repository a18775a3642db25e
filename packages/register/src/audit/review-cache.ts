import { NAMEPLATE_FIELDS, type TypedRecord } from '@hei/shared';
import type { Database } from '../database/database.types';
import { JSON_LIST, listedIn, selectIds } from '../database/sql';

export const HAS_LOWERED_SEVERITY = `instr(inspection.doc, '"severityReason":') > 0`;

/** Its inspector changed the item's nameplate within a day of it. */
const HAS_CORRECTED_NAMEPLATE = `EXISTS (
  SELECT 1 FROM revision edit, json_each(edit.doc, '$.changes') change WHERE edit.entityId = inspection.equipmentId
    AND edit.doc->>'createdBy' = inspection.doc->>'inspector'
    AND abs(julianday(edit.doc->>'createdAt') - julianday(inspection.doc->>'createdAt')) <= 1
    AND change.value->>'field' IN ('${NAMEPLATE_FIELDS.join(`', '`)}'))`;

const countIn = (field: string, text: string): string =>
  `(length(doc->>'${field}') - length(replace(doc->>'${field}', '${text}', ''))) / ${text.length}`;

/** A quarter of its checks, and at least three. Those that the item's type rules out are not the inspector's choice. */
const HAS_MANY_NAS = `${countIn('answers', '"na"')} - ${countIn('remarks', '"notApplicable":')}
  >= max(3, json_array_length(doc, '$.answers') / 4.0)`;

/** A review step with this outcome that no other step was made in knowledge of. */
const stands = (outcome: string): string => `EXISTS (
  SELECT 1 FROM review step WHERE step.inspectionId = inspection.id AND step.doc->>'outcome' = '${outcome}'
    AND NOT EXISTS (SELECT 1 FROM review later
      WHERE later.inspectionId = step.inspectionId AND instr(later.doc->>'after', json_quote(step.id))))`;

/** Reasons for a closer look, weightiest first. */
const CONCERN_TESTS = {
  lowered: HAS_LOWERED_SEVERITY,
  failed: `doc->>'result' = 'fail'`,
  answered: stands('answered'),
  nameplate: HAS_CORRECTED_NAMEPLATE,
  'many-na': HAS_MANY_NAS,
};
export type Concern = keyof typeof CONCERN_TESTS;

export function concernsIn(digits: string): Concern[] {
  return (Object.keys(CONCERN_TESTS) as Concern[]).filter((_, index) => digits[index] === '1');
}

// A sign-off does not settle a send-back that its author never saw.
const fillFrom = (inspections: string): string => `
  INSERT OR REPLACE INTO review_state SELECT inspection.id,
    CASE WHEN ${stands('sent-back')} THEN 'sent-back'
      WHEN ${stands('signed-off')} AND NOT ${stands('answered')} THEN 'signed-off' ELSE 'waiting' END,
    (${Object.values(CONCERN_TESTS).join(') || (')}), doc->>'performedAt', doc->>'inspector'
  FROM ${inspections} WHERE doc->'past' IS NULL AND doc->'voided' IS NULL`;

export const REVIEW_STATE_SQL = `
  -- Each inspection that came from the form and is not void. "concerns" has a 0 or a 1 for each reason to look closer.
  CREATE TABLE review_state (
    id TEXT PRIMARY KEY, status TEXT NOT NULL, concerns TEXT NOT NULL, performedAt TEXT NOT NULL, inspector TEXT NOT NULL
  );
  ${fillFrom('inspection')};
  CREATE INDEX review_queue ON review_state (status, concerns, performedAt, inspector);`;

export const REVIEW_COUNT_SQL = `
  -- Home shows these, and a plant that reviews nothing has every inspection of its life waiting.
  CREATE TABLE review_count (status TEXT, inspector TEXT, total INTEGER NOT NULL, PRIMARY KEY (status, inspector)) WITHOUT ROWID;
  INSERT INTO review_count SELECT status, inspector, count(*) FROM review_state GROUP BY status, inspector;`;

/** Adds the listed inspections to the counts, or takes them away. */
const recount = (sign: '+' | '-'): string => `
  INSERT INTO review_count SELECT status, inspector, ${sign}count(*) FROM ${listedIn('review_state', 'id')}
  GROUP BY status, inspector ON CONFLICT DO UPDATE SET total = total + excluded.total`;

export async function refreshReviews(db: Database, records: readonly TypedRecord[]): Promise<void> {
  const ids = new Set<string>();
  const corrected = new Set<string>();
  const plate: readonly string[] = NAMEPLATE_FIELDS;
  for (const { entity, payload } of records) {
    if (entity === 'inspection' && !payload.past) ids.add(payload.id);
    if (entity === 'review') ids.add(payload.inspectionId);
    if (entity === 'revision' && payload.changes.some(({ field }) => plate.includes(field)))
      corrected.add(payload.entityId);
  }
  if (corrected.size > 0) {
    const sql = `SELECT id FROM ${listedIn('inspection', 'equipmentId')}`;
    for (const id of await selectIds(db, sql, [JSON.stringify([...corrected])])) ids.add(id);
  }
  if (ids.size === 0) return;
  const listed = [JSON.stringify([...ids])];
  const areKnown = (await db.query(`${recount('-')} RETURNING 1`, listed)).length > 0;
  if (areKnown) await db.query(`DELETE FROM review_state WHERE id IN ${JSON_LIST}`, listed);
  await db.query(fillFrom(listedIn('inspection', 'inspection.id')), listed);
  await db.query(recount('+'), listed);
}

export function inspectorNames(db: Database): Promise<string[]> {
  return selectIds(db, `SELECT inspector AS id FROM review_count WHERE total > 0 AND inspector > ''`).then((names) =>
    names.sort(),
  );
}
