import type { Instant } from '../types/vocabulary.types';

export const CLOCK_TOLERANCE_MS = 5 * 60_000;

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** Now, or just after the latest of the events that it follows, whatever the clocks say. */
export function instantAfter(now: number, earlier: Iterable<Instant>): Instant {
  let latest: Instant | undefined;
  for (const instant of earlier) if (latest === undefined || instant > latest) latest = instant;
  return new Date(latest === undefined ? now : Math.max(now, Date.parse(latest) + 1)).toISOString();
}
