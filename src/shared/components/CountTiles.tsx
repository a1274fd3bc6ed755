import { StyleSheet, View } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { colors, radius, shadows, spacing, type Tone, tones } from '../theme';
import { Text } from './Text';

interface CountTile {
  label: string;
  /** Undefined while unknown, which shows a dash and not a misleading zero. */
  count: number | undefined;
  tone: Tone;
}

export function CountTiles({ tiles }: { tiles: CountTile[] }) {
  const { isStacked } = useTextLayout();
  return (
    <View style={styles.row}>
      {tiles.map(({ label, count, tone }) => (
        <View key={label} accessible style={[styles.tile, isStacked && styles.stackedTile]}>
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
    minWidth: '20%',
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  stackedTile: { maxWidth: '100%', minWidth: '40%' },
});
