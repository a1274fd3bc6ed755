import type { SiteEvent } from '../../../shared/api/types';
import { saveSuggestion } from '../../../shared/database/repositories/suggestionRepository';
import {
  acknowledgeEvent,
  closeEvent,
  closeEvents,
  fetchEvent,
} from '../../../shared/services/eventApi';
import { useSession } from '../../../shared/session/contexts';
import { getIsoTime } from '../../../shared/utils/clock';
import { logError } from '../../../shared/utils/logError';
import { eventKeys } from './eventKeys';

/** Each resolves to the event's current state, which another planner may have brought about. */
export function useEventTransitions(eventId: string) {
  const { api, queryCache, database, clock } = useSession();

  async function applyTransition(request: Promise<SiteEvent>): Promise<SiteEvent> {
    try {
      const event = await request;
      queryCache.client.setQueryData(eventKeys.detail(eventId), event);
      return event;
    } finally {
      // After a refusal too: it means that the cached state was out of date.
      void queryCache.invalidateServer('event');
    }
  }

  return {
    acknowledge: () => applyTransition(acknowledgeEvent(api, eventId)),
    close(note: string, repeatIds: string[]) {
      database
        .write((queries) => saveSuggestion(queries, 'note', note, getIsoTime(clock)))
        .catch(logError);
      if (repeatIds.length === 0) return applyTransition(closeEvent(api, eventId, note));
      const request = closeEvents(api, [eventId, ...repeatIds], note);
      return applyTransition(request.then(() => fetchEvent(api, eventId)));
    },
  };
}
