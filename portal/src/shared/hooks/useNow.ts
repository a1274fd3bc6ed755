import { useInterval } from '@mantine/hooks';
import { useState } from 'react';

const TICK_MS = 60_000;

/** The time in milliseconds, updated every minute: a page may stay open for days. */
export function useNow(): number {
  const [now, setNow] = useState(() => Date.now());
  useInterval(() => setNow(Date.now()), TICK_MS, { autoInvoke: true });
  return now;
}
