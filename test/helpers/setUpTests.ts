import '../../src/shared/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSettingsStore } from '../../src/store/useSettingsStore';

beforeEach(async () => {
  useSettingsStore.setState(useSettingsStore.getInitialState());
  await AsyncStorage.clear();
});
