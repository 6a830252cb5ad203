/** The WebSocket code for a connection that failed or was lost. */
export const SOCKET_LOST = 1006;

export interface SocketRequest {
  /** `wss://`, on the provider's server. */
  url: string;
  headers?: Record<string, string>;
  onOpen(): void;
  onMessage(text: string): void;
  /**
   * Fires once, also when the socket never opened, but not after `close()`.
   * A refused handshake looks like any other failure: SOCKET_LOST.
   */
  onClose(code: number): void;
}

export interface Socket {
  /** Drops the text unless the socket is open. */
  send(text: string): void;
  /** No callback fires afterwards. */
  close(): void;
}

/**
 * Uses any network. Never throws, and calls back only after it has returned.
 * It has no deadline: on a dead line it may neither open nor close.
 */
export type OpenSocket = (request: SocketRequest) => Socket;
