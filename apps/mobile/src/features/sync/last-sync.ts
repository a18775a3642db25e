import { formatInstant, localDay, type Day, type Instant } from '@hei/shared';

/** The time alone for today, and with its date for any other day. */
export function lastSyncText(lastSyncAt: Instant, today: Day): string {
  const full = formatInstant(lastSyncAt);
  return localDay(lastSyncAt) === today ? full.slice(-'HH:mm'.length) : full;
}
