import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { colors, radius, shadows, spacing, tones, touchTarget } from '../theme';
import { describeError } from '../utils/describeError';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_TYPES = {
  success: { icon: 'check-circle', color: tones.ok.graphic, durationMs: 3000 },
  error: { icon: 'alert-circle', color: tones.corrective.graphic, durationMs: 6000 },
} as const;

const FOOTER_HEIGHT = touchTarget.button + 2 * spacing.xl;

type ToastType = keyof typeof TOAST_TYPES;

export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: TOAST_TYPES[type].durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'error');
}

function ToastView({ type, message }: { type: ToastType; message: string }) {
  const { isStacked } = useTextLayout();
  return (
    <View role="status" style={styles.toast}>
      {!isStacked && <Icon name={TOAST_TYPES[type].icon} color={TOAST_TYPES[type].color} />}
      <Text variant="label" color={colors.onPrimary}>
        {message}
      </Text>
    </View>
  );
}

// The library's own toast ignores the font scale, and its Modal blocks the screen.
const RENDERERS = {
  success: ({ text1 }: { text1: string }) => <ToastView type="success" message={text1} />,
  error: ({ text1 }: { text1: string }) => <ToastView type="error" message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <ToastManager
      config={RENDERERS}
      useModal={false}
      showProgressBar={false}
      position="bottom"
      bottomOffset={insets.bottom + FOOTER_HEIGHT}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
});
