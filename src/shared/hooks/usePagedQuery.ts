import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Page } from '../api/types';

export interface PagedQuery<Item> {
  /** Undefined until the first page has loaded. */
  data: Item[] | undefined;
  error: unknown;
  hasMore: boolean;
  isLoadingMore: boolean;
  refetch: () => unknown;
  loadMore: () => void;
}

/** A list from the API, loaded one page at a time. */
export function usePagedQuery<Item>(
  queryKey: readonly unknown[],
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = query.data?.pages;
  return {
    data: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    error: query.error,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
