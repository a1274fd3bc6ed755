import type { UseQueryResult } from '@tanstack/react-query';

import { useCheckAgainAction } from '../hooks/useCheckAgainAction';
import { useBundleError } from '../hooks/useSyncState';
import { LoadState } from './LoadState';

/** The `LoadState` of a local query whose data is null until the site's first bundle is stored. */
export function BundleLoadState({ siteId, query }: { siteId: string; query: UseQueryResult }) {
  const bundleError = useBundleError(siteId);
  const checkAgain = useCheckAgainAction();
  return query.data === null ? (
    <LoadState error={bundleError} onRetry={checkAgain.onPress} />
  ) : (
    <LoadState error={query.error} onRetry={query.refetch} />
  );
}
