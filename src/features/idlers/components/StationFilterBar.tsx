import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { StationFilter } from '../../../navigation/routes';
import { Chip } from '../../../shared/components/Chip';
import { spacing, useGutter } from '../../../shared/theme';
import type { StationFault } from '../stations';

const POSITIONS = ['carry', 'return', 'impact'] as const;

interface StationFilterBarProps {
  faults: StationFault[];
  filter: StationFilter;
  onChange: (filter: StationFilter) => void;
}

export function StationFilterBar({ faults, filter, onChange }: StationFilterBarProps) {
  const { t } = useTranslation();
  const gutter = useGutter();
  const faultyCount = new Set(faults.map(({ station }) => station.id)).size;
  const options: [StationFilter, string][] = [
    ['all', t('idlers.list.all')],
    ['faulty', t('idlers.list.faulty', { count: faultyCount })],
    ...POSITIONS.map((name): [StationFilter, string] => [name, t(`idlers.positions.${name}`)]),
  ];
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('idlers.list.filter')}
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={{ gap: spacing.sm, paddingHorizontal: gutter }}
    >
      {options.map(([value, label]) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === filter}
          onPress={() => onChange(value)}
        />
      ))}
    </ScrollView>
  );
}
