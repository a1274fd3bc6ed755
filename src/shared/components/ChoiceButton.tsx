import { StyleSheet, View } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { colors, radius, spacing, type Tone, tones, touchTarget, useGutter } from '../theme';
import { Icon, type IconName } from './Icon';
import { SelectionControl } from './SelectionControl';
import { Text } from './Text';

interface ChoiceButtonProps {
  label: string;
  /** What the choice will cause. Shown once it is selected. */
  effect?: string;
  icon: IconName;
  tone: Tone;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceButton({
  label,
  effect,
  icon,
  tone,
  isSelected,
  onPress,
}: ChoiceButtonProps) {
  const { isStacked } = useTextLayout();
  const gutter = useGutter();
  const { text, background } = tones[tone];
  const icons = {
    outcome: <Icon name={icon} size={26} color={text} />,
    selection: isSelected ? (
      <Icon name="check-circle" size={26} color={text} />
    ) : (
      <Icon name="circle-outline" size={26} color={colors.controlBorder} />
    ),
  };
  return (
    <SelectionControl
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      accessibilityHint={effect}
      onPress={onPress}
      style={[
        styles.choice,
        // The padding shrinks by the extra border width, so that the label does not move.
        { paddingHorizontal: isSelected ? gutter - 1 : gutter },
        isStacked && styles.stacked,
        isSelected && [styles.selected, { borderColor: text, backgroundColor: background }],
      ]}
    >
      {isStacked ? (
        <View style={styles.iconRow}>
          {icons.outcome}
          {icons.selection}
        </View>
      ) : (
        icons.outcome
      )}
      <View style={!isStacked && styles.text}>
        <Text variant="button">{label}</Text>
        {isSelected && effect !== undefined && (
          <Text variant="caption" color={text}>
            {effect}
          </Text>
        )}
      </View>
      {!isStacked && icons.selection}
    </SelectionControl>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: touchTarget.choice,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderWidth: 2, paddingVertical: spacing.sm },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
  iconRow: { flexDirection: 'row', justifyContent: 'space-between' },
  text: { flex: 1 },
});
