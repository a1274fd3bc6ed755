import { t } from 'i18next';

import type { SiteEvent } from '../../shared/api/types';

/** Null for an event that sends no alerts. */
export function describeAlert({
  state,
  recipientCount,
  ...counts
}: SiteEvent['alert']): string | null {
  switch (state) {
    case 'not_required':
      return null;
    case 'sent':
      return t('events.alerts.sent', { count: recipientCount });
    case 'pending':
      return t('events.alerts.pending', counts);
    case 'not_alerted':
      return counts.sentCount > 0 ? t('events.alerts.partial', counts) : t('events.alerts.nobody');
  }
}
