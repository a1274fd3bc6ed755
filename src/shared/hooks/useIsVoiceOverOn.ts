import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { logError } from '../utils/logError';

export function useIsVoiceOverOn(): boolean {
  const [isOn, setIsOn] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    AccessibilityInfo.isScreenReaderEnabled().then(
      (isEnabled) => isEnabled && setIsOn(true),
      logError,
    );
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsOn);
    return () => subscription.remove();
  }, []);

  return isOn;
}
