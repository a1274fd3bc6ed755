import { queryOptions } from '@tanstack/react-query';

import { api, readAllPages, readBody } from '../../shared/api/client';
import type { Schemas } from '../../shared/api/types';

export type Recipient = Schemas['AlertRecipient'];

const ALERT_TEST_POLL_MS = 700;

const identifyRecipient = (id: string) => ({ params: { path: { recipient_id: id } } });

export function getRecipientsQuery(siteId: string) {
  const path = { site_id: siteId };
  return queryOptions({
    queryKey: ['recipients', siteId],
    queryFn: () =>
      readAllPages((query) =>
        api.GET('/sites/{site_id}/alert-recipients', { params: { path, query } }),
      ),
  });
}

export function createRecipient(siteId: string, body: Schemas['AlertRecipientInput']) {
  const params = { path: { site_id: siteId } };
  return readBody(api.POST('/sites/{site_id}/alert-recipients', { params, body }));
}

export function updateRecipient(recipientId: string, body: Schemas['AlertRecipientInput']) {
  const options = { ...identifyRecipient(recipientId), body };
  return readBody(api.PUT('/alert-recipients/{recipient_id}', options));
}

export function deleteRecipient(recipientId: string) {
  return api.DELETE('/alert-recipients/{recipient_id}', identifyRecipient(recipientId));
}

/** Without `recipient`, the test goes to everyone. */
export function createAlertTest(siteId: string, recipient?: Schemas['AlertRecipientKey']) {
  const params = { path: { site_id: siteId } };
  return readBody(api.POST('/sites/{site_id}/alert-tests', { params, body: { recipient } }));
}

export function getAlertTestQuery(alertTest: Schemas['AlertTest']) {
  const params = { path: { alert_test_id: alertTest.id } };
  return queryOptions({
    queryKey: ['alertTest', alertTest.id],
    queryFn: () => readBody(api.GET('/alert-tests/{alert_test_id}', { params })),
    initialData: alertTest,
    refetchInterval: ({ state }) =>
      state.data?.deliveries.some(({ status }) => status === 'pending') && ALERT_TEST_POLL_MS,
  });
}
