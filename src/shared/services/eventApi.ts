import type { ApiClient } from '../api/ApiClient';
import type {
  EventCounts,
  EventPriority,
  EventRepeat,
  EventStatus,
  Page,
  Schemas,
  SiteEvent,
} from '../api/types';

export interface EventQuery {
  siteId: string;
  status?: EventStatus[];
  priority?: EventPriority;
}

export function fetchEvents(
  api: ApiClient,
  query: EventQuery,
  cursor: string | null,
): Promise<Page<SiteEvent>> {
  return api.request({ url: '/events', params: { ...query, cursor } });
}

export function fetchOwnEvents(
  api: ApiClient,
  siteId: string,
  cursor: string | null,
): Promise<Page<SiteEvent>> {
  return api.request({ url: '/me/events', params: { siteId, cursor } });
}

export function fetchEventCounts(api: ApiClient, siteId: string): Promise<EventCounts> {
  return api.request({ url: '/events/counts', params: { siteId } });
}

export function fetchEvent(api: ApiClient, eventId: string): Promise<SiteEvent> {
  return api.request({ url: `/events/${eventId}` });
}

export function acknowledgeEvent(api: ApiClient, eventId: string): Promise<SiteEvent> {
  return api.request({ method: 'POST', url: `/events/${eventId}/acknowledge` });
}

export function closeEvent(api: ApiClient, eventId: string, note: string): Promise<SiteEvent> {
  return api.request({ method: 'POST', url: `/events/${eventId}/close`, data: { note } });
}

export function fetchEventRepeats(
  api: ApiClient,
  eventId: string,
): Promise<{ items: EventRepeat[] }> {
  return api.request({ url: `/events/${eventId}/repeats` });
}

export function closeEvents(
  api: ApiClient,
  eventIds: string[],
  note: string,
): Promise<Schemas['EventBulkCloseResult']> {
  return api.request({ method: 'POST', url: '/events/bulk-close', data: { eventIds, note } });
}
