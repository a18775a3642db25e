import { utf8ToBytes } from '@noble/hashes/utils.js';
import { t } from '../i18n';
import type { Area, Equipment } from '../records';
import { DUST_GROUPS, GAS_GROUPS, TEMP_CLASSES, type Concept, type Zone } from '../types/vocabulary.types';
import { sha256Hex } from '../utils/hash';
import type { Problem } from '../utils/refusal';
import { followZone, rememberedReading } from './follow-marking';
import { atmosphereOf } from './marking';
import type { OtherPlate } from './marking-others';
import { zoneLevel } from './risk';

/** From worst to best. */
export const SUITABILITIES = ['unsuitable', 'unknown', 'suitable'] as const;
export type SuitabilityStatus = (typeof SUITABILITIES)[number];

export interface Suitability {
  status: SuitabilityStatus;
  /** It is unknown, and only an engineer's verdict or a better record of its plate can settle that. */
  needsAssessment: boolean;
  /** The item's verdict, if that is what decides. */
  verdict?: Equipment['verdict'];
  /** Why it is unsuitable, or else what is missing to tell. Worded only when read, since caches need none. */
  readonly reasons: string[];
}

// What a verdict judges. Stored verdicts hold a hash of these, so changing either list makes them lapse.
const JUDGED_OF_ITEM = [
  'marking',
  'protection',
  'epl',
  'group',
  'tempClass',
  'surfaceTemp',
  'ambientMin',
  'ambientMax',
  'certNo',
  'manufacturer',
  'model',
  'serial',
] as const;
const JUDGED_OF_AREA = [
  'zone',
  'gasGroup',
  'dustGroup',
  'tempClass',
  'maxSurfaceTemp',
  'ambientMin',
  'ambientMax',
] as const;

export type Rating = Partial<Pick<Equipment, (typeof JUDGED_OF_ITEM)[number] | 'verdict' | 'toAssess'>>;
export type Classification = Pick<Area, (typeof JUDGED_OF_AREA)[number]>;
type Plate = Rating & { otherPlate?: OtherPlate };

interface Finding {
  /** A `gap` is a figure that nobody has recorded. A `doubt` needs an engineer. */
  kind: 'fault' | 'doubt' | 'gap';
  wording(): string;
}

const fault = (wording: () => string): Finding[] => [{ kind: 'fault', wording }];
const doubt = (wording: () => string): Finding[] => [{ kind: 'doubt', wording }];
const gap = (wording: () => string): Finding[] => [{ kind: 'gap', wording }];

// An item may list several certificates, and each may be followed by its issue number.
const COMPONENT_SUFFIX = /(\d[\s./-]*|\s)U(?![a-z\d])/i;

/** Both its concept and its EPL are known. Any other item is kept out of lots. */
export function isRated({ protection, epl }: Pick<Rating, 'protection' | 'epl'>): boolean {
  return epl !== undefined && protection !== undefined && protection.length > 0;
}

/** Checks the ambient range of a plate or of an area. */
export function ambientProblems({
  ambientMin = -Infinity,
  ambientMax = Infinity,
}: Pick<Rating, 'ambientMin' | 'ambientMax'>): Problem[] {
  return ambientMin > ambientMax
    ? [{ code: 'invalid', field: 'ambientMax', message: t('validation.ambientOrder') }]
    : [];
}

/** The recorded fields, with the marking read for this zone to fill in what format 1 had no field for. */
function plateOf(item: Rating, zone: Zone): Plate {
  if (!item.marking) return item;
  const reading = rememberedReading(item.marking, zone);
  const { marking, protection, epl, tempClass, certNo } = item;
  return {
    marking,
    protection,
    epl,
    tempClass,
    certNo,
    group: item.group ?? (reading.group === 'II' ? 'II' : undefined),
    surfaceTemp: item.surfaceTemp ?? reading.surfaceTemp,
    ambientMin: item.ambientMin ?? reading.ambientMin,
    ambientMax: item.ambientMax ?? reading.ambientMax,
    otherPlate: reading.otherPlate,
    ...followZone(item, zone),
  };
}

/** The best EPLs that each concept can give. Ex d reaches Ga only where the marking says "da". */
const BEST_EPLS: Record<Concept, string[]> = {
  d: ['Gb'],
  e: ['Gb'],
  i: ['Ga', 'Da'],
  p: ['Gb', 'Db'],
  n: ['Gc'],
  t: ['Da'],
  m: ['Ga', 'Da'],
  o: ['Gb'],
  q: ['Gb'],
};

/** An item is only as good as its weakest concept for the EPL's atmosphere. */
function reachesEpl({ protection = [], marking }: Plate, epl: string, zone: Zone): boolean {
  const isSameAtmosphere = (other: string): boolean => other[0] === epl[0];
  const marked = marking ? rememberedReading(marking, zone).bestEpl : undefined;
  if (marked && isSameAtmosphere(marked) && marked > epl) return false;
  const limits = protection
    .flatMap((concept) => (concept === 'd' && marked === 'Ga' ? marked : BEST_EPLS[concept]))
    .filter(isSameAtmosphere);
  return limits.length > 0 && limits.every((best) => best <= epl);
}

