import createClient from 'openapi-fetch';

import { getAccessToken } from '../session/session';
import { ApiError, NetworkError } from './errors';
import type { ListPage, PageRequest, paths, Schemas } from './types';

const READ_TIMEOUT_MS = 30_000;
// Long enough for a large upload.
export const WRITE_TIMEOUT_MS = 300_000;
const MAX_PAGE_SIZE = 200;

async function sendWithToken(request: Request, token: string): Promise<Response> {
  const attempt = request.clone();
  attempt.headers.set('Authorization', `Bearer ${token}`);
  const timeoutMs = request.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
  const signal = AbortSignal.any([request.signal, AbortSignal.timeout(timeoutMs)]);
  return fetch(attempt, { signal }).catch((cause: unknown) => {
    throw new NetworkError(`${request.method} ${request.url} got no response`, { cause });
  });
}

export async function sendRequest(request: Request, send = sendWithToken): Promise<Response> {
  const token = await getAccessToken();
  let response = await send(request, token);
  if (response.status === 401) response = await send(request, await getAccessToken(token));
  if (response.ok) return response;
  if (response.headers.get('Content-Type') !== 'application/problem+json') {
    throw new NetworkError(`${request.url} returned ${response.status} without a problem document`);
  }
  throw new ApiError((await response.json()) as Schemas['Problem']);
}

/** Adds the token, refreshes it when needed, and throws `ApiError` or `NetworkError`. */
export const api = createClient<paths>({ fetch: (request) => sendRequest(request) });

/** The body of a call to `api`, which has thrown unless the request succeeded. */
export async function readBody<Body>(call: Promise<{ data?: Body }>): Promise<Body> {
  return (await call).data as Body;
}

/** Follows the cursors of a list that is short enough to sort and search in the browser. */
export async function readAllPages<Item>(
  requestPage: (query: PageRequest) => Promise<{ data?: ListPage<Item> }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await readBody(requestPage({ cursor, limit: MAX_PAGE_SIZE }));
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** Saves the response of a call with `parseAs: 'blob'`, under the name that the server gave it. */
export async function saveDownload(call: Promise<{ data?: Blob; response: Response }>) {
  const { data, response } = await call;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(data as Blob);
  link.download = /filename="([^"]+)"/.exec(response.headers.get('Content-Disposition')!)![1]!;
  link.click();
  URL.revokeObjectURL(link.href);
}
