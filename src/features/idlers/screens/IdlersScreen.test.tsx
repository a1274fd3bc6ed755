import { act, screen, waitFor } from '@testing-library/react-native';

import { createJsonResponse } from '../../../../test/fakes/responses';
import {
  createIdlerPhone,
  renderIdlersTab,
  renderRoller,
} from '../../../../test/helpers/idlerActions';
import {
  createChanges,
  createFaultLog,
  createReplacementLog,
  createStation,
} from '../../../../test/helpers/idlerBuilders';
import { choose, tap } from '../../../../test/helpers/renderApp';

const CODE_PATTERN = /^[CR]-\d{4}$/;

async function expectCodes(expectedCodes: string[]) {
  await waitFor(() =>
    expect(screen.getAllByText(CODE_PATTERN).map(({ props }) => props.children)).toEqual(
      expectedCodes,
    ),
  );
}

it('lists stations in walking order', async () => {
  await renderIdlersTab(await createIdlerPhone());
  await expectCodes(['C-0001', 'C-0002', 'R-0001']);
});

it('says so when the site has no idlers', async () => {
  await renderIdlersTab(await createIdlerPhone({ stations: [] }));
  expect(await screen.findByText('No idlers mapped at this site yet.')).toBeOnTheScreen();
});

it('a row names its worst open fault and that fault’s slot', async () => {
  const worstFault = createFaultLog({
    id: 'f2',
    rollerId: 'C-0001 right',
    type: 'seized',
    severity: 'critical',
  });
  await renderIdlersTab(await createIdlerPhone({ faults: [createFaultLog(), worstFault] }));
  expect(await screen.findByRole('button', { name: /^C-0001/ })).toHaveTextContent(/Seized.*right/);
});

it.each([
  ['Faulty 1', ['C-0002']],
  ['Return', ['R-0001']],
])('the filter %s shows only %j', async (filterName, expectedCodes) => {
  const faults = [createFaultLog({ rollerId: 'C-0002 left' })];
  await renderIdlersTab(await createIdlerPhone({ faults }));
  await choose(filterName);
  await expectCodes(expectedCodes);
});

it('a row that is reused for a healthy station shows no fault', async () => {
  const phone = await createIdlerPhone({ faults: [createFaultLog()] });
  await renderIdlersTab(phone);
  await screen.findByText('Noisy');
  phone.server.bundle = createChanges({ revision: 2, stations: [createStation('C-0002', 0.5)] });

  await act(() => phone.session.refresh());

  await expectCodes(['C-0002', 'C-0001', 'R-0001']);
  expect(screen.getByRole('button', { name: /^C-0002/ })).toHaveTextContent(/OK/);
});

it('a roller shows its age and its site item number', async () => {
  await renderRoller(await createIdlerPhone());
  expect(screen.getByText('300')).toBeOnTheScreen();
  expect(await screen.findByText('00418830')).toBeOnTheScreen();
});

it('Next moves to the following station', async () => {
  await renderRoller(await createIdlerPhone());
  await tap('Next station, C-0002');
  expect(await screen.findByText('C-0002 · Centre')).toBeOnTheScreen();
});

it('older history comes from the server', async () => {
  const phone = await createIdlerPhone();
  phone.server.intercept('GET /rollers/C-0001 centre/history', () =>
    createJsonResponse({ items: [createReplacementLog()], nextCursor: null }),
  );
  await renderRoller(phone);
  expect(await screen.findByText('16 Mar 2026 · 212 days · Worn')).toBeOnTheScreen();
});

it('recent history is there offline', async () => {
  const phone = await createIdlerPhone({ replacements: [createReplacementLog()] });
  await phone.setConnected(false);
  await renderRoller(phone);
  expect(await screen.findByText('Premature')).toBeOnTheScreen();
  expect(await screen.findByText('Older history loads when you have signal.')).toBeOnTheScreen();
});
