import { act, screen } from '@testing-library/react-native';

import { conveyor, site } from '../../../../test/helpers/builders';
import { createIdlerPhone } from '../../../../test/helpers/idlerActions';
import { createStation } from '../../../../test/helpers/idlerBuilders';
import { choose, renderApp, tap, typeText } from '../../../../test/helpers/renderApp';
import type { TestPhone } from '../../../../test/helpers/TestPhone';

const STATION_LINK = `beltround://sites/${site.id}/stations/932`;
const CONVEYOR_LINK = `beltround://sites/${site.id}/conveyors/${conveyor.id}`;

let phone: TestPhone;
beforeEach(async () => {
  phone = await createIdlerPhone({ stations: [{ ...createStation('C-0932', 1118.4), id: '932' }] });
  await renderApp(phone);
});

async function openLink(link: string, expectedHeading: RegExp) {
  await act(async () => phone.device.openUrl(link));
  await screen.findByRole('heading', { name: expectedHeading });
}

it('keeps the answers of an open inspection that is resumed through a link', async () => {
  await tap(/Daily walk/);
  await typeText('Comment', 'Belt edge frayed');
  await openLink(CONVEYOR_LINK, /Choose an inspection/);
  await tap(/Daily walk/);

  expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('Belt edge frayed');
});

it('keeps the fields of an open fault form that is resumed through a link', async () => {
  await openLink(STATION_LINK, /^C-0932/);
  await tap('Log fault');
  await choose('Seized');
  await openLink(STATION_LINK, /^C-0932/);
  await tap('Log fault');

  expect(await screen.findByRole('radio', { name: 'Seized' })).toBeChecked();
});

it('goes back from a linked screen to Home', async () => {
  await tap(/Daily walk/);
  await screen.findByText('Question 1?');
  await openLink(STATION_LINK, /^C-0932/);
  await tap('Go back');

  expect(await screen.findByRole('tab', { name: 'Inspect' })).toBeOnTheScreen();
});
