import { Group, Progress, Stack, Text } from '@mantine/core';

import type { Schemas } from '../../../shared/api/types';
import { formatNumber } from '../../../shared/utils/text';

export function OnTimeShare({ schedule }: { schedule: Schemas['SiteSchedule'] }) {
  const { onTimeCount, missedCount, periodDays } = schedule;
  const totalCount = onTimeCount + missedCount;
  if (totalCount === 0) {
    return (
      <Text size="sm" c="dimmed">
        The share done on time appears once a due date has been met or missed.
      </Text>
    );
  }
  // Rounded down, so that 100% means that nothing was missed.
  const percentage = Math.floor((100 * onTimeCount) / totalCount);
  return (
    <Stack gap={6}>
      <Group justify="space-between" align="baseline" gap={8}>
        <Text fz={22} fw={700}>
          {percentage}% done on time
        </Text>
        <Text size="sm" c="dimmed">
          {formatNumber(onTimeCount)} of {formatNumber(totalCount)} in the last {periodDays} days
        </Text>
      </Group>
      <Progress value={percentage} aria-label="Share done on time" />
    </Stack>
  );
}
