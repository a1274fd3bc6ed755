import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Select } from '../../../shared/components/Select';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing, touchTarget } from '../../../shared/theme';
import { describeConveyor, joinParts } from '../../../shared/utils/text';
import { selectConveyor } from '../../../store/useSettingsStore';
import type { ConveyorSummary } from '../stations';
import { SpreadRow } from './SpreadRow';

interface ConveyorSummaryCardProps {
  conveyor: ConveyorSummary;
  conveyors: ConveyorSummary[];
  strip: ReactNode;
}

export function ConveyorSummaryCard({ conveyor, conveyors, strip }: ConveyorSummaryCardProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'idlers.list' });
  const describeCounts = ({ stationCount, faults }: ConveyorSummary) =>
    joinParts(
      t('stationCount', { count: stationCount }),
      t('faultCount', { count: faults.length }),
    );
  return (
    <Card>
      <View style={styles.content}>
        <SpreadRow>
          <Select
            label={t('conveyor')}
            value={conveyor.id}
            options={conveyors.map((option) => ({
              value: option.id,
              label: describeConveyor({ conveyorCode: option.code, conveyorName: option.name }),
              description: describeCounts(option),
            }))}
            onChange={selectConveyor}
            renderTrigger={(open) => (
              <Touchable
                aria-label={t('chooseConveyor', { code: conveyor.code })}
                onPress={open}
                style={styles.trigger}
              >
                <Text variant="title">{conveyor.code}</Text>
                <Icon name="chevron-down" color={colors.text} />
              </Touchable>
            )}
          />
          <Text variant="secondary">{describeCounts(conveyor)}</Text>
        </SpreadRow>
        {strip}
        {conveyor.stationCount > 0 && (
          <SpreadRow>
            <Text variant="caption">{t('tail')}</Text>
            <Text variant="caption">{t('head', { value: conveyor.headChainage })}</Text>
          </SpreadRow>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than what they show, so they reach into the card's padding.
  content: { marginTop: -spacing.md, marginBottom: -spacing.xs },
  trigger: {
    minHeight: touchTarget.minimum,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
});
