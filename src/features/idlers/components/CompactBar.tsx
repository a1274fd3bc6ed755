import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon, type IconName } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radius, shadows, spacing, touchTarget, useGutter } from '../../../shared/theme';
import { COMPACT_BAR_HEIGHT, type ListPosition } from '../hooks/useStationListScroll';

interface CompactBarProps extends PropsWithChildren {
  position: ListPosition;
  strip: ReactNode;
  onScrollToTop: () => void;
}

/** Keeps the belt strip and the search in reach once the list's header has scrolled away. */
export function CompactBar({ position, strip, onScrollToTop, children }: CompactBarProps) {
  const { t } = useTranslation();
  const gutter = useGutter();
  if (!useStore(position, (state) => state.isHeaderHidden)) return null;
  return (
    <View style={[styles.backdrop, { paddingHorizontal: gutter }]}>
      <View style={styles.bar}>
        <BarButton
          icon="arrow-collapse-up"
          label={t('idlers.list.toTop')}
          onPress={onScrollToTop}
        />
        <View style={styles.strip}>{strip}</View>
        {children}
      </View>
    </View>
  );
}

export function BarButton(props: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={props.label} onPress={() => props.onPress()} style={styles.button}>
      <Icon name={props.icon} color={colors.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: COMPACT_BAR_HEIGHT,
    paddingVertical: spacing.sm,
    backgroundColor: colors.canvas,
  },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  strip: { flex: 1 },
  button: {
    width: touchTarget.minimum,
    height: touchTarget.minimum,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
