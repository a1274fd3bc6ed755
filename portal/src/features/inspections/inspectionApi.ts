import { queryOptions } from '@tanstack/react-query';

import { api, readBody, saveDownload } from '../../shared/api/client';
import type { QueryParameters } from '../../shared/api/types';

type ListParameters = QueryParameters<'listSiteInspections'>;

export function listInspections(siteId: string, query: ListParameters) {
  const params = { path: { site_id: siteId }, query };
  return readBody(api.GET('/sites/{site_id}/inspections', { params }));
}

export function exportInspections(siteId: string, query: ListParameters) {
  const params = { path: { site_id: siteId }, query };
  return saveDownload(api.GET('/sites/{site_id}/inspections/export', { params, parseAs: 'blob' }));
}

export function getInspectionQuery(inspectionId: string) {
  const params = { path: { inspection_id: inspectionId } };
  return queryOptions({
    queryKey: ['inspection', inspectionId],
    queryFn: () => readBody(api.GET('/inspections/{inspection_id}', { params })),
  });
}

export function downloadInspectionReport(inspectionId: string) {
  const params = { path: { inspection_id: inspectionId } };
  return saveDownload(api.GET('/inspections/{inspection_id}/report', { params, parseAs: 'blob' }));
}
