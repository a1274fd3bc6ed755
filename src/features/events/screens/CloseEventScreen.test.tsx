import { screen } from '@testing-library/react-native';

import { createEvent, planner } from '../../../../test/helpers/builders';
import { createStation } from '../../../../test/helpers/idlerBuilders';
import { openTab, renderApp, tap } from '../../../../test/helpers/renderApp';
import { TestPhone } from '../../../../test/helpers/TestPhone';

it('says that closing a fault’s event leaves the roller faulty', async () => {
  const phone = await TestPhone.createSignedIn(planner);
  const fault = { slot: 'centre', partNumber: 'RS-152', isOpen: true };
  const station = createStation('C-0932', 1118.4);
  phone.server.events = [createEvent({ sourceType: 'fault', inspection: null, station, fault })];
  await renderApp(phone);
  await openTab('Events');
  await tap(/CV-101 · C-0932 · 1,118.4 m/);
  await tap('Close with note');
  expect(await screen.findByText(/alone leaves the roller faulty/)).toBeOnTheScreen();
});
