import { queryOptions } from '@tanstack/react-query';

import { api, readBody } from '../../shared/api/client';
import type { Schemas } from '../../shared/api/types';

const identifySite = (siteId: string) => ({ params: { path: { site_id: siteId } } });
const identifyConveyor = (id: string) => ({ params: { path: { conveyor_id: id } } });

export const timezonesQuery = queryOptions({
  queryKey: ['timezones'],
  queryFn: async () => (await readBody(api.GET('/timezones'))).items,
  staleTime: 'static',
});

export function createSite(body: Schemas['SiteInput']) {
  return readBody(api.POST('/sites', { body }));
}

export function updateSite(siteId: string, body: Schemas['SiteInput']) {
  return readBody(api.PUT('/sites/{site_id}', { ...identifySite(siteId), body }));
}

export function archiveSite(siteId: string) {
  return api.POST('/sites/{site_id}/archive', identifySite(siteId));
}

export function restoreSite(siteId: string) {
  return api.POST('/sites/{site_id}/restore', identifySite(siteId));
}

export function createConveyor(siteId: string, body: Schemas['ConveyorInput']) {
  return readBody(api.POST('/sites/{site_id}/conveyors', { ...identifySite(siteId), body }));
}

export function updateConveyor(conveyorId: string, body: Schemas['ConveyorInput']) {
  return readBody(api.PUT('/conveyors/{conveyor_id}', { ...identifyConveyor(conveyorId), body }));
}

export function archiveConveyor(conveyorId: string) {
  return api.POST('/conveyors/{conveyor_id}/archive', identifyConveyor(conveyorId));
}

export function restoreConveyor(conveyorId: string) {
  return api.POST('/conveyors/{conveyor_id}/restore', identifyConveyor(conveyorId));
}
