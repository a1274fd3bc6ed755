import { setImmediate } from 'node:timers/promises';

/** The fakes use no real I/O, so one turn of the event loop finishes all the work they can. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}
