import { screen } from '@testing-library/react-native';

import { createProblemResponse } from '../../../../test/fakes/responses';
import { renderApp, tap } from '../../../../test/helpers/renderApp';
import { TestPhone } from '../../../../test/helpers/TestPhone';

const RETIRED_DETAIL = 'This template was retired on 8 Jan.';

let phone: TestPhone;
beforeEach(async () => {
  phone = await TestPhone.createSignedIn();
});

async function openSettings() {
  await renderApp(phone);
  await tap('Settings');
}

describe('a rejected inspection', () => {
  beforeEach(async () => {
    const rejection = createProblemResponse(409, 'template_retired', { detail: RETIRED_DETAIL });
    phone.server.intercept('POST /inspections', () => rejection, 1);
    await phone.submitInspection({ outcome: 'corrective' });
    await openSettings();
  });

  it('shows the server’s reason', async () => {
    expect(await screen.findByText(RETIRED_DETAIL)).toBeVisible();
  });

  it('reopens as a draft with its answers', async () => {
    await tap('Reopen as draft');

    expect(await screen.findByRole('radio', { name: 'Worn' })).toBeChecked();
  });

  it.each(['Retry', 'Retry all now'])('is sent by %s', async (label) => {
    await tap(label);

    expect(await screen.findByText('Nothing is waiting to upload.')).toBeVisible();
    expect(phone.server.records.size).toBe(1);
  });

  it('stays when the user declines to discard it', async () => {
    await tap('Discard');
    await tap('Keep it');

    expect(await phone.listQueueEntries()).toHaveLength(1);
  });
});

it('explains a record that waits for its next attempt', async () => {
  phone.server.intercept('POST /inspections', () => createProblemResponse(503));
  await phone.submitInspection();
  await openSettings();

  expect(await screen.findByText('The server could not take it. Next try in 10 s')).toBeVisible();
});

describe('signing out with an unsynced record', () => {
  beforeEach(async () => {
    await phone.setConnected(false);
    await phone.submitInspection();
    await openSettings();
    await tap('Sign out');
  });

  it('warns first', async () => {
    expect(await screen.findByText('1 item has not been uploaded')).toBeVisible();
  });

  it('tells the next user about the record', async () => {
    await tap('Sign out anyway');

    expect(await screen.findByText(/^Test Technician has 1 unsent record/)).toBeVisible();
  });
});
