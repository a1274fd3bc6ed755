import { useQuery } from '@tanstack/react-query';

import type { SiteEvent } from '../../../shared/api/types';
import { fetchEventRepeats } from '../../../shared/services/eventApi';
import { useCurrentUser, useSession } from '../../../shared/session/contexts';
import { eventKeys } from './eventKeys';

/** Never loads for a technician, who may not see other people's events. */
export function useEventRepeats(event: SiteEvent | undefined) {
  const { api } = useSession();
  const { role } = useCurrentUser();
  const eventId = event?.id ?? '';
  return useQuery({
    queryKey: eventKeys.repeats(eventId),
    queryFn: () => fetchEventRepeats(api, eventId),
    select: (response) => response.items,
    enabled: role !== 'technician' && Boolean(event?.inspection),
  });
}
