import { useQuery } from '@tanstack/react-query';

import type { SiteEvent } from '../../../shared/api/types';
import { AlertPill, Card, DeliveryList, Notice, QueryState } from '../../../shared/components';
import { getDeliveriesQuery } from '../eventApi';

export function EventDeliveries({ event }: { event: SiteEvent }) {
  const query = useQuery(getDeliveriesQuery(event.id));
  return (
    <Card
      title="Alerts"
      description="“Sent” means that the mail server or SMS gateway accepted the message."
      action={<AlertPill alert={event.alert} />}
    >
      <QueryState query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <DeliveryList deliveries={items} />
          ) : (
            <Notice tone="critical">
              Nobody was alerted: the site had no alert recipients when this event was raised.
            </Notice>
          )
        }
      </QueryState>
    </Card>
  );
}
