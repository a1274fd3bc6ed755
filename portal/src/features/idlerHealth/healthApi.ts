import { queryOptions } from '@tanstack/react-query';

import { api, readBody } from '../../shared/api/client';
import type { QueryParameters, Schemas } from '../../shared/api/types';
import { omitEmptyFilters } from '../../shared/hooks/useUrlFilters';

const TOP_STATION_COUNT = 6;

export type IdlerHealth = Schemas['IdlerHealth'];
export type HighRateStations = Schemas['HighRateStationPage'];
/** An empty value leaves that filter off. */
export type HealthScope = Record<'conveyorId' | 'from', string>;

export function listHighRateStations(
  siteId: string,
  query: QueryParameters<'listHighRateStations'>,
) {
  const params = { path: { site_id: siteId }, query };
  return readBody(api.GET('/sites/{site_id}/idler-health/high-rate-stations', { params }));
}

export function getIdlerHealthQuery(siteId: string, scope: HealthScope) {
  const query = omitEmptyFilters(scope);
  const params = { path: { site_id: siteId }, query };
  return queryOptions({
    queryKey: ['idlerHealth', siteId, scope],
    queryFn: async () => {
      const [health, stations] = await Promise.all([
        readBody(api.GET('/sites/{site_id}/idler-health', { params })),
        listHighRateStations(siteId, { conveyorId: query.conveyorId, limit: TOP_STATION_COUNT }),
      ]);
      return { health, stations };
    },
  });
}
