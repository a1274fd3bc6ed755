import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { spacing } from '../theme';

type StackProps = PropsWithChildren<{ gap?: keyof typeof spacing }>;

export function Stack({ gap = 'md', children }: StackProps) {
  return <View style={{ gap: spacing[gap] }}>{children}</View>;
}

/** Pills or chips side by side, on as many lines as they need. */
export function WrapRow({ gap = 'sm', children }: StackProps) {
  return <View style={[styles.wrap, { gap: spacing[gap] }]}>{children}</View>;
}

/** Buttons side by side. With large text they stack, the last and main one on top. */
export function ButtonRow({ gap = 'md', children }: StackProps) {
  const { isStacked } = useTextLayout();
  return (
    <View style={[isStacked ? styles.stacked : styles.wrap, { gap: spacing[gap] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  stacked: { flexDirection: 'column-reverse' },
});
