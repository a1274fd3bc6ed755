import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsVoiceOverOn } from '../hooks/useIsVoiceOverOn';
import { useDevice } from '../session/contexts';
import { colors, radius, shadows, spacing, useGutter } from '../theme';
import { type SelectOption, SelectOptionRow } from './SelectOptionRow';
import { Text } from './Text';
import { type MenuProps, VoiceOverMenu } from './VoiceOverMenu';

const MENU_WIDTH = 320;
const SEARCH_MENU_WIDTH = 480;

interface SelectProps<Value extends string> extends MenuProps<Value> {
  /** The control that opens the list. Dropdown's own has no role and no pressed state. */
  renderTrigger: (open: () => void) => ReactNode;
}

export function Select<Value extends string>(props: SelectProps<Value>) {
  const { systemUi } = useDevice();
  const { width, height, fontScale } = useWindowDimensions();
  const dropdownRef = useRef<IDropdownRef>(null);
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const isVoiceOverOn = useIsVoiceOverOn();
  const [isVoiceOverMenuOpen, setIsVoiceOverMenuOpen] = useState(false);
  const { options, search } = props;
  // Copies, because Dropdown writes to its items.
  const data = useMemo(() => options.map((option) => ({ ...option })), [options]);
  const menuWidth = Math.min(
    (search ? SEARCH_MENU_WIDTH : MENU_WIDTH) * fontScale,
    width - 2 * gutter,
  );

  function openMenu() {
    if (isVoiceOverOn) setIsVoiceOverMenuOpen(true);
    else dropdownRef.current?.open();
  }

  function closeVoiceOverMenu() {
    setIsVoiceOverMenuOpen(false);
    search?.onClose();
  }

  return (
    <View style={styles.anchor}>
      <Dropdown
        ref={dropdownRef}
        // The only mode in which the menu's parent fills the window on every device.
        mode="auto"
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
          { left: (width - menuWidth) / 2, width: menuWidth, maxHeight: height * 0.7 },
          // At the top, clear of the keyboard, so that the field stays put as the list changes.
          search
            ? { top: insets.top + spacing.lg }
            : { top: height / 2, transform: [{ translateY: '-50%' }] },
        ]}
        dropdownPosition="bottom"
        search={search !== undefined}
        onBlur={search?.onClose}
        renderInputSearch={search && (() => search.field)}
        flatListProps={{
          role: 'menu',
          accessibilityLabel: props.label,
          contentContainerStyle: styles.list,
          keyboardDismissMode: 'on-drag',
          ListEmptyComponent: (
            <Text variant="secondary" style={[styles.emptyMessage, { paddingHorizontal: gutter }]}>
              {search?.emptyMessage}
            </Text>
          ),
          ListHeaderComponent: search ? null : (
            <Text variant="section" style={[styles.title, { paddingHorizontal: gutter }]}>
              {props.label}
            </Text>
          ),
        }}
        renderItem={(option: SelectOption<Value>, isSelected) => (
          <SelectOptionRow option={option} isSelected={isSelected} />
        )}
      />
      {isVoiceOverMenuOpen && <VoiceOverMenu {...props} onClose={closeVoiceOverMenu} />}
      {/* eslint-disable-next-line react-hooks/refs -- the ref is read on a tap, not during render */}
      {props.renderTrigger(openMenu)}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { maxWidth: '100%', flexShrink: 1 },
  // Dropdown does not open if its measured width is under 1 dp, which 1 dp can be in whole pixels.
  hidden: { position: 'absolute', top: 0, left: 0, width: 4, height: 1 },
  noDisplay: { display: 'none' },
  // Positioned here, because a menu that hangs below its trigger can run off a narrow screen.
  menu: {
    position: 'absolute',
    borderWidth: 0,
    borderRadius: radius.card,
    overflow: 'hidden',
    boxShadow: shadows.floating,
  },
  list: { paddingBottom: spacing.sm },
  title: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  emptyMessage: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
