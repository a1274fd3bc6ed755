import type { ApiClient } from '../api/ApiClient';
import type { Network } from '../device/DeviceServices';
import type { CancelTimer, Clock } from '../utils/clock';
import { Emitter } from '../utils/Emitter';

const CLOSE_CODE_UNAUTHORIZED = 4401;
const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
// The server sends a heartbeat every 20 s. A socket that loses signal reports no close.
const IDLE_TIMEOUT_MS = 50_000;

export interface LiveChange {
  entity: string;
  siteId: string;
  ids: string[];
}

type ServerMessage =
  { type: 'ready' | 'resync' | 'heartbeat' } | ({ type: 'changed' } & LiveChange);

/** Keeps a WebSocket open, over which the server says what has changed. */
export class LiveUpdates {
  readonly changed = new Emitter<LiveChange>();
  /** Changes may have been missed, so everything from the server is stale. */
  readonly resyncNeeded = new Emitter();
  private socket: WebSocket | null = null;
  private cancelTimer: CancelTimer | null = null;
  private reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
  private isStopped = false;

  constructor(
    private readonly api: ApiClient,
    private readonly network: Network,
    private readonly clock: Clock,
  ) {}

  /** Replaces the current socket, which may be half-open after an outage or app suspension. */
  connect(): void {
    this.disconnect();
    if (this.isStopped) return;
    const socket = this.network.openSocket(
      `${this.api.httpClient.baseUrl.replace(/^http/, 'ws')}/ws`,
    );
    let sentToken = '';
    socket.onopen = () => {
      this.api
        .getAccessToken()
        .then((token) => {
          sentToken = token;
          socket.send(JSON.stringify({ token }));
        })
        .catch(() => socket.close());
    };
    socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(String(data)) as ServerMessage);
    socket.onclose = ({ code }) => {
      // A failed refresh needs no handling: the next socket is refused too, and tries it again.
      if (code === CLOSE_CODE_UNAUTHORIZED) this.api.refreshAccessToken(sentToken).catch(() => {});
      this.scheduleConnect(this.reconnectDelayMs);
      this.reconnectDelayMs = Math.min(this.reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
    this.socket = socket;
    this.scheduleConnect(IDLE_TIMEOUT_MS);
  }

  stop(): void {
    this.isStopped = true;
    this.disconnect();
  }

  private handleMessage(message: ServerMessage): void {
    this.reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
    this.scheduleConnect(IDLE_TIMEOUT_MS);
    if (message.type === 'changed') this.changed.emit(message);
    if (message.type === 'ready' || message.type === 'resync') this.resyncNeeded.emit();
  }

  private scheduleConnect(delayMs: number): void {
    this.cancelTimer?.();
    this.cancelTimer = this.clock.startTimer(() => this.connect(), delayMs);
  }

  private disconnect(): void {
    this.cancelTimer?.();
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }
}
