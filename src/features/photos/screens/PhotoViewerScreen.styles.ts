import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../shared/theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.inverseSurface },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
  },
  title: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  message: { paddingHorizontal: spacing.sm },
});
