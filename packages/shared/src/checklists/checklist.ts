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

/** The wording to keep with an inspection, under an id that every device works out alike. */
export function wordingOf(checks: readonly Check[]): Pick<Checklist, 'id' | 'checks'> {
  const wording = checks.map(({ id, text }) => ({ id, text }));
  return { id: sha256Hex(utf8ToBytes(JSON.stringify(wording))).slice(0, 32), checks: wording };
}
