import type { MatchUpdate } from './generated';
import { client } from './generated/client.gen';

/** The server sends a heartbeat at least every 10 seconds. */
export const SILENCE_TIMEOUT_MS = 25_000;
const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export interface MatchSocketOptions {
  matchId: string;
  delaySeconds: number;
  /** Returns the cursor to resume from. It is read at each connection. */
  getCursor: () => number;
  /** Returns whether it merged `update`. */
  onUpdate: (update: MatchUpdate) => boolean;
  onDisconnect: () => void;
}

function buildSocketUrl(matchId: string, afterSeq: number, delaySeconds: number): string {
  const baseUrl = client.getConfig().baseURL?.replace(/^http/, 'ws');
  return `${baseUrl}/matches/${encodeURIComponent(matchId)}/live?afterSeq=${afterSeq}&delaySeconds=${delaySeconds}`;
}

/** Exponential, with jitter so that a restarted server is not met by every viewer at once. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

function parseUpdate(text: string): MatchUpdate | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Keeps a socket to one match open, reconnecting as needed, until the returned function is called. */
export function openMatchSocket(options: MatchSocketOptions): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    if (!socket) return;
    const closingSocket = socket;
    socket = undefined;
    closingSocket.onmessage = null;
    closingSocket.onclose = null;
    // On Android, `close` does nothing during the handshake, and the socket still opens.
    closingSocket.onopen = () => closingSocket.close();
    closingSocket.close();
  }

  function reconnectSocket(): void {
    closeSocket();
    setTimer(connectSocket, getReconnectDelayMs(failureCount++));
    options.onDisconnect();
  }

  function connectSocket(): void {
    socket = new WebSocket(buildSocketUrl(options.matchId, options.getCursor(), options.delaySeconds));
    socket.onclose = reconnectSocket;
    socket.onmessage = (message) => {
      const update = parseUpdate(message.data);
      setTimer(reconnectSocket, SILENCE_TIMEOUT_MS);
      if (update && options.onUpdate(update)) failureCount = 0;
      // Skipping a message would leave a gap in the log, so resume from the cursor instead.
      else if (socket) reconnectSocket();
    };
    setTimer(reconnectSocket, SILENCE_TIMEOUT_MS);
  }

  connectSocket();
  return closeSocket;
}
