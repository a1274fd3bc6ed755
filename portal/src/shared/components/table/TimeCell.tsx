import { Text } from '@mantine/core';

import { useSiteDates } from '../../hooks/useSiteDates';

/** The day above the time, in the site's timezone. */
export function TimeCell({ timestamp }: { timestamp: string }) {
  const { formatRelativeDay, formatClockTime } = useSiteDates();
  return (
    <time dateTime={timestamp}>
      {formatRelativeDay(timestamp)}
      <Text span display="block" size="xs" c="dimmed">
        {formatClockTime(timestamp)}
      </Text>
    </time>
  );
}
