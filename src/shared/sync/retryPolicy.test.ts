import { getRetryDelayMs } from './retryPolicy';

it('doubles from 5 s and stops at 10 minutes', () => {
  const delaysInSeconds = [1, 2, 3, 7, 8, 9].map((count) => getRetryDelayMs(count) / 1000);

  expect(delaysInSeconds).toEqual([5, 10, 20, 320, 600, 600]);
});
