import { useLocalStorage } from '@mantine/hooks';
import { type ReactNode, useEffect, useState } from 'react';
import { useSearchParams } from 'react-router';

import { subscribeToLiveUpdates } from '../shared/api/liveUpdates';
import { refreshQueries } from '../shared/api/queryClient';
import type { Site } from '../shared/api/types';
import { SITE_PARAMETER, type Workspace, WorkspaceContext } from '../shared/session/workspace';

function useLiveUpdates(sites: Site[]): boolean {
  const [isLive, setIsLive] = useState(false);
  // An open socket hears of an added site only after its next heartbeat, so a new one is opened.
  const siteIds = sites.map(({ id }) => id).join();
  useEffect(
    () =>
      subscribeToLiveUpdates({
        onChange: () => void refreshQueries(),
        onConnectionChange: setIsLive,
      }),
    [siteIds],
  );
  return isLive;
}

type Props = Pick<Workspace, 'user' | 'sites'> & { children: ReactNode };

/** The selected site is the one in the URL, or else the one that the user last worked on. */
export function WorkspaceProvider({ user, sites, children }: Props) {
  const [searchParams] = useSearchParams();
  const [lastSiteId, selectSite] = useLocalStorage({
    key: `beltround.site.${user.id}`,
    defaultValue: '',
    getInitialValueInEffect: false,
    // Each tab keeps its own site.
    sync: false,
  });
  const findSite = (siteId: string | null) => sites.find(({ id }) => id === siteId);
  const site =
    findSite(searchParams.get(SITE_PARAMETER)) ??
    findSite(lastSiteId) ??
    sites.find(({ archivedAt }) => !archivedAt) ??
    sites[0] ??
    null;
  const siteId = site?.id;
  useEffect(() => {
    if (siteId) selectSite(siteId);
  }, [siteId, selectSite]);
  const isLive = useLiveUpdates(sites);

  return (
    <WorkspaceContext value={{ user, sites, site, selectSite, isLive }}>
      {children}
    </WorkspaceContext>
  );
}
