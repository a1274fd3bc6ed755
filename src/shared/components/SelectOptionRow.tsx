import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, touchTarget, useGutter } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface SelectOptionRowProps {
  option: SelectOption<string>;
  isSelected?: boolean;
}

export const SelectOptionRow = memo(function SelectOptionRow(props: SelectOptionRowProps) {
  const { option, isSelected } = props;
  const gutter = useGutter();
  return (
    <View
      accessible
      role="menuitem"
      aria-selected={isSelected}
      style={[styles.row, { paddingHorizontal: gutter }]}
    >
      {option.leading}
      <View style={styles.text}>
        <Text variant="row">{option.label}</Text>
        {option.description !== undefined && <Text variant="secondary">{option.description}</Text>}
      </View>
      {isSelected && <Icon name="check" color={colors.primary} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: touchTarget.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
