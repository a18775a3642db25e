import { byId, compareText, Refusal, refuseIfAny, type Day, type Problem } from '@hei/shared';
import type { Database } from '../database/database.types';
import { docOfColumns, listedIn, selectDocs, selectIds } from '../database/sql';
import type { Register, Transaction } from '../register';
import { dueOfRow, type ScheduleRow } from '../schedule/schedule-rows';
import { rehearse } from '../store/rehearse';
import { commitInBulk, itemsEdited, planBulkChange, type BulkChange, type BulkOptions } from './bulk-change';

/** A missing day is that of removed equipment. */
export interface DueMove {
  tagNo: string;
  from: Day | undefined;
  to: Day | undefined;
}

export interface BulkPreview {
  changed: number;
  /** In tag order. An item that comes back into service is due `earlier`. */
  moves: Record<'earlier' | 'later' | 'unscheduled', DueMove[]>;
  nowOverdue: number;
  nowUnsuitable: number;
  /** The items bring a failure with them, which holds their new lot at 100%. */
  holdsLot: boolean;
  /** What the change will ask before it is saved: `ends-cover` and `needs-reason`. */
  questions: Problem[];
}

const COMPARED = ['id', 'tagNo', 'tagKey', 'dueOn', 'detailedBy', 'routineGrade', 'hasHighFault', 'suitability'];
const QUESTIONS = ['ends-cover', 'needs-reason'];

function rowsOf(db: Database, ids: string[]): Promise<ScheduleRow[]> {
  return selectDocs(db, `SELECT ${docOfColumns(COMPARED)} FROM ${listedIn('schedule', 'id')}`, [JSON.stringify(ids)]);
}

/** Any other refusal, or a question whose answer can change the effect, has to be settled before the preview. */
function questionsIn(error: unknown): Problem[] {
  if (!(error instanceof Refusal)) throw error;
  refuseIfAny(error.problems.filter(({ code }) => !QUESTIONS.includes(code)));
  return error.problems;
}

async function tryChange(
  tx: Transaction,
  ids: readonly string[],
  change: BulkChange,
  options: BulkOptions,
): Promise<BulkPreview> {
  const { db, today } = tx;
  const actions = await planBulkChange(tx, ids, change, options);
  // A change to one member of a lot can move the dates of the others.
  const inSameLots = await selectIds(
    db,
    `SELECT id FROM schedule WHERE lotId IN (SELECT lotId FROM ${listedIn('schedule', 'id')})`,
    [JSON.stringify(ids)],
  );
  const watched = [...new Set([...ids, ...inSameLots])];

  const before = byId(await rowsOf(db, watched));
  const questions = await commitInBulk(tx, actions, options).then(() => [], questionsIn);
  const after = (await rowsOf(db, watched)).sort((a, b) => compareText(a.tagKey, b.tagKey));

  const moves: BulkPreview['moves'] = { earlier: [], later: [], unscheduled: [] };
  const holdsLot = actions[0]?.[0]?.entity === 'lot';
  const preview = { changed: itemsEdited(actions), moves, nowOverdue: 0, nowUnsuitable: 0, holdsLot, questions };
  for (const row of after) {
    const old = before.get(row.id) ?? row;
    const [was, is] = [dueOfRow(old, today), dueOfRow(row, today)];
    const [from, to] = [was?.nextDueAt, is?.nextDueAt];
    if (from !== to)
      moves[!to ? 'unscheduled' : from && to > from ? 'later' : 'earlier'].push({ tagNo: row.tagNo, from, to });
    if (is?.status === 'overdue' && was?.status !== 'overdue') preview.nowOverdue += 1;
    if (row.suitability === 'unsuitable' && old.suitability !== 'unsuitable') preview.nowUnsuitable += 1;
  }
  return preview;
}

/** Changes nothing. */
export function previewBulkChange(
  register: Register,
  ids: readonly string[],
  change: BulkChange,
  options: BulkOptions = {},
): Promise<BulkPreview> {
  return rehearse(register, (tx) => tryChange({ ...tx, keepsChangeLog: false }, ids, change, options));
}
