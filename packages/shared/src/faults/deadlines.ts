import type { Site } from '../records';
import type { Day, Severity } from '../types/vocabulary.types';

/** The days allowed to fix a fault, from the day it was found. */
export type FixDays = Record<Severity, number>;

export const DEFAULT_FIX_DAYS: FixDays = { high: 7, medium: 90, low: 365 };

export function fixDaysOf(site: Pick<Site, `${Severity}FixDays`> | undefined): FixDays {
  return {
    high: site?.highFixDays ?? DEFAULT_FIX_DAYS.high,
    medium: site?.mediumFixDays ?? DEFAULT_FIX_DAYS.medium,
    low: site?.lowFixDays ?? DEFAULT_FIX_DAYS.low,
  };
}

/** Of all the ways in which open conflicts have a site, the shortest period for each severity. */
export function strictestFixDays(site: Site, rivals: readonly Site[]): FixDays {
  const all = [site, ...rivals].map(fixDaysOf);
  const shortest = (severity: Severity): number => Math.min(...all.map((days) => days[severity]));
  return { high: shortest('high'), medium: shortest('medium'), low: shortest('low') };
}

export function isLate({ isOpen, fixBy }: { isOpen: boolean; fixBy: Day }, today: Day): boolean {
  return isOpen && fixBy < today;
}
