import type { SiteEvent } from '../../shared/api/types';
import type { SiteDates } from '../../shared/hooks/useSiteDates';
import { describeStation } from '../../shared/utils/idlerLabels';

/** What tells one repeat from another. */
export function describeRepeat(event: SiteEvent, dates: SiteDates) {
  const { inspection, station } = event;
  return {
    title: [inspection?.choiceLabel, station && describeStation(station)]
      .filter(Boolean)
      .join(' at '),
    subtitle: [
      dates.formatTime(event.createdAt),
      event.loggedByName,
      inspection?.templateName,
    ].join(' · '),
  };
}
