import type { Qualification } from '../records';
import { isAtLeast } from '../rules/grades';
import type { Day, Grade } from '../types/vocabulary.types';
import { addDays } from '../utils/days';
import { searchKey } from '../utils/text-keys';

const NOTICE_DAYS = 60;

export interface Competence {
  status: 'valid' | 'lapsed' | 'out-of-scope' | 'none';
  /** The one that the status rests on. */
  qualification?: Qualification;
}

/** The search keys of every name that its holder inspects under. */
function holderKeys({ person, otherNames = '' }: Qualification): string[] {
  return [person, ...otherNames.split(';')].map(searchKey).filter(Boolean);
}

/** Whether one person's qualifications covered an inspection of this grade on this day. */
export function competenceOn(held: readonly Qualification[], day: Day, grade: Grade): Competence {
  const begun = held
    .filter(({ validFrom }) => validFrom <= day)
    .sort((a, b) => Date.parse(b.expiresOn) - Date.parse(a.expiresOn));
  const covering = begun.find(({ highestGrade }) => isAtLeast(highestGrade, grade));
  const qualification = covering ?? begun[0];
  if (!qualification) return { status: 'none' };
  if (qualification.expiresOn < day) return { status: 'lapsed', qualification };
  return { status: covering ? 'valid' : 'out-of-scope', qualification };
}

/** A spelling that one of a person's qualifications lists finds all of them. */
export function qualificationsOf(all: readonly Qualification[], name: string): Qualification[] {
  const key = searchKey(name);
  const holders = new Set(all.filter((one) => holderKeys(one).includes(key)).map(({ person }) => searchKey(person)));
  // A spelling that two people share shows the competence of neither.
  const [holder] = holders.has(key) || holders.size > 1 ? [key] : holders;
  return all.filter(({ person }) => searchKey(person) === holder);
}

/** Whether a person holds any qualification today, and will still hold one when the notice has run. */
export function standingOn(held: readonly Qualification[], today: Day): 'valid' | 'expiring' | 'lapsed' | 'none' {
  const { status } = competenceOn(held, today, 'visual');
  if (status === 'none' || status === 'lapsed') return status;
  return competenceOn(held, addDays(today, NOTICE_DAYS), 'visual').status === 'valid' ? 'valid' : 'expiring';
}
