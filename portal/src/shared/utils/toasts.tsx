import { Button, Group } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { mdiAlertCircleOutline, mdiCheck } from '@mdi/js';
import type { ReactNode } from 'react';

import { describeError } from '../api/errors';
import { Icon } from '../components/Icon';

const closeButtonProps = { 'aria-label': 'Dismiss' };

export function showSuccess(message: ReactNode): string {
  const icon = <Icon path={mdiCheck} />;
  return notifications.show({ message, icon, role: 'status', autoClose: 6000, closeButtonProps });
}

export function showFailure(title: string, error: unknown): void {
  notifications.show({
    title,
    message: describeError(error),
    icon: <Icon path={mdiAlertCircleOutline} />,
    color: 'red',
    autoClose: 12_000,
    closeButtonProps,
  });
}

export function showUndo(message: string, undo: () => void): void {
  function handleUndo(): void {
    notifications.hide(id);
    undo();
  }
  const id = showSuccess(
    <Group justify="space-between">
      {message}
      <Button size="xs" variant="light" onClick={handleUndo}>
        Undo
      </Button>
    </Group>,
  );
}
