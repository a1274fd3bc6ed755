export class Emitter<Payload = void> {
  private readonly listeners = new Set<(payload: Payload) => void>();

  subscribe(listener: (payload: Payload) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  waitForNext(): Promise<Payload> {
    return new Promise((resolve) => {
      const unsubscribe = this.subscribe((payload) => {
        unsubscribe();
        resolve(payload);
      });
    });
  }

  emit(payload: Payload): void {
    this.listeners.forEach((listener) => listener(payload));
  }
}
