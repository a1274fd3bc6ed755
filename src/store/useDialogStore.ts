import { create } from 'zustand';

import type { ButtonVariant } from '../shared/components/Button';
import type { IconName } from '../shared/components/Icon';
import type { Tone } from '../shared/theme';

interface DialogAction<Value> {
  label: string;
  value: Value;
  variant?: ButtonVariant;
  icon?: IconName;
}

export interface DialogOptions<Value> {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  actions: DialogAction<Value>[];
  cancelLabel: string;
}

interface OpenDialog extends DialogOptions<unknown> {
  close(value: unknown): void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

export function dismissDialog(): void {
  useDialogStore.getState().dialog?.close(null);
}

/** Resolves to the chosen action's value, or to null when the user cancels. */
export function showDialog<const Value>(options: DialogOptions<Value>): Promise<Value | null> {
  dismissDialog();
  return new Promise((resolve) => {
    const close = (value: unknown) => {
      useDialogStore.setState({ dialog: null });
      resolve(value as Value | null);
    };
    useDialogStore.setState({ dialog: { ...options, close } });
  });
}
