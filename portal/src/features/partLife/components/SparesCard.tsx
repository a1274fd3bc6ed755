import { Text } from '@mantine/core';

import { Card } from '../../../shared/components';
import { DefinitionsButton, type PartLife } from '../../../shared/dashboards';
import { formatCount } from '../../../shared/utils/text';
import { formatExpectedCount } from '../lifeText';

export function SparesCard({ part, forecastDays }: { part: PartLife; forecastDays: number }) {
  const { runningCount, undatedCount, expectedFailureCount, expectedUndatedFailureCount } = part;
  const undatedRollers = `${formatCount(undatedCount, 'roller')} with no install date`;
  return (
    <Card
      title={`Spares for ${forecastDays} days`}
      action={<DefinitionsButton terms={['Expected failures']} />}
    >
      <Text fz={30} fw={700} lh={1} lts="-0.02em">
        {runningCount > 0 ? formatExpectedCount(expectedFailureCount!) : '–'}
      </Text>
      <Text size="sm" c="dimmed" mt={6}>
        {runningCount > 0
          ? `expected to fail, of ${formatCount(runningCount, 'running roller')}.`
          : 'No roller of this part with a known install date is running.'}
        {Boolean(expectedUndatedFailureCount) &&
          ` Allow ${Math.ceil(expectedUndatedFailureCount!)} more for the ${undatedRollers}.`}
      </Text>
    </Card>
  );
}
