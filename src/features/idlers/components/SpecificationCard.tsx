import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { Pill } from '../../../shared/components/Pill';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import type { RollerState } from '../../../shared/database/schema';
import { useTextLayout } from '../../../shared/hooks/useTextLayout';
import { colors, spacing, tones } from '../../../shared/theme';
import { countCalendarDays, formatCalendarDate } from '../../../shared/utils/dates';
import { useCatalogue } from '../hooks/useCatalogue';
import { useSiteToday } from '../hooks/useSiteToday';
import { describeStatus } from '../status';
import { SpreadRow } from './SpreadRow';

export function SpecificationCard({ roller }: { roller: RollerState }) {
  const { t } = useTranslation('translation', { keyPrefix: 'idlers' });
  const { isStacked } = useTextLayout();
  const { data: catalogue } = useCatalogue(roller.siteId);
  const { partNumber, diameterMm, lengthMm, installedAt, ratedLifeDays } = roller;
  const part = catalogue?.find((item) => item.partNumber === partNumber);
  const itemNumber = part
    ? (part.itemNumber ?? t('roller.noItemNumber'))
    : t('roller.notInCatalogue');
  const facts = [
    [t('roller.partNumber'), partNumber],
    [t('roller.itemNumber'), catalogue ? itemNumber : ''],
    [t('roller.dimensions'), t('dimensions', { diameterMm, lengthMm })],
    [t('roller.bearing'), roller.bearing || t('roller.unknown')],
    [t('roller.installed'), installedAt ? formatCalendarDate(installedAt) : t('roller.unknown')],
    [t('roller.ratedLife'), t('dayCount', { count: ratedLifeDays })],
  ];
  return (
    <Card>
      <ServiceLife roller={roller} />
      <View style={styles.facts}>
        {facts.map(([label, value], index) => (
          <View
            key={label}
            style={isStacked ? styles.wide : [styles.left, styles.right][index % 2]}
          >
            <Text variant="caption">{label}</Text>
            <Text variant="row" selectable>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

function ServiceLife({ roller }: { roller: RollerState }) {
  const { t } = useTranslation('translation', { keyPrefix: 'idlers.roller' });
  const today = useSiteToday(roller.siteId);
  const { installedAt, ratedLifeDays } = roller;
  const statusPill = <Pill {...describeStatus(roller)} />;
  if (installedAt === null) {
    return (
      <SpreadRow>
        <Text variant="subheading">{t('unknownAge')}</Text>
        {statusPill}
      </SpreadRow>
    );
  }

  // Not below zero, which a wrong phone clock would give.
  const dayCount = Math.max(countCalendarDays(installedAt, today), 0);
  const isPastRatedLife = dayCount > ratedLifeDays;
  return (
    <Stack gap="sm">
      <SpreadRow>
        <View style={styles.age}>
          <Text variant="heading">{t('number', { value: dayCount })}</Text>
          <Text variant="secondary">{t('ofRatedLife', { count: ratedLifeDays })}</Text>
        </View>
        {statusPill}
      </SpreadRow>
      <ProgressBar
        fraction={dayCount / ratedLifeDays}
        color={isPastRatedLife ? tones.corrective.graphic : colors.primary}
      />
      {isPastRatedLife && (
        <Text variant="caption" color={tones.corrective.text}>
          {t('pastRatedLife')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  age: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  wide: { width: '100%' },
  left: { width: '56%', paddingRight: spacing.sm },
  right: { width: '44%' },
});
