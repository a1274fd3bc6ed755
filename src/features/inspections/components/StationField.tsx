import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conveyor, EventStation } from '../../../shared/api/types';
import { Button } from '../../../shared/components/Button';
import { FieldButton } from '../../../shared/components/fields';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { countStations } from '../../../shared/database/repositories/stationRepository';
import { siteBundles } from '../../../shared/database/schema';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { useTextLayout } from '../../../shared/hooks/useTextLayout';
import { spacing, touchTarget } from '../../../shared/theme';
import { describeStation } from '../../events';
import { StationSearch } from '../../idlers';

interface StationFieldProps {
  conveyor: Conveyor;
  station: EventStation | null;
  onChange: (station: EventStation | null) => void;
}

/** Left out on a conveyor that has no stations to choose from. */
export function StationField({ conveyor, station, onChange }: StationFieldProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'inspections.station' });
  const { isStacked } = useTextLayout();
  const { data: stationCount } = useLocalQuery({
    key: ['conveyorStationCount', conveyor.id],
    tables: [siteBundles],
    read: (queries) => countStations(queries, { conveyorId: conveyor.id }),
  });
  if (!station && !stationCount) return null;
  return (
    <View style={!isStacked && styles.row}>
      <View style={!isStacked && styles.search}>
        <StationSearch
          conveyor={conveyor}
          onSelect={({ id, code, chainage, position }) =>
            onChange({ id, code, chainage, position })
          }
          renderTrigger={(open) => (
            <FieldButton
              label={t('label')}
              value={station ? describeStation(station) : t('placeholder')}
              icon="magnify"
              isPlaceholder={!station}
              onPress={open}
            />
          )}
        />
      </View>
      {station && isStacked && (
        <Button variant="plain" isCompact label={t('remove')} onPress={() => onChange(null)} />
      )}
      {station && !isStacked && (
        <Touchable aria-label={t('remove')} onPress={() => onChange(null)} style={styles.remove}>
          <Icon name="close" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  search: { flex: 1 },
  remove: {
    minWidth: touchTarget.minimum,
    minHeight: touchTarget.minimum,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
