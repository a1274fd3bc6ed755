import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, spacing, useGutter } from '../theme';

export function Card({ children }: PropsWithChildren) {
  const gutter = useGutter();
  return (
    <View style={[styles.card, styles.padded, { paddingHorizontal: gutter }]}>{children}</View>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** A card whose children are rows, with a divider between each two. */
export function RowCard({ children }: PropsWithChildren) {
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, boxShadow: shadows.card },
  padded: { paddingVertical: spacing.lg, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.divider },
});
