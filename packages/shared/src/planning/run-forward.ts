// Runs the scheduling rules forward. It decides no date, grade or pick itself. It only plays the crew, who pass every
// inspection on its due day, or today if that is past. They sample a lot on the first day that a member falls due whom
// a sample could cover, and pass its picks that day.

import { dueAsOf, type Due } from '../rules/due';
import { afterCounting, nextVisit } from '../rules/next-visit';
import { pickSample } from '../rules/sampling';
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

interface Span {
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

function dueOf({ earned, terms, hasHighFault }: Outlook, day: Day): Due {
  const { dueOn, detailedBy, routineGrade } = nextVisit(earned, terms);
  return dueAsOf({ dueOn, detailedBy, routineGrade, hasHighFault }, day);
}

/** A pass meets every limit, and a high fault is taken to be closed with it. */
function passed(outlook: Outlook, day: Day, grade: Grade): Outlook {
  const { intervalMonths, movable } = outlook.terms;
  const terms = { intervalMonths, movable, coveredOn: undefined, limits: undefined };
  return { ...outlook, earned: afterCounting(outlook.earned, day, grade), terms, hasHighFault: false };
}

const covered = (outlook: Outlook, coveredOn: Day): Outlook =>
  outlook.takesCover ? { ...outlook, terms: { ...outlook.terms, coveredOn } } : outlook;

const dayOf = ({ nextDueAt }: Due, today: Day): Day => (nextDueAt < today ? today : nextDueAt);

export const awaitsPick = ({ terms }: Outlook): boolean => terms.limits?.some(({ kind }) => kind === 'pick') ?? false;

function inspect<Item>(run: Run<Item>, group: Alike<Item>, day: Day, due: Due): void {
  run.visits.push({ day, grade: due.nextGrade, isBacklog: due.nextDueAt < run.today, items: group.items });
  group.outlook = passed(group.outlook, day, due.nextGrade);
}

function inspectBefore<Item>(run: Run<Item>, group: Alike<Item>, end: Day): void {
  for (;;) {
    const due = dueOf(group.outlook, run.today);
    const day = dayOf(due, run.today);
    if (day >= end) return;
    inspect(run, group, day, due);
  }
}

/** The first day before `end` on which it falls due and a clean sample would postpone it, or else `end`. */
function firstCoverableDay(start: Outlook, today: Day, end: Day): Day {
  for (let outlook = start; outlook.takesCover;) {
    const due = dueOf(outlook, today);
    const day = dayOf(due, today);
    if (day >= end) break;
    if (dueOf(covered(outlook, day), today).nextDueAt > day) return day;
    outlook = passed(outlook, day, due.nextGrade);
  }
  return end;
}

function sample<Item extends Member>(run: Run<Item>, groups: Alike<Item>[], day: Day, percent: number): Alike<Item>[] {
  const candidates = groups.flatMap(({ outlook, items }) => {
    const [due, lastCountedOn] = [dueOf(outlook, day), outlook.earned.counted?.day];
    return items.map((item) => ({ id: item.id, tagKey: item.tagKey, due, lastCountedOn, item }));
  });
  const picks = new Set(pickSample(candidates, percent).map(({ item }) => item));
  const after: Alike<Item>[] = [];
  for (const { outlook, items } of groups) {
    const rest = items.filter((item) => !picks.has(item));
    if (rest.length > 0) after.push({ outlook: covered(outlook, day), items: rest });
    if (rest.length === items.length) continue;
    const picked = { outlook, items: items.filter((item) => picks.has(item)) };
    const limits = [...(outlook.terms.limits ?? []), pickLimit(day)];
    inspect(run, picked, day, dueOf({ ...outlook, terms: { ...outlook.terms, limits } }, day));
    after.push(picked);
  }
  return after;
}

/** The inspections of items that no sample will cover. */
export function forecastItems<Item>(groups: readonly Alike<Item>[], span: Span): ForecastVisit<Item>[] {
  const run: Run<Item> = { ...span, visits: [] };
  for (const group of groups) inspectBefore(run, { ...group }, run.until);
  return run.visits;
}

/** The inspections of one lot's members in service. A cycle that is open is finished today. */
export function forecastLot<Item extends Member>(
  members: readonly Alike<Item>[],
  samplePercent: number,
  span: Span,
): ForecastVisit<Item>[] {
  const { today, until } = span;
  const run: Run<Item> = { today, until, visits: [] };
  let groups = members.map(({ outlook, items }) => {
    const group = { outlook: outlook.awaitedCover ? covered(outlook, outlook.awaitedCover) : outlook, items };
    if (awaitsPick(outlook)) inspect(run, group, today, dueOf(outlook, today));
    return group;
  });
  for (;;) {
    const day = groups.reduce((first, { outlook }) => firstCoverableDay(outlook, today, first), until);
    for (const group of groups) inspectBefore(run, group, day);
    if (day === until) return run.visits;
    groups = sample(run, groups, day, samplePercent);
  }
}
