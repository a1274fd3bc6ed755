import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiCheck, mdiEyeOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';

import type { SiteEvent } from '../../../shared/api/types';
import {
  CardColumns,
  EventStatusPill,
  Icon,
  OutcomePill,
  Page,
  QueryState,
} from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { useRecordSite } from '../../../shared/session/workspace';
import { formatConveyor } from '../../../shared/utils/text';
import { CloseEventsDialog } from '../components/CloseEventsDialog';
import { EventDeliveries } from '../components/EventDeliveries';
import { EventFacts } from '../components/EventFacts';
import { EventFinding } from '../components/EventFinding';
import { EventRepeats } from '../components/EventRepeats';
import { EventTimeline } from '../components/EventTimeline';
import { acknowledgeEvent, getEventQuery, getRepeatsQuery } from '../eventApi';

export function EventPage() {
  const query = useQuery(getEventQuery(useParams().eventId!));
  const event = query.data;
  useRecordSite(event?.siteId);
  return (
    <Page
      title={event?.title ?? 'Event'}
      description={event && formatConveyor(event.conveyorCode, event.conveyorName)}
      parent={{ label: 'Events', path: '/events' }}
      badges={
        event && (
          <>
            <OutcomePill outcome={event.priority} />
            <EventStatusPill status={event.status} />
          </>
        )
      }
      actions={event && <EventActions event={event} />}
    >
      <QueryState query={query} isPage>
        {(event) => (
          <CardColumns
            aside={
              <>
                <EventFacts event={event} />
                <EventTimeline event={event} />
              </>
            }
          >
            <EventFinding event={event} />
            {event.inspection && <EventRepeats eventId={event.id} />}
            {event.priority === 'critical' && <EventDeliveries event={event} />}
          </CardColumns>
        )}
      </QueryState>
    </Page>
  );
}

function EventActions({ event }: { event: SiteEvent }) {
  const [isClosing, closeDialog] = useDisclosure();
  const { data: repeats } = useQuery({
    ...getRepeatsQuery(event.id),
    enabled: Boolean(event.inspection),
  });
  const acknowledge = useAction({
    run: () => acknowledgeEvent(event.id),
    successMessage: 'Event acknowledged',
    failureTitle: 'Not acknowledged',
  });
  return (
    <>
      {event.status !== 'closed' && (
        <Button
          variant={event.status === 'open' ? 'default' : 'filled'}
          leftSection={<Icon path={mdiCheck} size={18} />}
          onClick={closeDialog.open}
        >
          Close with note
        </Button>
      )}
      {event.status === 'open' && (
        <Button
          leftSection={<Icon path={mdiEyeOutline} size={18} />}
          loading={acknowledge.isPending}
          onClick={() => acknowledge.mutate()}
        >
          Acknowledge
        </Button>
      )}
      {isClosing && (
        <CloseEventsDialog events={[event]} repeats={repeats?.items} onClose={closeDialog.close} />
      )}
    </>
  );
}
