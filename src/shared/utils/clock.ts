export type CancelTimer = () => void;

export interface Clock {
  /** Wall-clock time. The user can change it, so it never decides when a retry is due. */
  getTime(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

export function getIsoTime(clock: Clock): string {
  return new Date(clock.getTime()).toISOString();
}
