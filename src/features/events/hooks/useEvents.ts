import { type InfiniteData, type QueryClient, useQuery } from '@tanstack/react-query';

import type { EventRepeat, Page, SiteEvent } from '../../../shared/api/types';
import { usePagedQuery } from '../../../shared/hooks/usePagedQuery';
import {
  type EventQuery,
  fetchEvent,
  fetchEventCounts,
  fetchEvents,
  fetchOwnEvents,
} from '../../../shared/services/eventApi';
import { useSession } from '../../../shared/session/contexts';
import { eventKeys } from './eventKeys';

export function useEventList(query: EventQuery) {
  const { api } = useSession();
  return usePagedQuery(eventKeys.list(query), (cursor) => fetchEvents(api, query, cursor));
}

export function useOwnEventList(siteId: string) {
  const { api } = useSession();
  return usePagedQuery(eventKeys.ownList(siteId), (cursor) => fetchOwnEvents(api, siteId, cursor));
}

export function useEventCounts(siteId: string) {
  const { api } = useSession();
  return useQuery({
    queryKey: eventKeys.counts(siteId),
    queryFn: () => fetchEventCounts(api, siteId),
  });
}

function findListedEvent(queryClient: QueryClient, eventId: string): SiteEvent | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<SiteEvent>>>({ queryKey: eventKeys.lists, type: 'active' })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((event) => event.id === eventId);
}

function findRepeat(queryClient: QueryClient, eventId: string): SiteEvent | undefined {
  return queryClient
    .getQueriesData<{ items: EventRepeat[] }>({ queryKey: eventKeys.repeatLists, type: 'active' })
    .flatMap(([, data]) => data?.items ?? [])
    .find(({ event }) => event.id === eventId)?.event;
}

/** Starts from the list's copy, so that any listed event opens at once, and offline. */
export function useEvent(eventId: string) {
  const { api, queryCache } = useSession();
  return useQuery({
    queryKey: eventKeys.detail(eventId),
    queryFn: () => fetchEvent(api, eventId),
    initialData: () =>
      findListedEvent(queryCache.client, eventId) ?? findRepeat(queryCache.client, eventId),
    gcTime: 0,
  });
}
