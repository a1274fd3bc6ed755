import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { colors, radius, spacing, tones, touchTarget, useGutter } from '../theme';
import { Icon, type IconName } from './Icon';
import { SelectionControl } from './SelectionControl';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function LabelledField({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Stack gap="xs">
      <Text variant="caption">{label}</Text>
      {children}
    </Stack>
  );
}

interface FieldButtonProps {
  label: string;
  value: string;
  icon: IconName;
  isPlaceholder?: boolean;
  isInvalid?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function FieldButton({
  label,
  value,
  icon,
  isPlaceholder,
  isInvalid,
  onPress,
}: FieldButtonProps) {
  const { isStacked } = useTextLayout();
  const gutter = { paddingHorizontal: useGutter() };
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={() => onPress()}
      style={[fieldStyles.field, gutter, isStacked && styles.stacked, isInvalid && styles.invalid]}
    >
      <Text
        color={isPlaceholder ? colors.placeholder : colors.text}
        style={!isStacked && styles.fill}
      >
        {value}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}

interface CheckboxFieldProps {
  label: string;
  description: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxField({ label, description, isChecked, onChange }: CheckboxFieldProps) {
  const { isStacked } = useTextLayout();
  const gutter = { paddingHorizontal: useGutter() };
  return (
    <SelectionControl
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onChange(!isChecked)}
      style={[fieldStyles.field, gutter, isStacked && styles.stacked, isChecked && styles.checked]}
    >
      <View style={isStacked ? styles.wide : styles.fill}>
        <Text variant="row">{label}</Text>
        <Text variant="secondary">{description}</Text>
      </View>
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={isChecked ? colors.primary : colors.controlBorder}
      />
    </SelectionControl>
  );
}

export const fieldStyles = StyleSheet.create({
  field: {
    minHeight: touchTarget.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wide: { width: '100%' },
  // With large text, the icon moves to a line of its own when the text needs the width.
  stacked: { flexWrap: 'wrap', justifyContent: 'space-between' },
  invalid: { borderColor: tones.critical.text },
  checked: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
