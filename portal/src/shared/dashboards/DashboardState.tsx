import { Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryState } from '../components';
import { DashboardSkeleton } from './DashboardSkeleton';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** `QueryState` for a page of tiles and cards. Figures fade while a new filter loads. */
export function DashboardState<Data>({ query, children }: Props<Data>) {
  if (query.isPending) return <DashboardSkeleton />;
  return (
    <Stack aria-busy={query.isPlaceholderData} opacity={query.isPlaceholderData ? 0.6 : 1}>
      <QueryState query={query} isPage>
        {children}
      </QueryState>
    </Stack>
  );
}
