import type {
  DeviceServices,
  LocationProvider,
  SecureStorage,
  SystemUi,
} from '../../src/shared/device/DeviceServices';
import { expoAuthorizationBrowser } from '../../src/shared/device/expo/authorizationBrowser';
import { expoNetwork } from '../../src/shared/device/expo/network';
import { expoPhotoPicker } from '../../src/shared/device/expo/photoPicker';
import { expoSqlite } from '../../src/shared/device/expo/sqlite';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserPhotoFiles } from './browserPhotoFiles';
import { browserScanner } from './browserScanner';
import { previewOptions } from './previewOptions';

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const location: LocationProvider = {
  getCoordinates: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
      );
    }),
};

// Escape stands in for the Android back button.
const backButtonListeners: (() => void)[] = [];
document.addEventListener('keydown', (event) => {
  if (event.key === 'Escape') backButtonListeners.at(-1)?.();
});

const systemUi: SystemUi = {
  openSettings: async () => window.alert('The phone opens its settings for Beltround here.'),
  shareText: async (_title, message) => window.alert(`Share sheet\n\n${message}`),
  playSelectionHaptic() {},

  subscribeToForeground(listener) {
    const handleChange = () => document.visibilityState === 'visible' && listener();
    document.addEventListener('visibilitychange', handleChange);
    return () => document.removeEventListener('visibilitychange', handleChange);
  },

  subscribeToBackButton(listener) {
    backButtonListeners.push(listener);
    return () => backButtonListeners.splice(backButtonListeners.indexOf(listener), 1);
  },
};

/** The phone's own implementations where Expo has a browser build, and stand-ins for the rest. */
export const browserDeviceServices: DeviceServices = {
  sqlite: expoSqlite,
  authorizationBrowser: expoAuthorizationBrowser,
  network: expoNetwork,
  photoPicker: {
    ...expoPhotoPicker,
    requestPermission: async (source) =>
      !(source === 'camera' ? previewOptions.isCameraDenied : previewOptions.isLibraryDenied),
  },
  photoFiles: browserPhotoFiles,
  secureStorage,
  location,
  systemUi,
  DatePicker: BrowserDatePicker,
  scanner: browserScanner,
  links: { getInitialUrl: async () => previewOptions.link, subscribe: () => () => {} },
};
