import { Emitter } from '../../src/shared/utils/Emitter';
import { technician } from '../helpers/builders';
import { FakeCameraView } from './FakeCameraView';
import type { FakeServer } from './FakeServer';
import { FakeSocket } from './FakeSocket';
import { FakeSqlite } from './FakeSqlite';

/** `DeviceServices`, plus their state and the phone's events for a test to use. */
export function createFakeDeviceServices(server: FakeServer) {
  const secureValues = new Map<string, string>();
  const filePaths = new Set<string>();
  const sockets: FakeSocket[] = [];
  const networkChanged = new Emitter<boolean>();
  const foregrounded = new Emitter();
  const urlOpened = new Emitter<string>();
  const backButtonListeners: (() => void)[] = [];
  const requestGrant = jest.fn();
  const signInAs = (userId: string) =>
    requestGrant.mockResolvedValue({
      code: userId,
      codeVerifier: 'v',
      redirectUri: 'beltround://auth',
    });
  signInAs(technician.id);

  return {
    secureValues,
    filePaths,
    sockets,
    signInAs,
    returnToForeground: () => foregrounded.emit(),
    openUrl: (url: string) => urlOpened.emit(url),
    pressBackButton: () => backButtonListeners.at(-1)?.(),
    setConnected(isConnected: boolean) {
      server.isReachable = isConnected;
      networkChanged.emit(isConnected);
    },

    sqlite: new FakeSqlite(),
    authorizationBrowser: { requestGrant },
    secureStorage: {
      getItem: jest.fn(async (key: string) => secureValues.get(key) ?? null),
      setItem: async (key: string, value: string) => void secureValues.set(key, value),
      removeItem: async (key: string) => void secureValues.delete(key),
    },
    photoPicker: {
      requestPermission: jest.fn(async () => true),
      pickPhotos: jest.fn(async () => ['cache://original.jpg']),
      recoverPhotos: jest.fn(async (): Promise<string[]> => []),
      compressPhoto: jest.fn(async () => 'cache://compressed.jpg'),
    },
    photoFiles: {
      saveFile: async (_uri: string, path: string) => void filePaths.add(path),
      getFileUri: async (path: string) => (filePaths.has(path) ? `file:///${path}` : null),
      getUploadPart: async (path: string) => (filePaths.has(path) ? new Blob([path]) : null),
      deleteFile: async (path: string) => void filePaths.delete(path),
      deleteTemporaryFile: jest.fn(async () => {}),
      getDirectorySizeBytes: async () => filePaths.size * 400_000,
    },
    DatePicker: jest.fn(() => null),
    location: { getCoordinates: jest.fn().mockResolvedValue(null) },
    network: {
      httpAdapter: server.adapter,
      openSocket() {
        sockets.push(new FakeSocket());
        return sockets.at(-1) as unknown as WebSocket;
      },
      subscribe: (listener: (isConnected: boolean) => void) => networkChanged.subscribe(listener),
    },
    scanner: {
      requestPermission: jest.fn(async () => true),
      hasPermission: async () => true,
      CameraView: FakeCameraView,
    },
    links: {
      getInitialUrl: jest.fn(async (): Promise<string | null> => null),
      subscribe: (listener: (url: string) => void) => urlOpened.subscribe(listener),
    },
    systemUi: {
      openSettings: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      playSelectionHaptic: jest.fn(),
      subscribeToForeground: (listener: () => void) => foregrounded.subscribe(listener),
      subscribeToBackButton(listener: () => void) {
        backButtonListeners.push(listener);
        return () => void backButtonListeners.splice(backButtonListeners.indexOf(listener), 1);
      },
    },
  };
}
