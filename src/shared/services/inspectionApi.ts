import type { ApiClient } from '../api/ApiClient';
import type {
  Inspection,
  InspectionCreate,
  InspectionDetail,
  InspectionStatus,
  InspectionSummary,
  Page,
} from '../api/types';

export function postInspection(api: ApiClient, inspection: InspectionCreate): Promise<Inspection> {
  return api.request({ method: 'POST', url: '/inspections', data: inspection });
}

export function fetchOwnInspections(
  api: ApiClient,
  siteId: string,
  cursor: string | null,
): Promise<Page<InspectionSummary>> {
  return api.request({ url: '/me/inspections', params: { siteId, cursor } });
}

export function fetchInspection(api: ApiClient, inspectionId: string): Promise<InspectionDetail> {
  return api.request({ url: `/inspections/${inspectionId}` });
}

export function fetchInspectionStatus(api: ApiClient, siteId: string): Promise<InspectionStatus> {
  return api.request({ url: `/sites/${siteId}/inspection-status` });
}
