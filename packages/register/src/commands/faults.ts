import {
  faultInputSchema,
  formChecks,
  parseOrRefuse,
  refuse,
  severityRank,
  stepsFor,
  suitabilityOf,
  t,
  type FaultAction,
  type FaultInput,
  type TrackedFault,
} from '@hei/shared';
import { selectCount } from '../database/sql';
import { faultEvents, raisedFault } from '../faults/fault-edits';
import { loadFaults, loadOpenFaults } from '../faults/load-faults';
import type { OnProgress } from '../import/import.types';
import { inSteps } from '../import/steps';
import { readInspected } from '../queries/inspection-form';
import type { Register, Transaction } from '../register';
import { loadItemFacts } from '../schedule/load-facts';
import { commit } from '../store/commit';
import type { Edit } from '../store/edits';
import { findRecord, requireRecord } from '../store/read-records';

/** A fault that ends a sample's cover is a fact, so nobody is asked to agree to that. */
const AS_FOUND = { endCover: true };

function planAction(tx: Transaction, fault: TrackedFault, action: FaultAction): Edit[] {
  return faultEvents(tx, fault, stepsFor(fault, action, tx.today));
}

/** The suitability check cannot pass, or fail mildly, while the register itself knows that the item is unsuitable. */
async function isKnownUnsuitable(
  { db }: Transaction,
  { equipmentId, checkId }: Pick<TrackedFault, 'equipmentId' | 'checkId'>,
): Promise<boolean> {
  if (checkId !== 'suits-zone') return false;
  return (await selectCount(db, `schedule WHERE id = ? AND suitability = 'unsuitable'`, [equipmentId])) > 0;
}

/** Raises a fault outside an inspection, and returns its id. If its check has an open fault, that one is confirmed. */
export function raiseFault(register: Register, input: FaultInput): Promise<string> {
  return register.write(async (tx) => {
    const { id = tx.newId(), equipmentId, checkId, defect, ...found } = parseOrRefuse(faultInputSchema, input);
    if (await findRecord(tx.db, 'fault', id)) return id;
    const equipment = await requireRecord(tx.db, 'equipment', equipmentId);
    const facts = await loadItemFacts(tx.db, equipment);
    const inspected = await readInspected(tx.db, { ...facts, suitability: suitabilityOf(facts) });
    const check = formChecks(inspected, 'detailed').asked.find((asked) => asked.id === checkId);
    const wording = check ?? defect;
    if (!wording) refuse('invalid', t('validation.required'), 'defect');
    if (found.severity !== 'high' && (await isKnownUnsuitable(tx, { equipmentId, checkId }))) {
      refuse('unsuitable', t('faults.refusals.unsuitableIsHigh'), 'severity');
    }
    if (check && severityRank(found.severity) < severityRank(check.severity) && !found.note) {
      refuse('invalid', t('faults.refusals.whyLower'), 'note');
    }

    const twin = check && (await loadOpenFaults(tx.db, [equipmentId])).find((open) => open.checkId === checkId);
    const when = { raisedAt: new Date(tx.now).toISOString(), raisedOn: tx.today };
    const edits = twin
      ? faultEvents(tx, twin, [{ kind: 'confirmed', ...found }])
      : [raisedFault(id, { equipmentId, site: facts.site, defect: wording, ...found, ...when })];
    await commit(tx, [edits], AS_FOUND);
    return twin?.id ?? id;
  });
}

export function actOnFault(register: Register, id: string, action: FaultAction): Promise<void> {
  return register.write(async (tx) => {
    const [fault] = await loadFaults(tx.db, 'id', [id]);
    if (!fault) refuse('gone', t('refusals.gone'));
    if (action.does === 'close' && action.recheck === 'pass' && (await isKnownUnsuitable(tx, fault))) {
      refuse('unsuitable', t('faults.refusals.stillUnsuitable'), 'recheck');
    }
    await commit(tx, [planAction(tx, fault, action)], AS_FOUND);
  });
}

/** The same for many faults, as one change. It leaves out those that have ended, and returns how many it changed. */
export function actOnFaults(
  register: Register,
  ids: readonly string[],
  action: FaultAction,
  onProgress?: OnProgress,
): Promise<number> {
  return register.write(async (tx) => {
    let changed = 0;
    for await (const batch of inSteps(ids, onProgress)) {
      const faults = (await loadFaults(tx.db, 'id', batch)).filter(({ ending }) => !ending);
      const actions = faults.map((fault) => planAction(tx, fault, action)).filter((edits) => edits.length > 0);
      await commit(tx, actions, AS_FOUND);
      changed += actions.length;
    }
    return changed;
  });
}

/** Closing a fault is not an inspection: it moves no date but the one that the fault was holding. */
export function closeFault(register: Register, id: string, note: string, recheck?: 'pass'): Promise<void> {
  return actOnFault(register, id, { does: 'close', note, recheck });
}
