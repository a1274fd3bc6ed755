import * as Location from 'expo-location';

import { expoLocation } from './location';

jest.mock('expo-location');

function setPermission(permission: { granted: boolean; canAskAgain: boolean }) {
  jest.resetAllMocks();
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockResolvedValue({ coords: { latitude: -22.5, longitude: 117.5 } });
}

it('asks for permission and returns the position', async () => {
  setPermission({ granted: false, canAskAgain: true });

  expect(await expoLocation.getCoordinates()).toEqual({ lat: -22.5, lng: 117.5 });
});

it('returns null when permission has been denied', async () => {
  setPermission({ granted: false, canAskAgain: false });

  expect(await expoLocation.getCoordinates()).toBeNull();
});
