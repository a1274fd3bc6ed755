import { StyleSheet, View } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { radius, spacing, type Tone, tones } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: PillProps) {
  const { isStacked } = useTextLayout();
  const { text, background } = tones[tone];
  return (
    <View style={[styles.pill, isStacked && styles.stacked, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={15} color={text} />}
      <Text variant="pill" color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  // The icon moves to a line of its own when the label needs the width.
  stacked: { flexWrap: 'wrap' },
});
