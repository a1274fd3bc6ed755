import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { showErrorToast } from '../components/toast';

/** Runs `action` for a tap. Taps during a run are ignored, and a failure becomes a toast. */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
) {
  // `isPending` changes only on a later render, which a quick second tap can beat.
  const isRunning = useRef(false);
  const mutation = useMutation({
    mutationFn: (args: Arguments) => action(...args),
    onError: showErrorToast,
    onSettled: () => {
      isRunning.current = false;
    },
  });
  return {
    isPending: mutation.isPending,
    run(...args: Arguments): void {
      if (isRunning.current) return;
      isRunning.current = true;
      mutation.mutate(args);
    },
  };
}
