import type { AxiosRequestConfig } from 'axios';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs any number of statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
}

export interface Sqlite {
  openConnection(fileName: string): Promise<SqliteConnection>;
}

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface AuthorizationBrowser {
  /** Resolves to null when the user closes the sign-in page. */
  requestGrant(authorizationUrl: string, clientId: string): Promise<AuthorizationGrant | null>;
}

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  requestPermission(source: PhotoSource): Promise<boolean>;
  /** Resolves to the URIs of temporary, full-size copies; empty when the user cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]>;
  /** The result of a `pickPhotos` call during which the OS killed the app. */
  recoverPhotos(): Promise<string[]>;
  /** Resolves to the temporary URI of a JPEG in the upload size. */
  compressPhoto(uri: string): Promise<string>;
}

/** Paths are relative to permanent storage: the iOS container path changes between app updates. */
export interface PhotoFiles {
  saveFile(temporaryUri: string, localPath: string): Promise<void>;
  /** Resolves to null when the file does not exist. */
  getFileUri(localPath: string): Promise<string | null>;
  /** A value for `FormData.append`; null when the file does not exist. */
  getUploadPart(localPath: string): Promise<Blob | null>;
  deleteFile(localPath: string): Promise<void>;
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
  getDirectorySizeBytes(directoryPath: string): Promise<number>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationProvider {
  /** Resolves to null without permission or a provider. May never settle, so never await it. */
  getCoordinates(): Promise<Coordinates | null>;
}

export interface Network {
  httpAdapter: AxiosRequestConfig['adapter'];
  openSocket(url: string): WebSocket;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface SystemUi {
  openSettings(): Promise<void>;
  shareText(title: string, message: string): Promise<void>;
  playSelectionHaptic(): void;
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** While subscribed, the Android back button calls the newest listener and nothing else. */
  subscribeToBackButton(listener: () => void): Unsubscribe;
}

/** Dates are calendar dates, such as "2027-01-10". */
export interface DatePickerProps {
  /** For screen readers. */
  label: string;
  value: string;
  maximumDate: string;
  /** A calendar that is shown in place calls this for each change, and stays open. */
  onPick: (date: string) => void;
  /** A dialog calls this when it has closed, with or without a pick. */
  onClose: () => void;
}

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called again and again while a QR code is in view. */
  onScan: (text: string) => void;
  /** The camera could not start. */
  onError: () => void;
}

export interface Scanner {
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Fills its parent. The camera runs while it is mounted. */
  CameraView: ComponentType<ScannerViewProps>;
}

/** URLs that the OS opens in this app. */
export interface Links {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** Everything that the app needs from the phone. The entry point supplies it. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  sqlite: Sqlite;
  authorizationBrowser: AuthorizationBrowser;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
  location: LocationProvider;
  network: Network;
  systemUi: SystemUi;
  /** Open while it is mounted: in place, or as a dialog. Unmount it after `onClose`. */
  DatePicker: ComponentType<DatePickerProps>;
  scanner: Scanner;
  links: Links;
}
