import { allCustomFields } from '../commands/custom-fields';
import { selectValue } from '../database/sql';
import type { Reader } from '../register';
import type { Edit } from '../store/edits';
import { customFieldEdits } from './custom-columns';
import { ExportedState } from './exported-state';
import { findFormerHolders, findHolders } from './find-holders';
import { ofRow, RowGrouper } from './group-rows';
import { IMPORT_FIELDS } from './import-fields';
import type { ImportField, OnProgress, Question, Reading, RowProblem } from './import.types';
import { faultsOf } from './plan-history';
import { PlacePlanner, type PlaceChanges } from './plan-places';
import { RowPlanner, type PlannedRow } from './row-planner';
import { StandIns } from './stand-ins';
import { between, inSteps } from './steps';

const ROWS_GROUPED_AT_ONCE = 5000;
const GROUPING_SHARE = 0.1;

export interface ImportPlan {
  reading: Reading;
  /** Answered ones too, so that an answer can be changed. */
  questions: Question[];
  rows: PlannedRow[];
  /** Why rows are refused, in the order of the file. A row may have several. */
  problems: RowProblem[];
  /** What is passed over or not taken as it stands, in the rows that are not refused. */
  notes: RowProblem[];
  places: PlaceChanges;
  customFieldEdits: Edit[];
  counts: Record<PlannedRow['action'] | 'refused', number>;
  added: { inspections: number; faults: number; lots: number; customFields: number };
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
const byRow = (a: RowProblem, b: RowProblem): number => a.row - b.row;

/** Works out what loading the rows would do to the register as it is now. */
export async function planImport(
  reader: Reader,
  newId: () => string,
  reading: Reading,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  const { db, today } = reader;
  const places = await PlacePlanner.load(db, newId);
  const standIns = new StandIns(reading);
  const grouper = new RowGrouper(reading.layout, today);
  for await (const step of inSteps(reading.rows, between(0, GROUPING_SHARE, onProgress), ROWS_GROUPED_AT_ONCE)) {
    for (const read of step) {
      const given = standIns.hasColumn('site') ? read.values.site : standIns.valueFor('site', read.values);
      const site = given && places.presentName(given);
      grouper.add(site === read.values.site ? read : { ...read, values: { ...read.values, site } }, places.keyOf(site));
    }
  }

  const { items, problems } = grouper;
  const former = await findFormerHolders(db, places, items);
  const planner = new RowPlanner(reading, places, standIns, today);
  const exported = await ExportedState.load(db, reading.layout, places, newId);
  const rows: PlannedRow[] = [];
  const counts = { create: 0, update: 0, unchanged: 0, refused: 0 };
  const added = { inspections: 0, faults: 0 };
  for await (const step of inSteps([...items.values()], between(GROUPING_SHARE, 1, onProgress))) {
    const holders = await findHolders(db, step, places, former);
    for (const item of step) {
      const outcome = planner.plan(item, holders);
      if (Array.isArray(outcome)) {
        for (const read of item.rows) problems.push(...outcome.map((problem) => ofRow(read, problem)));
      } else {
        if (outcome.action === 'create') exported?.addTo(outcome);
        rows.push(outcome);
        counts[outcome.action] += 1;
        added.inspections += outcome.history.visits.length + (outcome.changes.enteredDetailedAt ? 1 : 0);
        added.faults += faultsOf(outcome.history).length;
      }
    }
  }

  const refused = new Set(problems.map(({ row }) => row));
  const fieldEdits = customFieldEdits(
    reading.customFields,
    await allCustomFields(db),
    rows.map(({ changes }) => changes),
  );
  const [placeChanges, lotEdits] = [places.changes(), exported?.lotEdits() ?? []];
  const siteNames = [...places.sites.values()].flatMap(({ name, deleted }) => (deleted ? [] : name));
  // Blanks that refuse no row are those of items that already have a place.
  const lacksPlaces =
    reading.choices.answers.fillDown !== undefined ||
    problems.some(({ code, field }) => code === 'missing' && field !== 'tagNo');
  return {
    reading,
    questions: [
      ...reading.questions.filter(({ id }) => id !== 'fillDown' || lacksPlaces),
      ...planner.questions(),
      ...standIns.questions(siteNames).sort(byColumn),
    ],
    rows,
    problems: problems.sort(byRow),
    notes: [...reading.notes, ...planner.notes, ...(exported?.notes ?? [])]
      .filter(({ row }) => !refused.has(row))
      .sort(byRow),
    places: { ...placeChanges, edits: placeChanges.edits.concat(lotEdits) },
    customFieldEdits: fieldEdits,
    counts: { ...counts, refused: refused.size },
    added: {
      ...added,
      lots: lotEdits.length,
      customFields: fieldEdits.filter(({ previous }) => previous?.deleted ?? true).length,
    },
    basis: await basisOf(reader),
  };
}
