export const REQUEST_TIMEOUT_MS = 5000;
export const MAX_REPLY_BYTES = 1024 * 1024;

export interface HttpRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  body?: string;
  /** `wifi` fails rather than fall back to mobile data. */
  via: 'wifi' | 'any';
  /** Accept a self-signed certificate. For the router's TLS port alone. */
  selfSigned?: boolean;
  /** Covers the whole exchange. Default: REQUEST_TIMEOUT_MS. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface HttpReply {
  failure: null;
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: string;
}

/** Phones report DNS, connection and TLS errors alike: `unreachable`. */
export type HttpFailure = 'timeout' | 'unreachable' | 'too_large' | 'cancelled';

export type HttpResult = HttpReply | { failure: HttpFailure };

/** Never rejects, follows no redirect, and stops past MAX_REPLY_BYTES. */
export type SendRequest = (request: HttpRequest) => Promise<HttpResult>;
