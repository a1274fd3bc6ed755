import '@expo/metro-runtime';
import './phoneStyles.css';
import './simulateFontScale';

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { App } from '../../App';
import { getApiUrl } from '../../src/shared/api/apiUrl';
import { createSessionManager } from '../../src/shared/session/createSessionManager';
import { browserDeviceServices } from './browserDeviceServices';
import { previewOptions } from './previewOptions';

// The sign-in popup loads this page too. It hands its code to the opener and shows no app.
if (maybeCompleteAuthSession().type !== 'success') {
  const apiUrl = previewOptions.apiUrl ?? getApiUrl();
  const sessionManager = createSessionManager(apiUrl, browserDeviceServices);
  registerRootComponent(() => (
    <App device={browserDeviceServices} sessionManager={sessionManager} />
  ));
}
