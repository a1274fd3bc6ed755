import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SiteEvent } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { Text } from '../../../shared/components/Text';
import { useNow } from '../../../shared/hooks/useNow';
import { useTextLayout } from '../../../shared/hooks/useTextLayout';
import { colors, radius, spacing } from '../../../shared/theme';
import { formatDayAndTime } from '../../../shared/utils/dates';

export function EventTimeline({ event, timezone }: { event: SiteEvent; timezone: string }) {
  const { t } = useTranslation('translation', { keyPrefix: 'events.timeline' });
  const { isStacked } = useTextLayout();
  const now = useNow();
  const steps = [
    { time: event.loggedAt, label: t('logged', { name: event.loggedByName }) },
    { time: event.createdAt, label: t('received') },
    { time: event.notifiedAt, label: t('alerted') },
    { time: event.acknowledgedAt, label: t('acknowledged', { name: event.acknowledgedByName }) },
    {
      time: event.closedAt,
      label: t('closed', { name: event.closedByName }),
      note: event.closedNote,
    },
  ].flatMap(({ time, ...step }) => (time === null ? [] : [{ time, ...step }]));

  return (
    <>
      <SectionLabel label={t('label')} />
      <Card>
        <View>
          {steps.map(({ time, label, note }, index) => {
            const isLast = index === steps.length - 1;
            return (
              <View key={label} accessible style={styles.step}>
                {!isStacked && (
                  <View style={styles.rail}>
                    <View style={[styles.dot, isLast && styles.currentDot]} />
                    {!isLast && <View style={styles.line} />}
                  </View>
                )}
                <View style={[styles.text, !isLast && styles.spaced]}>
                  <Text variant="row">{label}</Text>
                  <Text variant="secondary">{formatDayAndTime(time, timezone, now)}</Text>
                  {Boolean(note) && <Text selectable>{`“${note}”`}</Text>}
                </View>
              </View>
            );
          })}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { width: 24, alignItems: 'center' },
  dot: {
    width: 12,
    height: 12,
    marginVertical: 5,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  currentDot: { backgroundColor: colors.primary },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { flex: 1 },
  spaced: { paddingBottom: spacing.md },
});
