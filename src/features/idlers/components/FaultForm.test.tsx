import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createProblemResponse } from '../../../../test/fakes/responses';
import { createIdlerPhone, logFault, renderRoller } from '../../../../test/helpers/idlerActions';
import { createFaultLog } from '../../../../test/helpers/idlerBuilders';
import {
  choose,
  findEnabledButton,
  openTab,
  relaunchApp,
  renderApp,
  tap,
  typeText,
} from '../../../../test/helpers/renderApp';

const CRITICAL_NOTICE = /Nobody has been alerted yet/;

async function startFault(phone, severity = 'Needs repair') {
  await renderRoller(phone);
  await tap('Log fault');
  await choose('Seized');
  await choose(severity);
}

function findSentLog(phone) {
  return waitFor(() => {
    expect(phone.server.records.size).toBe(1);
    return [...phone.server.records.values()][0];
  });
}

it('Save is disabled until a type and a severity are chosen', async () => {
  await renderRoller(await createIdlerPhone());
  await tap('Log fault');
  await choose('Seized');
  expect(screen.getByText('Choose a severity.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save fault' })).toBeDisabled();
});

it('sends the fault with its comment and location', async () => {
  const phone = await createIdlerPhone();
  phone.device.location.getCoordinates.mockResolvedValue({ lat: -22.5, lng: 117.5 });
  await startFault(phone);
  await typeText('Comment', ' Hot ');
  await tap('Save fault');
  expect(await findSentLog(phone)).toMatchObject({
    rollerId: 'C-0001 centre',
    type: 'seized',
    severity: 'needs_repair',
    comment: 'Hot',
    lat: -22.5,
  });
});

it('saves at once when the location never arrives', async () => {
  const phone = await createIdlerPhone();
  phone.device.location.getCoordinates.mockReturnValue(new Promise(() => {}));
  await startFault(phone);
  await tap('Save fault');
  expect((await findSentLog(phone)).lat).toBeNull();
});

it('three quick taps on Save queue one fault, which shows on the roller offline', async () => {
  const phone = await createIdlerPhone();
  await phone.setConnected(false);
  await startFault(phone);
  const saveButton = await findEnabledButton('Save fault');
  await act(async () => [1, 2, 3].forEach(() => fireEvent.press(saveButton)));
  expect(await screen.findByText('Faulty')).toBeOnTheScreen();
  expect(await phone.listQueueEntries()).toHaveLength(1);
});

it('shows a fault that the roller already has', async () => {
  await renderRoller(await createIdlerPhone({ faults: [createFaultLog()] }));
  await tap('Log fault');
  expect(await screen.findByText(/Already open on this roller: Noisy/)).toBeOnTheScreen();
});

it('a critical draft survives a relaunch, and Home warns of it', async () => {
  const phone = await createIdlerPhone();
  await startFault(phone, 'Critical');
  await relaunchApp(phone);
  expect(await screen.findByText(CRITICAL_NOTICE)).toBeOnTheScreen();
  await openTab('Idlers');
  await tap(/Resume/);
  expect(await screen.findByRole('radio', { name: 'Seized' })).toBeChecked();
});

it('returns to the form with its photo after Android kills the app behind the camera', async () => {
  const phone = await createIdlerPhone();
  phone.device.photoPicker.pickPhotos.mockReturnValue(new Promise(() => {}));
  await startFault(phone);
  await tap(/Add photo/);
  await tap('Take a photo');
  await waitFor(() => expect(phone.device.photoPicker.pickPhotos).toHaveBeenCalled());
  phone.device.photoPicker.recoverPhotos.mockResolvedValue(['cache://recovered.jpg']);

  await relaunchApp(phone);

  expect(await screen.findByRole('button', { name: 'View photo 1 of 1' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Seized' })).toBeChecked();
});

it('says that the form is not saved when the disk is full', async () => {
  const phone = await createIdlerPhone();
  await startFault(phone);
  phone.device.sqlite.setDiskFull(true);
  await choose('Noisy');
  expect(await screen.findByText(/^Not saved\./)).toBeOnTheScreen();
});

it('a rejected fault can be corrected from Settings', async () => {
  const phone = await createIdlerPhone();
  phone.server.intercept('POST /faults', () => createProblemResponse(422), 1);
  const id = await logFault(phone);
  await renderApp(phone);
  await tap('Settings');
  await tap('Correct');
  await choose('Noisy');
  await tap('Save fault');
  expect(await findSentLog(phone)).toMatchObject({ id, type: 'noisy', severity: 'needs_repair' });
});

it('clearing a fault offline makes the roller healthy at once', async () => {
  const phone = await createIdlerPhone({ faults: [createFaultLog()] });
  await phone.setConnected(false);
  await renderRoller(phone);
  await tap('Clear fault');
  await typeText('What was done', 'Greased');
  await tap('Clear fault');
  expect(await screen.findByRole('radio', { name: 'Centre · OK' })).toBeOnTheScreen();
});
