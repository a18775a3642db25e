import { t } from '../i18n';
import type { Day } from '../types/vocabulary.types';
import { addMonths, formatDay } from '../utils/days';
import type { Problem } from '../utils/refusal';
import type { Due } from './due';
import { compareText } from './inspection-order';
import type { Schedule } from './schedule';

/** The longest period between inspections that IEC 60079-17 allows without expert advice. */
const LONGEST_UNSEEN_MONTHS = 36;

export interface SampleCandidate extends Pick<Schedule, 'lastCountedOn'> {
  id: string;
  /** The `nameKey` of its tag number, which sorts as people count. */
  tagKey: string;
  due: Due;
}

/** In whole numbers: 25 × 0.28 is just over 7 in floating point. */
export function sampleSize(members: number, percent: number): number {
  return Math.floor((members * percent + 99) / 100);
}

function isDue(member: Pick<SampleCandidate, 'due'>): boolean {
  return member.due.status !== 'later';
}

export function nothingDueProblems(members: readonly Pick<SampleCandidate, 'due'>[]): Problem[] {
  if (members.some(isDue)) return [];
  const [next] = members.map((member) => member.due.nextDueAt).sort();
  const message = next ? t('lotRules.nothing-due', { day: formatDay(next) }) : t('lotRules.noMembers');
  return [{ code: 'nothing-due', message }];
}

export function pickSample<Member extends SampleCandidate>(members: readonly Member[], percent: number): Member[] {
  return [...members]
    .sort(
      (a, b) =>
        Number(isDue(b)) - Number(isDue(a)) ||
        compareText(a.lastCountedOn ?? '', b.lastCountedOn ?? '') ||
        compareText(a.tagKey, b.tagKey) ||
        compareText(a.id, b.id),
    )
    .slice(0, sampleSize(members.length, percent));
}

/** Its Detailed deadline falls inside the interval that a clean sample today would cover. */
export function needsDetailedRegardless(member: Pick<Schedule, 'detailedBy' | 'intervalMonths'>, today: Day): boolean {
  return member.detailedBy < addMonths(today, member.intervalMonths);
}

/** Only the routine date makes it due, and a clean sample opened today would move that by a whole interval. */
export function isCoverable(item: Schedule, today: Day): boolean {
  const isRoutine = item.reason.kind === 'routine' || item.reason.kind === 'cover';
  return isRoutine && !item.hasHighFault && !needsDetailedRegardless(item, today);
}

export function isLongUnseen(member: Pick<Schedule, 'lastSeenOn'>, today: Day): boolean {
  return addMonths(member.lastSeenOn, LONGEST_UNSEEN_MONTHS) < today;
}
