import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: string;
  trackColor?: string;
}

/** Decorative: the figures always stand beside it as text. */
export function ProgressBar(props: ProgressBarProps) {
  const { fraction, color = colors.primary, trackColor = colors.disabled } = props;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: trackColor }]}>
      <View
        style={[styles.bar, { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.pill } });
