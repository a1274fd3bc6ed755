import type { EventQuery } from '../../../shared/services/eventApi';
import { SERVER_KEY } from '../../../shared/session/queryCache';

const LISTS_KEY = [SERVER_KEY, 'event', 'list'];
const REPEAT_LISTS_KEY = [SERVER_KEY, 'event', 'repeats'];

export const eventKeys = {
  lists: LISTS_KEY,
  list: (query: EventQuery) => [...LISTS_KEY, query],
  ownList: (siteId: string) => [...LISTS_KEY, 'own', siteId],
  counts: (siteId: string) => [SERVER_KEY, 'event', 'counts', siteId],
  detail: (eventId: string) => [SERVER_KEY, 'event', 'detail', eventId],
  repeatLists: REPEAT_LISTS_KEY,
  repeats: (eventId: string) => [...REPEAT_LISTS_KEY, eventId],
};
