import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { colors, radius, spacing, tones, touchTarget, useGutter } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { text: colors.onPrimary, background: colors.primary, border: colors.primary },
  secondary: { text: colors.text, background: colors.surface, border: colors.border },
  danger: {
    text: tones.critical.text,
    background: tones.critical.background,
    border: tones.critical.background,
  },
  plain: { text: colors.primary, background: colors.transparent, border: colors.transparent },
};
const DISABLED = {
  text: colors.textSecondary,
  background: colors.disabled,
  border: colors.disabled,
};

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isCompact?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Ignores taps for a moment without looking disabled. */
  isCoolingDown?: boolean;
  /** The button's share of the free width in a `ButtonRow`. */
  grow?: number;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', icon, trailingIcon, isCompact, isDisabled } = props;
  const { isStacked } = useTextLayout();
  const gutter = useGutter();
  const palette = isDisabled ? DISABLED : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={props.isLoading}
      disabled={isDisabled || props.isLoading || props.isCoolingDown}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: palette.background, borderColor: palette.border },
        isStacked ? { paddingHorizontal: gutter / 2 } : { flexGrow: props.grow },
      ]}
    >
      {props.isLoading && <ActivityIndicator color={palette.text} aria-hidden />}
      {icon && !props.isLoading && !isStacked && (
        <Icon name={icon} size={22} color={palette.text} />
      )}
      <Text variant={isCompact ? 'row' : 'button'} color={palette.text} align="center">
        {label}
      </Text>
      {trailingIcon && !isStacked && <Icon name={trailingIcon} size={22} color={palette.text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTarget.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  compact: { minHeight: touchTarget.minimum, borderRadius: radius.input },
});
