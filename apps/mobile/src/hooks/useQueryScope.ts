import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

// The build minifies function names, so a query is known by its identity.
const queryIds = new WeakMap<object, number>();
let lastQueryId = 0;

function idOf(query: object): number {
  const id = queryIds.get(query) ?? ++lastQueryId;
  queryIds.set(query, id);
  return id;
}

/** Unlike the navigator's own hook, this also works above the navigator, where everything is in view. */
function useIsInView(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [navigation?.addListener('focus', notify), navigation?.addListener('blur', notify)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * The database does one thing at a time, so a hidden screen waits until it is back in view. Each screen has its own
 * copy of a result, so a form never starts from one that a hidden screen let go stale.
 */
export function useQueryScope(query: object, args: unknown[]): { queryKey: unknown[]; enabled: boolean } {
  const route = useContext(NavigationRouteContext);
  return { queryKey: [idOf(query), route?.key, ...args], enabled: useIsInView() };
}
