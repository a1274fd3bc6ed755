import { Anchor, Group, Text } from '@mantine/core';
import { mdiChartBellCurveCumulative } from '@mdi/js';
import { Link } from 'react-router';

import type { Schemas } from '../../../shared/api/types';
import { Card, CardColumns, EmptyState, FactList } from '../../../shared/components';
import {
  DefinitionsButton,
  formatDays,
  type PartLife,
  useRowsLink,
} from '../../../shared/dashboards';
import { formatNumber } from '../../../shared/utils/text';
import { describeMissingFit, formatConfidenceInterval } from '../lifeText';
import { LifePill } from './LifePill';
import { PartCurve } from './PartCurve';
import { SparesCard } from './SparesCard';

interface Props {
  part: PartLife;
  lives: Schemas['PartLifePage'];
}

export function PartDetail({ part, lives }: Props) {
  const isFitted = part.status === 'fitted';
  return (
    <CardColumns
      aside={
        <>
          {isFitted && <SparesCard part={part} forecastDays={lives.forecastDays} />}
          <FiguresCard part={part} lives={lives} />
        </>
      }
    >
      <Card
        title={part.partNumber}
        description={part.itemNumber && `Site item ${part.itemNumber}`}
        action={<LifePill part={part} />}
      >
        {isFitted ? (
          <PartCurve part={part} />
        ) : (
          <EmptyState
            icon={mdiChartBellCurveCumulative}
            tone="neutral"
            title="No life estimate yet"
            message={describeMissingFit(part, lives.minFailureCount)}
          />
        )}
      </Card>
    </CardColumns>
  );
}

function Estimate({ value, range }: { value: string; range: string }) {
  return (
    <Group gap="0 8px" justify="space-between" align="baseline">
      {value}
      <Text size="xs" c="dimmed">
        likely {range}
      </Text>
    </Group>
  );
}

function FiguresCard({ part, lives }: Props) {
  const { buildLink } = useRowsLink();
  const { partNumber, b10Days, shape, scaleDays } = part;

  function renderCount(count: number, path: string, filters: Record<string, string>) {
    return (
      <Anchor component={Link} inherit underline="always" {...buildLink(path, filters)}>
        {formatNumber(count)}
      </Anchor>
    );
  }

  const rowsPath = '/part-life/replacements';
  const scope = { partNumber, from: lives.observationStartDate };
  return (
    <Card
      title="Figures"
      action={<DefinitionsButton terms={['B10 life', 'Shape and scale', 'Likely range']} />}
    >
      <FactList
        facts={{
          'B10 life': b10Days && (
            <Estimate
              value={formatDays(b10Days)}
              range={formatConfidenceInterval(part.b10DaysInterval!)}
            />
          ),
          'Rated life': formatDays(part.ratedLifeDays),
          Shape: shape && (
            <Estimate
              value={formatNumber(shape, 2)}
              range={formatConfidenceInterval(part.shapeInterval!, 2)}
            />
          ),
          Scale: scaleDays && (
            <Estimate
              value={formatDays(scaleDays)}
              range={formatConfidenceInterval(part.scaleDaysInterval!)}
            />
          ),
          Failures: renderCount(part.failureCount, rowsPath, { ...scope, outcome: 'failure' }),
          Preventive: renderCount(part.preventiveCount, rowsPath, {
            ...scope,
            outcome: 'preventive',
          }),
          'In service': renderCount(part.runningCount + part.undatedCount, '/register', {
            search: partNumber,
          }),
        }}
      />
    </Card>
  );
}
