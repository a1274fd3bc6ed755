import '@mantine/charts/styles.layer.css';

import { LineChart, type LineChartProps } from '@mantine/charts';

import { colors } from '../theme/theme';
import { formatDays, formatShare } from './formats';

type Props = Omit<LineChartProps, 'dataKey'> & { label: string };

/** The share still running against age. Each row of `data` has an `ageDays`. */
export function SurvivalChart({ label, ...chartProps }: Props) {
  return (
    <div role="img" aria-label={label}>
      <LineChart
        dataKey="ageDays"
        withDots={false}
        strokeWidth={2.5}
        strokeDasharray="0"
        tickLine="none"
        gridColor={colors.divider}
        valueFormatter={formatShare}
        xAxisProps={{ type: 'number', domain: [0, 'dataMax'], tickFormatter: formatDays }}
        yAxisProps={{ domain: [0, 1], ticks: [0, 0.25, 0.5, 0.75, 1], width: 48 }}
        lineChartProps={{ accessibilityLayer: false, margin: { top: 10, right: 24 } }}
        {...chartProps}
      />
    </div>
  );
}
