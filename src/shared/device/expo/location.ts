import * as Location from 'expo-location';

import type { LocationProvider } from '../DeviceServices';

async function ensurePermission(): Promise<boolean> {
  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.granted || !permission.canAskAgain) return permission.granted;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

export const expoLocation: LocationProvider = {
  async getCoordinates() {
    if (!(await ensurePermission()) || !(await Location.hasServicesEnabledAsync())) return null;
    const { coords } = await Location.getCurrentPositionAsync({
      // High accuracy uses GPS, the only provider that works without signal.
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
