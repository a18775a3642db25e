import type { Equipment, Inspection, InspectionTerms, Installation } from '../records';
import { GRADES, type Day, type Grade, type Instant } from '../types/vocabulary.types';
import { withCorrectedIds } from './corrections';
import { dueAsOf } from './due';
import { enteredInspections, installationDay } from './entered-dates';
import { counts } from './grades';
import { compareText } from './inspection-order';
import { inspectionMoment, installationMoment, isAfter, isBelievable, type Moment } from './moments';
import { afterCounting, nextVisit, type Earned } from './next-visit';

/** An inspection with its verdict: `dueGrade` is the grade then due, and `performedOn` the day that it counts from. */
export interface JudgedInspection extends Inspection {
  moment: Moment;
  /** How many of the item's replacements and reinstallations came before it. */
  installation: number;
  /** False once the unit has been replaced or reinstalled. */
  applies: boolean;
}

/** All that a schedule or a lot reads of an inspection, once it is judged. */
export interface JudgedBrief
  extends
    Pick<JudgedInspection, 'id' | 'grade' | 'dueGrade' | 'performedOn' | 'moment' | 'installation' | 'applies'>,
    Pick<Inspection, 'inspector' | 'result' | 'worstSeverity' | 'cycleId' | 'recallIds' | 'unit' | 'past' | 'voided'> {
  terms?: Pick<InspectionTerms, 'intervalMonths' | 'coveredOn'>;
}

export interface ItemHistory<Made extends JudgedBrief = JudgedBrief> {
  equipment: Equipment;
  /** Oldest first, with voided ones and the dates typed on the item. */
  inspections: readonly Made[];
  /** Oldest first. */
  installations: readonly Installation[];
}

/** For a verdict with no terms on record: the longest interval, which leaves only the turn of Close and Visual to judge. */
const TURN_ONLY: InspectionTerms = { intervalMonths: 36 };

const byOrder = (a: JudgedInspection, b: JudgedInspection): number =>
  compareText(a.moment.order, b.moment.order) ||
  GRADES.indexOf(a.grade) - GRADES.indexOf(b.grade) ||
  compareText(a.id, b.id);

/** Those made in the app keep the order of actions, even if a clock went back. Past ones go among them by day. */
function inSequence(inspections: JudgedInspection[]): JudgedInspection[] {
  const sequence = inspections.filter(({ past }) => !past).sort(byOrder);
  const past = inspections.filter((inspection) => inspection.past);
  for (const next of past.sort((a, b) => compareText(a.performedOn, b.performedOn) || byOrder(a, b))) {
    const before = sequence.findLastIndex((other) => other.past || isAfter(next.moment, other.moment));
    sequence.splice(before + 1, 0, next);
  }
  return sequence;
}

function installationsBefore(inspection: Inspection, moment: Moment, installations: readonly Installation[]): number {
  const isTrusted = moment.isPast || isBelievable(moment.order);
  const isBefore = (installation: Installation): boolean =>
    installation.id === inspection.installationId || (isTrusted && isAfter(moment, installationMoment(installation)));
  return installations.findLastIndex(isBefore) + 1;
}

function nothingEarned({ equipment, installations }: ItemHistory, count: number): Earned {
  const latest = installations[count - 1];
  return { installedOn: latest ? installationMoment(latest).day : installationDay(equipment) };
}

/** What the counting inspections have earned, either now or just before the given moment. */
export function earnedBy(history: ItemHistory, before?: Moment): Earned {
  const { installations, inspections } = history;
  const isIncluded = (moment: Moment): boolean => !before || isAfter(before, moment);
  const count = installations.filter((installation) => isIncluded(installationMoment(installation))).length;
  let earned = nothingEarned(history, count);
  for (const inspection of inspections) {
    if (inspection.installation === count && counts(inspection) && isIncluded(inspection.moment)) {
      earned = afterCounting(earned, inspection.performedOn, inspection.grade);
    }
  }
  return earned;
}

function gradeDueOn(day: Day, earned: Earned, terms: InspectionTerms): Grade {
  const { dueOn, detailedBy, routineGrade } = nextVisit(earned, terms);
  return dueAsOf({ dueOn, detailedBy, routineGrade, hasHighFault: false }, day).nextGrade;
}

/**
 * Sets each `dueGrade` from the inspections before it and the terms that it recorded. So only a void or an earlier
 * arrival changes a verdict, and every device finds the same one.
 */
function judge(history: ItemHistory<JudgedInspection>): void {
  const earnedByUnit = new Map<number, Earned>();
  const withdrawn = new Set<string | undefined>();
  // Format 1 recorded a verdict and no terms. It stands until a void or an arrival, which lends its own terms.
  let lentTerms: InspectionTerms | undefined;
  let lastVoidAt: Instant = '';
  let knowsEarlierVisits = false;

  for (const inspection of history.inspections) {
    const { performedOn, grade, past, voided, installation } = inspection;
    const earned = earnedByUnit.get(installation) ?? nothingEarned(history, installation);
    const followsFormat1Void = lastVoidAt >= inspection.createdAt && inspection.dueGrade !== 'detailed';
    const terms = inspection.terms ?? lentTerms ?? (followsFormat1Void ? TURN_ONLY : undefined);
    if (past && (!inspection.terms || (past.arrival === 'lone' && !knowsEarlierVisits))) {
      inspection.dueGrade = grade;
    } else if (terms) {
      const limits = terms.limits?.filter(({ failureId }) => !withdrawn.has(failureId));
      inspection.dueGrade = gradeDueOn(performedOn, earned, limits ? { ...terms, limits } : terms);
    }

    if (counts(inspection)) earnedByUnit.set(installation, afterCounting(earned, performedOn, grade));
    if (voided && !voided.keptFaults)
      for (const id of withCorrectedIds(inspection.id, history.inspections)) withdrawn.add(id);
    if (voided && voided.at > lastVoidAt) lastVoidAt = voided.at;
    if (!voided && !past?.arrival) knowsEarlierVisits = true;
    const intervalMonths = voided?.intervalMonths ?? inspection.terms?.intervalMonths;
    if (intervalMonths) lentTerms = { intervalMonths };
  }
}

/** All that `judgeHistory` reads of an item, as text. An edit that leaves this the same changes no verdict. */
export function judgedPartOf(equipment: Equipment): string {
  const entered = enteredInspections(equipment).map((made) => [
    made.id,
    made.grade,
    made.createdAt,
    inspectionMoment(made).day,
  ]);
  return [installationDay(equipment), ...entered].join();
}

/** Puts an item's records in order and judges each inspection. */
export function judgeHistory(
  equipment: Equipment,
  recorded: readonly Inspection[],
  unsorted: readonly Installation[],
): ItemHistory<JudgedInspection> {
  const installations = [...unsorted].sort(
    (a, b) => compareText(installationMoment(a).order, installationMoment(b).order) || compareText(a.id, b.id),
  );
  const placed = [...enteredInspections(equipment), ...recorded].map((inspection): JudgedInspection => {
    const moment = inspectionMoment(inspection);
    const installation = installationsBefore(inspection, moment, installations);
    const applies = installation === installations.length;
    // A key comes first, since older engines are several times slower to add keys after a leading spread.
    return { voided: undefined, ...inspection, performedOn: moment.day, moment, installation, applies };
  });
  const history = { equipment, inspections: inSequence(placed), installations };
  judge(history);
  return history;
}
