import type { ApiClient } from '../api/ApiClient';
import type { SiteBundle } from '../api/types';

export function fetchSiteBundle(api: ApiClient, siteId: string): Promise<SiteBundle> {
  return api.request({ url: `/sites/${siteId}/bundle` });
}
