import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { InspectionDetail } from '../../../shared/api/types';
import { Button } from '../../../shared/components/Button';
import { WrapRow } from '../../../shared/components/Stack';
import { EventStatusPill, OutcomePill } from '../../../shared/components/statusPills';
import { PhotoStrip } from '../../../shared/photos/PhotoStrip';
import type { AnswerItem } from '../answerItems';
import { AnswerRow } from './AnswerRow';

interface SubmittedAnswerRowProps {
  item: AnswerItem;
  event: InspectionDetail['events'][number] | undefined;
}

export function SubmittedAnswerRow({ item, event }: SubmittedAnswerRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outcome = item.choice?.outcome ?? 'ok';
  const hasPhotos = item.photoIds.length > 0;
  if (outcome === 'ok' && !hasPhotos) return <AnswerRow item={item} />;
  return (
    <AnswerRow item={item}>
      {outcome !== 'ok' && (
        <WrapRow>
          <OutcomePill outcome={outcome} />
          {event && <EventStatusPill status={event.status} />}
        </WrapRow>
      )}
      {hasPhotos && <PhotoStrip photoIds={item.photoIds} />}
      {event && (
        <Button
          variant="secondary"
          isCompact
          label={t('inspections.answers.openEvent')}
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        />
      )}
    </AnswerRow>
  );
}
