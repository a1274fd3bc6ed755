import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextLayout } from '../hooks/useTextLayout';
import { headerGradient, radius, spacing, useGutter } from '../theme';
import { BrandGradient } from './BrandGradient';

/** The gradient behind a header. A fixed header reaches up under the status bar. */
export function HeaderFrame({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const { isHeaderFixed } = useTextLayout();
  const paddingTop = spacing.md + (isHeaderFixed ? insets.top : 0);
  return (
    <BrandGradient style={[styles.frame, { paddingTop, paddingHorizontal: gutter }]}>
      {children}
    </BrandGradient>
  );
}

/** Keeps the status bar readable while the header scrolls with the content. */
export function StatusBarBackground() {
  const insets = useSafeAreaInsets();
  return <View style={{ height: insets.top, backgroundColor: headerGradient.colors[0] }} />;
}

const styles = StyleSheet.create({
  frame: {
    gap: spacing.md,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
});
