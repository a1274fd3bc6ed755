import { createContext, use, useEffect } from 'react';

import type { Schemas, Site } from '../api/types';

export const SITE_PARAMETER = 'site';

export interface Workspace {
  user: Schemas['CurrentUser'];
  /** Archived sites included. */
  sites: Site[];
  /** Null while the user has no site in use. */
  site: Site | null;
  selectSite: (siteId: string) => void;
  /** Whether live updates are arriving. */
  isLive: boolean;
}

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace requires a WorkspaceProvider');
  return workspace;
}

export function useIsAdmin(): boolean {
  return useWorkspace().user.role === 'admin';
}

/** The selected site. The router shows a page only when there is one, unless its section opts out. */
export function useSite(): Site {
  const { site } = useWorkspace();
  if (!site) throw new Error('useSite requires a section without isSiteOptional');
  return site;
}

/** Selects the site of the record that a page shows, because a link can lead to any of them. */
export function useRecordSite(siteId: string | undefined): void {
  const { selectSite } = useWorkspace();
  useEffect(() => {
    if (siteId) selectSite(siteId);
  }, [siteId, selectSite]);
}
