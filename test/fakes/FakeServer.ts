import type { AxiosAdapter } from 'axios';

import type { CurrentUser, SiteEvent } from '../../src/shared/api/types';
import { createBundle, technician } from '../helpers/builders';
import { createInspectionStatus } from '../helpers/inspectionStatus';
import {
  createJsonResponse,
  createProblemResponse,
  type FakeRequest,
  type FakeResponse,
} from './responses';

/** Calls `respond` for the normal response. Throwing loses the connection. */
type Interceptor = (
  request: FakeRequest,
  respond: () => FakeResponse,
) => FakeResponse | Promise<FakeResponse>;

/** The API in memory, behind an axios adapter. The end-to-end tests use the real one. */
export class FakeServer {
  users: CurrentUser[] = [technician];
  bundle = createBundle();
  events: SiteEvent[] = [];
  inspectionStatus = createInspectionStatus();
  isReachable = true;
  acceptsRefreshTokens = true;
  readonly photoIds = new Set<string>();
  /** By id, in order of arrival, each with the `authorId` of its token. */
  readonly records = new Map<string, FakeRequest['body']>();
  readonly requests: FakeRequest[] = [];
  private tokenGeneration = 1;
  private interceptors: { route: string; interceptor: Interceptor; remainingCount: number }[] = [];

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new Error('Network Error');
    const isJson = String(config.headers['Content-Type']).startsWith('application/json');
    const request = {
      method: config.method!.toUpperCase(),
      path: config.url!,
      params: config.params ?? {},
      body: isJson ? JSON.parse(config.data) : config.data,
      accessToken: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    this.requests.push(request);
    const abortPromise = new Promise<never>((_, reject) =>
      config.signal?.addEventListener?.('abort', () => reject(new Error('Aborted'))),
    );
    const { status, contentType, data } = await Promise.race([this.handle(request), abortPromise]);
    const headers = { 'content-type': contentType };
    return { status, statusText: '', headers, data: structuredClone(data), config };
  };

  /** `route` is such as "POST /photos", or "*" for all. */
  intercept(route: string, interceptor: Interceptor, remainingCount = Infinity) {
    this.interceptors.unshift({ route, interceptor, remainingCount });
  }

  clearInterceptors() {
    this.interceptors = [];
  }

  countRequests(route: string): number {
    return this.requests.filter(({ method, path }) => `${method} ${path}` === route).length;
  }

  issueTokens(userId: string) {
    return { accessToken: `${userId}:${this.tokenGeneration}`, refreshToken: userId };
  }

  expireAccessTokens() {
    this.tokenGeneration += 1;
  }

  private async handle(request: FakeRequest): Promise<FakeResponse> {
    const route = `${request.method} ${request.path}`;
    const match = this.interceptors.find(
      (entry) => entry.remainingCount > 0 && [route, '*'].includes(entry.route),
    );
    if (!match) return this.respond(route, request);
    match.remainingCount -= 1;
    return match.interceptor(request, () => this.respond(route, request));
  }

  private respond(route: string, request: FakeRequest): FakeResponse {
    if (route === 'GET /health' || route === 'POST /oauth/revoke') return createJsonResponse({});
    if (route === 'POST /oauth/token') return this.grantTokens(new URLSearchParams(request.body));
    const user = this.users.find(
      ({ id }) => this.issueTokens(id).accessToken === request.accessToken,
    );
    if (!user) return createProblemResponse(401, 'unauthorized');

    if (route === 'GET /me') return createJsonResponse(user);
    if (route.endsWith('/bundle')) return createJsonResponse(this.bundle);
    if (route.endsWith('/inspection-status')) return createJsonResponse(this.inspectionStatus);
    if (route.endsWith('/repeats')) return createJsonResponse({ items: [] });
    if (route === 'GET /events')
      return createJsonResponse({ items: this.events, nextCursor: null });
    if (route === 'GET /events/counts') {
      return createJsonResponse({ critical: 0, corrective: 0, closedToday: 0 });
    }
    if (/^GET \/(me|rollers)\//.test(route))
      return createJsonResponse({ items: [], nextCursor: null });
    if (route === 'POST /photos') return this.storePhoto(request.body.get('id'));
    if (request.method === 'POST' && request.body?.id) return this.storeRecord(request.body, user);
    const event = this.events.find(({ id }) => route === `GET /events/${id}`);
    return event ? createJsonResponse(event) : createProblemResponse(404, 'not_found');
  }

  /** Authorization codes and refresh tokens are both the user's id. */
  private grantTokens(form: URLSearchParams): FakeResponse {
    if (form.has('refresh_token') && !this.acceptsRefreshTokens) {
      return createJsonResponse({ error: 'invalid_grant' }, 400);
    }
    const tokens = this.issueTokens(form.get('code') ?? form.get('refresh_token')!);
    return createJsonResponse({
      access_token: tokens.accessToken,
      refresh_token: tokens.refreshToken,
    });
  }

  private storePhoto(id: string): FakeResponse {
    this.photoIds.add(id);
    return createJsonResponse({ id, remoteKey: `photos/${id}` }, 201);
  }

  private storeRecord(record: FakeRequest['body'], author: CurrentUser): FakeResponse {
    if (this.records.has(record.id)) return createJsonResponse(this.records.get(record.id));
    const photoIds = (record.answers ?? [record])
      .flatMap((field) => field.photoIds ?? [])
      .filter((photoId) => !this.photoIds.has(photoId));
    if (photoIds.length > 0) return createProblemResponse(422, 'photo_missing', { photoIds });
    // A roller log's effect is in no bundle until a test sets a newer one.
    const stored = record.rollerId
      ? { ...record, revision: this.bundle.revision + 1, receivedAt: record.loggedAt }
      : record;
    this.records.set(record.id, { ...stored, authorId: author.id });
    return createJsonResponse(stored, 201);
  }
}
