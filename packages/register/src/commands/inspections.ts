import {
  answerProblems,
  answerTo,
  assessSuitability,
  failSeverity,
  formChecks,
  leftoverChecks,
  photosIn,
  remarkOn,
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

async function planInspection(tx: Transaction, form: InspectionInput): Promise<Edit[]> {
  const { id, equipmentId, grade } = form;
  // Even if the item was deleted while the form was open, the inspection took place.
  const equipment = await requireRecord(tx.db, 'equipment', equipmentId);
  const facts = await loadItemFacts(tx.db, equipment);
  const isUnsuitable = assessSuitability(equipment, facts.area).status === 'unsuitable';
  const checks = formChecks({ equipment, isUnsuitable }, grade);
  refuseIfAny(answerProblems(checks, form));
  const input = parseOrRefuse(inspectionInputSchema, form);
  const leftovers = leftoverChecks(checks, input.answers);
  const answered = [...checks.asked, ...leftovers].map((check) => ({ check, given: input.answers[check.id] ?? {} }));
  const failed = [
    ...answered
      .filter(({ given }) => given.answer === 'fail')
      .map(({ check, given }) => ({
        description: check.text,
        note: given.note || undefined,
        photos: photosIn(given),
        severity: failSeverity(check, given, isUnsuitable),
      })),
    ...(input.otherDefects ?? []),
  ];

  const schedule = computeSchedule(facts);
  const openRound = facts.rounds.find((round) => isOpenPick(round, equipmentId, facts.lot?.id));
  const performedAt = instantAfter(tx.now, [
    ...facts.inspections.map((earlier) => earlier.performedAt),
    ...facts.rounds.map((round) => round.lastEventAt),
  ]);
  const { id: checklistId, ...wording } = wordingOf(checks.asked);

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
    answers: checks.asked.map((check) => answerTo(check, input.answers[check.id]) as Answer),
    passedWithTheRest: checks.asked.flatMap(({ id }, index) => (input.answers[id]?.withTheRest ? index : [])),
    remarks: answered.flatMap(({ check, given }) => {
      const remark = remarkOn(check, given, isUnsuitable);
      return remark ? { ...remark, text: leftovers.includes(check) ? check.text : undefined } : [];
    }),
    otherDefects: input.otherDefects,
    photos: input.photos,
  });
  const faults = failed.map(({ photos, ...found }) =>
    created('fault', tx.newId(), {
      ...found,
      equipmentId,
      inspectionId: id,
      photo: photos?.[0],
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
    if (await findRecord(tx.db, 'inspection', form.id)) return;
    if (!tx.author)
      throw new Refusal([{ code: 'no-inspector', field: 'inspector', message: t('refusals.inspectorName') }]);
    await commit(tx, [await planInspection(tx, form)], { endCover: true });
    await removeDraft(tx.db, form.equipmentId);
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
