import { act, fireEvent, screen } from '@testing-library/react-native';

import { createJsonResponse } from '../../../../test/fakes/responses';
import { createEvent, planner } from '../../../../test/helpers/builders';
import { openTab, renderApp, tap, typeText } from '../../../../test/helpers/renderApp';
import { TestPhone } from '../../../../test/helpers/TestPhone';

const station = { id: '5', code: 'C-0012', chainage: 14.4, position: 'carry' } as const;
const event = createEvent({ repeatCount: 2 });
const repeats = [
  { event: createEvent({ id: '31' }), isSameFinding: true },
  { event: createEvent({ id: '32', station, comment: 'Bolts sheared' }), isSameFinding: false },
];

let phone: TestPhone;
let closedIds: string[];

beforeEach(async () => {
  phone = await TestPhone.createSignedIn(planner);
  phone.server.events = [event];
  phone.server.intercept('GET /events/30/repeats', () => createJsonResponse({ items: repeats }));
  phone.server.intercept('POST /events/bulk-close', ({ body }) => {
    closedIds = body.eventIds;
    phone.server.events = [
      { ...event, status: 'closed', closedByName: planner.name, closedNote: body.note },
    ];
    return createJsonResponse({ closedCount: closedIds.length, alreadyClosedCount: 0 });
  });
  await renderApp(phone);
  await openTab('Events');
  await tap(/2 repeats/);
  await screen.findByText('Repeats');
});

it('opens a repeat offline', async () => {
  await act(() => phone.setConnected(false));
  await tap(/C-0012/);

  expect(await screen.findByText('Bolts sheared')).toBeVisible();
});

it('closes the same finding with it, and leaves another station’s', async () => {
  await tap('Close with note');
  await typeText('Closing note', 'Refitted');
  await tap('Close 2 events');

  expect(await screen.findByText('2 events closed')).toBeVisible();
  expect(closedIds).toEqual(['30', '31']);
});

it('closes another station’s too once it is ticked', async () => {
  await tap('Close with note');
  await typeText('Closing note', 'Refitted');
  await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: /C-0012/ })));
  await tap('Close 3 events');

  expect(closedIds).toEqual(['30', '31', '32']);
});
