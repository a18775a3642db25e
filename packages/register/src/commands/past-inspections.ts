import {
  enteredInspectionSource,
  explanationSchema,
  futureDayProblems,
  middayOf,
  openPickOf,
  parseOrRefuse,
  pastInspectionInputSchema,
  Refusal,
  refuseIfAny,
  t,
  termsAt,
  withLastDetailed,
  worstSeverityOf,
  type Day,
  type EquipmentInput,
  type Inspection,
  type PastInspectionInput,
} from '@hei/shared';
import { raisedFault } from '../faults/fault-edits';
import type { Register, Transaction } from '../register';
import { loadItemFacts, type ItemFacts } from '../schedule/load-facts';
import { requireInspection } from '../schedule/load-histories';
import { withPastIntervals, type FactsWithPast } from '../schedule/past-intervals';
import { commit, type CommitOptions } from '../store/commit';
import { created, type Edit, type Fields } from '../store/edits';
import { findRecord, requireLive } from '../store/read-records';
import { circumstancesOf } from './inspection-stamp';
import { voidEdit } from './voids';

/** A past inspection that has been checked, with where it came from. */
export interface PastEntry extends PastInspectionInput, NonNullable<Inspection['past']> {
  /** It failed, though its defects have since been put right and raise no fault. */
  failed?: boolean;
}

export type PastCorrection = Partial<Pick<PastInspectionInput, 'day' | 'grade' | 'inspector' | 'notes'>>;

async function factsWithPast({ db }: Transaction, equipmentId: string): Promise<FactsWithPast> {
  const facts = await loadItemFacts(db, await requireLive(db, 'equipment', equipmentId));
  return (await withPastIntervals(db, [facts]))[0] as FactsWithPast;
}

function pastFields({ orderAt }: Transaction, facts: FactsWithPast, entry: PastEntry): Fields<'inspection'> {
  const { day, grade, defects, source, arrival, corrects } = entry;
  const cycle = openPickOf(facts);
  return {
    equipmentId: facts.equipment.id,
    grade,
    // Its verdict is worked out whenever it is read. Until then, the strictest stands.
    dueGrade: 'detailed',
    inspector: entry.inspector ?? '',
    performedAt: middayOf(day),
    performedOn: day,
    orderAt,
    result: entry.failed || defects.length > 0 ? 'fail' : 'pass',
    worstSeverity: worstSeverityOf(defects),
    cycleId: cycle && day >= cycle.opened.day ? cycle.id : undefined,
    fromScan: false,
    notes: entry.notes || undefined,
    answers: [],
    remarks: [],
    otherDefects: defects.length > 0 ? defects : undefined,
    past: { source, arrival, corrects },
    terms: Object.assign(termsAt(facts, { day, order: orderAt, isPast: true }), facts.intervalOn?.(day)),
    ...circumstancesOf(facts),
  };
}

/** The inspection, and then a fault for each defect. It reads nothing and checks nothing, so an import can call it often. */
export function pastInspectionEdits(tx: Transaction, facts: FactsWithPast, entry: PastEntry): Edit[] {
  const { id = tx.newId(), day, defects } = entry;
  const found = { equipmentId: facts.equipment.id, inspectionId: id, raisedAt: middayOf(day), raisedOn: day };
  return [
    created('inspection', id, pastFields(tx, facts, entry)),
    ...defects.map(({ description, ...defect }) =>
      raisedFault(tx.newId(), { ...found, ...defect, site: facts.site, defect: description }),
    ),
  ];
}

function checked(input: PastInspectionInput, today: Day): PastInspectionInput {
  const parsed = parseOrRefuse(pastInspectionInputSchema, input);
  refuseIfAny(futureDayProblems('day', parsed.day, today));
  return parsed;
}

/** Records an inspection from paper, and gives its id. Entering the same id again does nothing. */
export function enterPastInspection(
  register: Register,
  equipmentId: string,
  input: PastInspectionInput,
  options?: CommitOptions,
): Promise<string> {
  return register.write(async (tx) => {
    const { id = tx.newId(), ...entry } = checked(input, tx.today);
    if (await findRecord(tx.db, 'inspection', id)) return id;
    const facts = await factsWithPast(tx, equipmentId);
    await commit(tx, [pastInspectionEdits(tx, facts, { ...entry, id, source: 'typed' })], options);
    return id;
  });
}

/** Voids a past inspection and enters it afresh, so that the history keeps both. Its faults stay as they are. */
export function correctionEdits(
  tx: Transaction,
  facts: FactsWithPast,
  wrong: Inspection,
  patch: PastCorrection,
  why: string,
): Edit[] {
  const { performedOn, grade, inspector, notes, otherDefects = [], past, place, unit } = wrong;
  const input = { day: performedOn, grade, inspector, notes, defects: otherDefects, ...patch };
  const isLone = enteredInspectionSource(wrong.id) !== undefined;
  const fields = pastFields(tx, facts, {
    ...checked(input, tx.today),
    failed: wrong.result === 'fail',
    source: past?.source ?? 'typed',
    arrival: isLone ? 'lone' : past?.arrival,
    corrects: wrong.id,
  });
  // Putting a name or a note right must not change what it is judged by.
  if (wrong.terms && fields.performedOn === performedOn) fields.terms = wrong.terms;
  const right = created('inspection', tx.newId(), place ? { ...fields, place, unit } : fields);
  return [right, voidEdit(tx, facts, wrong.id, { reason: why, keptFaults: true, correctedBy: right.id })];
}

/** Gives the id of the inspection that takes its place. To change its result, void it and enter it again. */
export function correctPastInspection(
  register: Register,
  id: string,
  patch: PastCorrection,
  why: string,
  options?: CommitOptions,
): Promise<string> {
  return register.write(async (tx) => {
    const reason = parseOrRefuse(explanationSchema, why);
    const wrong = await requireInspection(tx.db, id);
    if (!wrong.past || wrong.voided)
      throw new Refusal([{ code: 'not-correctable', message: t('schedule.notCorrectable') }]);
    const facts = await factsWithPast(tx, wrong.equipmentId);
    const edits = correctionEdits(tx, facts, wrong, patch, reason) as [Edit, Edit];
    await commit(tx, [edits], { ...options, reason });
    return edits[0].id;
  });
}

/** What a changed Last Detailed does: it corrects the past inspection that gave the old date, wherever that is kept. */
export function lastDetailedCorrection(
  tx: Transaction,
  facts: ItemFacts,
  day: Day | undefined,
  reason: string = t('schedule.lastDetailedCorrected'),
): { fields: Partial<EquipmentInput>; edits: Edit[] } {
  const last = facts.inspections.findLast(({ grade, voided, applies }) => grade === 'detailed' && !voided && applies);
  if (last?.performedOn === day) return { fields: {}, edits: [] };
  if (!last?.past || enteredInspectionSource(last.id))
    return { fields: withLastDetailed(facts.equipment, day), edits: [] };
  const edits = day
    ? correctionEdits(tx, facts, last, { day }, reason)
    : [voidEdit(tx, facts, last.id, { reason, keptFaults: true })];
  return { fields: {}, edits };
}
