import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SiteEvent } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { Pill } from '../../../shared/components/Pill';
import { WrapRow } from '../../../shared/components/Stack';
import { EventStatusPill, OutcomePill } from '../../../shared/components/statusPills';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useTextLayout } from '../../../shared/hooks/useTextLayout';
import { PhotoThumbnail } from '../../../shared/photos/PhotoThumbnail';
import { spacing } from '../../../shared/theme';
import { formatAge } from '../../../shared/utils/dates';
import { formatChainage } from '../../../shared/utils/idlerText';
import { joinParts } from '../../../shared/utils/text';

const THUMBNAIL_SIZE = 52;

interface EventCardProps {
  event: SiteEvent;
  timezone: string;
  now: number;
}

export function EventCard({ event, timezone, now }: EventCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isStacked } = useTextLayout();
  const [photoId] = event.photoIds;
  return (
    <Touchable onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
      <Card>
        <View style={styles.topRow}>
          <View style={styles.pills}>
            <WrapRow>
              <OutcomePill outcome={event.priority} />
              <EventStatusPill status={event.status} />
            </WrapRow>
          </View>
          <Text variant="secondary">{formatAge(event.createdAt, timezone, now)}</Text>
        </View>
        <View style={styles.body}>
          <View style={styles.text}>
            <Text variant="title">{event.title}</Text>
            <Text variant="secondary">
              {joinParts(
                event.conveyorCode,
                event.station?.code,
                event.station && formatChainage(event.station.chainage),
                event.inspection?.templateName,
              )}
            </Text>
          </View>
          {photoId !== undefined && !isStacked && (
            <PhotoThumbnail photoId={photoId} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
          )}
        </View>
        {event.repeatCount > 0 && (
          <WrapRow>
            <Pill
              tone="info"
              icon="repeat"
              label={t('events.repeats.count', { count: event.repeatCount })}
            />
          </WrapRow>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  pills: { maxWidth: '100%' },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
