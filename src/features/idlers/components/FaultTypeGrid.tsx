import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { FaultType } from '../../../shared/api/types';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { SelectionControl } from '../../../shared/components/SelectionControl';
import { Text } from '../../../shared/components/Text';
import { colors, radius, spacing } from '../../../shared/theme';

// At font scale 1. The grid drops to two columns, then one, as the text grows.
const MIN_TILE_WIDTH = 90;
const MAX_COLUMN_COUNT = 3;

const FAULT_TYPE_ICONS: Record<FaultType, IconName> = {
  seized: 'lock-outline',
  noisy: 'volume-high',
  shell_worn: 'circle-half-full',
  bearing_failure: 'circle-double',
  misaligned: 'angle-acute',
  other: 'dots-horizontal',
};

interface FaultTypeGridProps {
  value: FaultType | null;
  onChange: (type: FaultType) => void;
}

export function FaultTypeGrid({ value, onChange }: FaultTypeGridProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor((width - 3 * spacing.lg) / (MIN_TILE_WIDTH * fontScale));
  const columnCount = Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);
  // Just too wide for one more column; growing then fills the line.
  const flexBasis = `${100 / (columnCount + 1)}%` as const;
  return (
    <View role="radiogroup" aria-label={t('idlers.fault.type')} style={styles.grid}>
      {(Object.keys(FAULT_TYPE_ICONS) as FaultType[]).map((type) => {
        const isSelected = type === value;
        const color = isSelected ? colors.primary : colors.text;
        const label = t(`idlers.faultTypes.${type}`);
        return (
          <SelectionControl
            key={type}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => onChange(type)}
            style={[styles.tile, { flexBasis }, isSelected && styles.selected]}
          >
            <Icon name={FAULT_TYPE_ICONS[type]} size={26} color={color} />
            <Text variant="label" color={color} align="center">
              {label}
            </Text>
          </SelectionControl>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
});
