import { act, screen } from '@testing-library/react-native';

import { createJsonResponse, createProblemResponse } from '../../../../test/fakes/responses';
import { conveyor, site, technician } from '../../../../test/helpers/builders';
import { createIdlerPhone } from '../../../../test/helpers/idlerActions';
import {
  createChanges,
  createIdlerBundle,
  createStation,
} from '../../../../test/helpers/idlerBuilders';
import { openTab, renderApp, tap } from '../../../../test/helpers/renderApp';
import type { TestPhone } from '../../../../test/helpers/TestPhone';
import { useSettingsStore } from '../../../store/useSettingsStore';

const station = { ...createStation('C-0932', 1118.4), id: '932' };
const newStation = { ...createStation('C-0933', 1119.6), id: '933' };
const STATION_LINK = `beltround://sites/${site.id}/stations/932`;
const NEW_STATION_LINK = `beltround://sites/${site.id}/stations/933`;
const CONVEYOR_LINK = `beltround://sites/${site.id}/conveyors/${conveyor.id}`;

let phone: TestPhone;
beforeEach(async () => {
  phone = await createIdlerPhone({ stations: [station] });
});

const findHeading = (name: string | RegExp) => screen.findByRole('heading', { name });

async function openScanner() {
  await renderApp(phone);
  await tap('Scan a label');
}

async function scan(...texts: string[]) {
  const camera = await screen.findByTestId('camera');
  await act(async () => texts.forEach((text) => camera.props.onScan(text)));
}

describe('scanning', () => {
  it('opens a station offline', async () => {
    await phone.setConnected(false);
    await openScanner();
    await scan(STATION_LINK);

    expect(await findHeading('C-0932 · Centre')).toBeOnTheScreen();
  });

  it('opens a conveyor’s templates offline', async () => {
    await phone.setConnected(false);
    await openScanner();
    await scan(CONVEYOR_LINK);
    await tap(/Daily walk/);

    expect(await screen.findByText('Question 1?')).toBeOnTheScreen();
  });

  it('opens one screen for a code that is read three times', async () => {
    await renderApp(phone);
    await openTab('Idlers');
    await tap('Scan a label');
    await scan(STATION_LINK, STATION_LINK, STATION_LINK);
    await findHeading(/^C-0932/);
    await tap('Go back');

    expect(await screen.findByRole('tab', { name: 'Idlers' })).toBeOnTheScreen();
  });

  it.each(['https://example.com', 'beltround://auth?code=1'])(
    'carries on after %s',
    async (text) => {
      await openScanner();
      await scan(text);

      expect(await screen.findByText(/not a Beltround label/)).toBeOnTheScreen();
      expect(screen.getByTestId('camera')).toBeOnTheScreen();
    },
  );

  it.each([
    ['beltround://sites/2/stations/932', 'This label is from another site'],
    [NEW_STATION_LINK, 'This label is no longer in use'],
    [`beltround://sites/${site.id}/conveyors/99`, 'This label is no longer in use'],
    [`beltround://sites/${site.id}/pulleys/1`, 'This label can’t be read'],
  ])('explains %s', async (link, expectedTitle) => {
    await openScanner();
    await scan(link);

    expect(await findHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('opens a station that the phone lacks once the signal returns', async () => {
    await phone.setConnected(false);
    await openScanner();
    await scan(NEW_STATION_LINK);
    await findHeading('This label is not on this phone yet');
    phone.server.bundle = createIdlerBundle({ revision: 2, stations: [station, newStation] });
    await act(() => phone.setConnected(true));

    expect(await findHeading(/^C-0933/)).toBeOnTheScreen();
  });

  it('tries again on request after a failed download', async () => {
    await openScanner();
    phone.server.intercept(`GET /sites/${site.id}/bundle`, () => createProblemResponse(503));
    await scan(NEW_STATION_LINK);
    await findHeading('This label is not on this phone yet');
    phone.server.clearInterceptors();
    phone.server.bundle = createIdlerBundle({ revision: 2, stations: [station, newStation] });
    await tap('Try again');

    expect(await findHeading(/^C-0933/)).toBeOnTheScreen();
  });

  it('switches to another of the user’s sites', async () => {
    const port = { ...site, id: '2', name: 'Test Port' };
    const emptyBundle = createChanges({ isFull: true });
    phone.server.intercept('GET /sites/2/bundle', () => createJsonResponse(emptyBundle));
    await phone.signIn({ ...technician, sites: [port, site], siteIds: [port.id, site.id] });
    await openScanner();
    await scan(STATION_LINK);

    expect(await screen.findByText('Switched to Test Mine')).toBeOnTheScreen();
    expect(useSettingsStore.getState().selectedSiteId).toBe(site.id);
  });
});

describe('the camera', () => {
  it('has a torch', async () => {
    await openScanner();
    await tap('Turn torch on');

    expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
  });

  it('leads to the phone’s settings when denied', async () => {
    phone.device.scanner.requestPermission.mockResolvedValue(false);
    await openScanner();
    await findHeading('Camera access is off');
    await tap('Open settings');

    expect(phone.device.systemUi.openSettings).toHaveBeenCalled();
  });

  it('starts when the user returns from allowing it', async () => {
    phone.device.scanner.requestPermission.mockResolvedValue(false);
    await openScanner();
    await findHeading('Camera access is off');
    await act(async () => phone.device.returnToForeground());

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  it('can be started again after a failure', async () => {
    await openScanner();
    const camera = await screen.findByTestId('camera');
    await act(async () => camera.props.onError());
    await findHeading('The camera did not start');
    await tap('Try again');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});

describe('a link from the phone’s own camera', () => {
  it('opens on a cold start', async () => {
    phone.device.links.getInitialUrl.mockResolvedValue(STATION_LINK);
    await renderApp(phone);

    expect(await findHeading(/^C-0932/)).toBeOnTheScreen();
  });

  it('opens while the app is running', async () => {
    await renderApp(phone);
    await tap('Settings');
    await act(async () => phone.device.openUrl(STATION_LINK));

    expect(await findHeading(/^C-0932/)).toBeOnTheScreen();
  });

  it('opens after sign-in, whose redirect does not replace it', async () => {
    await phone.sessionManager.signOut(technician.id);
    await renderApp(phone);
    await act(async () => phone.device.openUrl(STATION_LINK));
    await act(async () => phone.device.openUrl('beltround://auth?code=100'));
    await tap('Sign in with your organisation');

    expect(await findHeading(/^C-0932/)).toBeOnTheScreen();
  });
});
