import { type ApiClient, getAuthorizationHeaders } from '../api/ApiClient';
import type { HttpClient } from '../api/HttpClient';
import type { CurrentUser } from '../api/types';

export function fetchCurrentUser(api: ApiClient): Promise<CurrentUser> {
  return api.request({ url: '/me' });
}

/** For sign-in, when no `ApiClient` exists yet because the user's id is unknown. */
export function fetchTokenOwner(http: HttpClient, accessToken: string): Promise<CurrentUser> {
  return http.request({ url: '/me', headers: getAuthorizationHeaders(accessToken) });
}
