// Runs the scheduling rules forward. It decides no date, grade or pick itself. It only plays the crew, who pass every
// inspection on its due day, or today if that is past. They sample a lot on the first day that a member falls due whom
// a sample could cover, and pass its picks that day.

import type { InspectionTerms } from '../records';
import { dueAsOf, type Due } from '../rules/due';
import { afterCounting, nextVisit, type Earned } from '../rules/next-visit';
import { pickSample, type SampleCandidate } from '../rules/sampling';
import { pickLimit } from '../rules/schedule';
import type { Day, Grade } from '../types/vocabulary.types';
import type { Outlook } from './outlook';

export interface Alike<Item> {
  outlook: Outlook;
  items: Item[];
}

/** One inspection of each of these items. */
export interface ForecastVisit<Item> {
  day: Day;
  grade: Grade;
  /** They are overdue already. */
  isBacklog: boolean;
  items: Item[];
}

export interface Span {
  today: Day;
  /** The first day that is left out. */
  until: Day;
}

interface Run<Item> extends Span {
  visits: ForecastVisit<Item>[];
}

interface Member {
  id: string;
  tagKey: string;
}

/** An outlook with its next visit worked out once. These are made by the million, so none is built with a spread. */
interface Standing extends Pick<Outlook, 'earned' | 'terms' | 'hasHighFault' | 'takesCover'> {
  dueOn: Day;
  detailedBy: Day;
  routineGrade: Grade;
}

interface Group<Item> {
  standing: Standing;
  items: Item[];
}

function standingOf(earned: Earned, terms: InspectionTerms, hasHighFault: boolean, takesCover: boolean): Standing {
  const { dueOn, detailedBy, routineGrade } = nextVisit(earned, terms);
  return { earned, terms, hasHighFault, takesCover, dueOn, detailedBy, routineGrade };
}

function groupOf<Item>({ outlook: { earned, terms, hasHighFault, takesCover }, items }: Alike<Item>): Group<Item> {
  return { standing: standingOf(earned, terms, hasHighFault, takesCover), items };
}

function termsWith({ terms }: Standing, coveredOn?: Day, limits?: InspectionTerms['limits']): InspectionTerms {
  return { intervalMonths: terms.intervalMonths, movable: terms.movable, coveredOn, limits };
}

/** A pass meets every limit, and a high fault is taken to be closed with it. */
function passed(standing: Standing, day: Day, grade: Grade): Standing {
  return standingOf(afterCounting(standing.earned, day, grade), termsWith(standing), false, standing.takesCover);
}

function covered(standing: Standing, day: Day): Standing {
  const { earned, terms, hasHighFault, takesCover } = standing;
  return takesCover ? standingOf(earned, termsWith(standing, day, terms.limits), hasHighFault, takesCover) : standing;
}

function picked(standing: Standing, day: Day): Standing {
  const { earned, terms, hasHighFault, takesCover } = standing;
  const limits = [...(terms.limits ?? []), pickLimit(day)];
  return standingOf(earned, termsWith(standing, terms.coveredOn, limits), hasHighFault, takesCover);
}

const dayOf = ({ nextDueAt }: Due, today: Day): Day => (nextDueAt < today ? today : nextDueAt);

export const awaitsPick = ({ terms }: Outlook): boolean => terms.limits?.some(({ kind }) => kind === 'pick') ?? false;

/** Spares most members the working out of their grade. */
const mayBeDueBefore = ({ dueOn, hasHighFault }: Standing, end: Day): boolean => hasHighFault || dueOn < end;

function inspect<Item>(run: Run<Item>, group: Group<Item>, day: Day, due: Due): void {
  run.visits.push({ day, grade: due.nextGrade, isBacklog: due.nextDueAt < run.today, items: group.items });
  group.standing = passed(group.standing, day, due.nextGrade);
}

function inspectBefore<Item>(run: Run<Item>, group: Group<Item>, end: Day): void {
  while (mayBeDueBefore(group.standing, end)) {
    const due = dueAsOf(group.standing, run.today);
    const day = dayOf(due, run.today);
    if (day >= end) return;
    inspect(run, group, day, due);
  }
}

/** The first day before `end` on which it falls due and a clean sample would postpone it, or else `end`. */
function firstCoverableDay(start: Standing, today: Day, end: Day): Day {
  for (let standing = start; standing.takesCover && mayBeDueBefore(standing, end);) {
    const due = dueAsOf(standing, today);
    const day = dayOf(due, today);
    if (day >= end) break;
    if (dueAsOf(covered(standing, day), today).nextDueAt > day) return day;
    standing = passed(standing, day, due.nextGrade);
  }
  return end;
}

function pickAmong<Item extends Member>(groups: readonly Group<Item>[], day: Day, percent: number): Set<Item> {
  const candidates: (SampleCandidate & { item: Item })[] = [];
  for (const { standing, items } of groups) {
    const due = dueAsOf(standing, day);
    const lastCountedOn = standing.earned.counted?.day;
    for (const item of items) candidates.push({ id: item.id, tagKey: item.tagKey, due, lastCountedOn, item });
  }
  return new Set(pickSample(candidates, percent).map(({ item }) => item));
}

function sample<Item extends Member>(run: Run<Item>, groups: Group<Item>[], day: Day, percent: number): Group<Item>[] {
  const picks = pickAmong(groups, day, percent);
  const after: Group<Item>[] = [];
  for (const { standing, items } of groups) {
    const chosen = items.filter((item) => picks.has(item));
    const rest = chosen.length > 0 ? items.filter((item) => !picks.has(item)) : items;
    if (rest.length > 0) after.push({ standing: covered(standing, day), items: rest });
    if (chosen.length === 0) continue;
    const group = { standing: picked(standing, day), items: chosen };
    inspect(run, group, day, dueAsOf(group.standing, day));
    after.push(group);
  }
  return after;
}

/** The inspections of items that no sample will cover. */
export function forecastItems<Item>(groups: readonly Alike<Item>[], { today, until }: Span): ForecastVisit<Item>[] {
  const run: Run<Item> = { today, until, visits: [] };
  for (const alike of groups) inspectBefore(run, groupOf(alike), until);
  return run.visits;
}

/** The inspections of one lot's members in service. A cycle that is open is finished today. */
export function forecastLot<Item extends Member>(
  members: readonly Alike<Item>[],
  samplePercent: number,
  { today, until }: Span,
): ForecastVisit<Item>[] {
  const run: Run<Item> = { today, until, visits: [] };
  let groups = members.map((alike) => {
    const group = groupOf(alike);
    const { outlook } = alike;
    const start = group.standing;
    if (outlook.awaitedCover) group.standing = covered(start, outlook.awaitedCover);
    if (awaitsPick(outlook)) inspect(run, group, today, dueAsOf(start, today));
    return group;
  });
  for (;;) {
    const day = groups.reduce((first, { standing }) => firstCoverableDay(standing, today, first), until);
    for (const group of groups) inspectBefore(run, group, day);
    if (day === until) return run.visits;
    groups = sample(run, groups, day, samplePercent);
  }
}
