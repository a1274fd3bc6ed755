import { useEffect, useState } from 'react';

import { useSession } from '../session/contexts';

/** The current time in milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs = 60_000): number {
  const { clock } = useSession();
  const [now, setNow] = useState(() => clock.getTime());
  useEffect(() => {
    const intervalId = setInterval(() => setNow(clock.getTime()), intervalMs);
    return () => clearInterval(intervalId);
  }, [clock, intervalMs]);
  return now;
}
