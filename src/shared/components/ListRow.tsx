import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextLayout } from '../hooks/useTextLayout';
import { spacing, touchTarget, useGutter } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps extends PropsWithChildren {
  /** Decorative: left out with large text. */
  leading?: ReactNode;
  /** Moves below the text with large text. */
  trailing?: ReactNode;
  /** Spans the row's full width. */
  footer?: ReactNode;
  isTopAligned?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { leading, trailing, footer, onPress, hasChevron = onPress !== undefined } = props;
  const { isStacked } = useTextLayout();
  const rowStyle = [styles.row, { paddingHorizontal: useGutter() }];
  const content = (
    <>
      <View style={[styles.line, props.isTopAligned && styles.topAligned]}>
        {!isStacked && leading}
        <View style={styles.text}>
          {props.children}
          {isStacked && trailing && <View style={styles.stackedTrailing}>{trailing}</View>}
        </View>
        {!isStacked && trailing}
        {hasChevron && !isStacked && <Icon name="chevron-right" size={22} />}
      </View>
      {footer}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTarget.button,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topAligned: { alignItems: 'flex-start' },
  text: { flex: 1, gap: 1 },
  stackedTrailing: { alignItems: 'flex-start', marginTop: spacing.xs },
});
