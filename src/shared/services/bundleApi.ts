import type { ApiClient } from '../api/ApiClient';
import type { SiteBundle } from '../api/types';

/** A `sinceRevision` of 0 asks for the full bundle. */
export function fetchSiteBundle(
  api: ApiClient,
  siteId: string,
  sinceRevision: number,
): Promise<SiteBundle> {
  return api.request({ url: `/sites/${siteId}/bundle`, params: { sinceRevision } });
}
