import { queryOptions } from '@tanstack/react-query';

import { api, readAllPages } from '../api/client';
import { compareText } from '../utils/text';

/** A site's conveyors by code, archived ones included. */
export function getConveyorsQuery(siteId: string) {
  return queryOptions({
    queryKey: ['conveyors', siteId],
    queryFn: async () => {
      const conveyors = await readAllPages((query) =>
        api.GET('/sites/{site_id}/conveyors', { params: { path: { site_id: siteId }, query } }),
      );
      return conveyors.sort((first, second) => compareText(first.code, second.code));
    },
  });
}
