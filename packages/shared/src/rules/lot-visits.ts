import type { Inspection } from '../records';
import { CONCEPTS, type Concept, type Grade } from '../types/vocabulary.types';
import { counts } from './grades';
import type { ItemHistory, JudgedBrief } from './judging';
import { installationMoment, type Moment, type Order } from './moments';
import type { Surroundings } from './risk';

/** The same string for the same set of concepts, in any order. */
export function conceptKey(protection: readonly Concept[]): string {
  return CONCEPTS.filter((concept) => protection.includes(concept)).join('');
}

/** The same string for items that are alike enough to speak for each other. */
export function profileOf({ zone, environment }: Surroundings, protection: readonly Concept[]): string {
  return `${zone} ${environment} ${conceptKey(protection)}`;
}

/** All that a lot needs to know of one inspection of a member. */
export interface Visit extends Moment, Pick<Inspection, 'id' | 'equipmentId' | 'cycleId' | 'recallIds'> {
  grade: Grade;
  counts: boolean;
  failure?: 'high' | 'lesser';
  /** What the item was when inspected, and whether it was on its lot's site and below High. Not in format 1. */
  unit?: { profile: string; isEligible: boolean };
  /** When the inspected unit took another's place. */
  replacedAt?: Order;
}

/** A voided failure stands while its faults do. A corrected one is carried on by its correction. */
function isStandingFailure({ result, voided }: JudgedBrief): boolean {
  return result === 'fail' && (!voided || (voided.keptFaults === true && !voided.correctedBy));
}

function describeUnit(unit: NonNullable<JudgedBrief['unit']>): Visit['unit'] {
  return { profile: profileOf(unit, unit.protection), isEligible: unit.band !== 'high' && !unit.isOffLotSite };
}

/** The inspections that can complete a pick, lift a recall or fail a cycle. A date typed on the item does none. */
export function visitsOf({ equipment, inspections, installations }: ItemHistory): Visit[] {
  const visits: Visit[] = [];
  // Cached verdicts share one `unit` for as long as it stays the same.
  let described: { unit?: JudgedBrief['unit']; as?: Visit['unit'] } = {};
  for (const inspection of inspections) {
    const { id, cycleId, recallIds, grade, moment, unit, past, terms } = inspection;
    const fails = isStandingFailure(inspection);
    if ((past && !terms) || (!fails && !counts(inspection))) continue;
    const replacement = installations.slice(0, inspection.installation).findLast(({ kind }) => kind === 'replacement');
    if (unit !== described.unit) described = { unit, as: unit && describeUnit(unit) };
    visits.push({
      id,
      equipmentId: equipment.id,
      day: moment.day,
      order: moment.order,
      isPast: moment.isPast,
      cycleId,
      recallIds,
      grade,
      counts: counts(inspection),
      failure: fails ? (inspection.worstSeverity === 'high' ? 'high' : 'lesser') : undefined,
      unit: described.as,
      replacedAt: replacement && installationMoment(replacement).order,
    });
  }
  return visits;
}
