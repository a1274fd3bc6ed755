import { memo, type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice } from '../session/contexts';
import { colors, radius, shadows, spacing, touchTarget } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const MENU_WIDTH = 320;
const SEARCH_MENU_WIDTH = 480;

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface SelectProps<Value extends string> {
  /** Names the list for screen readers. */
  label: string;
  options: SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** The control that opens the list. Dropdown's own has no role and no pressed state. */
  renderTrigger: (open: () => void) => ReactNode;
  /** A field above the list, from which the caller derives `options`. */
  search?: { field: ReactElement; emptyMessage: string };
}

const OptionRow = memo(function OptionRow({
  option,
  isSelected,
}: {
  option: SelectOption<string>;
  isSelected?: boolean;
}) {
  return (
    <View accessible role="menuitem" aria-selected={isSelected} style={styles.option}>
      {option.leading}
      <View style={styles.optionText}>
        <Text variant="row">{option.label}</Text>
        {option.description !== undefined && <Text variant="secondary">{option.description}</Text>}
      </View>
      {isSelected && <Icon name="check" color={colors.primary} />}
    </View>
  );
});

export function Select<Value extends string>(props: SelectProps<Value>) {
  const { systemUi } = useDevice();
  const { width, height, fontScale } = useWindowDimensions();
  const dropdownRef = useRef<IDropdownRef>(null);
  const insets = useSafeAreaInsets();
  const { options, search } = props;
  // Copies, because Dropdown writes to its items.
  const data = useMemo(() => options.map((option) => ({ ...option })), [options]);
  const menuWidth = Math.min(
    (search ? SEARCH_MENU_WIDTH : MENU_WIDTH) * fontScale,
    width - 2 * spacing.lg,
  );

  return (
    <View style={styles.anchor}>
      <Dropdown
        ref={dropdownRef}
        // A modal list: one that hangs below its trigger can run off a narrow screen.
        mode="modal"
        data={data}
        labelField="label"
        valueField="value"
        value={props.value}
        placeholder=""
        autoScroll={false}
        onChange={(option: SelectOption<Value>) => {
          systemUi.playSelectionHaptic();
          props.onChange(option.value);
        }}
        style={styles.hidden}
        selectedTextProps={{ 'aria-hidden': true, style: styles.noDisplay }}
        renderRightIcon={() => null}
        backgroundColor={colors.scrim}
        activeColor={colors.primaryTint}
        containerStyle={[
          styles.menu,
          { width: menuWidth, maxHeight: height * 0.7 },
          // At the top, clear of the keyboard, so that the field stays put as the list changes.
          search && { marginTop: insets.top, marginBottom: 'auto' },
        ]}
        dropdownPosition="bottom"
        search={search !== undefined}
        renderInputSearch={search && (() => search.field)}
        flatListProps={{
          role: 'menu',
          accessibilityLabel: props.label,
          keyboardDismissMode: 'on-drag',
          ListEmptyComponent: (
            <Text variant="secondary" style={styles.emptyMessage}>
              {search?.emptyMessage}
            </Text>
          ),
          ListHeaderComponent: search ? null : (
            <Text variant="section" style={styles.title}>
              {props.label}
            </Text>
          ),
        }}
        renderItem={(option: SelectOption<Value>, isSelected) => (
          <OptionRow option={option} isSelected={isSelected} />
        )}
      />
      {/* eslint-disable-next-line react-hooks/refs -- the ref is read on a tap, not during render */}
      {props.renderTrigger(() => dropdownRef.current?.open())}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { maxWidth: '100%', flexShrink: 1 },
  hidden: { position: 'absolute', top: 0, left: 0, width: 1, height: 1 },
  noDisplay: { display: 'none' },
  menu: {
    borderWidth: 0,
    borderRadius: radius.card,
    overflow: 'hidden',
    boxShadow: shadows.floating,
  },
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  option: {
    minHeight: touchTarget.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  emptyMessage: { padding: spacing.lg, paddingTop: spacing.xs },
  optionText: { flex: 1 },
});