function plateFindings(plate: Plate, { zone }: Classification): Finding[] {
  const { epl, otherPlate } = plate;
  if (otherPlate === 'not-ex') return fault(() => t('suitability.notEx'));
  if (COMPONENT_SUFFIX.test(plate.certNo ?? '')) return fault(() => t('suitability.component'));
  if (otherPlate) return doubt(() => t(`suitability.plate.${otherPlate}`));
  if (!epl || !isRated(plate))
    return doubt(() => t(plate.protection?.length ? 'suitability.noEpl' : 'suitability.noConcept'));
  return reachesEpl(plate, epl, zone) ? [] : doubt(() => t('suitability.impossibleEpl', { epl }));
}

function eplFindings({ epl }: Plate, { zone }: Classification): Finding[] {
  if (!epl) return [];
  const atmosphere = atmosphereOf(zone);
  const needed = atmosphere + 'abc'.charAt(zoneLevel(zone));
  if (!epl.startsWith(atmosphere)) return fault(() => t(`suitability.otherAtmosphere.${atmosphere}`, { epl, zone }));
  return epl > needed ? fault(() => t('suitability.weakEpl', { epl, zone, needed })) : [];
}

function groupFindings({ group }: Plate, area: Classification): Finding[] {
  const isGas = atmosphereOf(area.zone) === 'G';
  const groups: readonly string[] = isGas ? GAS_GROUPS : DUST_GROUPS;
  const needed = isGas ? area.gasGroup : area.dustGroup;
  if (!group) return gap(() => t('suitability.noGroup'));
  const rank = groups.indexOf(group === 'II' ? 'IIC' : group);
  if (!needed) return rank === groups.length - 1 ? [] : gap(() => t('suitability.noAreaGroup', { group }));
  return rank < groups.indexOf(needed) ? fault(() => t('suitability.weakGroup', { group, needed })) : [];
}

function tempClassFindings({ tempClass }: Plate, { tempClass: needed }: Classification): Finding[] {
  if (!tempClass) return gap(() => t('suitability.noTempClass'));
  if (!needed)
    return tempClass === TEMP_CLASSES.at(-1) ? [] : gap(() => t('suitability.noAreaTempClass', { tempClass }));
  return tempClass < needed ? fault(() => t('suitability.tooHot', { tempClass, needed })) : [];
}

function surfaceFindings({ surfaceTemp }: Plate, { maxSurfaceTemp: limit }: Classification): Finding[] {
  if (surfaceTemp === undefined) return gap(() => t('suitability.noSurfaceTemp'));
  if (limit === undefined) return gap(() => t('suitability.noSurfaceLimit', { surfaceTemp }));
  return surfaceTemp > limit ? fault(() => t('suitability.surfaceTooHot', { surfaceTemp, limit })) : [];
}

function ambientFindings({ ambientMin = -Infinity, ambientMax = Infinity }: Plate, area: Classification): Finding[] {
  const { ambientMin: coldest = Infinity, ambientMax: hottest = -Infinity } = area;
  return [
    ...(coldest < ambientMin ? fault(() => t('suitability.ambientTooLow', { ambientMin, coldest })) : []),
    ...(hottest > ambientMax ? fault(() => t('suitability.ambientTooHigh', { ambientMax, hottest })) : []),
  ];
}

function findingsOf(item: Rating, area: Classification): Finding[] {
  const plate = plateOf(item, area.zone);
  const { toAssess } = item;
  const heatFindings = atmosphereOf(area.zone) === 'G' ? tempClassFindings : surfaceFindings;
  return [
    ...(toAssess ? doubt(() => t(`suitability.toAssess.${toAssess}`)) : []),
    ...plateFindings(plate, area),
    ...eplFindings(plate, area),
    ...groupFindings(plate, area),
    ...heatFindings(plate, area),
    ...ambientFindings(plate, area),
  ];
}

/** Stands for the nameplate and the area classification that a verdict judges. */
export function verdictBasis(item: Rating, area: Classification): string {
  const sorted = { ...item, protection: [...(item.protection ?? [])].sort() };
  const judged = [JUDGED_OF_ITEM.map((field) => sorted[field]), JUDGED_OF_AREA.map((field) => area[field])];
  return sha256Hex(utf8ToBytes(JSON.stringify(judged))).slice(0, 32);
}

function outcome(status: SuitabilityStatus, findings: Finding[], verdict?: Equipment['verdict']): Suitability {
  return {
    status,
    verdict,
    needsAssessment: findings.some(({ kind }) => kind === 'doubt'),
    get reasons() {
      return findings.map(({ wording }) => wording());
    },
  };
}

/** It refuses nothing, since the register records what is really installed. No verdict overrules a known shortfall. */
export function assessSuitability(item: Rating, area: Classification | undefined): Suitability {
  if (!area)
    return outcome(
      'unknown',
      gap(() => t('suitability.noArea')),
    );
  const findings = findingsOf(item, area);
  const faults = findings.filter(({ kind }) => kind === 'fault');
  if (faults.length > 0) return outcome('unsuitable', faults);

  const { verdict } = item;
  if (verdict && verdict.basis !== verdictBasis(item, area)) {
    // An item that an engineer turned down does not turn green through an edit.
    if (findings.length > 0 || verdict.status === 'unsuitable') findings.push(...doubt(() => t('suitability.lapsed')));
  } else if (verdict?.status === 'unsuitable') {
    return outcome(
      'unsuitable',
      fault(() => t('suitability.judgedUnsuitable')),
      verdict,
    );
  } else if (verdict && !item.toAssess) {
    return outcome('suitable', [], verdict);
  }
  return outcome(findings.length > 0 ? 'unknown' : 'suitable', findings);
}
