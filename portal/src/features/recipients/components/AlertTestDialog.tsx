import { Button, Stack } from '@mantine/core';
import { useTimeout } from '@mantine/hooks';
import { mdiCheck, mdiClockOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { AlertDelivery, Schemas } from '../../../shared/api/types';
import { DeliveryList, Dialog, Notice, QueryState } from '../../../shared/components';
import { formatCount } from '../../../shared/utils/text';
import { getAlertTestQuery } from '../recipientApi';

// Longer than the worker's longest attempt.
const STALL_TIMEOUT_MS = 30_000;

export function AlertTestDialog(props: { alertTest: Schemas['AlertTest']; onClose: () => void }) {
  const query = useQuery(getAlertTestQuery(props.alertTest));
  return (
    <Dialog title="Test alert" size={640} onClose={props.onClose}>
      <Stack gap={8}>
        <QueryState query={query}>
          {({ deliveries }) => (
            <>
              <div aria-live="polite">
                <ResultNotice deliveries={deliveries} />
              </div>
              <DeliveryList deliveries={deliveries} />
            </>
          )}
        </QueryState>
        <Button ml="auto" data-autofocus onClick={props.onClose}>
          Done
        </Button>
      </Stack>
    </Dialog>
  );
}

function ResultNotice({ deliveries }: { deliveries: AlertDelivery[] }) {
  const [isStalled, setIsStalled] = useState(false);
  useTimeout(() => setIsStalled(true), STALL_TIMEOUT_MS, { autoInvoke: true });
  const messages = formatCount(deliveries.length, 'message');
  const unsentCount = deliveries.filter(({ status }) => status !== 'sent').length;

  if (deliveries.some(({ status }) => status === 'pending')) {
    return isStalled ? (
      <Notice tone="critical">
        The test is still waiting, and real alerts would wait too. Ask whoever runs the Beltround
        server to check its worker.
      </Notice>
    ) : (
      <Notice tone="info" icon={mdiClockOutline}>
        Sending {messages}…
      </Notice>
    );
  }
  return unsentCount > 0 ? (
    <Notice tone="critical">
      {unsentCount} of {messages} could not be sent.
    </Notice>
  ) : (
    <Notice tone="ok" icon={mdiCheck}>
      {messages} sent. Ask the recipients to confirm that the test arrived.
    </Notice>
  );
}
