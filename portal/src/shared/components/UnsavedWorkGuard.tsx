import { Button, Group, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useBlocker } from 'react-router';

import { Dialog } from './Dialog';

// Above a form dialog, which may be what holds the unsaved work.
const Z_INDEX = 250;

/** Render it while there is unsaved work: it asks before the page is left or closed. */
export function UnsavedWorkGuard() {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname,
  );
  useWindowEvent('beforeunload', (event) => event.preventDefault());
  if (blocker.state !== 'blocked') return null;
  return (
    <Dialog title="Leave without saving?" zIndex={Z_INDEX} onClose={blocker.reset}>
      <Text c="dimmed">Your changes are not saved. If you leave now, they are lost.</Text>
      <Group justify="end" gap={10} mt={24}>
        <Button variant="default" data-autofocus onClick={blocker.reset}>
          Keep editing
        </Button>
        <Button color="red" onClick={blocker.proceed}>
          Leave
        </Button>
      </Group>
    </Dialog>
  );
}
