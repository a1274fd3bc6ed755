import { useEffect, useState } from 'react';

import { useDevice } from '../../../shared/session/contexts';
import { logError } from '../../../shared/utils/logError';

/** Asks once, and notices a change in the phone's settings. Null until the user has answered. */
export function useCameraPermission(): boolean | null {
  const { scanner, systemUi } = useDevice();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  useEffect(() => {
    function handleFailure(error: unknown) {
      logError(error);
      setIsGranted(false);
    }
    scanner.requestPermission().then(setIsGranted, handleFailure);
    // Only a check: the prompt itself leaves the foreground, so asking here would never end.
    return systemUi.subscribeToForeground(() => {
      scanner.hasPermission().then(setIsGranted, handleFailure);
    });
  }, [scanner, systemUi]);
  return isGranted;
}
