import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextLayout } from '../hooks/useTextLayout';
import { colors, shadows, spacing, touchTarget, useGutter } from '../theme';
import { MAX_SUGGESTION_COUNT } from './AutocompleteInput';
import { StatusBarBackground } from './HeaderFrame';

const SUGGESTION_LIST_HEIGHT = MAX_SUGGESTION_COUNT * touchTarget.minimum + spacing.lg;

interface ScreenProps extends PropsWithChildren, Pick<ScrollViewProps, 'refreshControl'> {
  header: ReactNode;
  /** The main actions. They stay above the keyboard. */
  footer?: ReactNode;
  /** The content scrolls back to the top when this changes. */
  contentKey?: string;
}

/** The scaffold of every stack screen. With large text, header and footer scroll with the content. */
export function Screen({ header, footer, contentKey, refreshControl, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const gutter = { paddingHorizontal: useGutter() };
  const { isHeaderFixed, isFooterFixed } = useTextLayout();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFixedFooter = Boolean(footer) && isFooterFixed;
  const bottomInset = { paddingBottom: spacing.lg + insets.bottom };
  const footerView = <View style={[styles.footer, gutter, bottomInset]}>{footer}</View>;

  return (
    <View style={styles.screen}>
      {isHeaderFixed ? header : <StatusBarBackground />}
      <KeyboardAwareScrollView
        key={contentKey}
        bottomOffset={SUGGESTION_LIST_HEIGHT + (hasFixedFooter ? footerHeight - insets.bottom : 0)}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.scrollContent}
      >
        {!isHeaderFixed && header}
        <View style={[styles.content, gutter, !footer && bottomInset]}>{children}</View>
        {Boolean(footer) && !isFooterFixed && footerView}
      </KeyboardAwareScrollView>
      {hasFixedFooter && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footerView}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.lg },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.footer,
  },
});
