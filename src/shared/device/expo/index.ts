import type { DeviceServices } from '../DeviceServices';
import { expoAuthorizationBrowser } from './authorizationBrowser';
import { ExpoDatePicker } from './DatePicker';
import { expoLinks } from './links';
import { expoLocation } from './location';
import { expoNetwork } from './network';
import { expoPhotoFiles } from './photoFiles';
import { expoPhotoPicker } from './photoPicker';
import { expoScanner } from './scanner';
import { expoSecureStorage } from './secureStorage';
import { expoSqlite } from './sqlite';
import { expoSystemUi } from './systemUi';

export const expoDeviceServices: DeviceServices = {
  secureStorage: expoSecureStorage,
  sqlite: expoSqlite,
  authorizationBrowser: expoAuthorizationBrowser,
  photoPicker: expoPhotoPicker,
  photoFiles: expoPhotoFiles,
  location: expoLocation,
  network: expoNetwork,
  systemUi: expoSystemUi,
  DatePicker: ExpoDatePicker,
  scanner: expoScanner,
  links: expoLinks,
};
