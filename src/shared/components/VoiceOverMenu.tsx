import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { joinParts } from '../utils/text';
import { Button } from './Button';
import { LiveRegion } from './LiveRegion';
import { type SelectOption, SelectOptionRow } from './SelectOptionRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuProps<Value extends string> {
  /** Names the list for screen readers. */
  label: string;
  options: SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** A field above the list, from which the caller derives `options`. */
  search?: { field: ReactElement; emptyMessage: string; onClose: () => void };
}

/**
 * The menu of `Select` while VoiceOver is on. Dropdown wraps its own menu in an accessible view,
 * which no prop turns off, and VoiceOver cannot focus anything inside one.
 */
export function VoiceOverMenu<Value extends string>(
  props: MenuProps<Value> & { onClose: () => void },
) {
  const { t } = useTranslation();
  const { options, search, onClose } = props;
  return (
    <Modal presentationStyle="pageSheet" onRequestClose={onClose}>
      <View onAccessibilityEscape={onClose} style={styles.sheet}>
        <ScrollView automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled">
          <View style={styles.header}>
            <Text variant="title" role="heading">
              {props.label}
            </Text>
            <Button variant="plain" isCompact label={t('actions.cancel')} onPress={onClose} />
          </View>
          {search?.field}
          {options.map((option) => (
            <Touchable
              key={option.value}
              aria-label={joinParts(option.label, option.description)}
              aria-selected={option.value === props.value}
              onPress={() => {
                onClose();
                props.onChange(option.value);
              }}
            >
              <SelectOptionRow option={option} isSelected={option.value === props.value} />
            </Touchable>
          ))}
          {search && options.length === 0 && (
            <LiveRegion message={search.emptyMessage} style={styles.emptyMessage}>
              <Text variant="secondary">{search.emptyMessage}</Text>
            </LiveRegion>
          )}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, backgroundColor: colors.surface },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  emptyMessage: { paddingHorizontal: spacing.lg },
});
