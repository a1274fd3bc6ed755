import { Button, Group, Stack, Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { describeError } from '../api/errors';
import { showSuccess } from '../utils/toasts';
import { Notice } from './Notice';

interface Confirmation<Result> {
  title: string;
  /** What will happen, and whether it can be undone. */
  message: ReactNode;
  confirmLabel: string;
  isDestructive?: boolean;
  run: () => Promise<Result>;
  successMessage?: string;
  onSuccess?: (result: Result) => void;
}

/** Asks, then runs the action. The dialog stays open to show a failure. */
export function confirmAction<Result>(confirmation: Confirmation<Result>): void {
  modals.open({ title: confirmation.title, children: <ConfirmationBody {...confirmation} /> });
}

function ConfirmationBody<Result>(props: Confirmation<Result>) {
  const mutation = useMutation({
    mutationFn: () => props.run(),
    onSuccess: (result) => {
      modals.closeAll();
      if (props.successMessage) showSuccess(props.successMessage);
      props.onSuccess?.(result);
    },
  });
  return (
    <Stack>
      <Text c="dimmed">{props.message}</Text>
      {mutation.error && <Notice tone="critical">{describeError(mutation.error)}</Notice>}
      <Group justify="end" gap={10} mt={8}>
        <Button variant="default" data-autofocus onClick={() => modals.closeAll()}>
          Cancel
        </Button>
        <Button
          color={props.isDestructive ? 'red' : undefined}
          loading={mutation.isPending || mutation.isSuccess}
          onClick={() => mutation.mutate()}
        >
          {props.confirmLabel}
        </Button>
      </Group>
    </Stack>
  );
}
