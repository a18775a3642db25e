import {
  answerProblems,
  answerTo,
  assessSuitability,
  failSeverity,
  formChecks,
  leftoverChecks,
  photosIn,
  remarkOn,
  inspectionInputSchema,
  parseOrRefuse,
  Refusal,
  refuseIfAny,
  t,
  wordingOf,
  worstSeverityOf,
  type Answer,
  type InspectionInput,
} from '@hei/shared';
import type { Register, Transaction } from '../register';
import { loadItemFacts } from '../schedule/load-facts';
import { commit } from '../store/commit';
import { created, type Edit } from '../store/edits';
import { findRecord, requireRecord } from '../store/read-records';
import { removeDraft } from './drafts';
import { inspectionStamp } from './inspection-stamp';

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

  const { id: checklistId, ...wording } = wordingOf(checks.asked);

  const inspection = created('inspection', id, {
    equipmentId,
    grade,
    ...inspectionStamp(tx, facts),
    inspector: tx.author,
    result: failed.length > 0 ? 'fail' : 'pass',
    worstSeverity: worstSeverityOf(failed),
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
      raisedAt: new Date(tx.now).toISOString(),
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
