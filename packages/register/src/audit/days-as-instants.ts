import { addDays, type Day, type Instant } from '@hei/shared';

const startOf = (day: Day): Instant => new Date(`${day}T00:00`).toISOString();

/** For `at >= ? AND at < ?`: the instants around these local days. A missing day leaves that end open. */
export function instantsAround({ from, to }: { from?: Day; to?: Day }): [Instant, Instant] {
  return [from ? startOf(from) : '0', to ? startOf(addDays(to, 1)) : 'A'];
}
