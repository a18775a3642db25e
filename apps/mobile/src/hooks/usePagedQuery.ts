import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page, Register } from '@hei/register';
import { useQueryScope } from './useQueryScope';
import { useRegister } from './useRegister';

export interface PagedQuery<Item> {
  /** Every item loaded so far. */
  data: Item[] | undefined;
  total?: number;
  error: Error | null;
  refetch(): unknown;
  loadMore?(): void;
}

/** `usePagedQuery(listFaults, 'open')`. As with `useRegisterQuery`, declare `query` outside the component. */
export function usePagedQuery<Filter, Read extends Page<unknown>>(
  query: (register: Register, filter: Filter, offset: number) => Promise<Read>,
  filter: Filter,
): PagedQuery<Read['items'][number]> & { firstPage: Read | undefined } {
  const register = useRegister().forScreens();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...useQueryScope(query, ['pages', filter]),
    queryFn: ({ pageParam }) => query(register, filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    placeholderData: keepPreviousData,
  });
  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    firstPage: data?.pages[0],
    total: data?.pages[0]?.total,
    error,
    refetch,
    loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}
