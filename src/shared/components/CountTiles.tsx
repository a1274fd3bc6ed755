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
  const fittingCount = Math.floor((width - 2 * spacing.lg) / (MIN_TILE_WIDTH * fontScale));
  // One line if the tiles fit, otherwise two equal columns, otherwise one.
  const wrappedBasis = fittingCount >= 2 ? '40%' : '100%';
  const flexBasis = fittingCount >= tiles.length ? 0 : wrappedBasis;
  return (
    <View style={styles.row}>
      {tiles.map(({ label, count, tone }) => (
        <View key={label} accessible style={[styles.tile, { flexBasis }]}>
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
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
