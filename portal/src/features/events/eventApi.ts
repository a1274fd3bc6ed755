import { queryOptions } from '@tanstack/react-query';

import { api, readBody, saveDownload } from '../../shared/api/client';
import type { QueryParameters } from '../../shared/api/types';

// A failed attempt that will be retried is not announced over the WebSocket.
const DELIVERY_POLL_MS = 5000;

export type EventListParameters = QueryParameters<'listSiteEvents'>;

export function listEvents(siteId: string, query: EventListParameters) {
  const params = { path: { site_id: siteId }, query };
  return readBody(api.GET('/sites/{site_id}/events', { params }));
}

export function exportEvents(siteId: string, query: EventListParameters) {
  const params = { path: { site_id: siteId }, query };
  return saveDownload(api.GET('/sites/{site_id}/events/export', { params, parseAs: 'blob' }));
}

export function getEventCountsQuery(siteId: string) {
  return queryOptions({
    queryKey: ['eventCounts', siteId],
    queryFn: () => readBody(api.GET('/events/counts', { params: { query: { siteId } } })),
  });
}

const identifyEvent = (eventId: string) => ({ params: { path: { event_id: eventId } } });

export function getEventQuery(eventId: string) {
  return queryOptions({
    queryKey: ['event', eventId],
    queryFn: () => readBody(api.GET('/events/{event_id}', identifyEvent(eventId))),
  });
}

export function getDeliveriesQuery(eventId: string) {
  return queryOptions({
    queryKey: ['eventDeliveries', eventId],
    queryFn: () => readBody(api.GET('/events/{event_id}/deliveries', identifyEvent(eventId))),
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ status }) => status === 'pending') ? DELIVERY_POLL_MS : false,
  });
}

export function getRepeatsQuery(eventId: string) {
  return queryOptions({
    queryKey: ['eventRepeats', eventId],
    queryFn: () => readBody(api.GET('/events/{event_id}/repeats', identifyEvent(eventId))),
  });
}

export function acknowledgeEvent(eventId: string) {
  return readBody(api.POST('/events/{event_id}/acknowledge', identifyEvent(eventId)));
}

export function closeEvents(eventIds: string[], note: string) {
  return readBody(api.POST('/events/bulk-close', { body: { eventIds, note } }));
}
