import { NavigationRouteContext } from '@react-navigation/native';
import { createContext, useContext } from 'react';

/**
 * Whether the screen is in view, as `Scene` last drew it. The navigator's own `isFocused()` lags behind that when a tab
 * is opened from outside. It is a ref, since state would draw each screen again as it is covered. Whatever is above
 * the navigator is always in view.
 */
export const InViewContext = createContext({ current: true });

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
  const inView = useContext(InViewContext);
  return { queryKey: [idOf(query), route?.key, ...args], enabled: () => inView.current };
}
