import { StyleSheet, View } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { colors, spacing, type Tone } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; isLoading?: boolean; onPress: () => void };
}

export function EmptyState({ icon, tone = 'ok', title, message, action }: EmptyStateProps) {
  const { isStacked } = useTextLayout();
  return (
    <View style={[styles.container, !isStacked && styles.padded]}>
      <IconTile icon={icon} tone={tone} size={96} isRound />
      <View style={styles.text}>
        <Text variant="subheading" role="heading" align="center">
          {title}
        </Text>
        <Text color={colors.textSecondary} align="center">
          {message}
        </Text>
      </View>
      {action && (
        <View style={isStacked ? styles.stackedAction : styles.action}>
          <Button variant="secondary" icon="refresh" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  padded: { paddingHorizontal: spacing.xl, paddingVertical: 2 * spacing.xl },
  text: { alignSelf: 'stretch', gap: spacing.sm },
  stackedAction: { alignSelf: 'stretch' },
  action: { minWidth: 180, maxWidth: '100%' },
});
