import { counts, FULL_PERCENT, t, type Answer, type Equipment, type Fault, type Inspection } from '@hei/shared';
import type { Register } from '../register';
import { roundsOf } from '../schedule/load-rounds';
import { findRecord, findRecords, requireRecord } from '../store/read-records';

export interface AnsweredCheck {
  checkId: string;
  /** As it was worded when asked. */
  text: string;
  answer: Answer;
  note?: string;
  photo?: string;
}

export interface InspectionDetail {
  inspection: Inspection;
  equipment: Equipment | undefined;
  counts: boolean;
  answers: AnsweredCheck[];
  faults: Fault[];
  /** The lot whose sample it was part of. `awaitsFullCycle` holds while its last cycle ended on a failed sample. */
  sample: { lotId: string; lotName: string | undefined; awaitsFullCycle: boolean } | undefined;
}

export function getInspectionDetail(register: Register, id: string): Promise<InspectionDetail> {
  return register.read(async ({ db }) => {
    const inspection = await requireRecord(db, 'inspection', id);
    const checklist = await findRecord(db, 'checklist', inspection.checklistId);
    const faults = await findRecords(db, 'fault', 'equipmentId', [inspection.equipmentId]);
    const cycle = await findRecord(db, 'cycle', inspection.cycleId);
    const failedSample = cycle && inspection.result === 'fail' && cycle.percent < FULL_PERCENT;
    const lastRound = failedSample
      ? (await roundsOf(db, cycle.lotId)).findLast(({ status }) => status !== 'cancelled')
      : undefined;
    return {
      inspection,
      equipment: await findRecord(db, 'equipment', inspection.equipmentId),
      counts: counts(inspection),
      answers: inspection.answers.map((answer, index) => {
        const check = checklist?.checks[index] ?? { id: String(index), text: t('terms.wordingPending') };
        const remark = inspection.remarks.find(({ checkId }) => checkId === check.id);
        return { ...remark, checkId: check.id, text: check.text, answer };
      }),
      faults: faults.filter((fault) => fault.inspectionId === id),
      sample: cycle && {
        lotId: cycle.lotId,
        lotName: (await findRecord(db, 'lot', cycle.lotId))?.name,
        awaitsFullCycle: lastRound?.status === 'failed' && lastRound.number === cycle.round,
      },
    };
  });
}
