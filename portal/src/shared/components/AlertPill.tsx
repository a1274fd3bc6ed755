import { mdiBellCheckOutline, mdiBellOffOutline, mdiClockOutline } from '@mdi/js';

import type { SiteEvent } from '../api/types';
import { Pill } from './Pill';

export function AlertPill({ alert }: { alert: SiteEvent['alert'] }) {
  const progress = `${alert.sentCount} of ${alert.deliveryCount} sent`;
  switch (alert.state) {
    case 'not_required':
      return null;
    case 'sent':
      return <Pill tone="ok" icon={mdiBellCheckOutline} label="Alerted" />;
    case 'pending':
      return <Pill tone="info" icon={mdiClockOutline} label={progress} />;
    case 'not_alerted':
      return (
        <Pill
          tone="critical"
          icon={mdiBellOffOutline}
          label={alert.sentCount > 0 ? progress : 'Not alerted'}
        />
      );
  }
}
