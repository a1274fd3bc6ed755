import type { Schemas, SiteEvent } from '../../../shared/api/types';
import {
  type Column,
  EventStatusPill,
  OutcomePill,
  TimeCell,
  TitleCell,
} from '../../../shared/components';
import { formatChainage } from '../../../shared/utils/idlerLabels';
import { formatCount } from '../../../shared/utils/text';
import { AlertPill } from './AlertPill';

function describeOrigin({ station, inspection, loggedByName, photoIds }: SiteEvent): string {
  return [
    station ? `${station.code} at ${formatChainage(station.chainage)}` : inspection?.templateName,
    loggedByName,
    photoIds.length > 0 && formatCount(photoIds.length, 'photo'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const EVENT_COLUMNS: Column<SiteEvent, Schemas['EventSort']>[] = [
  {
    label: 'Event',
    sortKey: 'title',
    render: (event) => (
      <TitleCell title={event.title} subtitle={describeOrigin(event)} to={`/events/${event.id}`} />
    ),
  },
  {
    label: 'Conveyor',
    sortKey: 'conveyor',
    render: (event) => <span title={event.conveyorName}>{event.conveyorCode}</span>,
  },
  {
    label: 'Priority',
    sortKey: 'priority',
    firstDirection: 'desc',
    isCompact: true,
    render: (event) => <OutcomePill outcome={event.priority} />,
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
