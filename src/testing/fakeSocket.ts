/** A WebSocket that the test drives from the server's side. */
export class FakeSocket {
  onmessage: ((message: { data: string }) => void) | null = null;
  onopen: (() => void) | null = null;
  onclose: (() => void) | null = null;
  isOpen = true;
  readonly url: URL;

  constructor(url: string) {
    this.url = new URL(url);
  }

  completeHandshake(): void {
    this.isOpen = true;
    this.onopen?.();
  }

  deliver(message: unknown): void {
    this.onmessage?.({ data: typeof message === 'string' ? message : JSON.stringify(message) });
  }

  close(): void {
    this.isOpen = false;
    this.onclose?.();
  }
}
