import { act, screen } from '@testing-library/react-native';

import { createJsonResponse, createProblemResponse } from '../../../../test/fakes/responses';
import { createEvent, planner, site } from '../../../../test/helpers/builders';
import { openTab, relaunchApp, renderApp, tap, typeText } from '../../../../test/helpers/renderApp';
import { TestPhone } from '../../../../test/helpers/TestPhone';

const event = createEvent({ comment: 'Taped off', lat: -22.5, lng: 117.5 });

let phone: TestPhone;

it('has no Events tab for a technician', async () => {
  await renderApp(await TestPhone.createSignedIn());
  await screen.findByText('Daily walk');

  expect(screen.queryByRole('tab', { name: 'Events' })).toBeNull();
});

describe('for a planner', () => {
  beforeEach(async () => {
    phone = await TestPhone.createSignedIn(planner);
    phone.server.events = [event];
    await renderApp(phone);
    await openTab('Events');
    await screen.findByText(event.title);
  });

  it('shows a new event when the WebSocket reports it', async () => {
    phone.server.events = [createEvent({ id: '31', title: 'Belt: Ripped' }), event];
    const change = { type: 'changed', entity: 'event', siteId: site.id, ids: ['31'] };
    await act(async () => phone.device.sockets.at(-1)!.deliver(change));

    expect(await screen.findByText('Belt: Ripped')).toBeVisible();
  });

  it('opens an event offline after a relaunch, and says that actions need a connection', async () => {
    await act(() => phone.setConnected(false));
    await relaunchApp(phone);
    await openTab('Events');
    await tap(/Guard missing/);

    expect(await screen.findByText('Taped off')).toBeVisible();
    expect(screen.getByText(/^You need a connection/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeDisabled();
  });

  it('shares a text summary', async () => {
    await tap(/Guard missing/);
    await tap('Share');

    expect(phone.device.systemUi.shareText).toHaveBeenCalledWith(
      event.title,
      [
        'Nip guards: Guard missing',
        'Priority: Critical',
        'Status: Open',
        'Conveyor: CV-101 · Crusher · Test Mine',
        'Question: Are all nip guards in place?',
        'Comment: Taped off',
        'Location: -22.50000, 117.50000',
        'Logged by Test Technician, 10 Jan 2027, 08:12',
      ].join('\n'),
    );
  });

  it('names the planner who acknowledged the event first', async () => {
    const current = { ...event, status: 'acknowledged', acknowledgedByName: 'Second Planner' };
    phone.server.intercept('POST /events/30/acknowledge', () => createJsonResponse(current));
    await tap(/Guard missing/);
    await tap('Acknowledge');

    expect(await screen.findByText(/^Second Planner has already acknowledged/)).toBeVisible();
  });

  describe('closing an event', () => {
    beforeEach(async () => {
      await tap(/Guard missing/);
      await tap('Close with note');
    });

    it('needs a note', async () => {
      await tap('Close event');

      expect(await screen.findByText('Write a short note first.')).toBeVisible();
    });

    it('keeps the note when the request fails', async () => {
      phone.server.intercept('POST /events/30/close', () => createProblemResponse(500));
      await typeText('Closing note', 'Guard refitted');
      await tap('Close event');

      expect(await screen.findByText(/^The server has a problem/)).toBeVisible();
      expect(screen.getByLabelText('Closing note')).toHaveDisplayValue('Guard refitted');
    });

    it('asks before leaving a typed note', async () => {
      await typeText('Closing note', 'Guard refitted');
      await tap('Go back');

      expect(await screen.findByText('Discard your note?')).toBeVisible();
    });
  });
});
