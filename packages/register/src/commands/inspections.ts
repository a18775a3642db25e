import { formChecks, isAtLeast, refuse, suitabilityOf, t, wordingOf, type InspectionInput } from '@hei/shared';
import { loadOpenFaults } from '../faults/load-faults';
import { readInspected } from '../queries/inspection-form';
import { findNextStop } from '../queries/walk-round';
import type { Register } from '../register';
import { loadItemFacts } from '../schedule/load-facts';
import { commit } from '../store/commit';
import { created } from '../store/edits';
import { findRecord, requireRecord } from '../store/read-records';
import { isOthersDraft, removeDraft } from './drafts';
import { planFindings } from './inspection-findings';
import { inspectionStamp } from './inspection-stamp';
import { noteStop } from './walk-round';

/**
 * Saves the inspection with what it does to faults, and drops the draft. Submitting the same id again does nothing.
 * Gives the next item of the person's round, so that the form can move on before it is read again.
 */
export function submitInspection(register: Register, form: InspectionInput): Promise<string | undefined> {
  return register.write(async (tx) => {
    const { db, author: inspector } = tx;
    const { id, equipmentId, grade, fromScan } = form;
    if (await findRecord(db, 'inspection', id)) return findNextStop(db);
    if (!inspector) refuse('no-inspector', t('refusals.inspectorName'), 'inspector');
    if (await isOthersDraft(db, form)) refuse('others-draft', t('inspection.problems.othersDraft'));

    // Even if the item was deleted while the form was open, the inspection took place.
    const equipment = await requireRecord(db, 'equipment', equipmentId);
    const facts = await loadItemFacts(db, equipment);
    const checks = formChecks(await readInspected(db, { ...facts, suitability: suitabilityOf(facts) }), grade);
    const { fields, faultEdits } = planFindings(tx, form, checks, await loadOpenFaults(db, [equipmentId]), facts.site);
    const stamp = inspectionStamp(tx, facts);
    const { id: checklistId, ...wording } = wordingOf(checks.asked);
    const inspection = created('inspection', id, {
      equipmentId,
      grade,
      inspector,
      fromScan,
      checklistId,
      ...stamp,
      ...fields,
    });
    // The wording travels with every inspection, so that none depends on an earlier change having arrived.
    const checklist = created('checklist', checklistId, (await findRecord(db, 'checklist', checklistId)) ?? wording);
    await commit(tx, [[inspection, ...faultEdits, checklist]], { endCover: true });

    await removeDraft(db, equipmentId);
    const isWasted = fields.result === 'pass' && !isAtLeast(grade, stamp.dueGrade);
    await noteStop(db, equipmentId, isWasted ? 'not-counted' : fields.result, id);
    return findNextStop(db);
  });
}
