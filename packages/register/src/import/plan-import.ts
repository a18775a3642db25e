import { selectValue } from '../database/sql';
import type { Reader } from '../register';
import { IMPORT_FIELDS } from './headings';
import { findHolders } from './find-holders';
import type { ImportField, OnProgress, Question, Reading, RowProblem } from './import.types';
import { PlacePlanner, type PlaceChanges } from './plan-places';
import { missingColumnQuestion } from './questions';
import { RowPlanner, type PlannedRow } from './row-planner';
import { inSteps } from './steps';

export interface ImportPlan {
  reading: Reading;
  /** Answered ones too, so that an answer can be changed. */
  questions: Question[];
  rows: PlannedRow[];
  /** In the order of the file. A row may have several. */
  problems: RowProblem[];
  places: PlaceChanges;
  counts: Record<PlannedRow['action'] | 'refused', number>;
  /** The `basisOf` the register when it was planned. */
  basis: string;
}

/** Differs after any write, and on another day. */
export async function basisOf({ db, today }: Reader): Promise<string> {
  return `${today} ${await selectValue<number>(db, 'SELECT total_changes()')}`;
}

/** A question keeps its place in the list when it is answered. */
const byColumn = (a: Question, b: Question): number =>
  IMPORT_FIELDS.indexOf(a.id as ImportField) - IMPORT_FIELDS.indexOf(b.id as ImportField);

/** Works out what loading the rows would do to the register as it is now. */
export async function planImport(
  { db, today }: Reader,
  newId: () => string,
  reading: Reading,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  const places = await PlacePlanner.load(db, newId);
  const planner = new RowPlanner(reading, places, today);
  const { site } = planner.standIns;
  const rows: PlannedRow[] = [];
  const problems = [...reading.problems];
  const counts = { create: 0, update: 0, unchanged: 0, refused: 0 };

  for await (const step of inSteps(reading.rows, onProgress)) {
    const sited = site ? step.map(({ row, values }) => ({ row, values: { ...values, site } })) : step;
    const holders = await findHolders(db, sited, places);
    for (const read of sited) {
      const outcome = planner.plan(read, holders);
      if (Array.isArray(outcome)) {
        problems.push(...outcome.map((problem) => ({ row: read.row, tagNo: read.values.tagNo ?? '', ...problem })));
      } else {
        rows.push(outcome);
        counts[outcome.action] += 1;
      }
    }
  }
  counts.refused = new Set(problems.map(({ row }) => row)).size;

  const answered = (Object.keys(planner.standIns) as ImportField[]).map((field) =>
    missingColumnQuestion(field, planner.standIns),
  );
  return {
    reading,
    questions: [...reading.questions, ...[...answered, ...planner.questions.values()].sort(byColumn)],
    rows,
    problems: problems.sort((a, b) => a.row - b.row),
    places: places.changes(),
    counts,
    basis: await basisOf({ db, today }),
  };
}
