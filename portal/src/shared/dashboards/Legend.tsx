import { Group, Text } from '@mantine/core';

import classes from './dashboards.module.css';

export function Swatch({ color }: { color: string }) {
  return <span className={classes.swatch} style={{ background: color }} />;
}

/** `colors` holds a colour for each label. */
export function Legend({ colors }: { colors: Record<string, string> }) {
  return (
    <Group component="span" gap="4px 14px">
      {Object.entries(colors).map(([label, color]) => (
        <Group key={label} component="span" gap={6} wrap="nowrap">
          <Swatch color={color} />
          <Text span size="xs" c="dimmed">
            {label}
          </Text>
        </Group>
      ))}
    </Group>
  );
}
