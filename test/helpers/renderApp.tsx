import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import type { TestPhone } from './TestPhone';

// The libraries' timers then fire only while Testing Library waits, which it does inside `act`.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

/** Launches the whole app on `phone`, with whatever it has stored. */
export async function renderApp(phone: TestPhone) {
  phone.sessionManager.suspend();
  render(<App device={phone.device} sessionManager={phone.sessionManager} />);
  await screen.findAllByRole('button');
}

export async function relaunchApp(phone: TestPhone) {
  screen.unmount();
  await renderApp(phone);
}

export async function findEnabledButton(name: string | RegExp) {
  return waitFor(() => screen.getByRole('button', { name, disabled: false }));
}

export async function tap(name: string | RegExp) {
  const button = await findEnabledButton(name);
  await act(async () => fireEvent.press(button));
}

export async function choose(name: string | RegExp) {
  const radio = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(radio));
}

export async function openTab(name: string) {
  const tab = await screen.findByRole('tab', { name });
  await act(async () => fireEvent.press(tab));
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
