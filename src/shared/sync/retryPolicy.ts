export const MAX_ATTEMPT_COUNT = 10;

const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 10 * 60_000;

/** `attemptCount` is the number of attempts that have failed, from 1. */
export function getRetryDelayMs(attemptCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
}
