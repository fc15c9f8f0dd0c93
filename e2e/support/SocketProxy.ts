import type { Page, WebSocketRoute } from '@playwright/test';

/** Sits between the app and the server's match sockets, and breaks them on demand. */
export class SocketProxy {
  /** How many sockets have delivered a message. */
  connectionCount = 0;
  private socket: WebSocketRoute | undefined;
  private readonly silentSockets = new Set<WebSocketRoute | undefined>();

  static async install(page: Page): Promise<SocketProxy> {
    const proxy = new SocketProxy();
    await page.routeWebSocket(/\/matches\/[^/]+\/live/, (socket) => proxy.forward(socket));
    return proxy;
  }

  async dropSocket(): Promise<void> {
    await this.socket?.close({ code: 1011 });
  }

  /** Discards the open socket's messages without closing it. Later sockets work. */
  silenceSocket(): void {
    this.silentSockets.add(this.socket);
  }

  private forward(socket: WebSocketRoute): void {
    socket.connectToServer().onMessage((message) => {
      if (this.silentSockets.has(socket)) return;
      if (this.socket !== socket) this.connectionCount += 1;
      this.socket = socket;
      socket.send(message);
    });
  }
}
