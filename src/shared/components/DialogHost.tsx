import { type PropsWithChildren, useEffect } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissDialog, useDialogStore } from '../../store/useDialogStore';
import { useBackButton } from '../hooks/useBackButton';
import { colors, radius, spacing, useGutter } from '../theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

const ENTER_DURATION_MS = 180;

/**
 * Shows the dialog of `showDialog` as a bottom sheet over `children`. It is a plain view, because
 * iOS cannot present the camera or the share sheet while a `Modal` is closing.
 */
export function DialogHost({ children }: PropsWithChildren) {
  const dialog = useDialogStore((state) => state.dialog);
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const isOpen = dialog !== null;
  useBackButton(isOpen, dismissDialog);
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <>
      <View style={styles.fill} aria-hidden={isOpen} collapsable={false}>
        {children}
      </View>
      {dialog && (
        <Animated.View
          entering={FadeIn.duration(ENTER_DURATION_MS)}
          style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={dismissDialog}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={dialog.title}
            onAccessibilityEscape={dismissDialog}
            entering={SlideInDown.duration(ENTER_DURATION_MS)}
            style={styles.sheet}
          >
            <ScrollView
              contentContainerStyle={[
                styles.content,
                { paddingHorizontal: gutter, paddingBottom: spacing.lg + insets.bottom },
              ]}
            >
              <IconTile icon={dialog.icon} tone={dialog.tone} size={56} isRound />
              <Stack gap="sm">
                <Text variant="subheading" role="heading">
                  {dialog.title}
                </Text>
                {dialog.message !== undefined && (
                  <Text color={colors.textSecondary}>{dialog.message}</Text>
                )}
              </Stack>
              <Stack>
                {dialog.actions.map(({ value, ...action }, index) => (
                  <Button key={index} {...action} onPress={() => dialog.close(value)} />
                ))}
                <Button variant="secondary" label={dialog.cancelLabel} onPress={dismissDialog} />
              </Stack>
            </ScrollView>
          </Animated.View>
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, paddingTop: spacing.xl },
});
