import { queryOptions } from '@tanstack/react-query';

import { api, readAllPages, readBody } from '../../shared/api/client';
import type { Schemas } from '../../shared/api/types';

export type Roller = Schemas['RegisterRoller'];
export type RollerDetail = Schemas['RollerDetail'];
export type Fault = Schemas['FaultLog'];
export type Replacement = Schemas['ReplacementLog'];

const LISTED_CONFLICT_COUNT = 5;

const identifyRoller = (rollerId: string) => ({ params: { path: { roller_id: rollerId } } });
const identifyReplacement = (id: string) => ({ params: { path: { replacement_id: id } } });

export function getRollerQuery(rollerId: string) {
  return queryOptions({
    queryKey: ['roller', rollerId],
    queryFn: () => readBody(api.GET('/rollers/{roller_id}', identifyRoller(rollerId))),
  });
}

export function getRollerHistoryQuery(rollerId: string) {
  const path = { roller_id: rollerId };
  return queryOptions({
    queryKey: ['rollerHistory', rollerId],
    queryFn: () =>
      readAllPages((query) => api.GET('/rollers/{roller_id}/history', { params: { path, query } })),
  });
}

/** The oldest few, and how many there are. */
export function getConflictsQuery(siteId: string) {
  const params = { path: { site_id: siteId }, query: { limit: LISTED_CONFLICT_COUNT } };
  return queryOptions({
    queryKey: ['replacementConflicts', siteId],
    queryFn: () => readBody(api.GET('/sites/{site_id}/replacement-conflicts', { params })),
  });
}

export function createRoller(stationId: string, body: Schemas['RollerCreate']) {
  const params = { path: { station_id: stationId } };
  return readBody(api.POST('/stations/{station_id}/rollers', { params, body }));
}

export function updateRoller(rollerId: string, body: Schemas['RollerInput']) {
  return readBody(api.PUT('/rollers/{roller_id}', { ...identifyRoller(rollerId), body }));
}

export function archiveRoller(rollerId: string) {
  return api.POST('/rollers/{roller_id}/archive', identifyRoller(rollerId));
}

export function restoreRoller(rollerId: string) {
  return api.POST('/rollers/{roller_id}/restore', identifyRoller(rollerId));
}

export function clearFault(body: Schemas['FaultClearanceCreate']) {
  return readBody(api.POST('/fault-clearances', { body }));
}

export function recordReplacement(body: Schemas['ReplacementCreate']) {
  return readBody(api.POST('/replacements', { body }));
}

export function confirmReplacement(replacementId: string) {
  return api.POST('/replacements/{replacement_id}/confirm', identifyReplacement(replacementId));
}

export function voidReplacement(replacementId: string) {
  return api.POST('/replacements/{replacement_id}/void', identifyReplacement(replacementId));
}
