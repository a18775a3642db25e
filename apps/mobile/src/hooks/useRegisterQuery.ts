import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Register } from '@hei/register';
import { useQueryScope } from './useQueryScope';
import { useRegister } from './useRegister';

/** Given as any argument, it holds the query back: `useRegisterQuery(getArea, areaId ?? SKIP)`. */
export const SKIP = Symbol('skip');

type Query<Args extends unknown[], Result> = (register: Register, ...args: Args) => Promise<Result>;
type Skippable<Args> = { [Index in keyof Args]: Args[Index] | typeof SKIP };

function useRead<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  args: Skippable<Args>,
  keepsPrevious: boolean,
): UseQueryResult<Result> {
  const register = useRegister().forScreens();
  const { queryKey, enabled } = useQueryScope(query, args);
  return useQuery({
    queryKey,
    enabled: !args.includes(SKIP) && enabled,
    queryFn: () => query(register, ...(args as Args)),
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
  });
}

/**
 * Reads the register, and again after each write and at midnight. `query` must be declared outside the component,
 * and must not resolve to `undefined`.
 */
export function useRegisterQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Skippable<Args>
): UseQueryResult<Result> {
  return useRead(query, args, false);
}

/** For arguments that change as someone types: the last result stays until the next is ready. */
export function useSteadyQuery<Args extends unknown[], Result>(
  query: Query<Args, Result>,
  ...args: Skippable<Args>
): UseQueryResult<Result> {
  return useRead(query, args, true);
}
