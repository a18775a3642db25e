import {
  checklistFor,
  faultInputSchema,
  parseOrRefuse,
  Refusal,
  stepsFor,
  t,
  type FaultAction,
  type FaultInput,
} from '@hei/shared';
import { faultEvents, raisedFault } from '../faults/fault-edits';
import { loadFaults, loadOpenFaults } from '../faults/load-faults';
import type { Register } from '../register';
import { commit } from '../store/commit';
import { findRecord, requireRecord } from '../store/read-records';

/** Raises a fault outside an inspection, and returns its id. If its check has an open fault, that one is confirmed. */
export function raiseFault(register: Register, input: FaultInput): Promise<string> {
  return register.write(async (tx) => {
    const { id = tx.newId(), equipmentId, checkId, defect, ...found } = parseOrRefuse(faultInputSchema, input);
    if (await findRecord(tx.db, 'fault', id)) return id;
    const equipment = await requireRecord(tx.db, 'equipment', equipmentId);
    const check = checklistFor(equipment, 'detailed').find((asked) => asked.id === checkId);
    const wording = check ?? defect;
    if (!wording) throw new Refusal([{ code: 'invalid', field: 'defect', message: t('validation.required') }]);

    const twin = check && (await loadOpenFaults(tx.db, [equipmentId])).find((open) => open.checkId === checkId);
    const when = { raisedAt: new Date(tx.now).toISOString(), raisedOn: tx.today };
    const edits = twin
      ? faultEvents(tx, twin, [{ kind: 'confirmed', ...found }])
      : [raisedFault(id, { equipmentId, defect: wording, ...found, ...when })];
    await commit(tx, [edits], { endCover: true });
    return twin?.id ?? id;
  });
}

/** Adds to the story of each of these faults. If one refuses the action, none is changed. */
export function actOnFaults(register: Register, ids: readonly string[], action: FaultAction): Promise<void> {
  return register.write(async (tx) => {
    const faults = await loadFaults(tx.db, 'id', ids);
    if (faults.length < new Set(ids).size) throw new Refusal([{ code: 'gone', message: t('refusals.gone') }]);
    const actions = faults.map((fault) => faultEvents(tx, fault, stepsFor(fault, action, tx.today)));
    await commit(tx, actions, { endCover: true });
  });
}

/** Closing a fault is not an inspection: it moves no date but the one that the fault was holding. */
export function closeFault(register: Register, id: string, note: string, recheck?: 'pass'): Promise<void> {
  return actOnFaults(register, [id], { does: 'close', note, recheck });
}
