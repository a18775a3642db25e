import { useNavigation, useRoute, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';

/**
 * A list's search, filters and sort, kept in the screen's address so that it can be bookmarked and reloaded. `parse`
 * is declared outside the component, gets the parameters as strings, and drops any that it cannot read. The setter
 * takes the whole next filter.
 */
export function useUrlFilter<Filter extends object>(
  parse: (params: Record<string, unknown>) => Filter,
): [filter: Filter, setFilter: (next: Filter) => void] {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { params } = useRoute();
  const filter = useMemo(() => parse({ ...params }), [parse, params]);
  const setFilter = useLatestCallback((next: Filter) => {
    const names = Object.keys({ ...filter, ...next }) as (keyof Filter)[];
    navigation.setParams(Object.fromEntries(names.map((name) => [name, String(next[name] ?? '') || undefined])));
  });
  return [filter, setFilter];
}
