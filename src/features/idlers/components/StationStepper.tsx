import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import type { StationState } from '../../../shared/database/schema';
import { colors, spacing, touchTarget } from '../../../shared/theme';
import { SpreadRow } from './SpreadRow';

interface StationStepperProps {
  previous: StationState | null;
  next: StationState | null;
  onSelect: (station: StationState) => void;
}

export function StationStepper({ onSelect, ...stations }: StationStepperProps) {
  const { t } = useTranslation();
  return (
    <SpreadRow>
      {(['previous', 'next'] as const).map((direction) => {
        const station = stations[direction];
        if (!station) return <View key={direction} />;
        const isNext = direction === 'next';
        return (
          <Touchable
            key={direction}
            aria-label={t(`idlers.roller.${direction}`, { code: station.code })}
            onPress={() => onSelect(station)}
            style={[styles.button, isNext && styles.next]}
          >
            <Icon name={isNext ? 'chevron-right' : 'chevron-left'} color={colors.primary} />
            <Text variant="label" color={colors.primary}>
              {station.code}
            </Text>
          </Touchable>
        );
      })}
    </SpreadRow>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: touchTarget.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  next: { flexDirection: 'row-reverse' },
});
