import { queryOptions } from '@tanstack/react-query';

import { api, readBody, saveDownload } from '../../shared/api/client';
import type { QueryParameters, Schemas } from '../../shared/api/types';

export type Station = Schemas['RegisterStation'];

const identifyStation = (stationId: string) => ({ params: { path: { station_id: stationId } } });

export function getRegisterSummaryQuery(siteId: string) {
  const params = { path: { site_id: siteId } };
  return queryOptions({
    queryKey: ['registerSummary', siteId],
    queryFn: () => readBody(api.GET('/sites/{site_id}/register', { params })),
  });
}

export function listStations(siteId: string, query: QueryParameters<'listStations'>) {
  const params = { path: { site_id: siteId }, query };
  return readBody(api.GET('/sites/{site_id}/stations', { params }));
}

export function exportRegister(siteId: string, query: QueryParameters<'exportRegister'>) {
  const params = { path: { site_id: siteId }, query };
  return saveDownload(api.GET('/sites/{site_id}/register/export', { params, parseAs: 'blob' }));
}

export function getStationQuery(stationId: string) {
  return queryOptions({
    queryKey: ['station', stationId],
    queryFn: () => readBody(api.GET('/stations/{station_id}', identifyStation(stationId))),
  });
}

export function createStation(conveyorId: string, body: Schemas['StationCreate']) {
  const params = { path: { conveyor_id: conveyorId } };
  return readBody(api.POST('/conveyors/{conveyor_id}/stations', { params, body }));
}

export function createStationRange(
  conveyorId: string,
  body: Schemas['StationRangeCreate'],
  query?: QueryParameters<'createStationRange'>,
) {
  const params = { path: { conveyor_id: conveyorId }, query };
  return readBody(api.POST('/conveyors/{conveyor_id}/station-ranges', { params, body }));
}

export function updateStation(stationId: string, body: Schemas['StationInput']) {
  return readBody(api.PUT('/stations/{station_id}', { ...identifyStation(stationId), body }));
}

export function archiveStation(stationId: string) {
  return api.POST('/stations/{station_id}/archive', identifyStation(stationId));
}

export function restoreStation(stationId: string) {
  return api.POST('/stations/{station_id}/restore', identifyStation(stationId));
}
