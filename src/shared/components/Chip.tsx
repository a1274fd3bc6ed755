import { StyleSheet } from 'react-native';

import { colors, radius, spacing, touchTarget } from '../theme';
import { Icon } from './Icon';
import { SelectionControl } from './SelectionControl';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** The chip opens a list. Without this, it is one option of a group. */
  opensMenu?: boolean;
}

export function Chip({ label, isSelected, onPress, opensMenu = false }: ChipProps) {
  const color = isSelected ? colors.onPrimary : colors.text;
  return (
    <SelectionControl
      role={opensMenu ? 'button' : 'radio'}
      aria-checked={opensMenu ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
      {opensMenu && <Icon name="chevron-down" size={18} color={color} />}
    </SelectionControl>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: touchTarget.minimum,
    minWidth: touchTarget.minimum,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
