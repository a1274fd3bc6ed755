// `npm run check:phone-build`: checks what the browser preview cannot show about the phone app.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import accounts from './accounts.json';

const PLATFORMS = ['android', 'ios'];

// Those of the app's own manifest. Gradle adds the libraries', less `blockedPermissions`.
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
  // expo-image-picker asks for this one to open the camera on Android 9 and earlier.
  'WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

// expo-task-manager adds the first. The background upload runs under the second.
const EXPECTED_IOS_BACKGROUND_MODES = ['fetch', 'processing'];

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown> };
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
}

function checkBundle(platform: string): void {
  const directory = path.join('dist/_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  assert(mapName, `No source map in ${directory}`);
  const sourceMap = readFileSync(path.join(directory, mapName), 'utf8');
  const { sources } = JSON.parse(sourceMap) as { sources: string[] };

  assert(sources.includes('/App.tsx'), `The ${platform} source map does not list /App.tsx`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|portal)\//.test(source)),
    [],
  );
  assert.deepEqual(
    accounts.filter(({ password }) => sourceMap.includes(password)),
    [],
  );
}

function checkPermissions(): void {
  const json = execSync('expo config --type introspect --json', { encoding: 'utf8' });
  const { ios, android } = (JSON.parse(json) as { _internal: { modResults: NativeConfig } })
    ._internal.modResults;

  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);

  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  for (const key of usageKeys) assert.match(String(ios.infoPlist[key]), /^Beltround /);
  assert.deepEqual(ios.infoPlist.UIBackgroundModes, EXPECTED_IOS_BACKGROUND_MODES);
}

// --no-bytecode: the Hermes compiler has no build for Linux on Arm.
execSync('expo export --platform android --platform ios --no-bytecode --source-maps', {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://beltround.example.com' },
});
PLATFORMS.forEach(checkBundle);
checkPermissions();
console.log('The Android and iOS bundles and permissions are as expected.');
