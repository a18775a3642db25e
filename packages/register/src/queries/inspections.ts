import {
  computeSchedule,
  counts,
  FULL_PERCENT,
  openRound,
  t,
  withCorrectedIds,
  type Answer,
  type Equipment,
  type Checklist,
  type JudgedInspection,
  type Remark,
  type TrackedFault,
  type Inspection,
} from '@hei/shared';
import type { Database } from '../database/database.types';
import { readTogether } from '../database/read-together';
import { selectIds } from '../database/sql';
import { loadFaults } from '../faults/load-faults';
import type { Register } from '../register';
import { loadItemFacts, type ItemFacts } from '../schedule/load-facts';
import { requireInspection } from '../schedule/load-histories';
import { findRecord } from '../store/read-records';
import { explainedDue, type EquipmentDetail } from './equipment-detail';

export interface AnsweredCheck extends Remark {
  /** As it was worded when asked. */
  text: string;
  /** Missing for a check that has a remark but was not on the checklist. */
  answer?: Answer;
  withTheRest?: boolean;
}

/** The lot whose sample an inspection was part of, as it stands now. */
export interface InspectedSample {
  lotId: string;
  lotName: string | undefined;
  /** Of its open cycle, if it has one. */
  picksLeft: number;
  /** Its latest cycle ended clean. */
  isClean: boolean;
  /** Its last cycle ended on this failed sample. */
  awaitsFullCycle: boolean;
}

export interface InspectionDetail {
  inspection: Inspection & Partial<JudgedInspection>;
  equipment: Equipment | undefined;
  counts: boolean;
  answers: AnsweredCheck[];
  faults: Record<'raised' | 'confirmed' | 'closed', TrackedFault[]>;
  /** The item's next inspection, as of now. */
  due: EquipmentDetail['due'];
  sample: InspectedSample | undefined;
}

async function sampleOf(
  db: Database,
  { cycleId, result }: Inspection,
  facts: ItemFacts,
): Promise<InspectedSample | undefined> {
  const all = facts.rounds.map(({ round }) => round);
  const own = all.find(({ cycles }) => cycles.some(({ id }) => id === cycleId));
  const cycle = own?.cycles.find(({ id }) => id === cycleId);
  if (!own || !cycle) return undefined;
  const { lotId } = own;
  const rounds = all.filter((round) => round.lotId === lotId);
  const open = openRound(rounds);
  const last = rounds.findLast(({ status }) => status !== 'cancelled');
  const isFailedSample = result === 'fail' && cycle.percent < FULL_PERCENT;
  return {
    lotId,
    lotName: (await findRecord(db, 'lot', lotId))?.name,
    picksLeft: open ? open.picks - open.picksDone : 0,
    isClean: (open ?? rounds.at(-1))?.status === 'clean',
    awaitsFullCycle: isFailedSample && last?.status === 'failed' && last.number === own.number,
  };
}

export function answersOf(
  { answers, remarks, passedWithTheRest = [] }: Inspection,
  checklist: Checklist | undefined,
): AnsweredCheck[] {
  const asked = answers.map((answer, index) => {
    const check = checklist?.checks[index] ?? { id: String(index), text: t('terms.wordingPending') };
    const remark = remarks.find(({ checkId }) => checkId === check.id);
    return { ...remark, checkId: check.id, text: check.text, answer, withTheRest: passedWithTheRest.includes(index) };
  });
  return [...asked, ...remarks.flatMap(({ text, ...remark }) => (text ? { ...remark, text } : []))];
}

/** Those of an item's faults that name one of these inspections, or whose events do. An old item has many others. */
function faultsNaming(db: Database, equipmentId: string, inspectionIds: string[]): Promise<string[]> {
  const sql = `SELECT fault.id FROM fault CROSS JOIN json_each(?) WHERE equipmentId = ? AND (instr(doc, json_quote(value))
    OR EXISTS (SELECT 1 FROM faultEvent WHERE faultId = fault.id AND instr(faultEvent.doc, json_quote(value))))`;
  return selectIds(db, sql, [JSON.stringify(inspectionIds), equipmentId]);
}

export function getInspectionDetail(register: Register, id: string): Promise<InspectionDetail> {
  return register.read(async ({ db, today }) => {
    const inspection = await requireInspection(db, id);
    const { checklist, equipment } = await readTogether(db, (together) => ({
      checklist: findRecord(together, 'checklist', inspection.checklistId),
      equipment: findRecord(together, 'equipment', inspection.equipmentId),
    }));
    const facts = equipment && (await loadItemFacts(db, equipment));
    const ownIds = withCorrectedIds(id, facts?.inspections ?? [inspection]);
    const faults = await loadFaults(db, 'id', await faultsNaming(db, inspection.equipmentId, ownIds));
    return {
      inspection,
      equipment,
      counts: counts(inspection),
      answers: answersOf(inspection, checklist),
      faults: {
        raised: faults.filter(({ inspectionId }) => inspectionId && ownIds.includes(inspectionId)),
        confirmed: faults.filter(({ events }) =>
          events.some((event) => event.kind === 'confirmed' && event.inspectionId === id),
        ),
        closed: faults.filter(({ ending }) => ending?.inspectionId === id),
      },
      due: facts && explainedDue(facts, computeSchedule(facts), today),
      sample: facts && (await sampleOf(db, inspection, facts)),
    };
  });
}
