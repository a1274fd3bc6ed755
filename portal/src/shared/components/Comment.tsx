import { Text } from '@mantine/core';

import { colors } from '../theme/theme';

/** Free text as its author typed it, line breaks included. */
export function Comment({ children }: { children: string }) {
  return (
    <Text size="sm" px={14} py={10} bg={colors.canvas} bdrs={12} style={{ whiteSpace: 'pre-wrap' }}>
      {children}
    </Text>
  );
}
