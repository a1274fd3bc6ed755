import { useSite } from '../session/workspace';
import { createDateFormatter } from '../utils/dates';
import { useNow } from './useNow';

export type SiteDates = ReturnType<typeof createDateFormatter>;

/** Formats times in the selected site's timezone. */
export function useSiteDates(): SiteDates {
  return createDateFormatter(useSite().timezone, useNow());
}
