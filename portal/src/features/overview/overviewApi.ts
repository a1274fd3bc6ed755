import { queryOptions } from '@tanstack/react-query';

import { api, readBody } from '../../shared/api/client';
import type { Schemas } from '../../shared/api/types';

export type Overview = Schemas['Overview'];

export function getOverviewQuery(siteId: string) {
  const params = { path: { site_id: siteId } };
  return queryOptions({
    queryKey: ['overview', siteId],
    queryFn: () => readBody(api.GET('/sites/{site_id}/overview', { params })),
  });
}
