import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import type { SiteEvent } from '../../../shared/api/types';
import { LoadingScreen } from '../../../shared/components/LoadingScreen';
import { RefreshFailedNotice } from '../../../shared/components/notices';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useAction } from '../../../shared/hooks/useAction';
import { useRefreshControl } from '../../../shared/hooks/useRefreshControl';
import { useSiteTimezone } from '../../../shared/hooks/useSites';
import { useCurrentUser, useDevice } from '../../../shared/session/contexts';
import { describeConveyor } from '../../../shared/utils/text';
import { EventActions } from '../components/EventActions';
import { EventFacts } from '../components/EventFacts';
import { EventSummaryCard } from '../components/EventSummaryCard';
import { EventTimeline } from '../components/EventTimeline';
import { RepeatList } from '../components/RepeatList';
import { useEvent } from '../hooks/useEvents';
import { buildShareSummary } from '../shareSummary';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const { t } = useTranslation();
  const { role, sites } = useCurrentUser();
  const { systemUi } = useDevice();
  const { data: event, error, refetch } = useEvent(route.params.eventId);
  const timezone = useSiteTimezone(event?.siteId);
  const refreshControl = useRefreshControl();

  const share = useAction((sharedEvent: SiteEvent) => {
    const siteName = sites.find((site) => site.id === sharedEvent.siteId)?.name ?? '';
    return systemUi.shareText(
      sharedEvent.title,
      buildShareSummary(sharedEvent, siteName, timezone),
    );
  });

  if (!event) return <LoadingScreen title={t('events.title')} error={error} onRetry={refetch} />;

  return (
    <Screen
      refreshControl={refreshControl}
      header={
        <ScreenHeader
          title={t('events.title')}
          subtitle={describeConveyor(event)}
          action={{
            icon: 'share-variant-outline',
            label: t('events.share.action'),
            onPress: () => share.run(event),
          }}
        />
      }
      footer={role === 'planner' && event.status !== 'closed' && <EventActions event={event} />}
    >
      <RefreshFailedNotice error={error} onRetry={() => void refetch()} />
      <EventSummaryCard event={event} showsPhotos />
      <EventFacts event={event} />
      <RepeatList event={event} />
      <EventTimeline event={event} timezone={timezone} />
    </Screen>
  );
}
