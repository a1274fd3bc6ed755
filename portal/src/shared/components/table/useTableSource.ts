import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocation, useNavigate } from 'react-router';

import type { CountedPage, PageRequest } from '../../api/types';
import { createEnumParser, useUrlFilters } from '../../hooks/useUrlFilters';
import { compareText } from '../../utils/text';
import { PAGE_SIZE, type Sort, type TableSource } from './types';

type SortKeys<Key extends string> = readonly [Key, ...Key[]];

function useUrlSort<Key extends string>(keys: SortKeys<Key>, direction: Sort['direction']) {
  const { filters, setFilters } = useUrlFilters({
    sort: createEnumParser(keys),
    direction: createEnumParser([direction, 'asc', 'desc']),
  });
  return { ...(filters as Sort<Key>), setSort: setFilters as (sort: Sort<Key>) => void };
}

/** One cursor for each page after the first. History keeps them, so Back finds the same page. */
function useCursorStack() {
  const location = useLocation();
  const navigate = useNavigate();
  const cursors = (location.state as { cursors?: string[] } | null)?.cursors ?? [];

  function setCursors(newCursors: string[]): void {
    void navigate({ search: location.search }, { replace: true, state: { cursors: newCursors } });
  }

  return {
    cursors,
    pushCursor: (cursor: string) => setCursors([...cursors, cursor]),
    popCursor: cursors.length > 0 ? () => setCursors(cursors.slice(0, -1)) : undefined,
  };
}

interface ServerTableOptions<Row, Key extends string> {
  /** Must hold everything that `fetchPage` filters by. */
  queryKey: unknown[];
  /** The first is the default. */
  sortKeys: SortKeys<Key>;
  defaultDirection: Sort['direction'];
  fetchPage: (request: PageRequest & Sort<Key>) => Promise<CountedPage<Row>>;
}

/** For a long list, which the server sorts and pages. */
export function useServerTable<Row, const Key extends string>(
  options: ServerTableOptions<Row, Key>,
): TableSource<Row, Key> {
  const { sort, direction, setSort } = useUrlSort(options.sortKeys, options.defaultDirection);
  const { cursors, pushCursor, popCursor } = useCursorStack();
  const request = { sort, direction, cursor: cursors.at(-1), limit: PAGE_SIZE };
  const query = useQuery({
    queryKey: [...options.queryKey, request],
    queryFn: () => options.fetchPage(request),
    placeholderData: (previousPage) => previousPage,
  });
  const nextCursor = query.isPlaceholderData ? null : query.data?.nextCursor;
  return {
    query,
    rows: query.data?.items ?? [],
    totalCount: query.data?.totalCount ?? 0,
    pageIndex: cursors.length,
    sort,
    direction,
    setSort,
    showPreviousPage: popCursor,
    showNextPage: nextCursor ? () => pushCursor(nextCursor) : undefined,
  };
}

interface LocalTableOptions<Row, Key extends string> {
  query: UseQueryResult<Row[]>;
  /** The value to sort by, for each sort key. The first key is the default. */
  sortValues: Record<Key, (row: Row) => string | number>;
  isIncluded?: (row: Row) => boolean;
}

/** For a short list, which is loaded whole. */
export function useLocalTable<Row, Key extends string>(
  options: LocalTableOptions<Row, Key>,
): TableSource<Row, Key> {
  const { query, sortValues, isIncluded = () => true } = options;
  const keys = Object.keys(sortValues) as [Key, ...Key[]];
  const { sort, direction, setSort } = useUrlSort(keys, 'asc');
  const { cursors, pushCursor, popCursor } = useCursorStack();

  function compareRows(first: Row, second: Row): number {
    const [a, b] = [sortValues[sort](first), sortValues[sort](second)];
    const order = typeof a === 'number' ? a - Number(b) : compareText(a, String(b));
    return direction === 'asc' ? order : -order;
  }

  const rows = (query.data ?? []).filter(isIncluded).sort(compareRows);
  const startIndex = Number(cursors.at(-1) ?? 0);
  const endIndex = startIndex + PAGE_SIZE;
  return {
    query,
    rows: rows.slice(startIndex, endIndex),
    totalCount: rows.length,
    pageIndex: cursors.length,
    sort,
    direction,
    setSort,
    showPreviousPage: popCursor,
    showNextPage: endIndex < rows.length ? () => pushCursor(String(endIndex)) : undefined,
  };
}
