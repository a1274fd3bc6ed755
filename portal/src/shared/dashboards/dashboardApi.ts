import { queryOptions } from '@tanstack/react-query';

import { api, readBody, saveDownload } from '../api/client';
import type { QueryParameters, Schemas } from '../api/types';

export type PartLife = Schemas['PartLife'];
type ReplacementParameters = QueryParameters<'listReplacementRows'>;
type FaultParameters = QueryParameters<'listFaultRows'>;

export function getPartLivesQuery(siteId: string) {
  const params = { path: { site_id: siteId } };
  return queryOptions({
    queryKey: ['partLives', siteId],
    queryFn: () => readBody(api.GET('/sites/{site_id}/part-life', { params })),
  });
}

export function listReplacementRows(siteId: string, query: ReplacementParameters) {
  const params = { path: { site_id: siteId }, query };
  return readBody(api.GET('/sites/{site_id}/idler-health/replacements', { params }));
}

export function exportReplacementRows(siteId: string, query: ReplacementParameters) {
  const options = { params: { path: { site_id: siteId }, query }, parseAs: 'blob' } as const;
  return saveDownload(api.GET('/sites/{site_id}/idler-health/replacements/export', options));
}

export function listFaultRows(siteId: string, query: FaultParameters) {
  const params = { path: { site_id: siteId }, query };
  return readBody(api.GET('/sites/{site_id}/idler-health/faults', { params }));
}
