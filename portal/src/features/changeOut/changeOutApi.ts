import { infiniteQueryOptions } from '@tanstack/react-query';

import { api, readBody, saveDownload } from '../../shared/api/client';
import type { QueryParameters, Schemas } from '../../shared/api/types';

/** The most rollers that the server records at once. The list loads this many at a time. */
export const BATCH_SIZE = 1000;
const REQUEST_PAGE_SIZE = 200;

export type ChangeOutItem = Schemas['ChangeOutItem'];
export type ChangeOutBatch = Schemas['ChangeOutPage'];
type ChangeOutParameters = QueryParameters<'exportChangeOutList'>;

async function fetchBatch(siteId: string, parameters: ChangeOutParameters, cursor: string | null) {
  const items: ChangeOutItem[] = [];
  let page: ChangeOutBatch | undefined;
  do {
    const query = { ...parameters, cursor: page?.nextCursor ?? cursor, limit: REQUEST_PAGE_SIZE };
    const params = { path: { site_id: siteId }, query };
    page = await readBody<ChangeOutBatch>(api.GET('/sites/{site_id}/change-out-list', { params }));
    items.push(...page.items);
  } while (page.nextCursor && items.length < BATCH_SIZE);
  return { ...page, items };
}

export function getChangeOutListQuery(siteId: string, parameters: ChangeOutParameters) {
  return infiniteQueryOptions({
    queryKey: ['changeOutList', siteId, parameters],
    queryFn: ({ pageParam }) => fetchBatch(siteId, parameters, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }): ChangeOutBatch => ({
      ...pages.at(-1)!,
      items: pages.flatMap(({ items }) => items),
    }),
  });
}

export function exportChangeOutList(siteId: string, query: ChangeOutParameters) {
  const options = { params: { path: { site_id: siteId }, query }, parseAs: 'blob' } as const;
  return saveDownload(api.GET('/sites/{site_id}/change-out-list/export', options));
}

export function recordChangeOut(siteId: string, body: Schemas['ChangeOutCreate']) {
  const params = { path: { site_id: siteId } };
  return readBody(api.POST('/sites/{site_id}/change-outs', { params, body }));
}
