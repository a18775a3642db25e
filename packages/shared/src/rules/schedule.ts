import type { Equipment, Inspection, Lot } from '../records';
import type { Day, Grade } from '../types/vocabulary.types';
import { addDays, addMonths } from '../utils/days';
import { counts, deeperGrade } from './grades';
import { byTimePerformed } from './inspection-order';
import { covers, isOpenPick, standingRecalls } from './lot-effects';
import { assessRisk, type Risk, type RiskFactors, type Surroundings } from './risk';
import type { Round } from './rounds';

const INTERVALS_BETWEEN_DETAILED = 3;
const DAYS_TO_INSPECT_A_PICK = 30;

export interface ScheduleFacts {
  equipment: Equipment;
  /** The item's own and its area's, or the stricter of two versions while a conflict is unreviewed. */
  factors: RiskFactors;
  surroundings: Surroundings;
  lot: Lot | undefined;
  inspections: readonly Inspection[];
  hasHighFault: boolean;
  /** Of every lot that has had the item in a cycle. */
  rounds: readonly Round[];
}

export interface DueReason {
  kind: 'recall' | 'first-detailed' | 'detailed-deadline' | 'routine' | 'cover' | 'pick';
  /** The day that the due date is counted from. */
  since: Day;
  /** The grade of the inspection on that day, if there was one. */
  grade?: Grade;
}

/** Holds on any day, so a cached copy needs no refreshing at midnight. `dueAsOf` reads it for a given day. */
export interface Schedule extends Risk {
  dueOn: Day;
  reason: DueReason;
  detailedBy: Day;
  /** The grade, unless the Detailed deadline is near. */
  routineGrade: Grade;
  hasHighFault: boolean;
  lastDetailedAt: Day | undefined;
  lastCountedOn: Day | undefined;
  /** The last inspection of any grade, or else the installation. */
  lastSeenOn: Day;
  /** The opening day of the clean sample that stands in for an inspection. */
  coveredOn: Day | undefined;
  recallIds: string[];
}

interface Visit {
  day: Day;
  grade: Grade;
}

/** On the same day, the one listed later wins. */
function latest(...visits: (Visit | undefined)[]): Visit | undefined {
  return visits.reduce((last, visit) => (visit && (!last || visit.day >= last.day) ? visit : last), undefined);
}

function lastVisits(
  equipment: Equipment,
  inspections: readonly Inspection[],
): Record<'seen' | 'counted' | 'detailed', Visit | undefined> {
  const { enteredDetailedAt, importedInspection: imported } = equipment;
  const entered: Visit | undefined = enteredDetailedAt ? { day: enteredDetailedAt, grade: 'detailed' } : undefined;
  const recorded = inspections.filter((inspection) => !inspection.voided).sort(byTimePerformed);
  const last = (matches: (inspection: Inspection) => boolean): Visit | undefined => {
    const found = recorded.findLast(matches);
    return found && { day: found.performedOn, grade: found.grade };
  };
  return {
    seen: latest(imported, entered, last(Boolean)),
    counted: latest(imported, entered, last(counts)),
    detailed: latest(
      imported?.grade === 'detailed' ? imported : undefined,
      entered,
      last(({ grade }) => grade === 'detailed'),
    ),
  };
}

export function computeSchedule(facts: ScheduleFacts): Schedule {
  const { equipment, surroundings, lot, inspections, rounds } = facts;
  const { score, band, intervalMonths } = assessRisk(facts.factors, surroundings, lot?.intervalMonths);
  const { seen, counted, detailed } = lastVisits(equipment, inspections);
  const installedOn = equipment.installedAt ?? equipment.createdOn;

  // On the same day, the reason listed first is the one shown.
  const deadlines: { dueOn: Day; reason: DueReason }[] = [];
  let routineGrade: Grade = !detailed ? 'detailed' : counted?.grade === 'close' ? 'visual' : 'close';

  const recalls = standingRecalls(rounds, equipment.id, inspections);
  for (const { performedOn, grade } of recalls) {
    deadlines.push({ dueOn: performedOn, reason: { kind: 'recall', since: performedOn, grade } });
    routineGrade = deeperGrade(routineGrade, grade);
  }

  const detailedBy = detailed ? addMonths(detailed.day, INTERVALS_BETWEEN_DETAILED * intervalMonths) : installedOn;
  deadlines.push({
    dueOn: detailedBy,
    reason: detailed
      ? { kind: 'detailed-deadline', since: detailed.day, grade: 'detailed' }
      : { kind: 'first-detailed', since: installedOn },
  });

  let coveredOn: Day | undefined;
  if (counted) {
    const { zone, environment } = surroundings;
    const candidate = { id: equipment.id, lotId: lot?.id, band, zone, environment, protection: equipment.protection };
    coveredOn = rounds.findLast((round) => round.openedOn > counted.day && covers(round, candidate))?.openedOn;
    deadlines.push({
      dueOn: addMonths(coveredOn ?? counted.day, intervalMonths),
      reason: coveredOn
        ? { kind: 'cover', since: coveredOn }
        : { kind: 'routine', since: counted.day, grade: counted.grade },
    });
  }

  for (const round of rounds) {
    if (!isOpenPick(round, equipment.id, lot?.id) || round.done.has(equipment.id)) continue;
    deadlines.push({
      dueOn: addDays(round.openedOn, DAYS_TO_INSPECT_A_PICK),
      reason: { kind: 'pick', since: round.openedOn },
    });
  }

  const { dueOn, reason } = deadlines.reduce((first, next) => (next.dueOn < first.dueOn ? next : first));
  return {
    score,
    band,
    intervalMonths,
    dueOn,
    reason,
    detailedBy,
    routineGrade,
    hasHighFault: facts.hasHighFault,
    lastDetailedAt: detailed?.day,
    lastCountedOn: counted?.day,
    lastSeenOn: seen?.day ?? installedOn,
    coveredOn,
    recallIds: recalls.map((failed) => failed.id),
  };
}
