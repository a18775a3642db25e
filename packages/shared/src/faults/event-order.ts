import type { FaultEvent } from '../records';
import { compareText } from '../rules/inspection-order';
import { byId } from '../utils/collections';

export interface EventOrder {
  /** Each event comes after all that its author knew of. Clocks only order those made apart. */
  events: FaultEvent[];
  knewOf(later: FaultEvent, earlier: FaultEvent): boolean;
}

/** An event that has not arrived breaks the chain through it, so less is taken as known, and a closure waits for it. */
export function orderEvents(unordered: readonly FaultEvent[]): EventOrder {
  const held = byId(unordered);
  const known = new Map<string, Set<string>>();
  const events: FaultEvent[] = [];

  function visit(event: FaultEvent): Set<string> {
    const visited = known.get(event.id);
    if (visited) return visited;
    const earlier = new Set(event.after);
    known.set(event.id, earlier);
    for (const parent of event.after.flatMap((id) => held.get(id) ?? [])) {
      for (const id of visit(parent)) earlier.add(id);
    }
    events.push(event);
    return earlier;
  }

  [...unordered].sort((a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id)).forEach(visit);
  return { events, knewOf: (later, earlier) => known.get(later.id)?.has(earlier.id) ?? false };
}

/** What a new event comes after: the events that no other follows yet. */
export function latestEventIds(events: readonly FaultEvent[]): string[] {
  const followed = new Set(events.flatMap(({ after }) => after));
  return events.map(({ id }) => id).filter((id) => !followed.has(id));
}
