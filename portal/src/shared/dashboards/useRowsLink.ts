import { createSearchParams, useLocation, useNavigate } from 'react-router';

import { omitEmptyFilters } from '../hooks/useUrlFilters';
import { SITE_PARAMETER, useSite } from '../session/workspace';

export interface RowsLink {
  to: string;
  state: unknown;
}

/** Links from a figure to the rows behind it. Their page can then return to this one as it is. */
export function useRowsLink() {
  const site = useSite();
  const origin = useLocation();
  const navigate = useNavigate();

  function buildLink(path: string, filters: Record<string, string> = {}): RowsLink {
    const parameters = omitEmptyFilters({ [SITE_PARAMETER]: site.id, ...filters });
    return { to: `${path}?${createSearchParams(parameters)}`, state: { origin } };
  }

  function openLink({ to, state }: RowsLink): void {
    void navigate(to, { state });
  }

  return { buildLink, openLink };
}
