import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';

import type { Queries } from '../database/Database';
import { useSession } from '../session/contexts';
import { LOCAL_KEY } from '../session/queryCache';

interface LocalQuery<Data> {
  /** Includes every value that `read` depends on. */
  key: readonly unknown[];
  /** The query runs again after a write to any of these. */
  tables: Table[];
  read: (queries: Queries) => Promise<Data>;
  /** When `key` changes, the old data stays until the new has been read. */
  keepsPreviousData?: boolean;
}

/** Reads SQLite. A screen that is covered by another catches up when it is focused again. */
export function useLocalQuery<Data>(query: LocalQuery<Data>): UseQueryResult<Data> {
  const { key, tables, read, keepsPreviousData } = query;
  const { database } = useSession();
  return useQuery({
    queryKey: [LOCAL_KEY, ...key],
    queryFn: () => database.read(read),
    meta: { tables },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    enabled: useIsFocused(),
  });
}
