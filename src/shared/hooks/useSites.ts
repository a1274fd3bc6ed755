import { findSelectedSite, useSettingsStore } from '../../store/useSettingsStore';
import type { Site } from '../api/types';
import { useCurrentUser } from '../session/contexts';

/** Null for a user who has no site. */
export function useSelectedSite(): Site | null {
  const selectedSiteId = useSettingsStore((state) => state.selectedSiteId);
  return findSelectedSite(useCurrentUser(), selectedSiteId);
}

/** The timezone of `siteId`, or of the selected site when the user no longer has that one. */
export function useSiteTimezone(siteId?: string): string {
  const selectedSite = useSelectedSite();
  const site = useCurrentUser().sites.find(({ id }) => id === siteId) ?? selectedSite;
  return site?.timezone ?? 'UTC';
}
