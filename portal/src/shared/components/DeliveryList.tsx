import { Stack, Text } from '@mantine/core';
import {
  mdiAlertCircleOutline,
  mdiCheck,
  mdiClockOutline,
  mdiEmailOutline,
  mdiMessageTextOutline,
  mdiRefresh,
} from '@mdi/js';

import type { AlertDelivery, Schemas } from '../api/types';
import { useSiteDates } from '../hooks/useSiteDates';
import { formatPhone } from '../utils/phones';
import classes from './DeliveryList.module.css';
import { Icon } from './Icon';
import { Pill } from './Pill';

function describeFailure({ channel, status, failureReason }: AlertDelivery): string | null {
  const service = channel === 'sms' ? 'SMS gateway' : 'mail server';
  if (status === 'not_configured') return `No ${service} is set up on the Beltround server.`;
  const causes: Record<Schemas['FailureReason'], string> = {
    timeout: `The ${service} did not answer in time.`,
    unreachable: `The ${service} could not be reached.`,
    credentials_refused: `The ${service} refused Beltround’s sign-in.`,
    address_refused: `The ${service} refused this address.`,
    message_refused: `The ${service} refused the message.`,
    other: 'The message could not be sent. The server’s log has the cause.',
  };
  return failureReason && causes[failureReason];
}

function StatusPill({ delivery }: { delivery: AlertDelivery }) {
  const { formatTime } = useSiteDates();
  if (delivery.sentAt) {
    return (
      <span title={formatTime(delivery.sentAt)}>
        <Pill tone="ok" icon={mdiCheck} label="Sent" />
      </span>
    );
  }
  if (delivery.status !== 'pending') {
    return <Pill tone="critical" icon={mdiAlertCircleOutline} label="Not sent" />;
  }
  if (delivery.failureReason) return <Pill tone="corrective" icon={mdiRefresh} label="Retrying" />;
  return <Pill tone="info" icon={mdiClockOutline} label="Sending" />;
}

/** The status of each SMS and email, by recipient. */
export function DeliveryList({ deliveries }: { deliveries: AlertDelivery[] }) {
  const recipients = new Map(deliveries.map((item) => [item.recipientIndex, item.recipientName]));
  return (
    <ul className={classes.list}>
      {[...recipients].map(([recipientIndex, name]) => (
        <li key={recipientIndex} className={classes.recipient}>
          <Text inherit fw={600} pt={2}>
            {name}
          </Text>
          <Stack gap={6}>
            {deliveries
              .filter((delivery) => delivery.recipientIndex === recipientIndex)
              .map((delivery) => {
                const isSms = delivery.channel === 'sms';
                const failure = describeFailure(delivery);
                return (
                  <div key={delivery.id} className={classes.delivery}>
                    <Icon path={isSms ? mdiMessageTextOutline : mdiEmailOutline} size={17} />
                    <span>{isSms ? formatPhone(delivery.address) : delivery.address}</span>
                    <StatusPill delivery={delivery} />
                    {failure && <span className={classes.cause}>{failure}</span>}
                  </div>
                );
              })}
          </Stack>
        </li>
      ))}
    </ul>
  );
}
