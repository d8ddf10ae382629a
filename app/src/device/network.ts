import type { Unsubscribe } from './subscription';

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Also called when the connection fails to open. */
  onClose: (code: number) => void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Network {
  /** Origin of the app's own server, without a trailing slash. */
  serverUrl: string;
  /** Android has no default timeout, so pass an abort signal. */
  fetch(url: string, init: RequestInit): Promise<Response>;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  /** Reports changes. A connection is a hint to retry, not proof that the server is reachable. */
  watchConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
}
