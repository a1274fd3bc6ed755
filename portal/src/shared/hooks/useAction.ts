import { useMutation } from '@tanstack/react-query';

import { showFailure, showSuccess } from '../utils/toasts';

interface Action<Input, Result> {
  run: (input: Input) => Promise<Result>;
  /** Heads the toast that names the cause: "Not acknowledged". */
  failureTitle: string;
  successMessage?: string;
  onSuccess?: (result: Result, input: Input) => void;
}

/** A one-click change, whose outcome is shown as a toast. */
export function useAction<Input = void, Result = unknown>(action: Action<Input, Result>) {
  return useMutation({
    mutationFn: action.run,
    onError: (error) => showFailure(action.failureTitle, error),
    onSuccess: (result, input) => {
      if (action.successMessage) showSuccess(action.successMessage);
      action.onSuccess?.(result, input);
    },
  });
}
