import { useNow } from '../../../shared/hooks/useNow';
import { useSiteTimezone } from '../../../shared/hooks/useSites';
import { getSiteDate } from '../../../shared/utils/dates';

/** Today's calendar date at the site, which may differ from the phone's. */
export function useSiteToday(siteId: string): string {
  return getSiteDate(useNow(10_000), useSiteTimezone(siteId));
}
