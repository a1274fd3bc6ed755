import { Box } from '@mantine/core';

import type { Schemas, SiteEvent } from '../../../shared/api/types';
import {
  AlertPill,
  type Column,
  EventStatusPill,
  OutcomePill,
  TimeCell,
  TitleCell,
} from '../../../shared/components';
import { formatChainage } from '../../../shared/utils/idlerLabels';
import { formatCount } from '../../../shared/utils/text';

function describeOrigin(event: SiteEvent): string {
  const { station, inspection, loggedByName, photoIds, repeatCount } = event;
  return [
    station ? `${station.code} at ${formatChainage(station.chainage)}` : inspection?.templateName,
    loggedByName,
    photoIds.length > 0 && formatCount(photoIds.length, 'photo'),
    repeatCount > 0 && formatCount(repeatCount, 'repeat'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const EVENT_COLUMNS: Column<SiteEvent, Schemas['EventSort']>[] = [
  {
    label: 'Event',
    sortKey: 'title',
    render: (event) => (
      <TitleCell
        title={event.title}
        subtitle={
          <>
            <Box component="span" hiddenFrom="lg">
              {event.conveyorCode} ·{' '}
            </Box>
            {describeOrigin(event)}
          </>
        }
        to={`/events/${event.id}`}
      />
    ),
  },
  {
    label: 'Conveyor',
    sortKey: 'conveyor',
    isSecondary: true,
    render: (event) => (
      <span title={event.conveyorName} style={{ overflowWrap: 'anywhere' }}>
        {event.conveyorCode}
      </span>
    ),
  },
  {
    label: 'Priority',
    sortKey: 'priority',
    firstDirection: 'desc',
    isCompact: true,
    render: ({ priority, alert }) => (
      <>
        <OutcomePill outcome={priority} />
        {/* Narrow screens have no Alerts column, and a failed alert must not be missed. */}
        {alert.state === 'not_alerted' && (
          <Box hiddenFrom="lg" mt={4}>
            <AlertPill alert={alert} />
          </Box>
        )}
      </>
    ),
  },
  {
    label: 'Status',
    sortKey: 'status',
    isCompact: true,
    render: (event) => <EventStatusPill status={event.status} />,
  },
  {
    label: 'Alerts',
    isCompact: true,
    isSecondary: true,
    render: (event) => <AlertPill alert={event.alert} />,
  },
  {
    label: 'Raised',
    sortKey: 'raised',
    firstDirection: 'desc',
    isCompact: true,
    render: (event) => <TimeCell timestamp={event.createdAt} />,
  },
];
