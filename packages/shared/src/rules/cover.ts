import type { Day } from '../types/vocabulary.types';
import { asScheduled, suitabilityOf } from './disputed';
import { lotBarOf } from './eligibility';
import { earnedBy } from './judging';
import { profileOf } from './lot-visits';
import { nextVisit } from './next-visit';
import { assessRisk } from './risk';
import { hasPart, pickingCycle, type Membership, type Round } from './rounds';
import type { Schedule, ScheduleFacts } from './schedule';

/** Whether any sample could stand in for this item's inspection. */
export function takesCover(facts: ScheduleFacts): boolean {
  const { equipment, area, lot, factors, surroundings } = asScheduled(facts);
  return (
    lot !== undefined &&
    lot.siteId === area?.siteId &&
    !lotBarOf(equipment) &&
    assessRisk(factors, surroundings).band !== 'high' &&
    suitabilityOf(facts).status !== 'unsuitable'
  );
}

export function wasUnsampledMember(membership: Membership, profile?: string): boolean {
  const { round, parts } = membership;
  return (
    !pickingCycle(membership) &&
    round.cycles.some(
      (cycle) => !cycle.cancelled && hasPart(parts, cycle, 'unpicked') && (!profile || cycle.profile === profile),
    )
  );
}

/** The rounds that speak for the item if they are clean: it is still in their lot, and still what they sampled. */
export function roundsSpeakingFor(facts: ScheduleFacts): Round[] {
  if (facts.rounds.length === 0 || !takesCover(facts)) return [];
  const profile = profileOf(facts.surroundings, facts.equipment.protection);
  return facts.rounds
    .filter((membership) => membership.round.lotId === facts.lot?.id && wasUnsampledMember(membership, profile))
    .map(({ round }) => round);
}

/** The high faults that were open at the end of that day, or with no day, that are open now. */
export function highFaultsOn({ highFaults }: ScheduleFacts, day?: Day): ScheduleFacts['highFaults'] {
  return highFaults.filter(({ raisedOn, endedOn }) =>
    day ? raisedOn <= day && (!endedOn || endedOn > day) : !endedOn,
  );
}

/** The clean rounds that really moved the item's due date, and an open one that will if it ends clean. */
export function roundsThatSaved(facts: ScheduleFacts, { intervalMonths, limits }: Schedule): Round[] {
  const speaking = roundsSpeakingFor(facts);
  const saving: Round[] = [];
  let coveredOn: Day | undefined;
  for (const membership of facts.rounds) {
    const { round } = membership;
    if (round.status === 'cancelled' || round.failureGroups.length > 0 || !wasUnsampledMember(membership)) continue;
    // Cover that lasted until the item's next inspection was a saving, whatever has changed since.
    const next = facts.inspections.find((made) => !made.voided && made.performedOn > round.openedOn)?.terms;
    const used = next?.coveredOn && next.coveredOn >= round.openedOn ? next : undefined;
    if (!used && !speaking.includes(round)) continue;

    const earned = earnedBy(facts, round.finished);
    const terms = {
      intervalMonths: used?.intervalMonths ?? intervalMonths,
      limits: limits.filter(({ kind, since }) => kind === 'imported' || (kind === 'recall' && since < round.openedOn)),
    };
    const dueOn = (cover: Day | undefined): Day => nextVisit(earned, { ...terms, coveredOn: cover }).dueOn;
    if (dueOn(round.openedOn) > dueOn(coveredOn) && highFaultsOn(facts, round.finished?.day).length === 0) {
      saving.push(round);
    }
    if (round.status === 'clean') coveredOn = round.openedOn;
  }
  return saving;
}
