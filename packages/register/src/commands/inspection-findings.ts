import {
  answerProblems,
  answerTo,
  failSeverity,
  inspectionInputSchema,
  leftoverChecks,
  parseOrRefuse,
  photosIn,
  refuseIfAny,
  remarkOn,
  unlessEmpty,
  worstSeverityOf,
  type Answer,
  type FormChecks,
  type Inspection,
  type InspectionInput,
  type Severity,
  type Site,
  type TrackedFault,
} from '@hei/shared';
import { confirmedFault, raisedFault, recheckedFault } from '../faults/fault-edits';
import type { Transaction } from '../register';
import type { Edit } from '../store/edits';

interface Findings {
  fields: Pick<
    Inspection,
    'result' | 'notes' | 'answers' | 'passedWithTheRest' | 'remarks' | 'otherDefects' | 'photos' | 'worstSeverity'
  >;
  faultEdits: Edit[];
}

/** Checks a filled form, and gives what its inspection records and what that does to the item's faults. */
export function planFindings(
  tx: Transaction,
  form: InspectionInput,
  checks: FormChecks,
  openFaults: readonly TrackedFault[],
  site: Site | undefined,
): Findings {
  refuseIfAny(answerProblems(checks, form, openFaults));
  const input = parseOrRefuse(inspectionInputSchema, form);
  const { id: inspectionId, equipmentId, answers, otherDefects = [], repairs = {} } = input;
  const { asked, isUnsuitable } = checks;
  const raised = { equipmentId, site, inspectionId, raisedAt: new Date(tx.now).toISOString(), raisedOn: tx.today };
  const remarks: Inspection['remarks'] = [];
  const faultEdits: Edit[] = [];
  const failures: { severity: Severity }[] = [...otherDefects];

  for (const check of [...asked, ...leftoverChecks(checks, answers)]) {
    const given = answers[check.id] ?? {};
    const isAsked = asked.includes(check);
    const remark = remarkOn(check, given, isUnsuitable);
    if (remark) remarks.push(isAsked ? remark : { ...remark, text: check.text });

    const known = openFaults.filter(({ checkId }) => checkId === check.id);
    if (given.answer === 'fail') {
      const severity = failSeverity(check, given, isUnsuitable);
      const found = { inspectionId, severity, note: given.note, photos: photosIn(given) };
      failures.push(found);
      faultEdits.push(...known.flatMap((fault) => confirmedFault(tx, fault, found)));
      if (known.length === 0) faultEdits.push(raisedFault(tx.newId(), { ...raised, ...found, defect: check }));
    } else if (given.answer === 'pass' && isAsked) {
      for (const fault of known) {
        const repair = repairs[fault.id];
        if (repair?.isRepaired) faultEdits.push(...recheckedFault(tx, fault, { inspectionId, note: repair.note }));
      }
    }
  }
  for (const { description, ...found } of otherDefects)
    faultEdits.push(raisedFault(tx.newId(), { ...raised, ...found, defect: description }));

  return {
    faultEdits,
    fields: {
      result: failures.length > 0 ? 'fail' : 'pass',
      worstSeverity: worstSeverityOf(failures),
      notes: input.notes || undefined,
      answers: asked.map((check) => answerTo(check, answers[check.id]) as Answer),
      passedWithTheRest: unlessEmpty(asked.flatMap(({ id }, index) => (answers[id]?.withTheRest ? index : []))),
      remarks,
      otherDefects: unlessEmpty(otherDefects),
      photos: unlessEmpty(input.photos),
    },
  };
}
