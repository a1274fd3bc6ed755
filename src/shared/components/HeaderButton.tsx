import { StyleSheet } from 'react-native';

import { colors, radius, spacing, touchTarget } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface HeaderButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  count?: number;
  onPress: () => void;
}

export function HeaderButton({ icon, label, count = 0, onPress }: HeaderButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, count > 0 && styles.withCount]}
    >
      <Icon name={icon} isFixedSize color={colors.onPrimary} />
      {count > 0 && (
        <Text variant="row" color={colors.onPrimary}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: touchTarget.minimum,
    minHeight: touchTarget.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.headerButtonBorder,
    backgroundColor: colors.headerButton,
  },
  withCount: { paddingHorizontal: spacing.md },
});
