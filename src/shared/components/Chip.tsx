import { StyleSheet } from 'react-native';

import { useDevice } from '../session/contexts';
import { colors, radius, spacing, touchTarget } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** The chip opens a list. Without this, it is one option of a group. */
  opensMenu?: boolean;
}

export function Chip({ label, isSelected, onPress, opensMenu = false }: ChipProps) {
  const { systemUi } = useDevice();
  const color = isSelected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      role={opensMenu ? 'button' : 'radio'}
      aria-checked={opensMenu ? undefined : isSelected}
      onPress={() => {
        systemUi.playSelectionHaptic();
        onPress();
      }}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
      {opensMenu && <Icon name="chevron-down" size={18} color={color} />}
    </Touchable>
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
