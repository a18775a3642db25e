import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext } from 'react';

// The build minifies function names, so a query is known by its identity.
const queryIds = new WeakMap<object, number>();
let lastQueryId = 0;

function idOf(query: object): number {
  const id = queryIds.get(query) ?? ++lastQueryId;
  queryIds.set(query, id);
  return id;
}

/**
 * The database does one thing at a time, so a hidden screen waits until it is back in view. Each screen has its own
 * copy of a result, so a form never starts from one that a hidden screen let go stale.
 */
export function useQueryScope(query: object, args: unknown[]): { queryKey: unknown[]; enabled(): boolean } {
  const route = useContext(NavigationRouteContext);
  // Missing above the navigator, where everything is in view.
  const navigation = useContext(NavigationContext);
  // Focus is asked for and not kept as state, which would draw each screen again as it is covered. `Scene` catches up.
  return { queryKey: [idOf(query), route?.key, ...args], enabled: () => navigation?.isFocused() ?? true };
}
