import type { Area, Equipment } from '../records';
import type { Band, Zone } from '../types/vocabulary.types';

export type RiskFactors = Pick<Equipment, 'likelihood' | 'consequence' | 'movable'>;
export type Surroundings = Pick<Area, 'zone' | 'environment'>;

export interface Risk {
  score: number;
  band: Band;
  intervalMonths: number;
}

const BAND_MONTHS: Record<Band, number> = { low: 36, medium: 24, high: 12 };
const CONTINUOUS_ZONE_CAP_MONTHS = 12;
const HARSH_FACTOR = 0.75;
const MOVABLE_CAP_MONTHS = { yes: 12, 'opened-often': 6 };

/** Assumed while an item's area has not arrived, so that nothing falls due late. */
export const WORST_SURROUNDINGS: Surroundings = { zone: 0, environment: 'harsh' };

/** 0 where the atmosphere is explosive continuously, 1 occasionally and 2 rarely, for gas and dust alike. */
export function zoneLevel(zone: Zone): number {
  return zone % 20;
}

export function assessRisk(factors: RiskFactors, surroundings: Surroundings, lotIntervalMonths = Infinity): Risk {
  const score = factors.likelihood * factors.consequence;
  const band = score <= 6 ? 'low' : score <= 12 ? 'medium' : 'high';
  let months = BAND_MONTHS[band];
  if (zoneLevel(surroundings.zone) === 0) months = Math.min(months, CONTINUOUS_ZONE_CAP_MONTHS);
  if (surroundings.environment === 'harsh') months = Math.floor(months * HARSH_FACTOR);
  if (factors.movable) months = Math.min(months, MOVABLE_CAP_MONTHS[factors.movable]);
  return { score, band, intervalMonths: Math.min(months, lotIntervalMonths) };
}
