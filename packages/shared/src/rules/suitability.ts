import { t } from '../i18n';
import type { Area, Equipment } from '../records';
import { DUST_GROUPS, GAS_GROUPS, TEMP_CLASSES, type Zone } from '../types/vocabulary.types';
import { zoneLevel } from './risk';

/** Gas or dust, as the first letter of an EPL. */
export type Atmosphere = 'G' | 'D';

export interface Suitability {
  status: 'suitable' | 'unsuitable' | 'unknown';
  /** Why it is unsuitable, or else what is missing to tell. */
  reasons: string[];
}

type Rating = Pick<Equipment, 'epl' | 'group' | 'tempClass' | 'certNo'>;
type Classification = Pick<Area, 'zone' | 'gasGroup' | 'dustGroup' | 'tempClass'>;

// An item may list several certificates, and each may be followed by its issue number.
const COMPONENT_SUFFIX = /(\d[\s./-]*|\s)U(?![a-z\d])/i;

export function atmosphereOf(zone: Zone): Atmosphere {
  return zone >= 20 ? 'D' : 'G';
}

/** A warning only: the register records what is really installed. */
export function assessSuitability(
  { epl, group, tempClass, certNo }: Rating,
  area: Classification | undefined,
): Suitability {
  if (!area) return { status: 'unknown', reasons: [t('suitability.noArea')] };
  const { zone } = area;
  const atmosphere = atmosphereOf(zone);
  const faults: string[] = [];
  const gaps: string[] = [];

  const neededEpl = atmosphere + 'abc'.charAt(zoneLevel(zone));
  if (!epl.startsWith(atmosphere)) faults.push(t(`suitability.otherAtmosphere.${atmosphere}`, { epl, zone }));
  else if (epl > neededEpl) faults.push(t('suitability.weakEpl', { epl, zone, needed: neededEpl }));

  const groups: readonly string[] = atmosphere === 'G' ? GAS_GROUPS : DUST_GROUPS;
  const neededGroup = atmosphere === 'G' ? area.gasGroup : area.dustGroup;
  if (neededGroup && !group) gaps.push(t('suitability.noGroup', { needed: neededGroup }));
  if (neededGroup && group && groups.indexOf(group) < groups.indexOf(neededGroup))
    faults.push(t('suitability.weakGroup', { group, needed: neededGroup }));

  if (area.tempClass && !tempClass) gaps.push(t('suitability.noTempClass', { needed: area.tempClass }));
  if (area.tempClass && tempClass && TEMP_CLASSES.indexOf(tempClass) < TEMP_CLASSES.indexOf(area.tempClass))
    faults.push(t('suitability.tooHot', { tempClass, needed: area.tempClass }));

  if (COMPONENT_SUFFIX.test(certNo ?? '')) faults.push(t('suitability.component'));

  if (faults.length > 0) return { status: 'unsuitable', reasons: faults };
  return { status: gaps.length > 0 ? 'unknown' : 'suitable', reasons: gaps };
}
