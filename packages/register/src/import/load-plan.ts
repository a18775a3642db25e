import { MAX_NOTE_LENGTH, middayOf, t, type Area, type Equipment, type Site } from '@hei/shared';
import { broughtBack } from '../commands/deleted-equipment';
import { correctionEdits, pastInspectionEdits } from '../commands/past-inspections';
import { withUnitChanges } from '../commands/unit-changes';
import { voidEdit } from '../commands/voids';
import { withLargeCache } from '../database/large-cache';
import { withWriteBehind } from '../database/write-behind';
import { raisedFault } from '../faults/fault-edits';
import type { Transaction } from '../register';
import { loadFacts, newItemFacts, type ItemFacts } from '../schedule/load-facts';
import { withPastIntervals, type FactsWithPast } from '../schedule/past-intervals';
import { commitInSteps, type CommitOptions } from '../store/commit';
import { created, edited, type Edit, type Fields } from '../store/edits';
import { findRecords } from '../store/read-records';
import type { OnProgress } from './import.types';
import type { PlannedFault, PlannedHistory } from './plan-history';
import type { ImportPlan } from './plan-import';
import { loadPlaces } from './plan-places';
import type { PlannedRow } from './row-planner';
import { between, inSteps } from './steps';

/** An item with a history is several records, so fewer of those fit between two frames. */
const PLAIN_ROWS_AT_ONCE = 1000;
const INSPECTIONS_THAT_COST_A_ROW = 3;

const hasHistory = ({ history }: PlannedRow): boolean => history.visits.length + history.faults.length > 0;

const hasFaults = ({ history }: PlannedRow): boolean =>
  history.faults.length > 0 || history.visits.some(({ faults }) => faults.length > 0);

function faultEdit(tx: Transaction, facts: ItemFacts, { description, severity = 'high', day }: PlannedFault): Edit {
  return raisedFault(tx.newId(), {
    equipmentId: facts.equipment.id,
    site: facts.site,
    defect: description,
    severity,
    raisedAt: middayOf(day),
    raisedOn: day,
  });
}

/** One action for each inspection, and for each fault that belongs to none. */
function historyActions(tx: Transaction, facts: FactsWithPast, history: PlannedHistory, isNewItem: boolean): Edit[][] {
  const faults = [...history.faults];
  const actions = history.visits.map(({ day, grade, inspector, notes, result, isLone, faults: found }) => {
    const [wrong, ...alsoWrong] = history.corrections.filter(
      (each) => each.day === day && each.inspection.grade === grade,
    );
    if (wrong) {
      const reason = t('importing.correctedByImport');
      faults.push(...found);
      return [
        ...correctionEdits(tx, facts, wrong.inspection, { day }, reason),
        ...alsoWrong.map(({ inspection }) => voidEdit(tx, facts, inspection.id, { reason, keptFaults: true })),
      ];
    }
    return pastInspectionEdits(tx, facts, {
      day,
      grade,
      inspector,
      notes: notes?.slice(0, MAX_NOTE_LENGTH),
      failed: result === 'fail',
      defects: found.map(({ description, severity = 'high' }) => ({ description, severity })),
      source: 'import',
      arrival: !isNewItem ? undefined : isLone ? 'lone' : 'with-item',
    });
  });
  return [...actions, ...faults.map((fault) => [faultEdit(tx, facts, fault)])];
}

function newItemAction(
  tx: Transaction,
  row: PlannedRow,
  places: { sites: Map<string, Site>; areas: Map<string, Area> },
): Edit[] {
  const edit = created('equipment', tx.newId(), row.changes as Fields<'equipment'>);
  if (!hasHistory(row)) return [edit];
  const now = new Date(tx.now).toISOString();
  const equipment = { ...edit.fields, id: edit.id, createdAt: now, updatedAt: now } as Equipment;
  const area = places.areas.get(equipment.areaId);
  const facts = newItemFacts(equipment, area, area && places.sites.get(area.siteId));
  return [edit, ...historyActions(tx, facts, row.history, true).flat()];
}

async function* stepsOf(
  tx: Transaction,
  plan: ImportPlan,
  options: CommitOptions,
  onProgress: OnProgress,
): AsyncGenerator<Edit[][]> {
  // One fault costs its step some forty trips to SQLite, so those with faults share the last steps.
  const additions = plan.rows
    .filter(({ action }) => action === 'create')
    .sort((a, b) => Number(hasFaults(a)) - Number(hasFaults(b)));
  const updates = plan.rows.flatMap((row) =>
    row.action === 'update' && row.current ? { ...row, current: row.current } : [],
  );
  const histories = new Map(updates.filter(hasHistory).map(({ current, history }) => [current.id, history]));
  const total = updates.length + histories.size + additions.length;
  const [updated, recorded] = [updates.length / total, (updates.length + histories.size) / total];
  const visits = plan.rows.reduce((sum, row) => sum + row.history.visits.length, 0);
  const rowsAtOnce = Math.ceil((PLAIN_ROWS_AT_ONCE * total) / (total + visits / INSPECTIONS_THAT_COST_A_ROW)) || 1;

  yield [...plan.places.edits, ...plan.customFieldEdits].map((edit) => [edit]);

  // Edits are saved apart from inspections, so that one which relaxes something still needs its reason.
  const edits = updates.map(({ current, changes }) => [
    current.deleted ? broughtBack(current, changes) : edited('equipment', current, changes),
  ]);
  yield* inSteps(await withUnitChanges(tx, edits, options), between(0, updated, onProgress));

  for await (const ids of inSteps([...histories.keys()], between(updated, recorded, onProgress), rowsAtOnce)) {
    const items = await loadFacts(tx.db, await findRecords(tx.db, 'equipment', 'id', ids));
    yield (await withPastIntervals(tx.db, items)).flatMap((facts) =>
      historyActions(tx, facts, histories.get(facts.equipment.id) as PlannedHistory, false),
    );
  }

  const places = await loadPlaces(tx.db);
  for await (const rows of inSteps(additions, between(recorded, 1, onProgress), rowsAtOnce)) {
    yield rows.map((row) => newItemAction(tx, row, places));
  }
}

/** Saves what the plan holds. Its questions must have been answered. */
export function loadPlan(
  tx: Transaction,
  plan: ImportPlan,
  options: CommitOptions,
  onProgress: OnProgress,
): Promise<void> {
  const save = (job: Transaction): Promise<void> =>
    commitInSteps(job, stepsOf(job, plan, options, onProgress), { ...options, source: 'import' });
  return withLargeCache(tx.db, () => withWriteBehind(tx.db, (db) => save({ ...tx, db })));
}
