import type { SiteEvent } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { Stack, WrapRow } from '../../../shared/components/Stack';
import { EventStatusPill, OutcomePill } from '../../../shared/components/statusPills';
import { Text } from '../../../shared/components/Text';
import { PhotoStrip } from '../../../shared/photos/PhotoStrip';
import { colors } from '../../../shared/theme';

export function EventSummaryCard({
  event,
  showsPhotos,
}: {
  event: SiteEvent;
  showsPhotos: boolean;
}) {
  return (
    <Card>
      <WrapRow>
        <OutcomePill outcome={event.priority} />
        <EventStatusPill status={event.status} />
      </WrapRow>
      <Stack gap="xs">
        <Text variant="heading" role="heading">
          {event.title}
        </Text>
        {event.comment !== null && (
          <Text color={colors.textSecondary} selectable>
            {event.comment}
          </Text>
        )}
      </Stack>
      {showsPhotos && event.photoIds.length > 0 && <PhotoStrip photoIds={event.photoIds} isLarge />}
    </Card>
  );
}
