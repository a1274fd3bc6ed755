import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { choose, openTab, renderApp, tap } from '../../../test/helpers/renderApp';
import { TestPhone } from '../../../test/helpers/TestPhone';

const OFFLINE_MESSAGE = /^Offline/;
// TalkBack reads `aria-live` itself, so an announcement would repeat it.
const EXPECTED_COUNT = Platform.OS === 'ios' ? 1 : 0;
const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

function countAnnouncements(pattern: RegExp): number {
  return announce.mock.calls.filter(([message]) => pattern.test(message)).length;
}

beforeEach(() => announce.mockClear());

it('announces a banner that appears before sign-in', async () => {
  const phone = new TestPhone();
  phone.server.isReachable = false;
  await renderApp(phone);
  await tap('Sign in with your organisation');
  await screen.findByText(/^The server can’t be reached/);

  expect(countAnnouncements(/^The server can’t be reached/)).toBe(EXPECTED_COUNT);
});

it('announces a banner once, though covered screens show it too', async () => {
  const phone = await TestPhone.createSignedIn();
  await renderApp(phone);
  await openTab('Idlers');
  await tap('Settings');
  await act(() => phone.setConnected(false));

  expect(await screen.findAllByText(OFFLINE_MESSAGE, { includeHiddenElements: true })).toHaveLength(
    3,
  );
  expect(countAnnouncements(OFFLINE_MESSAGE)).toBe(EXPECTED_COUNT);
});

it('announces a message that changes', async () => {
  await renderApp(await TestPhone.createSignedIn());
  await tap(/Daily walk/);
  await choose('Good');
  await tap('Next');

  expect(countAnnouncements(/^Question 2 of/)).toBe(EXPECTED_COUNT);
});
