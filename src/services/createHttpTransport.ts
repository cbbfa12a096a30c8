import type { ApiTransport } from './community';

/** Returns a transport to the server at `apiUrl`, which is the value of EXPO_PUBLIC_API_URL. */
export function createHttpTransport(apiUrl: string | undefined): ApiTransport {
  // Checked on use and not at launch, because the tools must work without a server.
  function buildUrl(path: string): string {
    if (!apiUrl || !/^https?:\/\//.test(apiUrl)) {
      throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL, received ${apiUrl}`);
    }
    return apiUrl.replace(/\/+$/, '') + path;
  }

  return {
    async sendRequest({ method, path, token, body, signal }) {
      const response = await fetch(buildUrl(path), {
        method,
        headers: {
          ...(token !== null && { Authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'Content-Type': 'application/json' }),
        },
        body: JSON.stringify(body),
        credentials: 'omit',
        signal,
      });
      return { status: response.status, bodyText: await response.text() };
    },

    openSocket(path, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(buildUrl(path).replace(/^http/, 'ws'));
      socket.onopen = () => onOpen();
      socket.onmessage = (event) => onMessage(String(event.data));
      socket.onclose = (event) => onClose(event.code);
      return {
        send: (text) => socket.send(text),
        close() {
          // React Native ignores close() on Android until the handshake has ended.
          socket.onopen = () => socket.close();
          socket.onmessage = null;
          socket.onclose = null;
          if (socket.readyState === WebSocket.OPEN) socket.close();
        },
      };
    },
  };
}
