import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, View } from 'react-native';

import { createIdlerPhone, renderIdlersTab } from '../../../../test/helpers/idlerActions';
import { tap, typeText } from '../../../../test/helpers/renderApp';

const OPEN_SEARCH = 'Search by station code';

beforeEach(async () => {
  jest
    .mocked(View.prototype.measureInWindow)
    .mockImplementation((callback) => callback(16, 60, 4, 1));
  await renderIdlersTab(await createIdlerPhone());
  await tap(OPEN_SEARCH);
});

it('suggests the stations that match', async () => {
  await typeText('Station code', '2');

  expect(await screen.findAllByRole('menuitem')).toHaveLength(1);
  expect(screen.getByRole('menuitem', { name: /^C-0002/ })).toBeOnTheScreen();
});

it('names the input that matches nothing', async () => {
  await typeText('Station code', '77');

  expect(await screen.findByText(/matches “77”/)).toBeOnTheScreen();
});

it('clears its results when it is dismissed', async () => {
  await typeText('Station code', '2');
  await screen.findByRole('menuitem');
  await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
  await tap(OPEN_SEARCH);

  expect(await screen.findByText(/^Type a code/)).toBeOnTheScreen();
});
