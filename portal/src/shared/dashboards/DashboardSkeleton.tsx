import { SimpleGrid, Skeleton, Stack } from '@mantine/core';

import { Card } from '../components';
import { CardGrid } from './CardGrid';

const TILE_INDEXES = [0, 1, 2, 3];

export function DashboardSkeleton() {
  return (
    <Stack role="status" aria-label="Loading">
      <SimpleGrid cols={{ base: 2, lg: TILE_INDEXES.length }}>
        {TILE_INDEXES.map((index) => (
          <CardSkeleton key={index} bodyHeight={44} />
        ))}
      </SimpleGrid>
      <CardSkeleton bodyHeight={160} />
      <CardGrid>
        <CardSkeleton bodyHeight={240} />
        <CardSkeleton bodyHeight={240} />
      </CardGrid>
    </Stack>
  );
}

function CardSkeleton({ bodyHeight }: { bodyHeight: number }) {
  return (
    <Card>
      <Skeleton h={12} w={120} mt={4} mb={14} />
      <Skeleton h={bodyHeight} radius={12} />
    </Card>
  );
}
