import './src/shared/i18n/intlPolyfills';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { getApiUrl } from './src/shared/api/apiUrl';
import { expoDeviceServices } from './src/shared/device/expo';
import { scheduleBackgroundTask } from './src/shared/device/expo/backgroundTask';
import { createSessionManager } from './src/shared/session/createSessionManager';

void preventAutoHideAsync();

const sessionManager = createSessionManager(getApiUrl(), expoDeviceServices);
scheduleBackgroundTask(() => sessionManager.syncInBackground());
registerRootComponent(() => createElement(App, { device: expoDeviceServices, sessionManager }));
