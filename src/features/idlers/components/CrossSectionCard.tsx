import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RollerSlot } from '../../../shared/api/types';
import { RowCard } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { Icon } from '../../../shared/components/Icon';
import { SelectionControl } from '../../../shared/components/SelectionControl';
import { WrapRow } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import type { RollerState } from '../../../shared/database/schema';
import { useTextLayout } from '../../../shared/hooks/useTextLayout';
import { colors, spacing, tones } from '../../../shared/theme';
import { joinParts } from '../../../shared/utils/text';
import { getSetGeometry, SET_WIDTH } from '../setGeometry';
import { describeStatus } from '../status';
import { SetDrawing } from './SetDrawing';

// The same for every kind of set, so that Previous and Next stay under the thumb.
const DRAWING_HEIGHT = 104;

interface SlotPickerProps {
  rollers: RollerState[];
  selectedSlot: RollerSlot;
  onSelect: (slot: RollerSlot) => void;
}

export function CrossSectionCard({ footer, ...props }: SlotPickerProps & { footer: ReactNode }) {
  const { t } = useTranslation();
  const { isStacked } = useTextLayout();
  const drawing = <SetDrawing rollers={props.rollers} selectedSlot={props.selectedSlot} />;
  return (
    <RowCard>
      <View style={styles.content}>
        <Text variant="caption" align="center">
          {t('idlers.roller.facing')}
        </Text>
        <View role="radiogroup" aria-label={t('idlers.roller.slots')} style={styles.picker}>
          <View style={[styles.drawing, !isStacked && styles.behindColumns]}>{drawing}</View>
          {isStacked ? <SlotChips {...props} /> : <SlotColumns {...props} />}
        </View>
      </View>
      <View>{footer}</View>
    </RowCard>
  );
}

/** One touch target over each roller of the drawing, down to its label. */
function SlotColumns({ rollers, selectedSlot, onSelect }: SlotPickerProps) {
  const { t } = useTranslation();
  const slots = new Set([...getSetGeometry(rollers).rollers, ...rollers].map(({ slot }) => slot));
  return (
    <View style={styles.columns}>
      {[...slots].map((slot) => {
        const roller = rollers.find((item) => item.slot === slot);
        if (!roller) return <View key={slot} style={styles.column} />;
        const { label, icon, tone } = describeStatus(roller);
        const isSelected = slot === selectedSlot;
        return (
          <SelectionControl
            key={slot}
            role="radio"
            aria-checked={isSelected}
            aria-label={joinParts(t(`idlers.slots.${slot}`), label)}
            onPress={() => onSelect(slot)}
            style={styles.column}
          >
            <Text
              variant={isSelected ? 'pill' : 'caption'}
              color={isSelected ? colors.text : colors.textSecondary}
              align="center"
            >
              {t(`idlers.slots.${slot}`)}
            </Text>
            {roller.openFaults.length > 0 && (
              <Icon name={icon} size={15} color={tones[tone].text} />
            )}
          </SelectionControl>
        );
      })}
    </View>
  );
}

/** With large text, the labels do not fit under their rollers. */
function SlotChips({ rollers, selectedSlot, onSelect }: SlotPickerProps) {
  const { t } = useTranslation();
  return (
    <WrapRow>
      {rollers.map((roller) => (
        <Chip
          key={roller.id}
          label={joinParts(t(`idlers.slots.${roller.slot}`), describeStatus(roller).label)}
          isSelected={roller.slot === selectedSlot}
          onPress={() => onSelect(roller.slot)}
        />
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  picker: { width: '100%', maxWidth: SET_WIDTH, alignSelf: 'center', gap: spacing.sm },
  drawing: { height: DRAWING_HEIGHT },
  behindColumns: { position: 'absolute', top: 0, left: 0, right: 0 },
  columns: { flexDirection: 'row' },
  column: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 2,
    paddingHorizontal: spacing.xs,
    paddingTop: DRAWING_HEIGHT,
  },
});
