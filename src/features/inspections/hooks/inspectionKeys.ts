import { SERVER_KEY } from '../../../shared/session/queryCache';

export const inspectionKeys = {
  history: (siteId: string) => [SERVER_KEY, 'inspection', 'history', siteId],
  // Under 'event', because the status of its events is the only part that can change.
  detail: (inspectionId: string) => [SERVER_KEY, 'event', 'inspection', inspectionId],
};
