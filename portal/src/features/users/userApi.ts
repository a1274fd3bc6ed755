import { queryOptions } from '@tanstack/react-query';

import { api, readAllPages, readBody } from '../../shared/api/client';
import type { Schemas } from '../../shared/api/types';

export type SiteUser = Schemas['SiteUser'];

const EMAIL_STATUS_POLL_MS = 2000;

const identifyUser = (siteId: string, userId: string) => ({
  params: { path: { site_id: siteId, user_id: userId } },
});

export function getUsersQuery(siteId: string) {
  const path = { site_id: siteId };
  return queryOptions({
    queryKey: ['users', siteId],
    queryFn: () =>
      readAllPages((query) => api.GET('/sites/{site_id}/users', { params: { path, query } })),
    refetchInterval: ({ state }) =>
      state.data?.some((user) => user.linkEmailStatus === 'pending') ? EMAIL_STATUS_POLL_MS : false,
  });
}

export function inviteUser(siteId: string, body: Schemas['UserInvite']) {
  const params = { path: { site_id: siteId } };
  return readBody(api.POST('/sites/{site_id}/users', { params, body }));
}

export function updateUser(siteId: string, userId: string, body: Schemas['UserUpdate']) {
  const options = { ...identifyUser(siteId, userId), body };
  return readBody(api.PUT('/sites/{site_id}/users/{user_id}', options));
}

export function deactivateUser(siteId: string, userId: string) {
  return api.POST('/sites/{site_id}/users/{user_id}/deactivate', identifyUser(siteId, userId));
}

export function reactivateUser(siteId: string, userId: string) {
  return api.POST('/sites/{site_id}/users/{user_id}/reactivate', identifyUser(siteId, userId));
}

export function sendPasswordLink(siteId: string, userId: string) {
  const options = identifyUser(siteId, userId);
  return readBody(api.POST('/sites/{site_id}/users/{user_id}/password-links', options));
}
