import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { Pill } from '../../../shared/components/Pill';
import { Text } from '../../../shared/components/Text';
import type { StationState } from '../../../shared/database/schema';
import { useTextLayout } from '../../../shared/hooks/useTextLayout';
import { colors, radius, spacing, tones } from '../../../shared/theme';
import { formatChainage } from '../../../shared/utils/idlerText';
import { joinParts } from '../../../shared/utils/text';
import { useStationAt } from '../hooks/useStations';
import type { StationListId } from '../stations';
import { describeStatus, findWorstFault, getFaultName, SEVERITY_STYLES } from '../status';
import { SetGlyph } from './SetDrawing';
import { SpreadRow } from './SpreadRow';

const NO_BREAK_SPACE = '\u00A0';

interface StationListRowProps {
  listId: StationListId;
  index: number;
  isLast: boolean;
  highlightedId: string | undefined;
  onPress: (station: StationState) => void;
}

/** It holds no state, because the list reuses it for other stations. */
export function StationListRow({
  listId,
  index,
  isLast,
  highlightedId,
  onPress,
}: StationListRowProps) {
  const station = useStationAt(listId, index);
  const isHighlighted = station !== undefined && station.id === highlightedId;
  return (
    <View
      style={[
        styles.row,
        index === 0 && styles.first,
        isLast && styles.last,
        isHighlighted && styles.highlighted,
      ]}
    >
      {station ? <StationContent station={station} onPress={() => onPress(station)} /> : <Blank />}
    </View>
  );
}

function StationContent({ station, onPress }: { station: StationState; onPress: () => void }) {
  const { t } = useTranslation();
  const { isStacked } = useTextLayout();
  const glyph = <SetGlyph rollers={station.rollers} />;
  const fault = findWorstFault(station);
  const faultySlot = fault && fault.slot !== 'single' && t(`idlers.slots.${fault.slot}`);
  const hasReplacement = station.rollers.some((roller) => roller.hasReplacement);
  const { icon, label } = describeStatus({ openFaults: [], hasReplacement });
  return (
    <ListRow leading={glyph} trailing={isStacked && glyph} hasChevron={false} onPress={onPress}>
      <SpreadRow>
        <Text variant="row">{station.code}</Text>
        {fault ? (
          <Pill {...SEVERITY_STYLES[fault.severity]} label={getFaultName(fault)} />
        ) : (
          <View style={styles.status}>
            <Icon name={icon} size={16} color={tones.ok.text} />
            <Text variant="caption" color={tones.ok.text}>
              {label}
            </Text>
          </View>
        )}
      </SpreadRow>
      <Text variant="secondary">
        {joinParts(
          t(`idlers.positions.${station.position}`),
          faultySlot && faultySlot.toLowerCase(),
          formatChainage(station.chainage),
        )}
      </Text>
    </ListRow>
  );
}

/** Has the lines of a loaded row, so that the list shifts little when its page arrives. */
function Blank() {
  return (
    <View aria-hidden>
      <ListRow leading={<SetGlyph rollers={[]} />}>
        <Text variant="row" style={[styles.blankLine, { width: '35%' }]}>
          {NO_BREAK_SPACE}
        </Text>
        <Text variant="secondary" style={[styles.blankLine, { width: '60%' }]}>
          {NO_BREAK_SPACE}
        </Text>
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.divider },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    borderBottomWidth: 0,
  },
  highlighted: { backgroundColor: colors.primaryTint },
  status: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  blankLine: { borderRadius: spacing.sm, backgroundColor: colors.canvas },
});
