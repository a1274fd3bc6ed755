import { Box, Text } from '@mantine/core';

import { formatDays, Legend, type PartLife } from '../../../shared/dashboards';
import { SurvivalChart } from '../../../shared/dashboards/SurvivalChart';
import { colors, tones } from '../../../shared/theme/theme';
import { describeB10, describeLife } from '../lifeText';

/** The conclusion about a fitted part, and its fit beside the data. */
export function PartCurve({ part }: { part: PartLife }) {
  const headline = describeB10(part.b10Days!);
  const fittedColor = part.isShortLived ? tones.critical.graphic : tones.ok.graphic;
  const series = [
    { name: 'fitted', label: 'Weibull fit', color: fittedColor },
    { name: 'observed', label: 'Observed', color: colors.text, curveType: 'stepAfter' as const },
  ];
  const markers = [
    { x: part.b10Days!, label: 'B10', labelPosition: 'insideBottomLeft' as const },
    { x: part.ratedLifeDays, label: 'Rated life', labelPosition: 'insideTopLeft' as const },
  ];
  return (
    <>
      <Text fz={26} fw={700} lh={1.25} lts="-0.02em">
        {headline}
      </Text>
      <Text c="dimmed" mt={4} mb="lg">
        {describeLife(part)}
      </Text>
      <SurvivalChart
        label={`The share still running, by age. ${headline}.`}
        h={350}
        data={part.curve}
        series={series}
        connectNulls={false}
        lineProps={({ name }) => ({ strokeWidth: name === 'fitted' ? 4 : 1.25 })}
        tooltipProps={{ labelFormatter: (ageDays) => `Running at ${formatDays(Number(ageDays))}` }}
        referenceLines={markers.map((marker) => ({
          ...marker,
          color: colors.textSecondary,
          strokeDasharray: '4 4',
        }))}
      />
      <Box mt="sm">
        <Legend
          colors={{
            'Still running: Weibull fit': fittedColor,
            'Observed (Kaplan–Meier)': colors.text,
          }}
        />
      </Box>
    </>
  );
}
