import { screen } from '@testing-library/react-native';

import { createIdlerPhone } from '../../../../test/helpers/idlerActions';
import { createStation } from '../../../../test/helpers/idlerBuilders';
import { choose, renderApp, tap } from '../../../../test/helpers/renderApp';
import { TestPhone } from '../../../../test/helpers/TestPhone';
import { updateDraft } from '../../../shared/database/repositories/inspectionRepository';

const station = createStation('C-0932', 1118.4);
const ADD_STATION = 'Station: Add a station';
const NAMED_STATION = 'Station: C-0932 · Carry · 1,118.4 m';

async function createDraftWithStation(phone: TestPhone, choiceId: string) {
  const id = await phone.createDraft();
  const answers = { q1: { choiceId, comment: '', station } };
  await phone.session.database.write((queries) => updateDraft(queries, id, { answers }));
  return id;
}

it('is offered for a finding only', async () => {
  await renderApp(await createIdlerPhone());
  await tap(/Daily walk/);
  await choose('Worn');
  expect(await screen.findByRole('button', { name: ADD_STATION })).toBeVisible();

  await choose('Good');
  expect(screen.queryByRole('button', { name: ADD_STATION })).toBeNull();
});

it('is left out on a conveyor without stations', async () => {
  await renderApp(await TestPhone.createSignedIn());
  await tap(/Daily walk/);
  await choose('Worn');
  await screen.findByText('Raises a corrective event');

  expect(screen.queryByRole('button', { name: ADD_STATION })).toBeNull();
});

it('keeps a station that has since left the register', async () => {
  const phone = await TestPhone.createSignedIn();
  await createDraftWithStation(phone, 'corrective');
  await renderApp(phone);
  await tap(/Daily walk/);

  expect(await screen.findByRole('button', { name: NAMED_STATION })).toBeVisible();
});

it('removes the station', async () => {
  const phone = await createIdlerPhone();
  await createDraftWithStation(phone, 'corrective');
  await renderApp(phone);
  await tap(/Daily walk/);
  await tap('Remove station');

  expect(await screen.findByRole('button', { name: ADD_STATION })).toBeVisible();
});

it.each([
  ['corrective', station.id],
  ['ok', null],
])('sends a %s answer with the station %p', async (choiceId, stationId) => {
  const phone = await TestPhone.createSignedIn();
  const id = await createDraftWithStation(phone, choiceId);
  await phone.submitDraft(id);

  expect(phone.server.records.get(id).answers).toMatchObject([{ stationId }]);
});
