import { StyleSheet } from 'react-native';

import { colors, radius, shadows, spacing } from '../../../shared/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingVertical: spacing.lg },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.lg,
  },
  logoTile: {
    marginBottom: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  card: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingVertical: 20,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});
