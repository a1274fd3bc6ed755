import { useState } from 'react';

import type { SiteEvent } from '../../../shared/api/types';
import { useEventRepeats } from './useEventRepeats';

export type RepeatSelection = ReturnType<typeof useRepeatSelection>;

/** The repeats to close with `event`. Those with its answer and station start selected. */
export function useRepeatSelection(event: SiteEvent | undefined) {
  const { data: repeats = [] } = useEventRepeats(event);
  const [overrides, setOverrides] = useState<Partial<Record<string, boolean>>>({});
  const selectedIds = repeats
    .filter((repeat) => overrides[repeat.event.id] ?? repeat.isSameFinding)
    .map((repeat) => repeat.event.id);
  return {
    events: repeats.map((repeat) => repeat.event),
    selectedIds,
    toggle: (eventId: string) =>
      setOverrides({ ...overrides, [eventId]: !selectedIds.includes(eventId) }),
  };
}
