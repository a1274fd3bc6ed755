import type { ApiClient } from '../api/ApiClient';
import type { Page, RollerLog, Schemas } from '../api/types';

export function postFault(api: ApiClient, fault: Schemas['FaultCreate']): Promise<RollerLog> {
  return api.request({ method: 'POST', url: '/faults', data: fault });
}

export function postFaultClearance(
  api: ApiClient,
  clearance: Schemas['FaultClearanceCreate'],
): Promise<RollerLog> {
  return api.request({ method: 'POST', url: '/fault-clearances', data: clearance });
}

export function postReplacement(
  api: ApiClient,
  replacement: Schemas['ReplacementCreate'],
): Promise<RollerLog> {
  return api.request({ method: 'POST', url: '/replacements', data: replacement });
}

export function fetchRollerHistory(
  api: ApiClient,
  rollerId: string,
  cursor: string | null,
): Promise<Page<RollerLog>> {
  return api.request({ url: `/rollers/${rollerId}/history`, params: { cursor } });
}
