import { utf8ToBytes } from '@noble/hashes/utils.js';
import { isAtLeast } from '../rules/grades';
import type { Checklist, Equipment } from '../records';
import { CONCEPTS, GRADES, type Grade } from '../types/vocabulary.types';
import { sha256Hex } from '../utils/hash';
import type { Check } from './check.types';
import { COMMON_CHECKS, SPECIAL_CONDITIONS_CHECK } from './common-checks';
import { CONCEPT_CHECKS } from './concept-checks';

// An item may list several certificates, and each may be followed by its issue number.
const SPECIAL_CONDITIONS_SUFFIX = /(\d[\s./-]*|\s)X(?![a-z\d])/i;

/** In the order of the work: what can be seen first, what needs the cover off last. */
export function checklistFor(equipment: Pick<Equipment, 'protection' | 'certNo'>, grade: Grade): Check[] {
  const checks = new Set([
    ...COMMON_CHECKS,
    ...(SPECIAL_CONDITIONS_SUFFIX.test(equipment.certNo ?? '') ? [SPECIAL_CONDITIONS_CHECK] : []),
    ...CONCEPTS.filter((concept) => equipment.protection.includes(concept)).flatMap(
      (concept) => CONCEPT_CHECKS[concept],
    ),
  ]);
  return [...checks]
    .filter((check) => isAtLeast(grade, check.grade))
    .sort((a, b) => GRADES.indexOf(a.grade) - GRADES.indexOf(b.grade));
}

const BUILT_IN_CHECKS = [
  ...new Set([...COMMON_CHECKS, SPECIAL_CONDITIONS_CHECK, ...Object.values(CONCEPT_CHECKS).flat()]),
];

/** Every check that a form for one item can hold an answer to. */
export interface FormChecks {
  asked: Check[];
  /** Those of a higher grade than the one chosen. */
  deeper: Check[];
  /** Those that the item does not have. A draft may have answered them before the item was edited. */
  foreign: Check[];
  /** The register knows that the item does not suit its area. */
  isUnsuitable: boolean;
}

export interface Inspected {
  equipment: Equipment;
  isUnsuitable: boolean;
}

export function formChecks({ equipment, isUnsuitable }: Inspected, grade: Grade): FormChecks {
  const all = checklistFor(equipment, 'detailed');
  const ids = new Set(all.map(({ id }) => id));
  return {
    asked: all.filter((check) => isAtLeast(grade, check.grade)),
    deeper: all.filter((check) => !isAtLeast(grade, check.grade)),
    foreign: BUILT_IN_CHECKS.filter(({ id }) => !ids.has(id)),
    isUnsuitable,
  };
}

/** The wording to keep with an inspection, under an id that every device works out alike. */
export function wordingOf(checks: readonly Check[]): Pick<Checklist, 'id' | 'checks'> {
  const wording = checks.map(({ id, text }) => ({ id, text }));
  return { id: sha256Hex(utf8ToBytes(JSON.stringify(wording))).slice(0, 32), checks: wording };
}

export * from './findings';
