import { utf8ToBytes } from '@noble/hashes/utils.js';
import { t } from '../i18n';
import { isAtLeast } from '../rules/grades';
import type { Checklist, Equipment, SiteCheck } from '../records';
import { CONCEPTS, GRADES, type EquipmentType, type Grade } from '../types/vocabulary.types';
import { sha256Hex } from '../utils/hash';
import type { Check } from './check.types';
import { COMMON_CHECKS, SPECIAL_CONDITIONS_CHECK } from './common-checks';
import { CONCEPT_CHECKS } from './concept-checks';

// An item may list several certificates, and each may be followed by its issue number.
const SPECIAL_CONDITIONS_SUFFIX = /(\d[\s./-]*|\s)X(?![a-z\d])/i;

type CheckedItem = Pick<Equipment, 'protection' | 'certNo' | 'type' | 'specialConditions'>;

/** By check, the part that it is about and the types that never have one. */
const MISSING_PARTS: Record<string, { part: 'lamp' | 'motor'; types: EquipmentType[] }> = {
  lamp: { part: 'lamp', types: ['motor', 'junction-box', 'heater', 'socket'] },
  'e-motor-trip': { part: 'motor', types: ['luminaire', 'junction-box', 'instrument', 'control-station', 'socket'] },
};

function forType(check: Check, type: EquipmentType | undefined): Check {
  const missing = MISSING_PARTS[check.id];
  if (!type || !missing?.types.includes(type)) return check;
  return { ...check, notApplicable: t(`inspection.hasNo.${missing.part}`, { type: t(`fields.type.${type}`) }) };
}

/** An item with no recorded type is asked the checks of every type. */
function isAskedOf({ protection, type }: CheckedItem, { concepts, types, deleted }: SiteCheck): boolean {
  const hasConcept = concepts.length === 0 || concepts.some((concept) => protection.includes(concept));
  return !deleted && hasConcept && (types.length === 0 || !type || types.includes(type));
}

export function hasSpecialConditions({ certNo, specialConditions }: CheckedItem): boolean {
  return !!specialConditions || SPECIAL_CONDITIONS_SUFFIX.test(certNo ?? '');
}

/** In the order of the work: what can be seen first, what needs the cover off last. */
export function checklistFor(equipment: CheckedItem, grade: Grade, siteChecks: readonly SiteCheck[] = []): Check[] {
  const checks = new Set<Check>([
    ...COMMON_CHECKS,
    ...(hasSpecialConditions(equipment)
      ? [{ ...SPECIAL_CONDITIONS_CHECK, conditions: equipment.specialConditions }]
      : []),
    ...CONCEPTS.filter((concept) => equipment.protection.includes(concept)).flatMap(
      (concept) => CONCEPT_CHECKS[concept],
    ),
    ...siteChecks.filter((check) => isAskedOf(equipment, check)),
  ]);
  return [...checks]
    .filter((check) => isAtLeast(grade, check.grade))
    .map((check) => forType(check, equipment.type))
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
  equipment: CheckedItem;
  siteId: string | undefined;
  /** Those of every site, deleted ones included. */
  siteChecks: readonly SiteCheck[];
  isUnsuitable: boolean;
}

export function formChecks({ equipment, siteId, siteChecks, isUnsuitable }: Inspected, grade: Grade): FormChecks {
  const ofSite = siteChecks.filter((check) => !check.siteId || check.siteId === siteId);
  const all = checklistFor(equipment, 'detailed', ofSite);
  const ids = new Set(all.map(({ id }) => id));
  return {
    asked: all.filter((check) => isAtLeast(grade, check.grade)),
    deeper: all.filter((check) => !isAtLeast(grade, check.grade)),
    foreign: [...BUILT_IN_CHECKS, ...siteChecks].filter(({ id }) => !ids.has(id)),
    isUnsuitable,
  };
}

/** The wording to keep with an inspection, under an id that every device works out alike. */
export function wordingOf(checks: readonly Check[]): Pick<Checklist, 'id' | 'checks'> {
  const wording = checks.map(({ id, text }) => ({ id, text }));
  return { id: sha256Hex(utf8ToBytes(JSON.stringify(wording))).slice(0, 32), checks: wording };
}
