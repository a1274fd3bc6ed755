import { SimpleGrid, Skeleton, Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryState } from '../components';
import { CardGrid } from './CardGrid';

const TILE_INDEXES = [0, 1, 2, 3];

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** `QueryState` for a page of tiles and cards. Figures fade while a new filter loads. */
export function DashboardState<Data>({ query, children }: Props<Data>) {
  if (query.isPending) {
    return (
      <Stack role="status" aria-label="Loading">
        <SimpleGrid cols={TILE_INDEXES.length}>
          {TILE_INDEXES.map((index) => (
            <Skeleton key={index} h={110} radius={16} />
          ))}
        </SimpleGrid>
        <Skeleton h={220} radius={16} />
        <CardGrid>
          <Skeleton h={300} radius={16} />
          <Skeleton h={300} radius={16} />
        </CardGrid>
      </Stack>
    );
  }
  return (
    <Stack aria-busy={query.isPlaceholderData} opacity={query.isPlaceholderData ? 0.6 : 1}>
      <QueryState query={query} isPage>
        {children}
      </QueryState>
    </Stack>
  );
}
