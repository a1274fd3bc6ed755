import { createStore } from 'zustand/vanilla';

import { NetworkError } from '../api/errors';
import type { HttpClient } from '../api/HttpClient';
import { checkHealth } from '../services/healthApi';
import type { CancelTimer, Clock } from '../utils/clock';
import { Emitter } from '../utils/Emitter';

const PROBE_INTERVAL_MS = 5_000;

/**
 * Knows whether the API answers. The phone's network state is only a hint: site Wi-Fi can be
 * connected and lead nowhere, and signal can return without an event.
 */
export class ConnectionMonitor {
  readonly state = createStore(() => ({ isOnline: true, outageCount: 0 }));
  readonly reconnected = new Emitter();
  private hasWaitingRecords = false;
  private isStopped = false;
  private pendingProbe: Promise<void> | null = null;
  private cancelProbeTimer: CancelTimer | null = null;

  constructor(
    private readonly httpClient: HttpClient,
    private readonly clock: Clock,
  ) {}

  get isOnline(): boolean {
    return this.state.getState().isOnline;
  }

  /** While records wait, probing continues online too, so that a short outage is noticed. */
  setHasWaitingRecords(hasWaitingRecords: boolean): void {
    this.hasWaitingRecords = hasWaitingRecords;
    this.scheduleProbe();
  }

  probe(): Promise<void> {
    this.pendingProbe ??= checkHealth(this.httpClient)
      .then(
        () => true,
        (error: unknown) => !(error instanceof NetworkError),
      )
      .then((isOnline) => {
        this.pendingProbe = null;
        this.setOnline(isOnline);
      });
    return this.pendingProbe;
  }

  setOnline(isOnline: boolean): void {
    if (this.isStopped) return;
    const { isOnline: wasOnline, outageCount } = this.state.getState();
    if (isOnline !== wasOnline) {
      this.state.setState({ isOnline, outageCount: isOnline ? outageCount : outageCount + 1 });
      if (isOnline) this.reconnected.emit();
    }
    this.scheduleProbe();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelProbeTimer?.();
  }

  private scheduleProbe(): void {
    const needsProbe = !this.isOnline || this.hasWaitingRecords;
    if (this.isStopped || this.cancelProbeTimer || !needsProbe) return;
    this.cancelProbeTimer = this.clock.startTimer(() => {
      this.cancelProbeTimer = null;
      void this.probe();
    }, PROBE_INTERVAL_MS);
  }
}
