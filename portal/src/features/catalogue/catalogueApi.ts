import { queryOptions } from '@tanstack/react-query';

import { api, readAllPages, readBody } from '../../shared/api/client';
import type { QueryParameters, Schemas } from '../../shared/api/types';

export type Part = Schemas['CataloguePart'];
export type UnknownPart = Schemas['UnknownPart'];

const identifyPart = (partId: string) => ({ path: { part_id: partId } });

function requestParts(siteId: string, query: QueryParameters<'listParts'>) {
  return api.GET('/sites/{site_id}/parts', { params: { path: { site_id: siteId }, query } });
}

export function listParts(siteId: string, query: QueryParameters<'listParts'>) {
  return readBody(requestParts(siteId, query));
}

/** Every part in use, by part number. */
export function getPartsQuery(siteId: string) {
  return queryOptions({
    queryKey: ['allParts', siteId],
    queryFn: () => readAllPages((query) => requestParts(siteId, query)),
  });
}

export function getUnknownPartsQuery(siteId: string) {
  return queryOptions({
    queryKey: ['unknownParts', siteId],
    queryFn: () =>
      readAllPages((query) =>
        api.GET('/sites/{site_id}/unknown-parts', { params: { path: { site_id: siteId }, query } }),
      ),
  });
}

export function createPart(siteId: string, body: Schemas['PartInput']) {
  const params = { path: { site_id: siteId } };
  return readBody(api.POST('/sites/{site_id}/parts', { params, body }));
}

export function updatePart(partId: string, body: Schemas['PartInput']) {
  return readBody(api.PUT('/parts/{part_id}', { params: identifyPart(partId), body }));
}

export function matchUnknownPart(partId: string, partNumber: string) {
  const params = identifyPart(partId);
  return readBody(api.POST('/parts/{part_id}/matches', { params, body: { partNumber } }));
}

export function archivePart(partId: string) {
  return api.POST('/parts/{part_id}/archive', { params: identifyPart(partId) });
}

export function restorePart(partId: string) {
  return api.POST('/parts/{part_id}/restore', { params: identifyPart(partId) });
}
