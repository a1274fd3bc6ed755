import { getAccessToken } from '../session/session';

const FIRST_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;
// The server sends a heartbeat every 20 s. A socket that loses its network reports no close.
const IDLE_TIMEOUT_MS = 50_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

interface Listener {
  /** Something has changed on the server, or may have while the socket was down. */
  onChange: () => void;
  onConnectionChange: (isConnected: boolean) => void;
}

/** Keeps a WebSocket open until the returned function is called. */
export function subscribeToLiveUpdates(listener: Listener): () => void {
  let socket: WebSocket | undefined;
  let timer: number | undefined;
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
  let refusedToken: string | undefined;

  function scheduleConnect(delayMs: number): void {
    window.clearTimeout(timer);
    timer = window.setTimeout(connect, delayMs);
  }

  function disconnect(): void {
    window.clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function connect(): void {
    disconnect();
    const newSocket = new WebSocket(`${location.origin.replace(/^http/, 'ws')}/ws`);
    let token: string | undefined;
    newSocket.onopen = async () => {
      try {
        token = await getAccessToken(refusedToken);
        newSocket.send(JSON.stringify({ token }));
      } catch {
        newSocket.close();
      }
    };
    newSocket.onmessage = ({ data }: MessageEvent<string>) => {
      reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
      scheduleConnect(IDLE_TIMEOUT_MS);
      listener.onConnectionChange(true);
      if ((JSON.parse(data) as { type: string }).type !== 'heartbeat') listener.onChange();
    };
    newSocket.onclose = ({ code }) => {
      // A token expires every few minutes, which is no outage.
      if (code === UNAUTHENTICATED_CLOSE_CODE) refusedToken = token;
      else listener.onConnectionChange(false);
      scheduleConnect(reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
    socket = newSocket;
    scheduleConnect(IDLE_TIMEOUT_MS);
  }

  // Deferred, so that an effect that is cleaned up at once, as in StrictMode, opens no socket.
  scheduleConnect(0);
  window.addEventListener('online', connect);
  return () => {
    window.removeEventListener('online', connect);
    disconnect();
  };
}
