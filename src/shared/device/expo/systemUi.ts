import { selectionAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { AppState, BackHandler, Share } from 'react-native';

import { logError } from '../../utils/logError';
import type { SystemUi } from '../DeviceServices';

export const expoSystemUi: SystemUi = {
  openSettings,

  async shareText(title, message) {
    await Share.share({ title, message }, { subject: title, dialogTitle: title });
  },

  playSelectionHaptic() {
    selectionAsync().catch(logError);
  },

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
