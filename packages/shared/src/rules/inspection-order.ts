import type { Inspection } from '../records';
import type { Instant } from '../types/vocabulary.types';

export const CLOCK_TOLERANCE_MS = 5 * 60_000;

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** The id breaks ties, so that every device finds the same order. */
export function byTimePerformed(a: Inspection, b: Inspection): number {
  return compareText(a.performedAt, b.performedAt) || compareText(a.id, b.id);
}

/** The server pulls a future `updatedAt` back to its own time, which gives away a device whose clock ran ahead. */
export function hasBelievableTime(inspection: Inspection): boolean {
  return Date.parse(inspection.performedAt) <= Date.parse(inspection.updatedAt) + CLOCK_TOLERANCE_MS;
}

/** Now, or just after the latest of the events that it follows, whatever the clocks say. */
export function instantAfter(now: number, earlier: Iterable<Instant>): Instant {
  let latest: Instant | undefined;
  for (const instant of earlier) if (latest === undefined || instant > latest) latest = instant;
  return new Date(latest === undefined ? now : Math.max(now, Date.parse(latest) + 1)).toISOString();
}
