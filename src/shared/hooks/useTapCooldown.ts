import { useEffect, useState } from 'react';

const COOLDOWN_MS = 500;

/** Keeps the rest of a double or triple tap from landing on what the first tap brought up. */
export function useTapCooldown(startsActive = false) {
  const [isCoolingDown, setIsCoolingDown] = useState(startsActive);
  useEffect(() => {
    if (!isCoolingDown) return;
    const timerId = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
    return () => clearTimeout(timerId);
  }, [isCoolingDown]);
  return {
    isCoolingDown,
    startCooldown: () => setIsCoolingDown(true),
    endCooldown: () => setIsCoolingDown(false),
  };
}
