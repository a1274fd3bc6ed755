import { Stack, Text, Timeline } from '@mantine/core';
import { mdiBellOutline, mdiCheck, mdiCloudCheckOutline, mdiEyeOutline, mdiPencil } from '@mdi/js';

import type { SiteEvent } from '../../../shared/api/types';
import { Card, Comment, Icon } from '../../../shared/components';
import { useSiteDates } from '../../../shared/hooks/useSiteDates';

export function EventTimeline({ event }: { event: SiteEvent }) {
  const { formatTime } = useSiteDates();
  const steps = [
    { time: event.loggedAt, icon: mdiPencil, title: `Logged by ${event.loggedByName}` },
    { time: event.createdAt, icon: mdiCloudCheckOutline, title: 'Received by the server' },
    { time: event.notifiedAt, icon: mdiBellOutline, title: 'Alerts sent' },
    {
      time: event.acknowledgedAt,
      icon: mdiEyeOutline,
      title: `Acknowledged by ${event.acknowledgedByName}`,
    },
    {
      time: event.closedAt,
      icon: mdiCheck,
      title: `Closed by ${event.closedByName}`,
      note: event.closedNote,
    },
  ].filter(({ time }) => time);
  return (
    <Card title="Timeline">
      <Timeline active={steps.length - 1} bulletSize={28} lineWidth={2} fz="sm">
        {steps.map(({ time, icon, title, note }) => (
          <Timeline.Item key={icon} title={title} bullet={<Icon path={icon} size={15} />}>
            <Stack gap={8}>
              <Text size="xs" c="dimmed">
                {formatTime(time!)}
              </Text>
              {note && <Comment>{note}</Comment>}
            </Stack>
          </Timeline.Item>
        ))}
      </Timeline>
    </Card>
  );
}
