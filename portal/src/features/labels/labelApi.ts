import { keepPreviousData, queryOptions } from '@tanstack/react-query';

import { api, readBody, saveDownload } from '../../shared/api/client';
import type { QueryParameters } from '../../shared/api/types';

export type LabelParameters = QueryParameters<'downloadStationLabels'>;

// As many as the dropdown shows without scrolling.
const SUGGESTION_COUNT = 6;

export function downloadLabels(conveyorId: string, query: LabelParameters) {
  const params = { path: { conveyor_id: conveyorId }, query };
  return saveDownload(
    api.GET('/conveyors/{conveyor_id}/station-labels', { params, parseAs: 'blob' }),
  );
}

export function getLabelSummaryQuery(conveyorId: string, query: LabelParameters) {
  const params = { path: { conveyor_id: conveyorId }, query };
  return queryOptions({
    queryKey: ['labelSummary', conveyorId, query],
    queryFn: () => readBody(api.GET('/conveyors/{conveyor_id}/station-labels/summary', { params })),
    placeholderData: keepPreviousData,
  });
}

export function getStationCodesQuery(siteId: string, filters: QueryParameters<'listStations'>) {
  const params = { path: { site_id: siteId }, query: { ...filters, limit: SUGGESTION_COUNT } };
  return queryOptions({
    queryKey: ['stationCodes', siteId, filters],
    queryFn: async () => {
      const { items } = await readBody(api.GET('/sites/{site_id}/stations', { params }));
      // A carry and a return station may share a code.
      return [...new Set(items.map(({ code }) => code))];
    },
    placeholderData: keepPreviousData,
  });
}
