import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { CommentInput } from '../../../shared/components/CommentInput';
import { LoadingScreen } from '../../../shared/components/LoadingScreen';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { showToast } from '../../../shared/components/toast';
import { useAction } from '../../../shared/hooks/useAction';
import { useIsOnline } from '../../../shared/hooks/useSyncState';
import { useCurrentUser } from '../../../shared/session/contexts';
import { confirmDeletion } from '../../../shared/utils/confirmDeletion';
import { describeConveyor } from '../../../shared/utils/text';
import { ConnectionNeededNotice } from '../components/ConnectionNeededNotice';
import { EventSummaryCard } from '../components/EventSummaryCard';
import { RepeatChecklist } from '../components/RepeatChecklist';
import { useEvent } from '../hooks/useEvents';
import { useEventTransitions } from '../hooks/useEventTransitions';
import { useRepeatSelection } from '../hooks/useRepeatSelection';

export function CloseEventScreen({ route, navigation }: ScreenProps<'CloseEvent'>) {
  const { t } = useTranslation('translation', { keyPrefix: 'events.close' });
  const { eventId } = route.params;
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { data: event, error, refetch } = useEvent(eventId);
  const transitions = useEventTransitions(eventId);
  const repeats = useRepeatSelection(event);
  const eventCount = 1 + repeats.selectedIds.length;
  // Kept apart from `eventCount`, which falls as the repeats close.
  const [sentCount, setSentCount] = useState(1);
  const [text, setText] = useState('');
  const [hasTriedBlank, setHasTriedBlank] = useState(false);
  const note = text.trim();
  const isClosed = event?.status === 'closed';
  // Read from the event, so that it also holds when the response was lost and the refetch was not.
  const isClosedByUser = isClosed && event.closedByName === user.name && event.closedNote === note;

  const close = useAction(async () => {
    if (note === '') return setHasTriedBlank(true);
    setSentCount(eventCount);
    await transitions.close(note, repeats.selectedIds);
  });

  usePreventRemove(note !== '' && !isClosed, async ({ data }) => {
    if (await confirmDeletion({ title: t('discardTitle') })) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!isClosedByUser) return;
    navigation.goBack();
    showToast(t('closed', { count: sentCount }));
  }, [isClosedByUser, navigation, sentCount, t]);

  if (!event) return <LoadingScreen title={t('title')} error={error} onRetry={refetch} />;
  const { station, fault } = event;

  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={describeConveyor(event)} />}
      footer={
        <>
          <ConnectionNeededNotice />
          <Button
            label={t('submit', { count: eventCount })}
            icon="check"
            isDisabled={!isOnline || isClosed}
            isLoading={close.isPending}
            onPress={close.run}
          />
        </>
      }
    >
      {isClosed && !isClosedByUser && (
        <Banner
          tone="info"
          icon="account-check-outline"
          message={t('alreadyClosed', { name: event.closedByName, note: event.closedNote })}
        />
      )}
      {!isClosed && station && fault?.isOpen && (
        <Banner
          tone="corrective"
          icon="information-outline"
          message={t('leavesRollerFaulty')}
          action={{
            label: t('openRoller'),
            onPress: () =>
              navigation.navigate('RollerDetail', { stationId: station.id, slot: fault.slot }),
          }}
        />
      )}
      <EventSummaryCard event={event} showsPhotos={false} />
      <SectionLabel label={t('noteLabel')} />
      <CommentInput
        kind="note"
        label={t('noteLabel')}
        placeholder={t('notePlaceholder')}
        value={text}
        error={hasTriedBlank && note === '' && !isClosed ? t('noteRequired') : undefined}
        onChangeText={setText}
      />
      {!isClosed && <RepeatChecklist selection={repeats} />}
    </Screen>
  );
}
