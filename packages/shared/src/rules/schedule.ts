import type { InspectionTerms } from '../records';
import type { Day } from '../types/vocabulary.types';
import { addDays } from '../utils/days';
import { highFaultsOn, roundsSpeakingFor } from './cover';
import { asScheduled, type PlacedItem } from './disputed';
import { counts } from './grades';
import { earnedBy, type ItemHistory } from './judging';
import { visitsOf } from './lot-visits';
import { installationMoment, isAfter, type Moment, type Order } from './moments';
import { nextVisit, type Limit, type NextVisit } from './next-visit';
import { standingRecalls } from './recalls';
import { assessRisk, type Risk, type RiskFactors, type Surroundings } from './risk';
import { doneBy, pickingCycle, type CycleHead, type Membership } from './rounds';

const DAYS_TO_INSPECT_A_PICK = 30;

export interface ScheduleFacts extends ItemHistory, PlacedItem {
  /** The item's own and its area's, or the stricter ones while a conflict is open. */
  factors: RiskFactors;
  surroundings: Surroundings;
  hasHighFault: boolean;
  /** Closed ones too, since they held the due date in their time. */
  highFaults: readonly { raisedOn: Day; endedOn: Day | null; inspectionId: string | null }[];
  /** Of every lot that has had the item in a cycle. */
  rounds: readonly Membership[];
  /** Each time that it came back into service. Only needed if a cycle opened without it. */
  returns: readonly Order[];
}

/** Holds on any day, so a cached copy needs no refreshing at midnight. `dueAsOf` reads it for a given day. */
export interface Schedule extends Risk, NextVisit {
  hasHighFault: boolean;
  /** Of the unit that is there now. Before that day, the item is not yet installed. */
  installedOn: Day;
  lastDetailedAt: Day | undefined;
  lastCountedOn: Day | undefined;
  /** The last inspection of any grade, or else the installation. */
  lastSeenOn: Day;
  limits: Limit[];
  /** The last failure behind each recall. */
  recallIds: string[];
}

type Limits = Pick<Schedule, 'limits' | 'recallIds'>;

/** A void can reopen a cycle of a lot that the item has since left, which is then no longer its concern. */
function openPicks(facts: ScheduleFacts): Membership[] {
  const { rounds, lot } = asScheduled(facts);
  return rounds.filter((each) => each.round.status === 'open' && each.round.lotId === lot?.id && pickingCycle(each));
}

/** The open cycle that has picked the item. */
export function openPickOf(facts: ScheduleFacts): CycleHead | undefined {
  const [membership] = openPicks(facts);
  return membership && pickingCycle(membership);
}

/** The deadline of a pick in a cycle that opened on this day. */
export function pickLimit(since: Day): Limit {
  return { kind: 'pick', dueOn: addDays(since, DAYS_TO_INSPECT_A_PICK), since };
}

function lotLimits(facts: ScheduleFacts, at: Moment | undefined): Limits {
  if (facts.rounds.length === 0) return { limits: [], recallIds: [] };
  const isEarlier = (moment: Moment): boolean => !at || isAfter(at, moment);
  const visits = visitsOf(facts).filter(isEarlier);
  const replaced = facts.installations
    .filter(({ kind }) => kind === 'replacement')
    .map(installationMoment)
    .findLast(isEarlier);

  const recalls = standingRecalls({ visits, replaced, rounds: facts.rounds, returns: facts.returns });
  const limits = recalls.map(({ dueOn, grade, lastFailureId, isOnlyFailure }): Limit => {
    return { kind: 'recall', dueOn, since: dueOn, grade, failureId: isOnlyFailure ? lastFailureId : undefined };
  });
  for (const membership of openPicks(facts)) {
    if (!doneBy(visits, membership)) limits.push(pickLimit(membership.round.openedOn));
  }
  return {
    limits: limits.filter(({ since }) => !at || since <= at.day),
    recallIds: recalls.map(({ lastFailureId }) => lastFailureId),
  };
}

/** The deadlines from lots and from the item's file, now or at a past moment. */
function limitsOf(facts: ScheduleFacts, at?: Moment): Limits {
  const found = lotLimits(facts, at);
  const { importedDueOn: dueOn, importedDueGrade: grade, createdOn } = asScheduled(facts).equipment;
  if (!dueOn) return found;
  const last = facts.inspections.findLast((made) => counts(made) && (!at || isAfter(at, made.moment)));
  const isSameInstallation = facts.installations.every((later) => at && !isAfter(at, installationMoment(later)));
  if (isSameInstallation && (!last || last.past?.arrival)) {
    found.limits.push({ kind: 'imported', dueOn, since: createdOn, grade });
  }
  return found;
}

function termsWith(facts: ScheduleFacts, limits: Limit[], at?: Moment): InspectionTerms {
  const { factors, surroundings, lot } = asScheduled(facts);
  const cover = roundsSpeakingFor(facts).findLast(
    ({ status, finished }) => status === 'clean' && (!at || !finished || isAfter(at, finished)),
  );
  return {
    intervalMonths: assessRisk(factors, surroundings, lot?.intervalMonths).intervalMonths,
    movable: factors.movable,
    coveredOn: cover?.openedOn,
    limits: limits.length > 0 ? limits : undefined,
  };
}

/** What an inspection at this moment is judged by, apart from the inspections before it. */
export function termsAt(facts: ScheduleFacts, moment: Moment): InspectionTerms {
  const at = moment.isPast && moment;
  const holds = highFaultsOn(facts, at?.day).map(({ raisedOn, inspectionId }): Limit => {
    return { kind: 'high-fault', dueOn: moment.day, since: raisedOn, failureId: inspectionId ?? undefined };
  });
  return termsWith(facts, [...limitsOf(facts, at).limits, ...holds], at);
}

export function computeSchedule(facts: ScheduleFacts): Schedule {
  const { factors, surroundings, lot } = asScheduled(facts);
  const { score, band, intervalMonths } = assessRisk(factors, surroundings, lot?.intervalMonths);
  const { limits, recallIds } = limitsOf(facts);
  const earned = earnedBy(asScheduled(facts));
  const { dueOn, reason, detailedBy, routineGrade, coveredOn } = nextVisit(earned, termsWith(facts, limits));
  const seen = facts.inspections.findLast(({ applies, voided }) => applies && !voided);
  return {
    score,
    band,
    intervalMonths,
    dueOn,
    reason,
    detailedBy,
    routineGrade,
    coveredOn,
    hasHighFault: facts.hasHighFault,
    installedOn: earned.installedOn,
    lastDetailedAt: earned.detailedOn,
    lastCountedOn: earned.counted?.day,
    lastSeenOn: seen?.performedOn ?? earned.installedOn,
    limits,
    recallIds,
  };
}
