import { useEffect, useEffectEvent } from 'react';

import type { Coordinates } from '../device/DeviceServices';
import { useDevice } from '../session/contexts';
import { logError } from '../utils/logError';

/** Asks for the location when a form opens, so that saving never waits for it. */
export function useLocationFix(onFix: (coordinates: Coordinates) => Promise<void>): void {
  const { location } = useDevice();
  const handleFix = useEffectEvent(onFix);
  useEffect(() => {
    // A fix that arrives after the form closed may be from somewhere else.
    let isMounted = true;
    location
      .getCoordinates()
      .then((coordinates) => (coordinates && isMounted ? handleFix(coordinates) : undefined))
      .catch(logError);
    return () => {
      isMounted = false;
    };
  }, [location]);
}
