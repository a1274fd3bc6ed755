import type { Clock } from '../../src/shared/utils/clock';
import { flushPromises } from '../helpers/flushPromises';

/** As on a phone, setting the wall clock does not move the timers. */
export class FakeClock implements Clock {
  private elapsedMs = 0;
  private wallClockOffsetMs = Date.parse('2027-01-10T02:00:00Z');
  private readonly timers = new Set<{ dueAtMs: number; callback: () => void }>();

  getTime() {
    return this.wallClockOffsetMs + this.elapsedMs;
  }

  setTime(time: string | number) {
    this.wallClockOffsetMs = new Date(time).getTime() - this.elapsedMs;
  }

  startTimer(callback: () => void, delayMs: number) {
    const timer = { dueAtMs: this.elapsedMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Fires each timer that falls due, and lets the work that it starts finish. */
  async advance(durationMs: number) {
    const endMs = this.elapsedMs + durationMs;
    for (;;) {
      await flushPromises();
      const [timer] = [...this.timers].sort((first, second) => first.dueAtMs - second.dueAtMs);
      if (!timer || timer.dueAtMs > endMs) break;
      this.timers.delete(timer);
      this.elapsedMs = timer.dueAtMs;
      timer.callback();
    }
    this.elapsedMs = endMs;
  }
}
