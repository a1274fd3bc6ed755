import { Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import type { Tone } from '../theme/theme';
import { IconTile } from './IconTile';

export interface EmptyStateProps {
  icon: string;
  tone?: Tone;
  title: string;
  /** What to do next. */
  message: string;
  action?: ReactNode;
}

export function EmptyState({ icon, tone = 'ok', title, message, action }: EmptyStateProps) {
  return (
    <Stack align="center" ta="center" gap={6} px="lg" py={56}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Title order={2} mt={10}>
        {title}
      </Title>
      <Text c="dimmed" size="sm" maw={420} style={{ textWrap: 'balance' }} mb={action ? 10 : 0}>
        {message}
      </Text>
      {action}
    </Stack>
  );
}
