import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { createIdlerPhone, renderIdlersTab } from '../../../test/helpers/idlerActions';
import { tap, typeText } from '../../../test/helpers/renderApp';

const RESULT_NAME = /^C-0002 · Carry/;

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  await renderIdlersTab(await createIdlerPhone());
  await tap('Search by station code');
});

it('opens the station of a search result', async () => {
  await typeText('Station code', 'C-0002');
  await tap(RESULT_NAME);

  expect(await screen.findByText('C-0002 · Centre')).toBeOnTheScreen();
});

it('keeps a result outside any accessible view, where VoiceOver can focus it', async () => {
  await typeText('Station code', 'C-0002');
  const result = await screen.findByRole('button', { name: RESULT_NAME });
  const accessibleAncestors = [];
  for (let ancestor = result.parent; ancestor; ancestor = ancestor.parent) {
    const isHostView = typeof ancestor.type === 'string';
    if (isHostView && ancestor.props.accessible) accessibleAncestors.push(ancestor);
  }

  expect(accessibleAncestors).toHaveLength(0);
});

it('announces that nothing matches', async () => {
  await typeText('Station code', '777');
  await screen.findByText(/777/);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    expect.stringContaining('777'),
    { queue: true },
  );
});

it('closes on Cancel', async () => {
  await tap('Cancel');

  expect(screen.queryByLabelText('Station code')).toBeNull();
});

it('opens again without the earlier results', async () => {
  await typeText('Station code', 'C-0002');
  await screen.findByRole('button', { name: RESULT_NAME });
  await tap('Cancel');
  await tap('Search by station code');

  expect(await screen.findByText(/^Type a code/)).toBeOnTheScreen();
});
