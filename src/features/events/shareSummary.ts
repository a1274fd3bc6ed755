import { t } from 'i18next';

import type { SiteEvent } from '../../shared/api/types';
import { formatFullDateAndTime } from '../../shared/utils/dates';
import { describeConveyor, formatCoordinates, joinParts } from '../../shared/utils/text';
import { describeRoller, describeStation } from './eventSource';

/** Plain text for the system share sheet. */
export function buildShareSummary(event: SiteEvent, siteName: string, timezone: string): string {
  const coordinates = formatCoordinates(event);
  const conveyor = joinParts(describeConveyor(event), siteName);
  const lines = [
    event.title,
    t('events.share.priority', { value: t(`outcomes.${event.priority}`) }),
    t('events.share.status', { value: t(`eventStatuses.${event.status}`) }),
    t('events.share.conveyor', { value: conveyor }),
    event.station && t('events.share.station', { value: describeStation(event.station) }),
    event.fault && t('events.share.roller', { value: describeRoller(event.fault) }),
    event.inspection && t('events.share.question', { value: event.inspection.questionText }),
    event.comment && t('events.share.comment', { value: event.comment }),
    coordinates && t('events.share.location', { value: coordinates }),
    t('events.share.logged', {
      name: event.loggedByName,
      time: formatFullDateAndTime(event.loggedAt, timezone),
    }),
  ];
  return lines.filter(Boolean).join('\n');
}
