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

export function useBundleStatus(siteId: string) {
  return useStore(useSession().bundleSync.statuses, (statuses) => statuses[siteId]);
}
