import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createIdlerPhone, renderRoller } from '../../../../test/helpers/idlerActions';
import {
  createChanges,
  createFaultLog,
  INSTALLED_AT,
} from '../../../../test/helpers/idlerBuilders';
import { tap, typeText } from '../../../../test/helpers/renderApp';

const createFaultyPhone = (faults = [createFaultLog()]) => createIdlerPhone({ faults });

async function startReplacement(phone) {
  await renderRoller(phone);
  await tap('Log replacement');
  await screen.findByText('Replacement date');
  return phone;
}

async function toggle(name: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByRole('checkbox', { name })));
}

async function pickDate(phone, date: string) {
  await tap(/^Replacement date/);
  await act(async () => phone.device.DatePicker.mock.lastCall[0].onPick(date));
}

async function saveAndListSent(phone, expectedCount = 1) {
  await tap(/^Save/);
  await waitFor(() => expect(phone.server.records.size).toBe(expectedCount));
  return [...phone.server.records.values()];
}

it('needs a reason when the roller has no fault', async () => {
  await startReplacement(await createIdlerPhone());
  expect(screen.getByRole('button', { name: 'Save replacement' })).toBeDisabled();
});

it('previews the service days and the premature flag', async () => {
  await startReplacement(await createIdlerPhone());
  expect(screen.getByText('300 days in service')).toBeOnTheScreen();
  expect(screen.getByText('Premature')).toBeOnTheScreen();
});

it.each([
  ['2027-01-10T15:59:00Z', '2027-01-10'],
  ['2027-01-10T16:00:00Z', '2027-01-11'],
])('at %s, the date defaults to %s in the site’s timezone', async (time, expectedDate) => {
  const phone = await createFaultyPhone();
  phone.clock.setTime(time);
  const [log] = await saveAndListSent(await startReplacement(phone));
  expect(log).toMatchObject({ replacedAt: expectedDate, previousInstalledAt: INSTALLED_AT });
});

it('blocks a date before the install date', async () => {
  await pickDate(await startReplacement(await createFaultyPhone()), '2026-03-15');
  expect(screen.getByText('Date is before install date')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save replacement' })).toBeDisabled();
});

it('links the worst fault, and resolves only the others that stay ticked', async () => {
  const phone = await createFaultyPhone([
    createFaultLog({ id: 'ticked' }),
    createFaultLog({ id: 'unticked', type: 'misaligned' }),
    createFaultLog({ id: 'worst', severity: 'critical' }),
  ]);
  await startReplacement(phone);
  await toggle(/Misaligned/);
  const [log] = await saveAndListSent(phone);
  expect(log).toMatchObject({ faultId: 'worst', resolvedFaultIds: ['worst', 'ticked'] });
});

it('does not resolve a fault that arrived after the form opened', async () => {
  const phone = await startReplacement(await createFaultyPhone());
  const faults = [createFaultLog({ id: 'later', revision: 2 })];
  phone.server.bundle = createChanges({ revision: 2, faults });
  await act(() => phone.session.refresh());
  expect((await saveAndListSent(phone))[0].resolvedFaultIds).toEqual(['server-fault']);
});

it('takes the catalogue’s spelling of a part number', async () => {
  const phone = await startReplacement(await createFaultyPhone());
  await typeText('New part number', 'ri-159 ');
  expect((await saveAndListSent(phone))[0].newPartNumber).toBe('RI-159');
});

it('saves nothing when the user declines an unknown part', async () => {
  const phone = await startReplacement(await createFaultyPhone());
  await typeText('New part number', 'ZZ-1');
  await tap('Save replacement');
  await tap('Check the number');
  expect(screen.getByLabelText('New part number')).toHaveDisplayValue('ZZ-1');
  expect(phone.server.records.size).toBe(0);
});

it('saves an unknown part once it is confirmed', async () => {
  const phone = await startReplacement(await createFaultyPhone());
  await typeText('New part number', 'ZZ-1');
  await tap('Save replacement');
  await tap('Use it anyway');
  await waitFor(() => expect(phone.server.records.size).toBe(1));
  expect(await screen.findByText('Not in the catalogue')).toBeOnTheScreen();
});

it('the whole set gives one log per roller, preventive where there is no fault', async () => {
  const phone = await startReplacement(await createFaultyPhone());
  await typeText('New part number', 'RI-159');
  await toggle('Replace the whole set');
  const logs = await saveAndListSent(phone, 3);
  expect(logs.map((log) => [log.rollerId, log.reason, log.newPartNumber])).toEqual([
    ['C-0001 centre', 'fault', 'RI-159'],
    ['C-0001 left', 'preventive', 'RI-159'],
    ['C-0001 right', 'preventive', 'RI-159'],
  ]);
});
