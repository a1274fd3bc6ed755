import { MutationCache, QueryClient } from '@tanstack/react-query';

import { isTransientError } from './errors';

const REFRESH_INTERVAL_MS = 200;

/**
 * Every mutation and every live update refetches the queries on screen, so no page lists what it
 * depends on. A query opts out with `staleTime: 'static'`.
 */
export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Without a connection, fail and say so instead of waiting.
      networkMode: 'always',
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
    },
    mutations: { networkMode: 'always' },
  },
  // Awaited, so that a dialog closes onto a list that already shows its change.
  mutationCache: new MutationCache({ onSuccess: () => queryClient.invalidateQueries() }),
});

let isRefreshing = false;
let isRefreshNeeded = false;

/** Refetches the queries on screen. Calls that arrive meanwhile share one further round. */
export async function refreshQueries(): Promise<void> {
  isRefreshNeeded = true;
  if (isRefreshing) return;
  isRefreshing = true;
  while (isRefreshNeeded) {
    // A request that is already in flight may have been answered before the change.
    isRefreshNeeded = queryClient.isFetching() > 0;
    await queryClient.invalidateQueries({}, { cancelRefetch: false });
    await new Promise((resolve) => setTimeout(resolve, REFRESH_INTERVAL_MS));
  }
  isRefreshing = false;
}
