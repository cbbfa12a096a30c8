import type { ApiTransport, Socket } from '@/src/services/community';
import type { Unsubscribe } from '@/src/services/subscription';

import type { LiveAuthentication, LiveEvent } from './generated';
import { zLiveEvent } from './generated/zod.gen';
import { parseJson } from './parseJson';

export const UNAUTHENTICATED_CLOSE_CODE = 4401;

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export interface LiveHandlers {
  /** Called for every connection. Events from before it were missed. */
  onConnect: () => void;
  onEvent: (event: LiveEvent) => void;
  /** The server has rejected the token, and no connection follows. */
  onUnauthenticated: () => void;
}

/** Listens to the feed's WebSocket, and reconnects with exponential backoff. */
export function subscribeToLiveEvents(
  transport: ApiTransport,
  token: string,
  { onConnect, onEvent, onUnauthenticated }: LiveHandlers,
): Unsubscribe {
  let socket: Socket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function scheduleReconnect(connectionAgeMs: number): void {
    // An overloaded server accepts and then closes, so only a lasting connection resets the delay.
    if (connectionAgeMs > MAX_RECONNECT_DELAY_MS) reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    // Jitter spreads the reconnections of all phones after a server restart.
    reconnectTimer = setTimeout(connectSocket, reconnectDelayMs * (0.5 + Math.random() / 2));
    reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
  }

  function connectSocket(): void {
    const startedAtMs = Date.now();
    socket = transport.openSocket('/posts/live', {
      onOpen() {
        socket.send(JSON.stringify({ token } satisfies LiveAuthentication));
        onConnect();
      },
      onMessage(text) {
        const event = parseJson(text, zLiveEvent);
        if (event !== undefined) onEvent(event);
      },
      onClose(code) {
        if (code === UNAUTHENTICATED_CLOSE_CODE) onUnauthenticated();
        else scheduleReconnect(Date.now() - startedAtMs);
      },
    });
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
