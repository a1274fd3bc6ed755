import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '../../../shared/hooks/useSyncState';
import { useCurrentUser, useSession } from '../../../shared/session/contexts';
import { LOCAL_KEY } from '../../../shared/session/queryCache';
import { resolveLabel } from '../resolveLabel';

/** Looks again when the signal returns or the user's sites change. */
export function useLabelResolution(link: string) {
  const session = useSession();
  const { siteIds } = useCurrentUser();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: [LOCAL_KEY, 'label', link, siteIds, isOnline],
    queryFn: () => resolveLabel(session, siteIds, link),
  });
}
