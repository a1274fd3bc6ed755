import { Group, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';

import type { SiteEvent } from '../../../shared/api/types';
import {
  Card,
  EventStatusPill,
  OutcomePill,
  QueryState,
  TitleCell,
} from '../../../shared/components';
import { useSiteDates } from '../../../shared/hooks/useSiteDates';
import { getRepeatsQuery } from '../eventApi';
import { describeRepeat } from '../repeatText';

/** Nothing while it loads, because most events have no repeats. */
export function EventRepeats({ eventId }: { eventId: string }) {
  const query = useQuery(getRepeatsQuery(eventId));
  if (!query.error && !query.data?.items.length) return null;
  return (
    <Card title="Repeats" description="Other unclosed events of this question on this conveyor.">
      <QueryState query={query}>
        {({ items }) => (
          <Stack>
            {items.map(({ event }) => (
              <RepeatRow key={event.id} event={event} />
            ))}
          </Stack>
        )}
      </QueryState>
    </Card>
  );
}

function RepeatRow({ event }: { event: SiteEvent }) {
  return (
    <Group justify="space-between" gap={8}>
      <TitleCell {...describeRepeat(event, useSiteDates())} to={`/events/${event.id}`} />
      <Group gap={8}>
        <OutcomePill outcome={event.priority} />
        <EventStatusPill status={event.status} />
      </Group>
    </Group>
  );
}
