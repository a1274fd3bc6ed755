import { queryOptions } from '@tanstack/react-query';

import { api, readBody } from '../../shared/api/client';

// Midnight makes templates overdue, and no live update announces that.
const POLL_INTERVAL_MS = 300_000;

export function getScheduleQuery(siteId: string) {
  const params = { path: { site_id: siteId } };
  return queryOptions({
    queryKey: ['schedule', siteId],
    queryFn: () => readBody(api.GET('/sites/{site_id}/schedule', { params })),
    refetchInterval: POLL_INTERVAL_MS,
  });
}
