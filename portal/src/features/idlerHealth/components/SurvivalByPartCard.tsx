import { Group } from '@mantine/core';
import { mdiChartBellCurveCumulative } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';

import { Card, Pill, QueryState } from '../../../shared/components';
import {
  CardMessage,
  DefinitionsButton,
  formatDays,
  getPartLivesQuery,
  type PartLife,
  Swatch,
  useRowsLink,
} from '../../../shared/dashboards';
import { SurvivalChart } from '../../../shared/dashboards/SurvivalChart';
import { useSite } from '../../../shared/session/workspace';
import { colors, tones } from '../../../shared/theme/theme';

const SHORT_LIVED_COLORS = [tones.critical.graphic, colors.accent, tones.corrective.text];
const ORDINARY_COLORS = [
  colors.primary,
  tones.info.graphic,
  tones.neutral.graphic,
  tones.ok.graphic,
  tones.info.text,
  tones.neutral.text,
];

function getPartColor(part: PartLife, parts: PartLife[]): string {
  const palette = part.isShortLived ? SHORT_LIVED_COLORS : ORDINARY_COLORS;
  const index = parts.filter((other) => other.isShortLived === part.isShortLived).indexOf(part);
  return palette[index % palette.length]!;
}

export function SurvivalByPartCard() {
  const query = useQuery(getPartLivesQuery(useSite().id));
  return (
    <Card
      title="Survival by part"
      description="Whole site, including rollers that are still running"
      action={<DefinitionsButton terms={['Survival', 'B10 life']} />}
    >
      <QueryState query={query}>
        {({ items, minFailureCount }) => {
          const parts = items.filter(({ status }) => status === 'fitted');
          return parts.length > 0 ? (
            <PartCurves parts={parts.slice(0, ORDINARY_COLORS.length)} />
          ) : (
            <CardMessage icon={mdiChartBellCurveCumulative}>
              {`Too little data. A part gets its curve after ${minFailureCount} failures.`}
            </CardMessage>
          );
        }}
      </QueryState>
    </Card>
  );
}

function PartCurves({ parts }: { parts: PartLife[] }) {
  const { buildLink } = useRowsLink();
  // Series are named by index, because the chart reads a dot in a name as a path.
  const data = parts
    .flatMap(({ curve }, index) =>
      curve.map(({ ageDays, fitted }) => ({ ageDays, [`part${index}`]: fitted })),
    )
    .sort((first, second) => first.ageDays - second.ageDays);
  return (
    <>
      <SurvivalChart
        label="The share of each part that is still running, by age"
        h={220}
        data={data}
        series={parts.map((part, index) => ({
          name: `part${index}`,
          color: getPartColor(part, parts),
        }))}
        withTooltip={false}
      />
      <Group gap={6} mt="sm">
        {parts.map((part) => (
          <Link key={part.partNumber} {...buildLink('/part-life', { part: part.partNumber })}>
            <Pill
              tone={part.isShortLived ? 'critical' : 'neutral'}
              label={
                <>
                  <Swatch color={getPartColor(part, parts)} />
                  {part.partNumber} · B10 {formatDays(part.b10Days!)}
                </>
              }
            />
          </Link>
        ))}
      </Group>
    </>
  );
}
