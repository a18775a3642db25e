import type { InspectionTerms } from '../records';
import { roundsSpeakingFor, takesCover } from '../rules/cover';
import { asScheduled } from '../rules/disputed';
import { earnedBy } from '../rules/judging';
import type { Earned } from '../rules/next-visit';
import { assessRisk } from '../rules/risk';
import type { Schedule, ScheduleFacts } from '../rules/schedule';
import type { Day, Grade } from '../types/vocabulary.types';

/** All that an item's future inspections depend on. Items with the same outlook are forecast together. */
export interface Outlook {
  earned: Earned;
  terms: InspectionTerms;
  hasHighFault: boolean;
  /** Its interval in no lot. */
  ownMonths: number;
  takesCover: boolean;
  /** The opening day of the open sample that will cover it, if that ends clean. */
  awaitedCover?: Day;
}

type Rare = Omit<InspectionTerms, 'intervalMonths'> & { installedOn?: Day; awaitedCover?: Day; hasHighFault?: true };
type Packed = [
  detailedOn: Day | null,
  countedOn: Day | null,
  countedGrade: Grade | null,
  intervalMonths: number,
  ownMonths: number,
  takesCover: number,
  rare: Rare,
];

/** As short text, for the schedule cache. It leaves out whatever cannot matter, so that more items are alike. */
export function writeOutlook(facts: ScheduleFacts, schedule: Schedule): string {
  const applying = asScheduled(facts);
  const { installedOn, counted, detailedOn } = earnedBy(applying);
  const limits = schedule.limits.map(({ kind, dueOn, since, grade }) => ({ kind, dueOn, since, grade }));
  const open = roundsSpeakingFor(facts).find((round) => round.status === 'open' && round.failureGroups.length === 0);
  return JSON.stringify([
    detailedOn ?? null,
    counted?.day ?? null,
    counted?.grade ?? null,
    schedule.intervalMonths,
    assessRisk(applying.factors, applying.surroundings).intervalMonths,
    Number(takesCover(facts)),
    {
      installedOn: detailedOn ? undefined : installedOn,
      movable: applying.factors.movable,
      coveredOn: schedule.coveredOn,
      limits: limits.length > 0 ? limits : undefined,
      awaitedCover: open?.openedOn,
      hasHighFault: schedule.hasHighFault || undefined,
    },
  ] satisfies Packed);
}

export function readOutlook(text: string): Outlook {
  const [detailedOn, day, grade, intervalMonths, ownMonths, cover, rare] = JSON.parse(text) as Packed;
  const { installedOn = '', movable, coveredOn, limits, awaitedCover, hasHighFault = false } = rare;
  return {
    earned: { installedOn, counted: day && grade ? { day, grade } : undefined, detailedOn: detailedOn ?? undefined },
    terms: { intervalMonths, movable, coveredOn, limits },
    hasHighFault,
    ownMonths,
    takesCover: cover === 1,
    awaitedCover,
  };
}

/** As it would be if its lot were deleted today. A recall outlives the lot. */
export function outOfLot(outlook: Outlook): Outlook {
  const { movable, limits } = outlook.terms;
  const kept = limits?.filter(({ kind }) => kind !== 'pick');
  const terms = { intervalMonths: outlook.ownMonths, movable, coveredOn: undefined, limits: kept };
  return { ...outlook, terms, takesCover: false, awaitedCover: undefined };
}
