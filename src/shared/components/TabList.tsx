import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, type ReactElement, type ReactNode, type Ref, use } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '../hooks/useRefreshControl';
import { colors, spacing, useGutter } from '../theme';

interface TabChrome {
  /** The Home header, when large text makes it scroll with the list. */
  scrollingHeader: ReactNode;
  notices: ReactNode;
}

export const TabChromeContext = createContext<TabChrome>({ scrollingHeader: null, notices: null });

interface TabListProps<Item> extends Omit<
  FlashListProps<Item>,
  'renderItem' | 'data' | `List${string}Component`
> {
  ref?: Ref<FlashListRef<Item>>;
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactNode;
  /** Shown when `items` is empty: a loading, error or empty state. */
  placeholder: ReactNode;
  isLoadingMore?: boolean;
  itemGap?: number;
}

/** The scaffold of every Home tab: notices, the tab's own header, and a list that pulls to refresh. */
export function TabList<Item>(props: TabListProps<Item>) {
  const { items, renderItem, header, placeholder, isLoadingMore, itemGap, ...listProps } = props;
  const { scrollingHeader, notices } = use(TabChromeContext);
  const insets = useSafeAreaInsets();
  const gutter = { paddingHorizontal: useGutter() };
  const itemStyle = [gutter, { paddingBottom: itemGap ?? spacing.md }];
  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => <View style={itemStyle}>{renderItem(item, index)}</View>}
      ListHeaderComponent={
        <>
          {scrollingHeader}
          <View style={[gutter, styles.header]}>
            {notices}
            {header}
          </View>
        </>
      }
      ListEmptyComponent={<View style={gutter}>{placeholder}</View>}
      ListFooterComponent={
        <View style={{ paddingBottom: spacing.md + insets.bottom }}>
          {isLoadingMore && <ActivityIndicator color={colors.primary} />}
        </View>
      }
      refreshControl={useRefreshControl()}
      keyboardShouldPersistTaps="handled"
      // New items arrive at the top and must come into view, not push the list along.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
