import { useEffect, useEffectEvent } from 'react';

import { useDevice } from '../session/contexts';

/** While `isEnabled`, the Android back button calls `onPress` and does not leave the screen. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const { systemUi } = useDevice();
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () => (isEnabled ? systemUi.subscribeToBackButton(() => handlePress()) : undefined),
    [isEnabled, systemUi],
  );
}
