import {
  answerProblems,
  checklistFor,
  computeSchedule,
  dueAsOf,
  explanationSchema,
  inspectionInputSchema,
  instantAfter,
  isOpenPick,
  parseOrRefuse,
  Refusal,
  refuseIfAny,
  t,
  wordingOf,
  type Answer,
  type InspectionInput,
} from '@hei/shared';
import type { Register, Transaction } from '../register';
import { loadItemFacts } from '../schedule/load-facts';
import { commit, type CommitOptions } from '../store/commit';
import { created, edited, type Edit } from '../store/edits';
import { findRecord, requireRecord } from '../store/read-records';
import { removeDraft } from './drafts';

async function planInspection(tx: Transaction, input: InspectionInput): Promise<Edit[]> {
  const { id, equipmentId, grade } = input;
  // Even if the item was deleted while the form was open, the inspection took place.
  const equipment = await requireRecord(tx.db, 'equipment', equipmentId);
  const checks = checklistFor(equipment, grade);
  refuseIfAny(answerProblems(checks, input.answers));
  const answered = checks.map((check) => ({ check, ...input.answers[check.id] }));
  const failed = answered.filter(({ answer }) => answer === 'fail');

  const facts = await loadItemFacts(tx.db, equipment);
  const schedule = computeSchedule(facts);
  const openRound = facts.rounds.find((round) => isOpenPick(round, equipmentId, facts.lot?.id));
  const performedAt = instantAfter(tx.now, [
    ...facts.inspections.map((earlier) => earlier.performedAt),
    ...facts.rounds.map((round) => round.lastEventAt),
  ]);
  const { id: checklistId, ...wording } = wordingOf(checks);

  const inspection = created('inspection', id, {
    equipmentId,
    grade,
    dueGrade: dueAsOf(schedule, tx.today).nextGrade,
    inspector: tx.author,
    performedAt,
    performedOn: tx.today,
    result: failed.length > 0 ? 'fail' : 'pass',
    cycleId: openRound?.cycles.find((cycle) => cycle.picks.has(equipmentId))?.id,
    recallIds: schedule.recallIds.length > 0 ? schedule.recallIds : undefined,
    fromScan: input.fromScan,
    notes: input.notes || undefined,
    checklistId,
    answers: answered.map(({ answer }) => answer as Answer),
    remarks: answered
      .filter(({ note, photo }) => note || photo)
      .map(({ check, note, photo }) => ({ checkId: check.id, note: note || undefined, photo })),
  });
  const faults = failed.map(({ check, note, photo, severity }) =>
    created('fault', tx.newId(), {
      equipmentId,
      inspectionId: id,
      description: check.text,
      note: note || undefined,
      photo,
      severity: severity ?? check.severity,
      status: 'open',
      raisedAt: performedAt,
      raisedOn: tx.today,
    }),
  );
  // The wording travels with every inspection, so that none depends on an earlier change having arrived.
  const stored = await findRecord(tx.db, 'checklist', checklistId);
  return [inspection, ...faults, created('checklist', checklistId, stored ?? wording)];
}

/** Saves the inspection and a fault for each Fail, and drops the draft. Submitting the same id again does nothing. */
export function submitInspection(register: Register, form: InspectionInput): Promise<void> {
  return register.write(async (tx) => {
    const input = parseOrRefuse(inspectionInputSchema, form);
    if (await findRecord(tx.db, 'inspection', input.id)) return;
    if (!tx.author)
      throw new Refusal([{ code: 'no-inspector', field: 'inspector', message: t('refusals.inspectorName') }]);
    await commit(tx, [await planInspection(tx, input)], { endCover: true });
    await removeDraft(tx.db, input.equipmentId);
  });
}

/** It stays in the history and no longer counts. Its faults stay open. */
export function voidInspection(register: Register, id: string, why: string, options?: CommitOptions): Promise<void> {
  return register.write(async (tx) => {
    const reason = parseOrRefuse(explanationSchema, why);
    const inspection = await requireRecord(tx.db, 'inspection', id);
    if (inspection.voided) return;
    const voided = { at: new Date(tx.now).toISOString(), by: tx.author, reason };
    await commit(tx, [[edited('inspection', inspection, { voided })]], options);
  });
}
