// A sample, a recall, a rezoning or a bulk change alters thousands of schedules and none of the inspections behind them.
// Those are large, and lie scattered through the file, so each long history is also kept in brief, in one row.

import {
  judgedPartOf,
  type Day,
  type Equipment,
  type Grade,
  type ItemHistory,
  type JudgedBrief,
  type Moment,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { keyedJson } from '../database/keyed-json';
import { JSON_LIST, listedIn, replaceRows, selectDocs } from '../database/sql';

/** A shorter history is about as quick to read whole. */
const FEWEST_INSPECTIONS = 4;

/** What seldom differs from one inspection of an item to the next. */
type Usual = Omit<JudgedBrief, 'id' | 'grade' | 'dueGrade' | 'performedOn' | 'moment' | 'cycleId' | 'inspector'>;
/** One inspection. `usual` is left out where it is that of the one before. */
type Packed = [
  id: string,
  grade: Grade,
  dueGrade: Grade,
  day: Day,
  order: string,
  cycleId: string,
  inspector: string,
  usual?: Usual,
];

function usualPartOf(made: Partial<Usual>): Record<keyof Usual, unknown> {
  const { result, worstSeverity, installation, applies, recallIds, unit, past, voided } = made;
  const terms = made.terms && { intervalMonths: made.terms.intervalMonths, coveredOn: made.terms.coveredOn };
  return { result, worstSeverity, installation, applies, recallIds, unit, past, voided, terms };
}

function pack(inspections: readonly JudgedBrief[]): string {
  let before: string;
  const packed = inspections.map((made): Packed => {
    const { id, grade, dueGrade, moment, cycleId = '', inspector } = made;
    const row: Packed = [id, grade, dueGrade, moment.day, moment.order, cycleId, inspector];
    const usual = usualPartOf(made) as Usual;
    const text = JSON.stringify(usual);
    if (text !== before) row.push(usual);
    before = text;
    return row;
  });
  return JSON.stringify(packed);
}

function unpack(packed: Packed[]): JudgedBrief[] {
  let before: Usual;
  return packed.map(([id, grade, dueGrade, day, order, cycleId, inspector, usual = before]) => {
    before = usual;
    const moment: Moment = usual.past ? { day, order, isPast: true } : { day, order };
    // Naming each field is several times as fast as a spread.
    const { result, worstSeverity, installation, applies, recallIds, unit, past, voided, terms } = usual;
    return {
      id,
      grade,
      dueGrade,
      performedOn: day,
      moment,
      cycleId: cycleId || undefined,
      inspector,
      result,
      worstSeverity,
      installation,
      applies,
      recallIds,
      unit,
      past,
      voided,
      terms,
    } satisfies Record<keyof JudgedBrief, unknown>;
  });
}

export const ITEM_VERDICTS_SQL = `
  -- An item's judged inspections, packed, with their inspectors and ${Object.keys(usualPartOf({})).join(', ')}.
  -- A row may be missing, but is never out of date.
  CREATE TABLE item_verdicts (id TEXT PRIMARY KEY, judgedPart TEXT NOT NULL, inspections TEXT NOT NULL);`;

export async function keepVerdicts(db: Database, histories: readonly ItemHistory[]): Promise<void> {
  const rows = histories
    .filter(({ inspections }) => inspections.length >= FEWEST_INSPECTIONS)
    .map(({ equipment, inspections }) => [equipment.id, judgedPartOf(equipment), pack(inspections)]);
  await replaceRows(db, 'item_verdicts', ['id', 'judgedPart', 'inspections'], rows);
}

async function readByItem<Value>(db: Database, json: string, ids: readonly string[]): Promise<Map<string, Value>> {
  const sql = `SELECT ${keyedJson('id', json)} FROM ${listedIn('item_verdicts', 'id')}`;
  return new Map(ids.length > 0 ? await selectDocs<[string, Value]>(db, sql, [JSON.stringify(ids)]) : []);
}

export async function findVerdicts(db: Database, ids: readonly string[]): Promise<Map<string, JudgedBrief[]>> {
  const found = await readByItem<Packed[]>(db, 'inspections', ids);
  return new Map([...found].map(([id, packed]) => [id, unpack(packed)]));
}

/** Drops the verdicts of the items with a changed history, and of those edited in a way that may alter them. Gives both. */
export async function forgetVerdicts(
  db: Database,
  changedIds: Iterable<string>,
  edited: Equipment[],
): Promise<string[]> {
  const kept = await readByItem<string>(
    db,
    'json_quote(judgedPart)',
    edited.map(({ id }) => id),
  );
  const altered = edited.filter(
    (item) => item.deleted || !kept.has(item.id) || kept.get(item.id) !== judgedPartOf(item),
  );
  const ids = [...changedIds, ...altered.map(({ id }) => id)];
  if (ids.length > 0) await db.query(`DELETE FROM item_verdicts WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
  return ids;
}
