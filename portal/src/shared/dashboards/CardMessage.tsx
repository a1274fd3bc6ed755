import { Stack, Text } from '@mantine/core';

import { IconTile } from '../components';
import type { Tone } from '../theme/theme';

/** Stands in for a card's figures when there are none. */
export function CardMessage(props: { icon: string; tone?: Tone; children: string }) {
  return (
    <Stack h="100%" align="center" justify="center" gap={10} px="lg" py={40}>
      <IconTile icon={props.icon} tone={props.tone ?? 'neutral'} size={44} />
      <Text size="sm" c="dimmed" ta="center" maw={360} style={{ textWrap: 'balance' }}>
        {props.children}
      </Text>
    </Stack>
  );
}
