import { StyleSheet } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { radius, spacing, type Tone, tones, touchTarget, useGutter } from '../theme';
import { Icon, type IconName } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, icon, message, action }: BannerProps) {
  const { isStacked } = useTextLayout();
  const gutter = useGutter();
  const { text, background } = tones[tone];
  return (
    <LiveRegion
      message={message}
      role={tone === 'critical' ? 'alert' : undefined}
      style={[
        styles.banner,
        isStacked && [styles.stacked, { paddingHorizontal: gutter }],
        { backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={20} color={text} />
      <Text variant="label" color={text} style={!isStacked && styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color={text} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.thumbnail,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  message: { flex: 1 },
  action: {
    minHeight: touchTarget.minimum,
    minWidth: touchTarget.minimum,
    maxWidth: '100%',
    justifyContent: 'center',
    alignItems: 'center',
    marginVertical: -spacing.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
