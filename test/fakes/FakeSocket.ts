/** The part of WebSocket that the app uses, with the server's side as methods. */
export class FakeSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  readonly sentMessages: unknown[] = [];
  isClosed = false;

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close(code = 1000) {
    this.isClosed = true;
    this.onclose?.({ code });
  }

  accept() {
    this.onopen?.();
  }

  deliver(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}
