/** The edits that raise a fault or add to its story, for any command to commit with its own. */
import {
  addDays,
  defectOf,
  fixDaysOf,
  latestEventIds,
  recheckSteps,
  t,
  unlessEmpty,
  withCorrectedIds,
  type Check,
  type Fault,
  type FaultStep,
  type Inspection,
  type Site,
  type TrackedFault,
} from '@hei/shared';
import type { Transaction } from '../register';
import { created, type Edit } from '../store/edits';
import { findRecords } from '../store/read-records';
import { loadFaults } from './load-faults';

type Writer = Pick<Transaction, 'newId' | 'today'>;

export interface Finding extends Pick<
  Fault,
  'equipmentId' | 'inspectionId' | 'note' | 'photos' | 'severity' | 'raisedAt' | 'raisedOn'
> {
  /** The check that failed, or else a few words on what is wrong. */
  defect: Pick<Check, 'id' | 'text'> | string;
  /** Its periods give the first deadline. */
  site: Site | undefined;
}

export function raisedFault(id: string, { defect, note, photos, site, ...finding }: Finding): Edit {
  const wording =
    typeof defect === 'string'
      ? { defect, description: defect }
      : { defect: defectOf(defect), description: defect.text, checkId: defect.id };
  return created('fault', id, {
    ...finding,
    ...wording,
    note: note || undefined,
    photos: unlessEmpty(photos),
    firstFixBy: addDays(finding.raisedOn, fixDaysOf(site)[finding.severity]),
    status: 'open',
  });
}

/** One event for each step, in order, after all that this device knows of the fault. */
export function faultEvents(
  { newId, today }: Writer,
  fault: Pick<TrackedFault, 'id' | 'equipmentId' | 'events'>,
  steps: readonly FaultStep[],
): Edit[] {
  let after = latestEventIds(fault.events);
  return steps.map(({ note, photos, on = today, ...step }) => {
    const edit = created('faultEvent', newId(), {
      ...step,
      note: note || undefined,
      photos: unlessEmpty(photos),
      on,
      faultId: fault.id,
      equipmentId: fault.equipmentId,
      after,
    });
    after = [edit.id];
    return edit;
  });
}

type Evidence = Pick<FaultStep, 'inspectionId' | 'note' | 'photos' | 'on'>;

/** Its check failed again. That can raise the severity, and undoes a repair that was awaiting its re-check. */
export function confirmedFault(
  writer: Writer,
  fault: TrackedFault,
  found: Evidence & Pick<FaultStep, 'severity'>,
): Edit[] {
  return faultEvents(writer, fault, [{ kind: 'confirmed', ...found }]);
}

/** Its check passed, which is the re-check, so it closes. `note` says what was done, unless a repair is recorded. */
export function recheckedFault(writer: Writer, fault: TrackedFault, { note, photos, ...when }: Evidence): Edit[] {
  const steps = recheckSteps(fault, 'pass', { note, photos });
  return faultEvents(
    writer,
    fault,
    steps.map((step) => ({ ...step, ...when })),
  );
}

/** Closes each of an item's faults that has not ended, because its unit was replaced. */
export function closedAsReplaced(writer: Writer, faults: readonly TrackedFault[], note?: string): Edit[] {
  return faults.flatMap((fault) => (fault.ending ? [] : faultEvents(writer, fault, [{ kind: 'replaced', note }])));
}

/**
 * What voiding an inspection does to faults. Those that it closed lose their re-check and reopen, unless their unit has
 * been replaced since. Those that it found are withdrawn if that is asked, unless another inspection or a failed
 * re-check has found them too.
 */
export async function planFaultsOfVoid(
  tx: Transaction,
  { id, equipmentId }: Pick<Inspection, 'id' | 'equipmentId'>,
  { withdraw, reason, isUnitReplaced }: { withdraw: boolean; reason: string; isUnitReplaced?: boolean },
): Promise<Edit[]> {
  const inspections = await findRecords(tx.db, 'inspection', 'equipmentId', [equipmentId]);
  const ownIds = withCorrectedIds(id, inspections);
  const voidIds = [...ownIds, ...inspections.flatMap((made) => (made.voided ? made.id : []))];
  const note = t('faults.inspectionVoided', { reason });

  return (await loadFaults(tx.db, 'equipmentId', [equipmentId])).flatMap((fault) => {
    if (fault.ending?.inspectionId === id)
      return faultEvents(tx, fault, [{ kind: isUnitReplaced ? 'replaced' : 'reopened', note }]);
    const foundBy = [
      fault,
      ...fault.events.filter(({ kind }) => kind === 'confirmed' || kind === 'recheck-failed'),
    ].map(({ inspectionId = '' }) => inspectionId);
    const isUnfounded = foundBy.some((by) => ownIds.includes(by)) && foundBy.every((by) => voidIds.includes(by));
    const goes = withdraw && fault.state !== 'withdrawn' && isUnfounded;
    return goes ? faultEvents(tx, fault, [{ kind: 'withdrawn', note }]) : [];
  });
}
