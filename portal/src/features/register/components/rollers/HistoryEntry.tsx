import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import { IconTile } from '../../../../shared/components';
import { useSiteDates } from '../../../../shared/hooks/useSiteDates';
import type { Tone } from '../../../../shared/theme/theme';

interface Props {
  log: { loggedAt: string; loggedByName: string };
  icon: string;
  tone: Tone;
  title: string;
  pills?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function HistoryEntry({ log, icon, tone, title, pills, actions, children }: Props) {
  const { formatTime } = useSiteDates();
  return (
    <Group component="article" aria-label={title} align="start" gap={14} wrap="nowrap">
      <IconTile icon={icon} tone={tone} />
      <Stack gap={10} flex={1} miw={0}>
        <Group justify="space-between" align="start" gap={8}>
          <div>
            <Group gap="2px 8px">
              <Title order={3}>{title}</Title>
              {pills}
            </Group>
            <Text size="xs" c="dimmed">
              Logged by {log.loggedByName} · {formatTime(log.loggedAt)}
            </Text>
          </div>
          <Group gap={8}>{actions}</Group>
        </Group>
        {children}
      </Stack>
    </Group>
  );
}
