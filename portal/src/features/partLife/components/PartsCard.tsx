import { Group, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { createSearchParams, useSearchParams } from 'react-router';

import { Card, type Column, DataTable, TitleCell, useLocalTable } from '../../../shared/components';
import {
  DefinitionsButton,
  formatDays,
  getPartLivesQuery,
  NO_ROWS,
  type PartLife,
} from '../../../shared/dashboards';
import { useSite } from '../../../shared/session/workspace';
import { formatNumber } from '../../../shared/utils/text';
import { formatExpectedCount, formatConfidenceInterval } from '../lifeText';
import { LifePill } from './LifePill';

type SortKey = 'rank' | 'part' | 'b10' | 'rated' | 'failures' | 'expected';

export function PartsCard(props: { selectedPart: PartLife; forecastDays: number }) {
  const [searchParams] = useSearchParams();
  const query = useQuery({ ...getPartLivesQuery(useSite().id), select: ({ items }) => items });
  const source = useLocalTable<PartLife, SortKey>({
    query,
    sortValues: {
      rank: (part) => query.data!.indexOf(part),
      part: (part) => part.partNumber,
      b10: (part) => part.b10Days ?? Number.MAX_VALUE,
      rated: (part) => part.ratedLifeDays,
      failures: (part) => part.failureCount,
      expected: (part) => part.expectedFailureCount ?? -1,
    },
  });
  const columns: Column<PartLife, SortKey>[] = [
    {
      label: 'Part',
      sortKey: 'part',
      render: (part) => (
        <Group gap="4px 12px">
          <TitleCell
            title={part.partNumber}
            subtitle={[part.itemNumber, part === props.selectedPart && 'Shown above']
              .filter(Boolean)
              .join(' · ')}
            to={`?${createSearchParams({ ...Object.fromEntries(searchParams), part: part.partNumber })}`}
          />
          <LifePill part={part} />
        </Group>
      ),
    },
    { label: 'B10 life', sortKey: 'b10', isNumeric: true, render: (part) => <B10Cell {...part} /> },
    {
      label: 'Rated life',
      sortKey: 'rated',
      isNumeric: true,
      render: (part) => formatDays(part.ratedLifeDays),
    },
    {
      label: 'Shape',
      isNumeric: true,
      isSecondary: true,
      render: ({ shape }) => (shape === null ? '–' : formatNumber(shape, 2)),
    },
    {
      label: 'Scale',
      isNumeric: true,
      isSecondary: true,
      render: ({ scaleDays }) => (scaleDays === null ? '–' : formatDays(scaleDays)),
    },
    {
      label: 'Failures',
      sortKey: 'failures',
      firstDirection: 'desc',
      isNumeric: true,
      render: (part) => formatNumber(part.failureCount),
    },
    {
      label: `Next ${props.forecastDays} days`,
      sortKey: 'expected',
      firstDirection: 'desc',
      isNumeric: true,
      render: ({ expectedFailureCount: count }) => (count ? formatExpectedCount(count) : '–'),
    },
  ];
  return (
    <Card
      title="All parts"
      description="Choose a part to see its curve"
      action={<DefinitionsButton terms={['B10 life', 'Failures', 'Expected failures']} />}
      isFlush
    >
      <DataTable
        label="Parts"
        source={source}
        columns={columns}
        getRowId={(part) => part.partNumber}
        empty={NO_ROWS}
      />
    </Card>
  );
}

function B10Cell({ b10Days, b10DaysInterval }: PartLife) {
  if (b10Days === null) return '–';
  return (
    <>
      <Text size="sm" fw={600}>
        {formatDays(b10Days)}
      </Text>
      <Text size="xs" c="dimmed">
        {formatConfidenceInterval(b10DaysInterval!)}
      </Text>
    </>
  );
}
