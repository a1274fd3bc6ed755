import './src/shared/i18n/intlPolyfills';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { getApiUrl } from './src/shared/api/apiUrl';
import { expoDeviceServices } from './src/shared/device/expo';

void preventAutoHideAsync();

const apiUrl = getApiUrl();
registerRootComponent(() => createElement(App, { apiUrl, device: expoDeviceServices }));
