import { Button, Group, Stack, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { ApiError, describeError } from '../api/errors';
import type { ErrorCode } from '../api/types';
import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { UnsavedWorkGuard } from './UnsavedWorkGuard';

interface Props<Values, Result> {
  title: string;
  description?: ReactNode;
  form: UseFormReturnType<Values>;
  submitLabel: string;
  save: (values: Values) => Promise<Result>;
  /** Runs after `onClose`, once the page's queries are fresh. */
  onSaved?: (result: Result) => void;
  onClose: () => void;
  /** The field beside which each of the server's refusals is shown. Others go above the buttons. */
  errorFields?: Partial<Record<ErrorCode, keyof Values & string>>;
  size?: number;
  children: ReactNode;
}

/** Render it to open it. It keeps the input when saving fails, and asks before discarding it. */
export function FormDialog<Values, Result>(props: Props<Values, Result>) {
  const { title, description, form, submitLabel, onSaved, onClose, errorFields, size } = props;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function getErrorField(error: Error | null): string | undefined {
    return error instanceof ApiError ? errorFields?.[error.problem.code] : undefined;
  }

  const mutation = useMutation({
    mutationFn: (values: Values) => props.save(values),
    onSuccess: (result) => {
      onClose();
      onSaved?.(result);
    },
    onError: (error) => {
      const field = getErrorField(error);
      if (field) form.setErrors({ [field]: describeError(error) });
    },
  });

  function requestClose(): void {
    if (mutation.isPending) return;
    if (form.isDirty()) setIsConfirmingDiscard(true);
    else onClose();
  }

  const handleSubmit = form.onSubmit(
    (values) => {
      if (!mutation.isPending) mutation.mutate(values);
    },
    (errors) => form.getInputNode(Object.keys(errors)[0]!)?.focus(),
  );

  return (
    <Dialog title={title} size={size} onClose={requestClose}>
      {form.isDirty() && !mutation.isPending && <UnsavedWorkGuard />}
      <form noValidate onSubmit={handleSubmit}>
        <Stack>
          {description && (
            <Text c="dimmed" size="sm">
              {description}
            </Text>
          )}
          {props.children}
          {mutation.error && !getErrorField(mutation.error) && (
            <Notice tone="critical">{describeError(mutation.error)}</Notice>
          )}
          {isConfirmingDiscard ? (
            <Group key="discard" justify="end" gap={10} mt={8} role="alert">
              <Text fw={600} mr="auto">
                Discard your changes?
              </Text>
              <Button variant="default" autoFocus onClick={() => setIsConfirmingDiscard(false)}>
                Keep editing
              </Button>
              <Button color="red" onClick={onClose}>
                Discard
              </Button>
            </Group>
          ) : (
            <Group key="submit" justify="end" gap={10} mt={8}>
              <Button variant="default" onClick={requestClose}>
                Cancel
              </Button>
              <Button type="submit" loading={mutation.isPending}>
                {submitLabel}
              </Button>
            </Group>
          )}
        </Stack>
      </form>
    </Dialog>
  );
}
