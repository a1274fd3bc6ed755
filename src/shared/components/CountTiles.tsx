import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radius, shadows, spacing, type Tone, tones } from '../theme';
import { Text } from './Text';

const MIN_TILE_WIDTH = 88;

interface CountTile {
  label: string;
  /** Undefined while unknown, which shows a dash and not a misleading zero. */
  count: number | undefined;
  tone: Tone;
}

export function CountTiles({ tiles }: { tiles: CountTile[] }) {
  const { width, fontScale } = useWindowDimensions();
  const fitsOneLine = (width - 2 * spacing.lg) / tiles.length >= MIN_TILE_WIDTH * fontScale;
  return (
    <View style={styles.row}>
      {tiles.map(({ label, count, tone }) => (
        <View key={label} accessible style={[styles.tile, !fitsOneLine && styles.wrappedTile]}>
          <Text variant="heading" color={tones[count ? tone : 'neutral'].text}>
            {count ?? '–'}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  wrappedTile: { flexBasis: 'auto', maxWidth: '100%', minWidth: '40%' },
});
