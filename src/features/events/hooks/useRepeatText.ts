import { useTranslation } from 'react-i18next';

import type { SiteEvent } from '../../../shared/api/types';
import { useNow } from '../../../shared/hooks/useNow';
import { useSiteTimezone } from '../../../shared/hooks/useSites';
import { formatDayAndTime } from '../../../shared/utils/dates';
import { joinParts } from '../../../shared/utils/text';
import { describeStation } from '../eventSource';

/** What tells one repeat from another. */
export function useRepeatText(event: SiteEvent) {
  const { t } = useTranslation();
  const { siteId, priority, inspection, station, createdAt, loggedByName } = event;
  const time = formatDayAndTime(createdAt, useSiteTimezone(siteId), useNow());
  return {
    label: joinParts(inspection?.choiceLabel, station && describeStation(station)),
    description: joinParts(t(`outcomes.${priority}`), time, loggedByName),
  };
}
