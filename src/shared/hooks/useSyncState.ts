import { useStore } from 'zustand';

import { listQueueEntries } from '../database/repositories/syncQueueRepository';
import { syncQueue } from '../database/schema';
import { useSession } from '../session/contexts';
import { useLocalQuery } from './useLocalQuery';

export function useIsOnline(): boolean {
  return useStore(useSession().connection.state, (state) => state.isOnline);
}

export function useQueueEntries() {
  return useLocalQuery({ key: ['queueEntries'], tables: [syncQueue], read: listQueueEntries });
}

/** Null unless the site's latest bundle refresh failed. */
export function useBundleError(siteId: string): unknown {
  return useStore(useSession().bundleSync.statuses, (statuses) => {
    const status = statuses[siteId];
    return status?.phase === 'failed' ? status.error : null;
  });
}
