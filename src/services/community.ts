import type { Unsubscribe } from './subscription';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to the API's address, with the query string. */
  path: string;
  token: string | null;
  /** Sent as JSON. */
  body?: unknown;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  bodyText: string;
}

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: (code: number) => void;
}

export interface Socket {
  send: (text: string) => void;
  /** No handler is called afterwards. */
  close: () => void;
}

export interface ApiTransport {
  /** Rejects if no response arrives or `request.signal` aborts. */
  sendRequest: (request: HttpRequest) => Promise<HttpResponse>;
  /** Calls no handler before it has returned. */
  openSocket: (path: string, handlers: SocketHandlers) => Socket;
}

export interface NetworkService {
  /** Reports the current state, and then every change. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface ClipboardService {
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<unknown>;
}

export interface CommunityServices {
  apiTransport: ApiTransport;
  clipboard: ClipboardService;
  network: NetworkService;
  tokenStorage: TokenStorage;
}
